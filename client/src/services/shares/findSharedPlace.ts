import { locateShortCode } from "@saved-places/common/coordinates";
import type { LatLng } from "@saved-places/common/geo";
import { parseLink } from "@saved-places/common/links/link";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type {
  LinkReading,
  UnreadableReason,
} from "@saved-places/common/wire/links";
import { judgeMatches, type Sought } from "@/domain/shares/matches";
import { diagnostics } from "@/services/diagnostics";
import { geocoder } from "@/services/geocoder";
import { findLocality } from "@/services/locality";
import { readSharedText } from "./readSharedText";

const SHORT_CODE =
  /(?:^|, ?)([2-9CFGHJMPQRVWX]{4}\+[2-9CFGHJMPQRVWX]{2})\w?[, ]+(.+)$/;

/** All that could be learned of a shared or pasted text. */
export interface SharedPlace {
  /** Set when there is nothing to fill the form with. */
  failure?: UnreadableReason;
  name?: string;
  address?: string;
  url?: string;
  point?: LatLng;
  isApproximate?: boolean;
  matches?: GeocodeHit[];
  /** The match that `point` comes from. */
  best?: GeocodeHit;
  /** A connection would have told more. */
  isOffline?: boolean;
}

/** Where streets have no names, Google's address is a plus code and a town. */
async function locateCode({
  query,
  near,
  isNearAView,
}: Sought): Promise<SharedPlace | undefined> {
  const [, code, town] = SHORT_CODE.exec(query) ?? [];
  if (!code || !town) return undefined;
  // A short code repeats every degree, so a view or a namesake can misplace it.
  const references =
    near && !isNearAView ? [near] : (await geocoder.search(town, near)).hits;
  const [point, ...others] = references.map(each =>
    locateShortCode(code, each),
  );
  return (
    point && {
      point,
      isApproximate: others.some(
        other => other?.lat !== point.lat || other.lng !== point.lng,
      ),
    }
  );
}

async function lookUp(sought: Sought): Promise<SharedPlace> {
  const { query, name, near } = sought;
  // An address in another language can hide a name that is known near the hint.
  const queries = new Set([query, near && name ? name : query]);
  const [coded, ...answers] = await Promise.all([
    locateCode(sought),
    ...[...queries].map(text => geocoder.search(text, near)),
  ]);
  if (coded) return coded;
  const { matches, best } = judgeMatches(
    answers.flatMap(({ hits }) => hits),
    sought,
  );
  if (best) return { matches, best, point: best };
  const isOffline = answers.some(answer => answer.hasFailed);
  return { matches, point: near, isApproximate: near !== undefined, isOffline };
}

async function locate(reading: LinkReading): Promise<SharedPlace> {
  if (reading.type === "place") return { point: reading };
  if (reading.type === "lookup") return lookUp(reading);
  const { reason, near, url = "" } = reading;
  if (near) return { point: near, isApproximate: true };
  const family = parseLink(url)?.family;
  // A short link that leads to an unknown host may be a new form of link.
  const isStrange =
    reason === "no-place" ||
    (family === "short" && reason !== "offline" && reason !== "list");
  if (family && isStrange) diagnostics.capture(new Error(), `link-${family}`);
  return { failure: reason, isOffline: reason === "offline" };
}

/** Never rejects. A point is exact only when nothing casts doubt on it. */
export async function findSharedPlace(text: string): Promise<SharedPlace> {
  const reading = await readSharedText(text);
  const { name, address, url, isFromGoogle } = reading;
  const found = { name, address, url, ...(await locate(reading)) };
  // Google's points in mainland China are offset by hundreds of metres.
  const isOffset =
    isFromGoogle &&
    found.point &&
    !found.best &&
    (await isInChina(found.point));
  return isOffset ? { ...found, isApproximate: true } : found;
}

/** Without the borders, which a browser may fail to load, a box must do. */
async function isInChina(point: LatLng) {
  const { lat, lng } = point;
  if (lat < 18 || lat > 54 || lng < 73 || lng > 135.1) return false;
  return ((await findLocality(point)).countryCode ?? "CN") === "CN";
}
