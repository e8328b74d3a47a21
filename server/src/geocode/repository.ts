import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { Database } from "../core/database";
import { COARSE_CELLS, cellsAround, FINE_CELLS } from "./cells";
import type { Phrase } from "./phrase";
import { nameKey } from "./terms";

/** Texts here are search terms, parted by spaces. */
export interface IndexRow {
  hit: GeocodeHit;
  /** The main one is first. */
  names: string[];
  /** The words of its names, with no abbreviation or translation folded. */
  spellings: string;
  /** Its own, and the towns and districts around it. */
  towns: string[];
  /** What and where it is, besides its country. */
  context: string;
  weight: number;
  /** It comes from the gazetteer. */
  isWellKnown?: boolean;
}

/** Lighter rows are streets, and the stops and signs that are named after a place. */
export const LEAST_PLACE_WEIGHT = 0.5;

const CANDIDATES = 24;
const NAMESAKES = 60;

const quote = (term: string) => `"${term}"`;

export function placeIndexOf(db: Database) {
  function prepare(ids: string) {
    const statement = db.prepare(
      `SELECT '[' || group_concat(row) || ']' AS rows FROM places WHERE id IN (${ids})`,
    );
    return (value: string): IndexRow[] =>
      JSON.parse(String(statement.all([value])[0]?.rows ?? "[]"));
  }
  const byName = prepare(
    `SELECT id FROM names WHERE name = ? LIMIT ${NAMESAKES}`,
  );
  const byWords = prepare(
    `SELECT rowid FROM words WHERE words MATCH ? LIMIT ${CANDIDATES}`,
  );

  return {
    /** The best-known rows with a name of just these terms, in any order. */
    named: (terms: string[]) => byName(nameKey(terms)),

    /**
     * The best-known rows that hold every term, one of them in a name, and
     * those close to `near` or within one of `towns`.
     */
    holding(
      { terms, halfTyped }: Phrase,
      near?: LatLng,
      towns: string[][] = [],
    ) {
      const each = terms.map((term, at) =>
        halfTyped && at === terms.length - 1
          ? `(${quote(term)} OR ${quote(halfTyped)}*)`
          : quote(term),
      );
      const query = `names: (${each.join(" OR ")}) AND {names context}: (${each.join(" AND ")})`;
      const rows = byWords(query);
      if (rows.length < CANDIDATES) return rows;
      const areas = [
        ...towns.map(town => `context: (${town.map(quote).join(" AND ")})`),
        ...(near ? [COARSE_CELLS, FINE_CELLS] : []).map(
          size =>
            `cells: (${cellsAround(near as LatLng, size)
              .map(quote)
              .join(" OR ")})`,
        ),
      ];
      return rows.concat(
        areas.flatMap(area => byWords(`${query} AND ${area}`)),
      );
    },
  };
}
export type PlaceIndex = ReturnType<typeof placeIndexOf>;
