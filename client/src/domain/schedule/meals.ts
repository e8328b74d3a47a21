import { foldText } from "@saved-places/common/fold";
import { BUILT_IN } from "@/domain/categories/builtIn";
import type { Span } from "./openingHours";
import type { PlannedStop, TimedStop } from "./plan";

/** When lunch and dinner may begin. */
export const LUNCH: Span = [11 * 60 + 30, 14 * 60 + 30];
export const DINNER: Span = [18 * 60, 21 * 60 + 30];
/** A meal between the two may become either, but not breakfast. */
const LUNCH_OR_DINNER: Span = [LUNCH[0], DINNER[1]];
/** From then on it is too late for lunch. */
export const LATEST_LUNCH = 15 * 60 + 30;
const SNACK_NAME =
  /\b(?:caff?e|[ck]off[ei]e|kaffee|espresso|roaster|tea|teahouse|baker[yi]|boulangerie|patisserie|pasticceria|pastelaria|pasteis|backerei|konditorei|gelat\w+|ice cream|breakfast)s?\b|珈琲|カフェ/;

export const isMeal = ({ place }: PlannedStop) =>
  place.categoryId === BUILT_IN.food.id;

/** A café or a bakery, by its name. It is good at any time of day. */
export const isSnack = ({ place }: PlannedStop) =>
  SNACK_NAME.test(foldText(place.name));

const beginsIn = ({ visit }: TimedStop, [from, until]: Span) =>
  visit.startsAt >= from && visit.startsAt <= until;

/** The time of day that a meal has, and that a tool should keep. */
export const mealTimeOf = (entry: TimedStop) =>
  isMeal(entry) && !isSnack(entry)
    ? [LUNCH, DINNER, LUNCH_OR_DINNER].find(time => beginsIn(entry, time))
    : undefined;

/** How many meals have lost their time of day. */
export function countDisplacedMeals(
  before: readonly TimedStop[],
  after: readonly TimedStop[],
) {
  return before.filter(entry => {
    const time = mealTimeOf(entry);
    const moved = time && after.find(({ stop }) => stop.id === entry.stop.id);
    return moved && !beginsIn(moved, time);
  }).length;
}

export const hasMealsInARow = (stops: readonly PlannedStop[]) =>
  stops.map(isMeal).some((is, at, all) => is && all[at + 1]);
