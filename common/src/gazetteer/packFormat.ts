/** What `scripts/gazetteer/pack.ts` writes. Like values lie together, to compress well. */
export interface PackedTowns {
  /** `code|name;name` */
  countries: string[];
  /** `country code|name;name` */
  regions: string[];
  /** The rest have one item for each run of towns. This is the run's region. */
  runs: number[];
  /** `name;other name>city*fame`, parted by `|`. Only a district has a city. */
  names: string[];
  /** Encoded polylines. */
  points: string[];
  /** A letter for each town. */
  sizes: string[];
}

/** `name;other name|kind|lat|lng|city|region|stay|rank|size|~|radius in km` */
export type PackedSights = string[];

export const TOWN_DECIMALS = 3;

const FIRST_LETTER = "a".charCodeAt(0);
const SMALLEST_SIZE = 2.4;
const LETTERS_PER_POWER = 5;

export const sizeToLetter = (size: number) =>
  String.fromCharCode(
    FIRST_LETTER +
      Math.max(0, Math.round((size - SMALLEST_SIZE) * LETTERS_PER_POWER)),
  );

export const sizeAt = (letters: string, at: number) =>
  SMALLEST_SIZE + (letters.charCodeAt(at) - FIRST_LETTER) / LETTERS_PER_POWER;
