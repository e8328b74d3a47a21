import { setImmediate } from "node:timers/promises";
import { wordsOf } from "@saved-places/common/fold";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { LRUCache } from "lru-cache";
import type { Database } from "../core/database";
import { COARSE_CELLS, cellOf, FINE_CELLS } from "./cells";
import type { IndexRow } from "./repository";
import { nameKey, termsOf, termsOfCountry } from "./terms";

/** Something to find, as a source describes it. */
export interface Entry extends GeocodeHit {
  /** How well known it is, on the scale of a town's population in powers of ten. */
  weight: number;
  postcode?: string;
  provinceCode?: string;
  /** The names of the towns and districts around it. */
  neighbours?: string[];
}

/** Below this weight, a town answers to its other names only when they are typed whole. */
export const HUGE_TOWN = 5.7;
const MAX_OTHER_NAMES = 12;
/** So few rows that a server which is indexing still answers at once. */
const BATCH_ROWS = 500;

/** Most rows repeat their neighbours' towns and streets. */
const common = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: text => termsOf(text).join(" "),
});
const termsOfCommon = (text = "") => common.memo(text);

const distinct = (texts: string[]) => [...new Set(texts)].filter(Boolean);

export function rowOf(entry: Entry): IndexRow {
  const {
    weight,
    postcode,
    provinceCode,
    neighbours = [],
    otherNames = [],
    ...hit
  } = entry;
  const isTown = hit.kind === "town";
  const names = [hit.name, ...otherNames];
  const towns = distinct([hit.city, ...neighbours].map(termsOfCommon));
  const context = [
    ...hit.address.split(", "),
    postcode,
    provinceCode,
    isTown ? "" : hit.kind,
  ];
  return {
    hit: {
      ...hit,
      // A town has hundreds, in no order.
      otherNames:
        isTown || otherNames.length === 0
          ? undefined
          : otherNames.slice(0, MAX_OTHER_NAMES),
      isApproximate: isTown || hit.kind === "street" || hit.isApproximate,
      isTown: isTown || hit.isTown,
    },
    names: distinct(names.map(name => termsOf(name).join(" "))),
    // As they are spelled, for a word that is half typed.
    spellings: distinct(
      names
        .slice(0, isTown && weight < HUGE_TOWN ? 1 : undefined)
        .flatMap(name => wordsOf(name)),
    ).join(" "),
    towns: isTown ? [] : towns,
    context: distinct([
      ...context.map(termsOfCommon),
      ...(isTown ? [] : towns),
    ]).join(" "),
    weight: Math.round(weight * 100) / 100,
  };
}

/** Writes the tables that `placeIndexOf` reads. */
export async function writePlaceIndex(
  db: Database,
  entries: AsyncIterable<Entry>,
  signal?: AbortSignal,
) {
  db.exec(`CREATE TABLE places (id INTEGER PRIMARY KEY, row);
    CREATE TABLE names (name, id, PRIMARY KEY (name, id)) WITHOUT ROWID;
    CREATE VIRTUAL TABLE words USING fts5(names, context, cells, content = '',
      columnsize = 0, detail = column, tokenize = ascii, prefix = '1 2 3')`);
  const insertPlaces = db.prepare(
    "INSERT INTO places SELECT value ->> 0, value -> 1 FROM json_each(?)",
  );
  const insertNames = db.prepare(
    "INSERT OR IGNORE INTO names SELECT value ->> 0, value ->> 1 FROM json_each(?)",
  );
  const insertWords =
    db.prepare(`INSERT INTO words (rowid, names, context, cells)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`);
  const readAfter =
    db.prepare(`SELECT json_group_array(json_array(id, json(row))) AS rows
    FROM (SELECT * FROM places WHERE id > ? ORDER BY id LIMIT ${BATCH_ROWS})`);
  const rest = () => setImmediate(undefined, { signal });

  const batch: [number, IndexRow][] = [];
  const flush = () => insertPlaces.run([JSON.stringify(batch.splice(0))]);
  let count = 0;
  for await (const entry of entries) {
    // Ids rise as weight falls, so a search meets the best known first and sorts nothing.
    const id = Math.round((10 - entry.weight) * 10) * 2 ** 32 + count++;
    if (batch.push([id, rowOf(entry)]) < BATCH_ROWS) continue;
    flush();
    await rest();
  }
  flush();

  // The full-text index is quick to write only in the order of its ids.
  for (let last = -1; ; await rest()) {
    const rows: typeof batch = JSON.parse(
      String(readAfter.all([last])[0]?.rows),
    );
    if (rows.length === 0) break;
    const keys = rows.flatMap(([id, { names }]) =>
      names.map(name => [nameKey(name.split(" ")), id]),
    );
    const words = rows.map(([id, { hit, names, spellings, context }]) => [
      id,
      `${(hit.kind === "town" ? names.slice(0, 1) : names).join(" ")} ${spellings}`,
      `${context} ${termsOfCountry(hit.countryCode)}`,
      `${cellOf(hit, COARSE_CELLS)} ${cellOf(hit, FINE_CELLS)}`,
    ]);
    insertNames.run([JSON.stringify(keys)]);
    insertWords.run([JSON.stringify(words)]);
    last = rows.at(-1)?.[0] ?? last;
  }
}
