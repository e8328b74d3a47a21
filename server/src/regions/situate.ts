import { localityAt } from "@saved-places/common/gazetteer";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import { LRUCache } from "lru-cache";
import { countryName, joinAddress } from "../geocode/addresses";
import { cellOf, cellsAround, FINE_CELLS } from "../geocode/cells";
import type { Entry } from "../geocode/indexWriter";

const SETTLEMENTS = new Set(["town", "suburb", "quarter", "hamlet", "borough"]);
const NEIGHBOURS = 3;
const NAMES_OF_EACH = 3;
/** Entries within about 250 m share their neighbours. */
const BLOCK_CELLS = 400;

/** Learns a source's towns and districts, to tell where its other entries lie. */
export function createSituator() {
  const settlements = new Map<string, Entry[]>();
  /** An address may name the district, or the town across the street. */
  const neighbours = new LRUCache<string, string[], LatLng>({
    max: 100_000,
    memoMethod(_, __, { context: point }) {
      const around = cellsAround(point, FINE_CELLS)
        .flatMap(cell => settlements.get(cell) ?? [])
        .map(place => ({ place, meters: distanceMeters(place, point) }))
        .sort((a, b) => a.meters - b.meters)
        .map(({ place }) => place);
      const towns = around.filter(place => place.kind === "town");
      const districts = around.filter(place => place.kind !== "town");
      return [towns, districts]
        .flatMap(places => places.slice(0, NEIGHBOURS))
        .flatMap(({ name, otherNames = [] }) =>
          [name, ...otherNames].slice(0, NAMES_OF_EACH),
        );
    },
  });

  return {
    learn(entry: Entry) {
      if (!SETTLEMENTS.has(entry.kind)) return;
      const cell = cellOf(entry, FINE_CELLS);
      settlements.set(cell, [...(settlements.get(cell) ?? []), entry]);
    },
    async situate(entry: Entry): Promise<Entry> {
      const locality =
        entry.city && entry.countryCode ? {} : await localityAt(entry);
      const city = entry.city ?? locality.city;
      const countryCode = entry.countryCode ?? locality.countryCode;
      return {
        ...entry,
        city,
        countryCode,
        address: joinAddress(
          entry.address,
          entry.kind === "town" ? undefined : city,
          entry.region,
          countryName(countryCode),
        ),
        neighbours: neighbours.memo(cellOf(entry, BLOCK_CELLS), {
          context: entry,
        }),
      };
    },
  };
}
