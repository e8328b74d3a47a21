import { useAtomValue } from "jotai";
import { useState } from "react";
import { inOneStep } from "@/domain/data/change";
import { ideasOf, type TripSource } from "@/domain/lists/tripSources";
import { needsTransit } from "@/domain/planning/drafts";
import type { TripModes } from "@/domain/schedule/legs";
import { createTrip } from "@/domain/trips/changes";
import { MAX_TRIP_NAME_LENGTH } from "@/domain/trips/schema";
import { addStops } from "@/domain/trips/stopChanges";
import { cutText } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { newId } from "@/services/ids";
import { placesAtom, settingsAtom } from "@/store/atoms";
import TripSourceField from "./lists/TripSourceField";
import TripForm from "./TripForm";

interface Props {
  /** They go on its only day, or else wait on its backup list. */
  placeIds?: readonly string[];
  source?: TripSource;
  onCreated: (tripId: string) => void;
  onClose: () => void;
}

const nameAfter = (source?: TripSource) =>
  cutText(source?.name ?? "", MAX_TRIP_NAME_LENGTH);

export default function NewTripSheet({
  placeIds = [],
  source: givenSource,
  onCreated,
  onClose,
}: Props) {
  const commit = useCommit();
  const settings = useAtomValue(settingsAtom);
  const [id] = useState(newId);
  const places = useAtomValue(placesAtom);
  const [source, setSource] = useState(givenSource);
  const ideaIds = source ? ideasOf(places, source).map(({ id }) => id) : [];
  const modesFor = (from?: TripSource): TripModes => ({
    travelMode: settings.defaultMode,
    longLegMode:
      from && needsTransit(settings, ideasOf(places, from))
        ? "transit"
        : settings.longLegMode,
  });
  return (
    <TripForm
      isNew
      initial={{
        name: nameAfter(givenSource),
        dayCount: 1,
        ...modesFor(givenSource),
        status: "draft",
      }}
      onClose={onClose}
      onSave={values => {
        const dayIndex = values.dayCount === 1 ? 0 : null;
        if (
          !commit(
            inOneStep(
              createTrip(id, values),
              source
                ? addStops(id, null, ideaIds)
                : addStops(id, dayIndex, placeIds),
            ),
          ).ok
        )
          return;
        onClose();
        onCreated(id);
      }}
    >
      {suggest =>
        placeIds.length === 0 && (
          <TripSourceField
            source={source}
            ideaCount={ideaIds.length}
            onChange={chosen => {
              setSource(chosen);
              suggest(nameAfter(chosen), modesFor(chosen));
            }}
          />
        )
      }
    </TripForm>
  );
}
