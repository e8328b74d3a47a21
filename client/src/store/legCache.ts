import { formatPoint, type LatLng } from "@saved-places/common/geo";
import {
  type RouteAnswer,
  routeAnswerSchema,
  type TravelMode,
} from "@saved-places/common/wire/route";
import { atom } from "jotai";
import * as z from "zod";
import type { RoadTimes } from "@/domain/schedule/legs";
import { device } from "./device";

const cacheStorage = device.cache ?? device.storage;
const KEY = "savedPlacesLegs";
const LIFETIME_MS = 7 * 24 * 3600 * 1000;
/** About 140,000 characters, since the cache is written whole each time. */
const MAX_STORED_LEGS = 1_200;

const entriesSchema = z.array(
  z.tuple([z.string(), routeAnswerSchema.extend({ fetchedAt: z.number() })]),
);
type Entries = z.infer<typeof entriesSchema>;

const pointTexts = new WeakMap<LatLng, string>();
function pointText(point: LatLng) {
  const text = pointTexts.get(point) ?? formatPoint(point);
  pointTexts.set(point, text);
  return text;
}

/** A leg's figures hold only for the same mode and the same two points. */
export const legKey = (mode: TravelMode, from: LatLng, to: LatLng) =>
  `${mode} ${pointText(from)} ${pointText(to)}`;

const isFresh = (leg?: { fetchedAt: number }) =>
  leg !== undefined && Math.abs(Date.now() - leg.fetchedAt) < LIFETIME_MS;

/** Undefined until it has been read. A cache that can't be read is empty. */
export const legCacheAtom = atom<
  ReadonlyMap<string, Entries[number][1]> | undefined
>(undefined);

/** Comes before any asking, or the first answer would replace what is stored. */
export const loadLegsAtom = atom(null, async (get, set) => {
  if (get(legCacheAtom)) return;
  const entries = await cacheStorage
    .getItem(KEY)
    .then(text => entriesSchema.parse(JSON.parse(text ?? "[]")))
    .catch((): Entries => []);
  set(
    legCacheAtom,
    known => known ?? new Map(entries.filter(([, leg]) => isFresh(leg))),
  );
});

export const roadTimesAtom = atom((get): RoadTimes => {
  const cache = get(legCacheAtom);
  return (mode, from, to) => {
    const known = cache?.size ? cache.get(legKey(mode, from, to)) : undefined;
    return isFresh(known) ? known : undefined;
  };
});

export const rememberLegsAtom = atom(
  null,
  (get, set, legs: [string, RouteAnswer][]) => {
    // An answer that comes after the data was erased must leave no trace.
    if (!get(legCacheAtom)) return;
    const cache = new Map(get(legCacheAtom));
    for (const [key, { seconds, meters }] of legs) {
      // The newest go last, since the oldest are dropped from storage.
      cache.delete(key);
      cache.set(key, { seconds, meters, fetchedAt: Date.now() });
    }
    set(legCacheAtom, cache);
    // Losing the cache only means asking again.
    cacheStorage
      .setItem(KEY, JSON.stringify([...cache].slice(-MAX_STORED_LEGS)))
      .catch(() => {});
  },
);
