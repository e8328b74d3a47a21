import { useAtomValue } from "jotai";
import { editPlaces } from "@/domain/places/changes";
import { EMPTY_DRAFT } from "@/domain/places/draft";
import type { ScreenProps } from "@/navigation/routes";
import { placesByIdAtom } from "@/store/atoms";
import PlaceForm from "./PlaceForm";
import { usePlaceDraft } from "./usePlaceDraft";

export default function EditPlaceScreen({ route }: ScreenProps<"EditPlace">) {
  const { placeId } = route.params;
  const place = useAtomValue(placesByIdAtom).get(placeId);
  const state = usePlaceDraft(
    place
      ? { ...place, point: { lat: place.lat, lng: place.lng } }
      : EMPTY_DRAFT,
    false,
  );

  return (
    <PlaceForm
      title={place ? "Edit Place" : "This place was deleted"}
      hidesFields={!place}
      placeId={placeId}
      state={state}
      toChange={fields => editPlaces([placeId], fields)}
    />
  );
}
