import { useAtomValue } from "jotai";
import { deletePlaces, tripsUsing } from "@/domain/places/changes";
import { counted } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { dataAtom } from "@/store/atoms";
import Dialog from "@/ui/components/Dialog";

interface Props {
  placeIds: readonly string[];
  onDeleted: () => void;
  onCancel: () => void;
}

export default function DeletePlacesDialog({
  placeIds,
  onDeleted,
  onCancel,
}: Props) {
  const commit = useCommit();
  const tripCount = tripsUsing(useAtomValue(dataAtom), placeIds).length;
  const subject = counted(placeIds.length, "place");
  return (
    <Dialog
      isDestructive
      title={`Delete ${subject}?`}
      message={
        tripCount > 0
          ? `This affects ${counted(tripCount, "trip")}: the stops go too.`
          : "No trips are affected."
      }
      confirmLabel="Delete"
      onCancel={onCancel}
      onConfirm={() => {
        onDeleted();
        commit(deletePlaces(placeIds), { notice: `Deleted ${subject}` });
      }}
    />
  );
}
