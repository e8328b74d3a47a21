import { createReadStream } from "node:fs";
import { basename } from "node:path";
import { createInterface } from "node:readline";
import type { Entry } from "./indexWriter";
import provinces from "./provinces.json";

const COLUMNS = 19;
const GROUPS: Record<string, string> = { P: "town", A: "region" };
const KINDS: Record<string, string> = {
  MUS: "museum",
  HTL: "hotel",
  REST: "restaurant",
  MT: "peak",
  PRK: "park",
  RSTN: "station",
  CSTL: "castle",
};
/** GeoNames' first-level divisions, by country and code. */
const PROVINCES: Record<string, Record<string, string>> = provinces;

export const readLines = (file: string) =>
  createInterface({ input: createReadStream(file), crlfDelay: Infinity });

/** Undefined if the line is not a GeoNames row. */
export function entryOfGeoName(line: string): Entry | undefined {
  const row = line.split("\t");
  const [, name = "", ascii = "", others = "", , , group, code = ""] = row;
  const [lat, lng] = [Number(row[4]), Number(row[5])];
  const [country = "", , admin = ""] = row.slice(8);
  if (row.length < COLUMNS || !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180))
    return undefined;
  return {
    name,
    lat,
    lng,
    kind: GROUPS[group ?? ""] ?? KINDS[code] ?? "landmark",
    city: group === "P" ? name : undefined,
    countryCode: country || undefined,
    address: "",
    region: PROVINCES[country]?.[admin],
    provinceCode: /^[A-Z]+$/.test(admin) ? admin : undefined,
    otherNames: [ascii, ...others.split(",")].filter(
      (other, at) => other && other !== name && (at === 0 || other !== ascii),
    ),
    weight: Math.log10((Number(row[14]) || 0) + 1),
  };
}

/** Reads a GeoNames dump: towns, and landmarks where it has them. */
export async function* readGeoNames(file: string): AsyncGenerator<Entry> {
  let count = 0;
  for await (const line of readLines(file)) {
    if (!line) continue;
    count += 1;
    const entry = entryOfGeoName(line);
    if (!entry)
      throw new Error(
        `Line ${count} of ${basename(file)} is not a GeoNames row. Give an .osm.pbf extract, or an unzipped GeoNames dump.`,
      );
    if (entry.kind !== GROUPS.A) yield entry;
  }
  if (count === 0) throw new Error(`${basename(file)} is empty.`);
}
