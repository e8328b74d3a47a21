import { parseLink } from "@saved-places/common/links/link";
import {
  isRequestFailure,
  type LinkReading,
} from "@saved-places/common/wire/links";
import type { Placement, SharedPlace } from "@/domain/shares/sharedPlace";
import { diagnostics } from "@/services/diagnostics";
import { geocoder } from "@/services/geocoder";
import { placeReading } from "./placeClues";
import { readSharedText } from "./readSharedText";

export type { SharedPlace };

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
      ...(isRequestFailure(failure) && {
        requestFailure: failure,
        isOffline: true,
      }),
    };
  }
  const placement = await placeReading(reading, geocoder);
  const isOpenSearch =
    reading.type === "lookup" &&
    reading.isSearch &&
    !placement.best &&
    !placement.matches?.length;
  return isOpenSearch
    ? { ...said, failure: "search", requestFailure: placement.requestFailure }
    : {
        ...said,
        ...withFirstPin(placement),
        isOffline: placement.requestFailure !== undefined,
      };
}
