import { HUGE_TOWN } from "./indexWriter";
import type { Phrase } from "./phrase";
import type { IndexRow } from "./repository";
import { isHouseNumber, isPostcode, termsOfCountry } from "./terms";

export const WHOLE_NAME = 10;
const LARGE_TOWN = 5;

export const contextOf = (row: IndexRow) =>
  ` ${row.context} ${termsOfCountry(row.hit.countryCode)} `;

/** Whether a word of the row's names goes on from what is half typed. */
function completes(row: IndexRow, halfTyped: string): boolean {
  // One letter short of a small town is another word: Louvre, not Louvres.
  const isSmallTown = row.hit.kind === "town" && row.weight < LARGE_TOWN;
  const shortest = halfTyped.length + (isSmallTown ? 2 : 1);
  return row.spellings
    .split(" ")
    .some(word => word.length >= shortest && word.startsWith(halfTyped));
}

/** How well one of a row's names, then where it is, account for every term. 0 is no match. */
export function rateMatch(row: IndexRow, { terms, halfTyped }: Phrase): number {
  const { kind } = row.hit;
  const context = contextOf(row);
  const [first = ""] = terms;
  const last = terms.at(-1);
  const mayComplete = halfTyped !== undefined && completes(row, halfTyped);
  const isExplained = (term: string) =>
    context.includes(` ${term} `) ||
    (term === last && halfTyped && context.includes(` ${halfTyped}`)) ||
    isPostcode(term) ||
    (kind === "street" && isHouseNumber(term));

  let best = 0;
  row.names.forEach((text, rank) => {
    const name = text.split(" ");
    const covered = name.filter(term => terms.includes(term)).length;
    const isWhole = covered === name.length;
    const isHalfTyped = mayComplete && !isWhole && !name.includes(last ?? "");
    if (covered === 0 && !isHalfTyped) return;
    const rest = terms.filter(
      term => !name.includes(term) && !(isHalfTyped && term === last),
    );
    if (!rest.every(isExplained)) return;
    // Every house would answer to its street's name.
    if (
      kind === "address" &&
      !name.some(term => isHouseNumber(term) && terms.includes(term))
    )
      return;
    const leads = !rest.includes(first);
    if (kind === "town" && !isWhole) {
      const start =
        isHalfTyped && terms.length === 1 ? (halfTyped ?? "") : first;
      const mayBePart = rank === 0 || (isHalfTyped && row.weight >= HUGE_TOWN);
      if (!mayBePart || !text.startsWith(start)) return;
    }
    // "South Bend" is not found by "Indiana South".
    if (kind === "town" && !leads && !rest.slice(0, 1).every(isPostcode))
      return;

    // "Freihof Mauren" is the inn, before its bus stop "Mauren Freihof".
    const isInOrder = isWhole && name.every((term, at) => term === terms[at]);
    const share = Math.min(1, (covered + Number(isHalfTyped)) / name.length);
    const unnamed =
      rest.filter(term => !isPostcode(term)).length / terms.length;
    best = Math.max(
      best,
      (isWhole ? WHOLE_NAME : 2 + 4 * share) +
        (rank === 0 ? 1 : 0) +
        (isInOrder ? 1.5 : 0) -
        2 * unnamed -
        (leads || kind === "street" ? 0 : 1),
    );
  });
  return best;
}
