import { closeSync, openSync, readSync } from "node:fs";
import { crc32 } from "node:zlib";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { LRUCache } from "lru-cache";
import { countryName, joinAddress } from "./addresses";
import { entryOfGeoName, readLines } from "./geonames";
import { rowOf } from "./indexWriter";
import type { IndexRow, PlaceIndex } from "./repository";
import { nameKey, termsOf } from "./terms";

/** Finds lines in a GeoNames dump, which holds all else. Towns go by their line's number. */
export interface TownTable {
  /** Where each line starts, and the last ends. */
  offsets: Uint32Array;
  /** Latitude, longitude and weight of each. */
  facts: Float32Array;
  /** For every name of every town, its hash times `MAX_TOWNS` plus the town; sorted. */
  names: Float64Array;
  /** "NAME\tTOWN" for each main name, to search by its start; sorted. */
  mainNames: string[];
}

const MAX_TOWNS = 2 ** 20;
/** The gazetteer's larger towns are answer enough to fewer letters. */
const SHORTEST_START = 3;
const CANDIDATES = 12;
const NAMESAKES = 200;

const hashOf = (terms: string[]) => crc32(nameKey(terms)) * MAX_TOWNS;

/** The sorted values from `from` up to, but not including, `to`. */
function between<Value extends string | number>(
  sorted: ArrayLike<Value>,
  from: Value,
  to: Value,
) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as Value) < from) low = middle + 1;
    else high = middle;
  }
  const found: Value[] = [];
  for (; (sorted[low] ?? to) < to; low++) found.push(sorted[low] as Value);
  return found;
}

export async function indexTowns(
  dump: string,
  signal?: AbortSignal,
): Promise<TownTable> {
  const offsets = [0];
  const facts: number[] = [];
  const names: number[] = [];
  const mainNames: string[] = [];
  for await (const line of readLines(dump)) {
    signal?.throwIfAborted();
    const town = offsets.length - 1;
    offsets.push((offsets[town] ?? 0) + Buffer.byteLength(line) + 1);
    const entry = entryOfGeoName(line);
    facts.push(entry?.lat ?? 0, entry?.lng ?? 0, entry?.weight ?? 0);
    if (!entry) continue;
    const terms = termsOf(entry.name);
    mainNames.push(`${terms.join(" ")}\t${town}`);
    const hashes = [terms, ...(entry.otherNames ?? []).map(termsOf)].map(
      hashOf,
    );
    for (const hash of new Set(hashes)) names.push(hash + town);
  }
  return {
    offsets: Uint32Array.from(offsets),
    facts: Float32Array.from(facts),
    names: Float64Array.from(names).sort(),
    mainNames: mainNames.sort(),
  };
}

export function openTownIndex(
  dump: string,
  { offsets, facts, names, mainNames }: TownTable,
): PlaceIndex & { close: () => void } {
  const fd = openSync(dump, "r");
  const rows = new LRUCache<number, IndexRow[]>({
    max: 5_000,
    memoMethod(town) {
      const [start = 0, end = 0] = offsets.subarray(town, town + 2);
      const bytes = Buffer.alloc(end - start);
      readSync(fd, bytes, 0, bytes.length, start);
      const entry = entryOfGeoName(bytes.toString());
      if (!entry) return [];
      const address = joinAddress(entry.region, countryName(entry.countryCode));
      return [rowOf({ ...entry, address })];
    },
  });
  const lightness = (town: number) => -(facts[town * 3 + 2] ?? 0);
  const remoteness = (near: LatLng) => (town: number) =>
    distanceMeters(near, {
      lat: facts[town * 3] ?? 0,
      lng: facts[town * 3 + 1] ?? 0,
    });
  const least = (
    towns: number[],
    measure: (town: number) => number,
    count: number,
  ) =>
    towns
      .map(town => ({ town, value: measure(town) }))
      .sort((a, b) => a.value - b.value)
      .slice(0, count)
      .flatMap(({ town }) => rows.memo(town));

  return {
    named(terms) {
      const hash = hashOf(terms);
      const towns = between(names, hash, hash + MAX_TOWNS).map(
        name => name - hash,
      );
      return least(towns, lightness, NAMESAKES);
    },
    holding({ terms, halfTyped }, near) {
      const start = [...terms.slice(0, -1), halfTyped ?? terms.at(-1)].join(
        " ",
      );
      if (start.length < SHORTEST_START) return [];
      const towns = between(mainNames, start, `${start}\uffff`).map(name =>
        Number(name.slice(name.indexOf("\t"))),
      );
      return [
        ...least(towns, lightness, CANDIDATES),
        ...(near ? least(towns, remoteness(near), CANDIDATES) : []),
      ];
    },
    close: () => closeSync(fd),
  };
}
