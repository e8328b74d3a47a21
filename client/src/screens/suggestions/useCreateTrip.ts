import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { type Change, inOneStep } from "@/domain/data/change";
import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import type { Proposal } from "@/domain/planning/suggestions";
import { createTrip } from "@/domain/trips/changes";
import { addStops, editStops } from "@/domain/trips/stopChanges";
import { counted, formatCount } from "@/domain/wording";
import { useCommit } from "@/hooks/useCommit";
import { useDayFiller } from "@/hooks/useDayFiller";
import { newId } from "@/services/ids";

/** Turns a proposal into a draft trip, laid out by the day filler, and opens it. */
export function useCreateTrip() {
  const navigation = useNavigation();
  const commit = useCommit();
  const fillDays = useDayFiller();
  const [busyId, setBusyId] = useState<string>();
  const isStarted = useRef(false);

  async function create({ id, title, dayCount, places }: Proposal) {
    if (isStarted.current) return;
    isStarted.current = true;
    setBusyId(id);
    const tripId = newId();
    const taken = [...places]
      .sort((a, b) => Number(b.isFavorite) - Number(a.isFavorite))
      .slice(0, MAX_STOPS_PER_TRIP);
    const stopIds = taken.map(newId);
    // The draft is made twice, to plan and to keep, and its stops must match.
    const draft: Change = (data, { now }) => {
      const ids = [...stopIds];
      const steps = inOneStep(
        createTrip(tripId, { name: title, dayCount }),
        addStops(
          tripId,
          null,
          taken.map(place => place.id),
        ),
      );
      return steps(data, { now, newId: () => ids.pop() ?? newId() });
    };
    const filling = await fillDays(tripId, draft);
    const left = taken.length - (filling?.placedCount ?? 0);
    const notice = [
      "Draft trip created.",
      left > 0 &&
        `${counted(left, "place")} did not fit and went to the backup list.`,
      places.length > taken.length &&
        `A trip holds ${formatCount(MAX_STOPS_PER_TRIP)} stops, so the rest were left out.`,
    ]
      .filter(Boolean)
      .join(" ");
    const isMade =
      navigation.isFocused() &&
      commit(
        inOneStep(draft, editStops(tripId, filling?.patches ?? new Map())),
        { notice },
      ).ok;
    if (isMade)
      return navigation.dispatch(
        StackActions.replace("TripEditor", { tripId }),
      );
    isStarted.current = false;
    setBusyId(undefined);
  }

  return { create, busyId };
}
