import { findLinks } from "@saved-places/common/links/findLinks";
import { parseLink } from "@saved-places/common/links/link";
import {
  isRequestFailure,
  type LinkReading,
} from "@saved-places/common/wire/links";
import { rowOfWaiting } from "@/domain/exchange/placedRow";
import type { Place } from "@/domain/places/schema";
import { sharedTextOf } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import type { Placement, SharedPlace } from "@/domain/shares/sharedPlace";
import { diagnostics } from "@/services/diagnostics";
import { geocoder } from "@/services/geocoder";
import { placeClues } from "./placeClues";
import { placeReading } from "./placeReading";
import { readSharedText } from "./readSharedText";
import { findLookalikes } from "./wellKnown";

/** A short link that leads to an unknown host may be a new form of link. */
function reportStrangeLink(reading: LinkReading) {
  if (reading.type !== "unreadable" || reading.near) return;
  const { reason, url = "" } = reading;
  const family = parseLink(url)?.family;
  const isStrange =
    reason === "no-place" ||
    (family === "short" && !isRequestFailure(reason) && reason !== "list");
  if (family && isStrange) diagnostics.capture(new Error(), `link-${family}`);
}

/** With the user there to check it, a view or a town will do for a first pin. */
const withFirstPin = ({ startingPoint, ...placement }: Placement): Placement =>
  startingPoint
    ? { ...placement, point: startingPoint, isApproximate: true }
    : placement;

/** Never rejects. A point is exact only when nothing casts doubt on it. */
export async function findSharedPlace(text: string): Promise<SharedPlace> {
  const reading = await readSharedText(text);
  reportStrangeLink(reading);
  const { name, address, note, url, isRoute } = reading;
  const said = { name, address, note, url, isRoute };
  if (reading.type === "unreadable" && !reading.near) {
    const failure = reading.reason;
    return {
      ...said,
      failure,
      ...(isRequestFailure(failure) && { requestFailure: failure }),
    };
  }
  const placement = await placeReading(reading, geocoder);
  const { best, matches, requestFailure } = placement;
  const isOpenSearch =
    reading.type === "lookup" && reading.isSearch && !best && !matches?.length;
  return isOpenSearch
    ? { ...said, failure: "search", requestFailure }
    : { ...said, ...withFirstPin(placement) };
}

/** The same for a stored link, or for a file's row that has only a name and perhaps an address. */
export async function findKeptPlace(kept: KeptLink): Promise<SharedPlace> {
  const { name, text } = kept;
  if (!name || findLinks(text).length > 0)
    return findSharedPlace(sharedTextOf(kept));
  // A link that is no map app's goes to the note.
  const { address, link: note } = rowOfWaiting(kept);
  const placement = await placeClues({ name, address }, geocoder);
  // A name with a slip in it fits nothing, but a search forgives that.
  if (!placement.point && !placement.matches?.length)
    placement.matches = await findLookalikes(name, placement.startingPoint);
  return { name, address, note, ...withFirstPin(placement) };
}

/** The known places that a saved, approximate one may be, the surest first. */
export async function findMatchesFor({ name, address, lat, lng }: Place) {
  const { best, matches = [] } = await placeClues(
    { name, address, near: { lat, lng } },
    geocoder,
  );
  return [...(best ? [best] : []), ...matches].filter(
    hit => !hit.isApproximate,
  );
}
