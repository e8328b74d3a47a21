import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import MapSurface from "@/components/map/MapSurface";
import { suggestCategory } from "@/domain/categories/suggestCategory";
import { pinsApart, pinsWithRoom, SMALL_PIN } from "@/domain/map/captions";
import { fitPoints, type Viewport, WORLD } from "@/domain/map/viewport";
import { keyOfHit } from "@/domain/places/results";
import { useCategoryLook } from "@/hooks/useCategoryLook";
import { radius } from "@/ui/tokens/radii";
import { COLUMN_WIDTH, GUTTER } from "@/ui/tokens/spacing";
import SightPin from "./SightPin";

/** The best-known few outline the town; one far sight would shrink it to a dot. */
const OUTLINING_SIGHTS = 8;

/** Keeps the pins below the scale and the credit, and their names inside the frame. */
const EXTRA_MARGIN = 1.15;

interface Props {
  sights: readonly GeocodeHit[];
  ticked: readonly GeocodeHit[];
}

/** Ticked sights get a pin where there is room, and the best-known others a grey dot. */
export default function TownMap({ sights, ticked }: Props) {
  const lookOf = useCategoryLook();
  const shown = useMemo(
    () => [...new Set([...sights.slice(0, OUTLINING_SIGHTS), ...ticked])],
    [sights, ticked],
  );
  const focus = useMemo(() => {
    const fit = fitPoints(shown) ?? WORLD;
    return {
      ...fit,
      latSpan: fit.latSpan * EXTRA_MARGIN,
      lngSpan: fit.lngSpan * EXTRA_MARGIN,
    };
  }, [shown]);
  const [view, setView] = useState<Viewport>();
  const width =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  const named = pinsWithRoom(
    shown,
    sight => sight.name,
    view ?? focus,
    width,
    SMALL_PIN,
  );
  const apart = pinsApart(
    shown.filter(sight => ticked.includes(sight)),
    view ?? focus,
    width,
  );
  return (
    <View style={styles.frame}>
      <MapSurface
        isStill
        focus={focus}
        onViewChange={setView}
        markers={shown.map(sight => {
          const isTicked = ticked.includes(sight);
          const hasRoom = apart.has(sight);
          return {
            id: `${keyOfHit(sight)}/${isTicked}/${hasRoom}`,
            lat: sight.lat,
            lng: sight.lng,
            label: `Pin of ${sight.name}`,
            caption: named.has(sight) ? sight.name : undefined,
            isRaised: hasRoom,
            view: (
              <SightPin
                look={
                  isTicked ? lookOf(suggestCategory(sight.kind)) : undefined
                }
                hasRoom={hasRoom}
              />
            ),
          };
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 196,
    borderRadius: radius.small,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
