import { wordsOf } from "@saved-places/common/fold";
import type { IndexRow, PlaceIndex } from "./repository";

/** The name, and then up to two parts that may be the street. */
const LEADING_PARTS = 3;
const MOST_NAME_WORDS = 8;

/** The rows whose town is among these words, rated by how many words they share. */
const inTown = (rows: IndexRow[], words: string[]) =>
  rows
    .filter(({ kind, city = "" }) => {
      const town = wordsOf(city);
      return (
        kind !== "town" &&
        town.length > 0 &&
        town.every(word => words.includes(word))
      );
    })
    .map(row => ({
      row,
      quality:
        1 +
        words.filter(word => ` ${row.context} `.includes(` ${word} `)).length,
    }));

/** Map apps lengthen names: "Hotel Adler" is mapped as a hotel called "Adler". */
function namedWithin(index: PlaceIndex, name: string[]): IndexRow[] {
  const count = Math.min(name.length, MOST_NAME_WORDS);
  const rows: IndexRow[] = [];
  for (let start = 0; start < count; start++)
    for (let end = start + 1; end <= count; end++)
      for (const row of index.named(name.slice(start, end)))
        if (
          end - start > 1 ||
          (name.includes(row.kind) && name[start] !== row.kind)
        )
          rows.push(row);
  return rows;
}

/**
 * A shared address has words that we lack, such as a postcode, so its name or
 * else its street only has to be in the town that it gives.
 */
export function findSharedAddress(index: PlaceIndex, parts: string[][]) {
  const [name = [], ...address] = parts;
  const alike = () => inTown(namedWithin(index, name), address.flat());
  for (let at = 0; at < Math.min(LEADING_PARTS, address.length); at++) {
    const part = parts[at] ?? [];
    const later = parts.slice(at + 1).flat();
    const [next = ""] = later;
    const withNumber = /^\d/.test(next) ? index.named([...part, next]) : [];
    const found = inTown([...withNumber, ...index.named(part)], later);
    if (found.length > 0) return at === 0 ? found : [...alike(), ...found];
  }
  return address.length > 0 ? alike() : [];
}
