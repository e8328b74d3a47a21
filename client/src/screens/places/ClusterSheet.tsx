import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import PlaceRow from "@/components/PlaceRow";
import { counted } from "@/domain/wording";
import { useBatches } from "@/hooks/useBatches";
import { placesByIdAtom } from "@/store/atoms";
import Sheet from "@/ui/components/Sheet";

interface Props {
  placeIds: readonly string[];
  onChoose: (id: string) => void;
  onClose: () => void;
}

/** Every place of a cluster that zooming cannot part. */
export default function ClusterSheet({ placeIds, onChoose, onClose }: Props) {
  const placesById = useAtomValue(placesByIdAtom);
  const { batch, more } = useBatches(placeIds);
  return (
    <Sheet
      holdsList
      title={`${counted(placeIds.length, "place")} here`}
      onClose={onClose}
    >
      <FlashList
        data={batch.flatMap(id => placesById.get(id) ?? [])}
        keyExtractor={place => place.id}
        onEndReached={more}
        onEndReachedThreshold={2}
        renderItem={({ item }) => <PlaceRow place={item} onPress={onChoose} />}
      />
    </Sheet>
  );
}
