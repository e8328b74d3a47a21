import { iso1A2Codes } from "@rapideditor/country-coder";
import { wordsOf } from "../../common/src/fold";
import { distanceMeters } from "../../common/src/geo";
import type { Row } from "./rowFiles";

const DUPLICATE_METERS = 1_500;
/** The outlines are rough, and a summit or a waterfall may be the border. */
const BORDER_DEGREES = [0, -0.01, 0.01];

export const describeRow = (row: Row) =>
  `${row.countryCode.toLowerCase()}:${row.line} ${row.name}`;

function isAbroad({ lat, lng, countryCode }: Row) {
  const found = new Set<string>();
  for (const north of BORDER_DEGREES)
    for (const east of BORDER_DEGREES) {
      for (const code of iso1A2Codes([lng + east, lat + north]))
        found.add(code);
      // The outlines put Crimea in Russia.
      if (found.has(countryCode) || (countryCode === "UA" && found.has("RU")))
        return false;
    }
  return found.size > 0;
}

/** A line for each row that repeats another, or lies in another country. */
export function findRowProblems(rows: Row[]): string[] {
  const named = new Map<string, Row[]>();
  return rows.flatMap(row => {
    const key = wordsOf(row.name).join("");
    const namesakes = named.get(key) ?? [];
    named.set(key, [...namesakes, row]);
    const twin = namesakes.find(
      other => distanceMeters(row, other) < DUPLICATE_METERS,
    );
    if (twin) return `${describeRow(row)}: duplicate of ${describeRow(twin)}`;
    return isAbroad(row) ? `${describeRow(row)}: in another country` : [];
  });
}
