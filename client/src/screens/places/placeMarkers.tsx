import Pin from "@/components/map/Pin";
import type { MapMarker } from "@/components/map/surface";
import { pinsWithRoom } from "@/domain/map/captions";
import type { Spot } from "@/domain/map/clusters";
import type { Viewport } from "@/domain/map/viewport";
import type { Place } from "@/domain/places/schema";
import { counted } from "@/domain/wording";
import type { CategoryLook } from "@/hooks/useCategoryLook";

interface Scene {
  view: Viewport;
  mapWidth: number;
  chosenId?: string;
  lookOf: (categoryId: string) => CategoryLook;
  onChoose: (placeId: string) => void;
  onOpenCluster: (members: Place[], centre: Spot) => void;
}

/** A pin for each place, named where there is room, and a count for each cluster. */
export function placeMarkers(
  spots: readonly Spot[],
  { view, mapWidth, chosenId, lookOf, onChoose, onOpenCluster }: Scene,
): MapMarker[] {
  const named = pinsWithRoom(
    spots,
    // The chosen place's card has its name.
    spot =>
      "place" in spot && spot.id !== chosenId ? spot.place.name : undefined,
    view,
    mapWidth,
  );
  return spots.map(spot => {
    const { id, lat, lng } = spot;
    if ("count" in spot)
      return {
        id: `${id}/${spot.count}`,
        lat,
        lng,
        label: counted(spot.count, "place"),
        view: <Pin count={spot.count} />,
        onPress: () => onOpenCluster(spot.members(), spot),
      };
    const { name, categoryId, isPinApproximate } = spot.place;
    const label = isPinApproximate ? `${name}, approximate pin` : name;
    const isChosen = id === chosenId;
    return {
      id: `${id}/${categoryId}/${label}/${isChosen}`,
      lat,
      lng,
      label,
      caption: named.has(spot) ? name : undefined,
      view: (
        <Pin
          look={lookOf(categoryId)}
          isChosen={isChosen}
          isApproximate={isPinApproximate}
        />
      ),
      onPress: () => onChoose(id),
    };
  });
}
