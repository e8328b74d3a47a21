import {
  distanceMeters,
  type LatLng,
  RADIANS_PER_DEGREE,
} from "@saved-places/common/geo";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { around } from "@/domain/map/viewport";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import Disc from "@/ui/components/Disc";
import { useTheme } from "@/ui/theme";
import { radius } from "@/ui/tokens/radii";
import MapSurface from "./MapSurface";
import Pin from "./Pin";

/** A quarter of the positions in Google's ids are over a kilometre off. */
const DOUBT_METERS = 2_000;
const DOUBT_DEGREES = DOUBT_METERS / 111_195;
const IN_SIGHT_METERS = 5_000;
const LEAST_SIGHT_METERS = 250;
/** In degrees: that far on either side, and room for a letter. */
const SPAN_PER_METER = 2.4e-5;
const RING_STEPS = 48;

export const letterAt = (index: number) => String.fromCharCode(65 + index);

const ringAround = ({ lat, lng }: LatLng) =>
  Array.from({ length: RING_STEPS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / RING_STEPS;
    return {
      lat: lat + DOUBT_DEGREES * Math.sin(angle),
      lng:
        lng +
        (DOUBT_DEGREES * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });

interface Props {
  point: LatLng;
  categoryId: string;
  isApproximate?: boolean;
  /** Lettered in order, where they are in sight and apart from the pin. */
  others?: readonly LatLng[];
}

export default function MiniMap({
  point: { lat, lng },
  categoryId,
  isApproximate,
  others = [],
}: Props) {
  const { colors } = useTheme();
  const look = useCategoryLook()(categoryId);
  const gaps = others.map(other => distanceMeters(other, { lat, lng }));
  const reach = Math.max(
    isApproximate ? DOUBT_METERS : LEAST_SIGHT_METERS,
    ...gaps.filter(meters => meters < IN_SIGHT_METERS),
  );
  const focus = useMemo(
    () => around({ lat, lng }, reach * SPAN_PER_METER),
    [lat, lng, reach],
  );
  const color = colors.hues.caution.ink;
  const lines = useMemo(
    () => (isApproximate ? [{ points: ringAround(focus), color }] : []),
    [isApproximate, focus, color],
  );
  const lettered = others.flatMap((other, index) => {
    const meters = gaps[index] ?? 0;
    const label = letterAt(index);
    return meters > 0 && meters < IN_SIGHT_METERS
      ? {
          id: label,
          lat: other.lat,
          lng: other.lng,
          label: `Match ${label}`,
          view: <Disc label={label} color={colors.strong} />,
        }
      : [];
  });
  return (
    <View style={[styles.frame, isApproximate && styles.tall]}>
      <MapSurface
        isStill
        focus={focus}
        lines={lines}
        markers={[
          ...lettered,
          {
            id: `${categoryId}/${isApproximate}`,
            lat,
            lng,
            label: "Pin",
            view: <Pin look={look} isChosen isApproximate={isApproximate} />,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    borderRadius: radius.small,
    overflow: "hidden",
    pointerEvents: "none",
  },
  tall: { height: 208 },
});
