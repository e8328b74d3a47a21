import { foldText } from "@saved-places/common/fold";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Span } from "./openingHours";
import type { PlannedStop, TimedStop } from "./plan";

/** When lunch and dinner may begin. */
export const LUNCH: Span = [11 * 60 + 30, 14 * 60 + 30];
export const DINNER: Span = [18 * 60, 21 * 60 + 30];
/** A meal before this is breakfast. */
const EARLIEST_LUNCH = 11 * 60;
/** From then on it is too late for lunch. */
export const LATEST_LUNCH = 15 * 60 + 30;
const SHORTEST_DINNER_MINUTES = 45;
const SNACK_NAME =
  /\b(?:caff?e|[ck]off[ei]e|kaffee|espresso|roaster|tea|teahouse|baker[yi]|boulangerie|patisserie|pasticceria|pastelaria|pasteis|backerei|konditorei|gelat\w+|ice cream|breakfast)s?\b|珈琲|カフェ/;
const DAYTIME_NAME =
  /\b(?:brunch|lunch|market|mercado|mercato|marche|markt)s?\b|市場/;

export const isMeal = ({ place }: PlannedStop) =>
  place.categoryId === BUILT_IN.food.id;

/** A café or a bakery, by its name. It is good at any time of day. */
export const isSnack = ({ place }: PlannedStop) =>
  SNACK_NAME.test(foldText(place.name));

/** Nobody waits until evening for a coffee, a market or a quick bite. */
export const mayBeDinner = (entry: PlannedStop) =>
  isMeal(entry) &&
  !entry.stop.bookedTime &&
  entry.stop.dwellMinutes >= SHORTEST_DINNER_MINUTES &&
  !isSnack(entry) &&
  !DAYTIME_NAME.test(foldText(entry.place.name));

export const includesLunch = (stops: readonly TimedStop[]) =>
  stops.some(entry => isMeal(entry) && entry.visit.startsAt >= EARLIEST_LUNCH);

/** Lunchtime or dinnertime, if this is a meal that begins then. */
export const mealTimeOf = (entry: TimedStop) =>
  isMeal(entry) && !isSnack(entry)
    ? [LUNCH, DINNER].find(
        ([from, until]) =>
          entry.visit.startsAt >= from && entry.visit.startsAt <= until,
      )
    : undefined;

/** How many meals were at lunchtime or dinnertime, and no longer are. */
export function countDisplacedMeals(
  before: readonly TimedStop[],
  after: readonly TimedStop[],
) {
  return before.filter(entry => {
    const time = mealTimeOf(entry);
    const moved = time && after.find(({ stop }) => stop.id === entry.stop.id);
    return moved && mealTimeOf(moved) !== time;
  }).length;
}

export const hasMealsInARow = (stops: readonly PlannedStop[]) =>
  stops.map(isMeal).some((is, at, all) => is && all[at + 1]);

/**
 * The position of the stop that is dinner once lunch is over, or else -1. It
 * ends the day, but for the way to the hotel, so waiting for it breaks nothing.
 */
export function dinnerPosition(stops: readonly PlannedStop[]): number {
  const last = stops.at(-1)?.stop;
  const isFreeNight =
    last?.isOvernight &&
    !last.bookedTime &&
    !(last.arrivalLeg && "minutes" in last.arrivalLeg);
  const position = stops.length - (isFreeNight ? 2 : 1);
  const entry = stops[position];
  return entry && !entry.stop.isOvernight && mayBeDinner(entry) ? position : -1;
}
