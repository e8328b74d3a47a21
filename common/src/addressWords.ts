import { wordsOf } from "./fold";

/**
 * Each line's words fold to its first. An abbreviation joins all that it can
 * stand for: "St" is a street or a saint, and "Pl." a square in five languages.
 */
const SPELLINGS = [
  "avenue av ave avd avda avenida avinguda",
  "boulevard bd bld blvd boul bvd bulevar",
  "place pl plz plaza placa platz piazza pza pzza praca pca",
  "st str street strasse strada straat saint sainte ste sankt",
  "road rd",
  "drive dr",
  "lane ln",
  "square sq",
  "court ct",
  "terrace terr",
  "highway hwy",
  "parkway pkwy",
  "route rte",
  "chemin chem",
  "impasse imp",
  "promenade prom",
  "faubourg fbg",
  "carretera ctra",
  "paseo passeig pg",
  "calle c cl carrer",
  "rue r rua",
  "via v",
  "ulica ul",
  "jalan jl",
  "mount mt",
  "north n",
  "south s",
  "east e",
  "west w",
];
const FOLDED = new Map(
  SPELLINGS.map(line => line.split(" ")).flatMap(words =>
    words.map(word => [word, words[0] ?? word] as const),
  ),
);
const JOINED_STREET = /^(.{3,}?)(strasse|straat|str|platz)$/;

/**
 * The words of a name or an address, equal however it is abbreviated:
 * "Bd des Moulins" and "Boulevard des Moulins", "Landstr." and "Land Straße".
 */
export const addressWordsOf = (text = ""): string[] =>
  wordsOf(text.replace(/['’]s\b/gi, "s"))
    .flatMap(word => JOINED_STREET.exec(word)?.slice(1) ?? [word])
    .map(word => FOLDED.get(word) ?? word);

const SMALL_WORDS = new Set(
  `the of and at de du des d la le les l et el los las del y di da do dos della
  dei il der die das und von am im zum zur van het`.split(/\s+/),
);

/** Leaves out articles and their like, unless there is nothing else. */
export function withoutSmallWords(words: string[]): string[] {
  const kept = words.filter(word => !SMALL_WORDS.has(word));
  return kept.length > 0 ? kept : words;
}
