import { failureOfStatus, type LinkReading } from "../wire/links";
import { readAppleLink } from "./apple";
import { readGoogleLink } from "./google";
import { type Family, type Link, parseLink } from "./link";
import { unreadable } from "./linkParts";
import {
  readGeoUri,
  readOpenStreetMapLink,
  readOrganicMapsLink,
  readWazeLink,
} from "./otherApps";

const MAX_HOPS = 8;
const TIMEOUT_MS = 8_000;

export type LinkFetch = (
  url: string,
  init: { redirect: "manual"; credentials: "omit"; signal: AbortSignal },
) => Promise<{ status: number; headers: { get(name: string): string | null } }>;

const READERS: Record<Family, (link: Link) => LinkReading> = {
  google: link => ({ ...readGoogleLink(link), isFromGoogle: true }),
  apple: readAppleLink,
  geo: readGeoUri,
  openStreetMap: readOpenStreetMapLink,
  waze: readWazeLink,
  organicMaps: readOrganicMapsLink,
  short: () => unreadable("offline"),
};

/** The link that a consent page or an "open in app" link stands in front of. */
function wrappedTarget({ family, path, param }: Link) {
  if (family === "short") return param("link");
  if (family !== "google") return undefined;
  return path === "/url" ? param("url", "q") : param("continue");
}

function unwrap(link: Link | undefined, depth = 0): Link | undefined {
  const target = link && depth < MAX_HOPS && wrappedTarget(link);
  return target ? unwrap(parseLink(target), depth + 1) : link;
}

/** Only Google's own .com is asked: a country's look-alike may not be Google's. */
const needsRequest = ({ family, host, path }: Link) =>
  family === "short" ||
  (path === "/share.google" && /^(?:www\.)?google\.com$/.test(host));

export function readWithoutRequest(wrapped?: Link): LinkReading {
  const link = unwrap(wrapped);
  if (!link) return unreadable("not-a-map-link");
  return READERS[needsRequest(link) ? "short" : link.family](link);
}

async function followOnce(first: Link, fetch: LinkFetch, signal: AbortSignal) {
  let link = unwrap(first);
  for (let hop = 0; hop < MAX_HOPS; hop++) {
    if (!link || !needsRequest(link)) return readWithoutRequest(link);
    const { host, path, search } = link;
    const { status, headers } = await fetch(
      `https://${host}${path}${search && `?${search}`}`,
      { redirect: "manual", credentials: "omit", signal },
    );
    if (status === 404) return undefined;
    if (status === 429 || status >= 500)
      return unreadable(failureOfStatus(status));
    const location = headers.get("location");
    if (status < 300 || status > 399 || !location) break;
    const isRelative = /^\/(?!\/)/.test(location);
    link = unwrap(
      parseLink(isRelative ? `https://${host}${location}` : location),
    );
  }
  return unreadable("dead-link");
}

/**
 * A live short link now and then answers 404, so each gets three tries. A full
 * stop at its end may be the id's or the sentence's, so the second omits it.
 */
async function followPatiently(
  link: Link,
  fetch: LinkFetch,
  signal: AbortSignal,
) {
  const undotted = parseLink(link.text.replace(/\.$/, "")) ?? link;
  for (const each of [link, undotted, link]) {
    const reading = await followOnce(each, fetch, signal);
    if (reading) return { ...reading, url: each.text };
  }
  return unreadable("dead-link");
}

/** It answers in time even if `fetch` ignores its signal. */
export const followLink = (link: Link, fetch: LinkFetch) =>
  new Promise<LinkReading>(answer => {
    const timeout = new AbortController();
    const giveUp = () => {
      timeout.abort();
      answer(unreadable("offline"));
    };
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    void followPatiently(link, fetch, timeout.signal)
      .finally(() => clearTimeout(timer))
      .then(answer, giveUp);
  });
