import type { LatLng } from "@saved-places/common/geo";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { around } from "@/domain/places/viewport";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { radius } from "@/ui/tokens/radii";
import MapSurface from "./MapSurface";
import Pin from "./Pin";

interface Props {
  point: LatLng;
  categoryId: string;
}

export default function MiniMap({ point: { lat, lng }, categoryId }: Props) {
  const look = useCategoryLook()(categoryId);
  const focus = useMemo(() => around({ lat, lng }), [lat, lng]);
  return (
    <View style={styles.frame}>
      <MapSurface
        isStill
        focus={focus}
        markers={[
          {
            id: categoryId,
            lat,
            lng,
            label: "Pin",
            view: <Pin look={look} isChosen />,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 140,
    borderRadius: radius.small,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
