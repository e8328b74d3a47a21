import { parseLink } from "@saved-places/common/links/link";

/** What a map link says about which place it is. */
export interface LinkIdentity {
  /** The link without its scheme and the marks of who shared it. */
  link: string;
  /** The place's number in its map app. */
  id?: { app: "google" | "apple"; number: bigint; cell?: bigint };
}

const TRACKING = /^(?:g_\w+|utm_\w+|entry|coh|skid|shorturl|lucs)=|^$/;
const FEATURE_IDS = /0x([0-9a-f]{1,16})(?::|%3A)0x([0-9a-f]{1,16})/gi;
const PLACE_ID = /ChIJ[\w-]{23}/;

/** A Google place id wraps the two halves of a feature id, lowest byte first. */
function halvesOfPlaceId(placeId: string) {
  const bytes = [...atob(`${placeId.replace(/-/g, "+").replace(/_/g, "/")}=`)];
  return [3, 12].map(start =>
    bytes
      .slice(start, start + 8)
      .map(byte => byte.charCodeAt(0).toString(16).padStart(2, "0"))
      .reverse()
      .join(""),
  );
}

function idIn(
  url: string,
  param: (...names: string[]) => string | undefined,
): LinkIdentity["id"] {
  const placeId = PLACE_ID.exec(url)?.[0];
  // A link may also name the place seen before, or a route's start.
  const [cell, number] =
    [...url.matchAll(FEATURE_IDS)].pop()?.slice(1) ??
    (placeId ? halvesOfPlaceId(placeId) : []);
  if (number)
    return {
      app: "google",
      number: BigInt(`0x${number}`),
      cell: BigInt(`0x${cell}`),
    };
  const cid = /^\d+/.exec(param("cid") ?? "")?.[0];
  if (cid) return { app: "google", number: BigInt(cid) };
  const hex = /^I([0-9a-f]+)/i.exec(param("place-id") ?? "")?.[1];
  const apple = hex ? `0x${hex}` : /^\d+/.exec(param("auid") ?? "")?.[0];
  return apple ? { app: "apple", number: BigInt(apple) } : undefined;
}

/** Undefined for any other page, such as a blog that names many places. */
export function identifyLink(url: string): LinkIdentity | undefined {
  const parsed = parseLink(url.trim());
  if (!parsed) return undefined;
  const { host, path, search, param } = parsed;
  const query = search.split("&").filter(pair => !TRACKING.test(pair));
  const id = idIn(url, param);
  return {
    link: `${host}${path}?${query.join("&")}#${url.split("#")[1] ?? ""}`,
    id: id?.number ? id : undefined,
  };
}

/** Undefined unless both have an id in the same app. */
export function haveSameId(
  { id: a }: LinkIdentity,
  { id: b }: LinkIdentity,
): boolean | undefined {
  if (!a || a.app !== b?.app) return undefined;
  return a.number === b.number && (!a.cell || !b.cell || a.cell === b.cell);
}
