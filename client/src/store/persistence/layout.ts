import type { Data } from "@/domain/data/data";
import { groupInto } from "@/domain/data/grouping";
import {
  MAX_DATA_BYTES,
  MAX_PLACES,
  MAX_STOPS_PER_TRIP,
} from "@/domain/data/limits";
import {
  COLLECTION_NAMES,
  type CollectionName,
  recordsOf,
} from "@/domain/data/storageKeys";
import { formatCount } from "@/domain/wording";
import { MAX_RECORD_CHARS, type Page, pageBytes, repage } from "./pages";

/** Data together with the pages that hold it. */
export interface Layout {
  data: Data;
  pages: Record<CollectionName, readonly Page[]>;
}

export function layOut(previous: Layout, data: Data): Layout {
  const pages = { ...previous.pages };
  for (const name of COLLECTION_NAMES)
    if (data[name] !== previous.data[name])
      pages[name] = repage(pages[name], recordsOf(data, name));
  return { data, pages };
}

const allPages = (layout: Layout) => Object.values(layout.pages).flat();
const sizeOf = (layout: Layout, measure: (page: Page) => number) =>
  allPages(layout).reduce((sum, page) => sum + measure(page), 0);
const pageChars = (page: Page) => page.text.length;

/** Why `next` may not be stored. What makes the data smaller always may. */
export function findExcess(previous: Layout, next: Layout): string | undefined {
  const { places, tripStops } = next.data;
  if (places.length > Math.max(MAX_PLACES, previous.data.places.length))
    return `You can keep up to ${formatCount(MAX_PLACES)} places.`;

  if (tripStops !== previous.data.tripStops)
    for (const stops of groupInto(tripStops, stop => stop.tripId).values())
      if (stops.length > MAX_STOPS_PER_TRIP)
        return `A trip can hold up to ${formatCount(MAX_STOPS_PER_TRIP)} stops.`;

  if (allPages(next).some(page => pageChars(page) > MAX_RECORD_CHARS))
    return `One record can hold up to ${formatCount(MAX_RECORD_CHARS)} characters.`;

  // Bytes are costly to count, and at most three to a character.
  const mayBeOver = sizeOf(next, pageChars) * 3 > MAX_DATA_BYTES;
  if (
    mayBeOver &&
    sizeOf(next, pageBytes) >
      Math.max(MAX_DATA_BYTES, sizeOf(previous, pageBytes))
  )
    return `You can keep up to ${MAX_DATA_BYTES / 1e6} MB of data.`;
  return undefined;
}
