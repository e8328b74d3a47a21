import { useAtomValue } from "jotai";
import { useState } from "react";
import { inOneStep } from "@/domain/data/change";
import { createTrip } from "@/domain/trips/changes";
import { addStops } from "@/domain/trips/stopChanges";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import { settingsAtom } from "@/store/atoms";
import TripForm from "./TripForm";

interface Props {
  /** They go on its only day, or else wait on its backup list. */
  placeIds?: readonly string[];
  onCreated: (tripId: string) => void;
  onClose: () => void;
}

export default function NewTripSheet({
  placeIds = [],
  onCreated,
  onClose,
}: Props) {
  const commit = useCommit();
  const { defaultMode, longLegMode } = useAtomValue(settingsAtom);
  const [id] = useState(newId);
  return (
    <TripForm
      isNew
      initial={{
        name: "",
        dayCount: 1,
        travelMode: defaultMode,
        longLegMode,
        status: "draft",
      }}
      onClose={onClose}
      onSave={values => {
        const dayIndex = values.dayCount === 1 ? 0 : null;
        if (
          !commit(
            inOneStep(createTrip(id, values), addStops(id, dayIndex, placeIds)),
          ).ok
        )
          return;
        onClose();
        onCreated(id);
      }}
    />
  );
}
