import type { LatLng } from "@saved-places/common/geo";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import PinPicker from "@/components/map/PinPicker";
import { findPosition } from "@/services/location";
import Button from "@/ui/components/Button";
import ButtonRow from "@/ui/components/ButtonRow";
import Text from "@/ui/components/Text";
import { showToast } from "@/ui/toast";
import { space } from "@/ui/tokens/spacing";

interface Props {
  /** Where the map opens. */
  pin?: LatLng;
  categoryId: string;
  onPin: (point: LatLng) => void;
}

/** The two ways to a pin that need no search. */
export default function PinButtons({ pin, categoryId, onPin }: Props) {
  const [isPicking, setPicking] = useState(false);
  const [isLocating, setLocating] = useState(false);

  async function takePosition() {
    Keyboard.dismiss();
    setLocating(true);
    const position = await findPosition(true);
    setLocating(false);
    if (position) onPin(position);
    else
      showToast(
        "Your position isn't available. Allow location, or drop a pin.",
      );
  }

  return (
    <View style={styles.group}>
      <Text variant="label" tone="secondary">
        Or set the pin yourself
      </Text>
      <ButtonRow>
        <Button
          label="Drop a pin"
          icon={MapPin}
          tone="neutral"
          size="medium"
          onPress={() => {
            Keyboard.dismiss();
            setPicking(true);
          }}
        />
        <Button
          label="Use my position"
          icon={LocateFixed}
          tone="neutral"
          size="medium"
          isBusy={isLocating}
          onPress={takePosition}
        />
      </ButtonRow>
      {isPicking && (
        <PinPicker
          initial={pin}
          categoryId={categoryId}
          onClose={() => setPicking(false)}
          onPick={point => {
            setPicking(false);
            onPin(point);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
