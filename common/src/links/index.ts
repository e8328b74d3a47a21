import { type LinkReading, MAX_SHARED_TEXT_LENGTH } from "../wire/links";
import { readAppleLink } from "./apple";
import { asName, describeTerm, readPoint } from "./describe";
import { findLinks } from "./findLinks";
import { readGoogleLink } from "./google";
import { decodePart, type Link, parseLink } from "./link";

const MAX_HOPS = 8;
const TIMEOUT_MS = 8_000;

export type LinkFetch = (
  url: string,
  init: { redirect: "manual"; credentials: "omit"; signal: AbortSignal },
) => Promise<{ status: number; headers: { get(name: string): string | null } }>;

type Reason = Extract<LinkReading, { type: "unreadable" }>["reason"];
const unreadable = (reason: Reason): LinkReading => ({
  type: "unreadable",
  reason,
});

function readGeoUri({ host, param }: Link): LinkReading {
  const point = readPoint(
    decodePart(host).split(";", 1)[0]?.split(",", 2).join(),
  );
  const term = param("q");
  // Beside a search, the point is only where to look, and 0,0 is nowhere.
  if (term)
    return describeTerm(term, {
      near: point?.lat || point?.lng ? point : undefined,
    });
  return describeTerm("", { pin: point });
}

/** The link that a consent page or an "open in app" link stands in front of. */
function wrappedTarget({ family, path, param }: Link) {
  if (family === "short") return param("link");
  if (family !== "google") return undefined;
  return path === "/url" ? param("url", "q") : param("continue");
}

async function follow(
  first: Link,
  fetch: LinkFetch,
  signal: AbortSignal,
): Promise<LinkReading> {
  let link: Link | undefined = first;
  for (let hop = 0; hop < MAX_HOPS; hop++) {
    if (!link) return unreadable("not-a-map-link");
    const { family, host, path, search }: Link = link;
    const wrapped = wrappedTarget(link);
    if (wrapped) link = parseLink(wrapped);
    else if (
      family === "short" ||
      (family === "google" && path === "/share.google")
    ) {
      // Only Google's own .com is asked: a country's look-alike may not be.
      if (family === "google" && !/^(?:www\.)?google\.com$/.test(host)) break;
      const { status, headers } = await fetch(
        `https://${host}${path}${search && `?${search}`}`,
        {
          redirect: "manual",
          credentials: "omit",
          signal,
        },
      );
      const location = headers.get("location");
      if (status < 300 || status > 399 || !location) break;
      link = parseLink(
        /^\/(?!\/)/.test(location) ? `https://${host}${location}` : location,
      );
    } else if (family === "google") {
      const reading = readGoogleLink(link);
      return reading.type === "unreadable"
        ? reading
        : { ...reading, isFromGoogle: true };
    } else return family === "apple" ? readAppleLink(link) : readGeoUri(link);
  }
  return unreadable("dead-link");
}

/** Reads the first map link in pasted or shared text. It never rejects. */
export async function readLink(
  text: string,
  fetch: LinkFetch,
): Promise<LinkReading> {
  if (text.length > MAX_SHARED_TEXT_LENGTH) return unreadable("too-long");
  const { links, lines } = findLinks(text);
  const [link] = links;
  if (!link) return unreadable("not-a-map-link");

  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const reading = await follow(link, fetch, timeout.signal).catch(() =>
    unreadable("offline"),
  );
  clearTimeout(timer);
  const name = asName(lines[0]);
  if (reading.type !== "unreadable")
    return { ...reading, name: reading.name ?? name, url: link.text };
  // A link with only an id still has the name that was shared beside it.
  if (reading.reason !== "no-place" || !name) return reading;
  const address = lines.slice(1).join(", ") || undefined;
  return {
    type: "lookup",
    query: lines.join(", "),
    name,
    address,
    url: link.text,
  };
}
