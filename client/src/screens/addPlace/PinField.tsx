import { formatPoint, type LatLng } from "@saved-places/common/geo";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import Move from "lucide-react-native/icons/move";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import MiniMap from "@/components/map/MiniMap";
import PinPicker from "@/components/map/PinPicker";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import type { DraftState } from "./usePlaceDraft";

interface Props {
  state: DraftState;
  /** Drawn as A, B and C around an approximate pin. */
  matches?: readonly LatLng[];
}

export default function PinField({
  state: { draft, edit, setPin },
  matches,
}: Props) {
  const { point, categoryId, isPinApproximate, address } = draft;
  const [isPicking, setPicking] = useState(false);
  const confirm = () => edit({ isPinApproximate: undefined });

  function pick() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <View style={styles.field}>
      {point ? (
        <>
          <View>
            <MiniMap
              point={point}
              categoryId={categoryId}
              isApproximate={isPinApproximate}
              others={matches}
            />
            <View style={styles.actions}>
              {isPinApproximate ? (
                <>
                  <IconButton
                    label="Move pin"
                    icon={Move}
                    tone="floating"
                    onPress={pick}
                  />
                  <Button
                    label="Confirm pin"
                    icon={Check}
                    tone="floating"
                    size="pill"
                    onPress={confirm}
                  />
                </>
              ) : (
                <Button
                  label="Move pin"
                  icon={Move}
                  tone="floating"
                  size="pill"
                  onPress={pick}
                />
              )}
            </View>
          </View>
          <Text variant="meta" tone="secondary" numberOfLines={2}>
            {address || formatPoint(point)}
          </Text>
        </>
      ) : (
        <Button
          label="Drop a pin"
          icon={MapPin}
          tone="neutral"
          size="medium"
          onPress={pick}
        />
      )}
      {isPicking && (
        <PinPicker
          initial={point}
          categoryId={categoryId}
          onClose={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            if (picked === point) confirm();
            else setPin(picked);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  actions: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    alignItems: "flex-end",
    gap: space.sm,
  },
});
