import { KIND_RADIUS_METERS } from "@saved-places/common/gazetteer/kinds";
import type { Word } from "@saved-places/common/gazetteer/search/commonWords";
import { spell } from "@saved-places/common/gazetteer/search/spelling";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { suggestCategory } from "@/domain/categories/suggestCategory";

/** Half of all ids lie this close. */
export const ON_THE_SPOT_METERS = 150;
const SAME_SPOT_METERS = 200;
const setOf = (words: string) => new Set(words.split(/\s+/));
const spelled = (words: string) => new Set(spell(words));

const SETTLEMENTS = setOf(
  "town city village hamlet suburb quarter neighbourhood locality",
);
/** These are named after whatever they stand beside. */
const FIXTURES =
  setOf(`bus_stop tram_stop platform stop_position subway_entrance
  parking parking_entrance bicycle_rental taxi information board guidepost toilets atm
  chair_lift drag_lift t-bar platter magic_carpet rope_tow`);
const OFTEN_CHAINS = setOf(`supermarket convenience fuel bank pharmacy
  post_office car_rental clothes kiosk`);
const CHAIN_NAMES =
  /^(?:starbucks|mcdonald|burger king|kfc|subway|costa|pret a manger|paul$|ibis|novotel|mercure|holiday inn|best western|premier inn|motel one)/i;
const SIGHT_CATEGORIES: string[] = [
  BUILT_IN.sights,
  BUILT_IN.culture,
  BUILT_IN.nature,
].map(({ id }) => id);
const GAZETTEER_BUSINESSES = setOf("restaurant cafe shop hotel");

/** The words that businesses of each category add to their names. */
const TRADE_WORDS = new Map<string, Set<string>>([
  [
    BUILT_IN.food.id,
    spelled(
      `restaurant ristorante restaurante trattoria osteria pizzeria brasserie
    bistro bistrot bar pub cafe caffe cafeteria coffee gelateria bakery boulangerie
    backerei konditorei gasthof gasthaus wirtshaus lounge grill tavern snack`.replace(
        /\s+/g,
        " ",
      ),
    ),
  ],
  [
    BUILT_IN.stay.id,
    spelled(
      `hotel hostel hostal suites apartments apartaments aparthotel resort
    spa guesthouse residence lodge motel camping albergo pension gasthof`.replace(
        /\s+/g,
        " ",
      ),
    ),
  ],
  [BUILT_IN.shopping.id, spelled("shop store boutique supermarket supermarkt")],
]);

/** The gazetteer's kinds for OpenStreetMap's, where their names differ. */
const GAZETTEER_KINDS: Record<string, string[]> = {
  place_of_worship: ["church", "mosque", "synagogue", "temple", "shrine"],
  attraction: ["landmark", "castle", "museum", "square"],
  memorial: ["monument"],
  peak: ["mountain"],
  water: ["lake"],
  marina: ["port"],
  marketplace: ["market"],
  aerodrome: ["airport"],
};
/** A word with many senses, such as "museum" or "park", is safe only on these. */
const PLAIN_KINDS = setOf("museum gallery park garden nationalpark themepark");
const MANY_SENSES = 5;

const ANY_TRADE_WORD = new Set(
  [...TRADE_WORDS.values()].flatMap(words => [...words]),
);
export const isTradeWord = ({ text }: Word) => ANY_TRADE_WORD.has(text);

export const isSettlement = ({ kind }: GeocodeHit) => SETTLEMENTS.has(kind);
export const isFixture = ({ kind }: GeocodeHit) => FIXTURES.has(kind);
export const isWellKnown = (hit: GeocodeHit) => hit.rank !== undefined;

/** A business has a door of its own, and may have namesakes nearby. */
export const isBusiness = (hit: GeocodeHit) =>
  hit.kind in KIND_RADIUS_METERS || isWellKnown(hit)
    ? GAZETTEER_BUSINESSES.has(hit.kind)
    : !isSettlement(hit) &&
      !SIGHT_CATEGORIES.includes(suggestCategory(hit.kind));

export const mayHaveBranches = (hit: GeocodeHit) =>
  OFTEN_CHAINS.has(hit.kind) || (isBusiness(hit) && CHAIN_NAMES.test(hit.name));

/** How far from its point one can stand and still be at the place. */
export const radiusMeters = ({ kind }: GeocodeHit) =>
  kind === "airport"
    ? 3_000
    : ((KIND_RADIUS_METERS as Record<string, number>)[kind] ??
      SAME_SPOT_METERS);

/** Whether this word only says what the place is: "Hotel" of a hotel. */
export function namesKind({ text, senses }: Word, { kind }: GeocodeHit) {
  const kinds = GAZETTEER_KINDS[kind] ?? [kind];
  const fits = (named: readonly string[]) =>
    kinds.some(
      each =>
        named.includes(each) &&
        (named.length < MANY_SENSES || PLAIN_KINDS.has(each)),
    );
  return Boolean(
    senses?.some(sense => fits(sense.kinds)) ||
      TRADE_WORDS.get(suggestCategory(kind))?.has(text) ||
      spell(kind).includes(text),
  );
}
