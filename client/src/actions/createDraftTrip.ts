import { inOneStep } from "@/domain/data/change";
import { MAX_STOPS_PER_TRIP } from "@/domain/data/limits";
import type { Place } from "@/domain/places/schema";
import { draftTrip, fewestDays, needsTransit } from "@/domain/planning/drafts";
import { describeDraft } from "@/domain/planning/toolWords";
import type { CommitResult } from "@/store/dataStore";
import { loadConditionsAtom } from "@/store/planConditions";
import type { ActionContext } from "./context";
import { fillByRoads } from "./planning/fillByRoads";
import { readPlan } from "./planning/readPlan";

export interface DraftRequest {
  title: string;
  places: readonly Place[];
  /** Without it, the trip gets the fewest days that hold the places. */
  dayCount?: number;
}

export interface DraftOutcome {
  tripId: string;
  result: CommitResult;
  notice: string;
}

/** Create: makes a draft trip of some places, laid out by Fill days, unless `isWanted` says no by then. */
export async function createDraftTrip(
  context: ActionContext,
  { title, places, dayCount }: DraftRequest,
  isWanted = () => true,
): Promise<DraftOutcome | undefined> {
  const { newId, runJob } = context.services;
  await context.atoms.set(loadConditionsAtom);
  const tripId = newId();
  const stops = [...places]
    .sort((a, b) => Number(b.isFavorite) - Number(a.isFavorite))
    .slice(0, MAX_STOPS_PER_TRIP)
    .map(place => ({ id: newId(), placeId: place.id }));
  const data = context.readData();
  const limitHours = data.settings.dailyLimitHours;
  const addsTransit = needsTransit(data.settings, places);
  const draftOf = (dayCount: number) =>
    draftTrip({ tripId, title, dayCount, stops, addsTransit });
  const planOf = (dayCount: number) =>
    readPlan(
      context,
      tripId,
      draftOf(dayCount)(data, { now: new Date().toISOString(), newId }),
    );

  const days = dayCount ?? (await runJob(fewestDays(planOf, limitHours)));
  const plan = planOf(days);
  const filling = plan && (await fillByRoads(context, plan, limitHours));

  if (!filling || !isWanted()) return undefined;
  return {
    tripId,
    result: context.commit(inOneStep(draftOf(days), filling.change)),
    notice: describeDraft(filling, places.length > stops.length),
  };
}
