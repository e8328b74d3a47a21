import { formatPoint, type LatLng } from "@saved-places/common/geo";
import Check from "lucide-react-native/icons/check";
import Move from "lucide-react-native/icons/move";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { PlaceDraft } from "@/domain/places/form/draft";
import Button from "@/ui/components/Button";
import IconButton from "@/ui/components/IconButton";
import Text from "@/ui/components/Text";
import { space } from "@/ui/tokens/spacing";
import MiniMap from "./MiniMap";
import PinPicker from "./PinPicker";

interface Props {
  draft: Pick<PlaceDraft, "categoryId" | "isPinApproximate" | "address">;
  point: LatLng;
  /** Drawn as A, B and C around an approximate pin. */
  matches?: readonly LatLng[];
  /** Called with the same point to confirm it. */
  onPin: (point: LatLng) => void;
}

export default function PinField({ draft, point, matches, onPin }: Props) {
  const { categoryId, isPinApproximate, address } = draft;
  const [isPicking, setPicking] = useState(false);

  function pick() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <View style={styles.field}>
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
                onPress={() => onPin(point)}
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
      {isPicking && (
        <PinPicker
          initial={point}
          categoryId={categoryId}
          onClose={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            onPin(picked);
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
