import { type LinkReading, MAX_SHARED_TEXT_LENGTH } from "../wire/links";
import { readAppleLink } from "./apple";
import { findLinks } from "./findLinks";
import { readGoogleLink } from "./google";
import { decodePart, type Link, parseLink } from "./link";
import {
  asName,
  describeTerm,
  LABEL_LAST,
  readPoint,
  unlessNowhere,
  unreadable,
  viewHint,
} from "./linkParts";

const MAX_HOPS = 8;
const TIMEOUT_MS = 8_000;

export type LinkFetch = (
  url: string,
  init: { redirect: "manual"; credentials: "omit"; signal: AbortSignal },
) => Promise<{ status: number; headers: { get(name: string): string | null } }>;

function readGeoUri({ text, host, param }: Link): LinkReading {
  const point = readPoint(
    decodePart(host).split(/[;(]/, 1)[0]?.split(",", 2).join(),
  );
  const term = param("q");
  // Beside a search, the point is only where to look.
  if (term) return describeTerm(term, viewHint(unlessNowhere(point)));
  const label = point && LABEL_LAST.exec(decodePart(text))?.[2];
  return describeTerm(label, { pin: point });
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
      // A busy or failing server is worth another try; a 404 is not.
      if (status === 429 || status >= 500) return unreadable("offline");
      if (status < 300 || status > 399 || !location) break;
      link = parseLink(
        /^\/(?!\/)/.test(location) ? `https://${host}${location}` : location,
      );
    } else if (family === "google")
      return { ...readGoogleLink(link), isFromGoogle: true };
    else return family === "apple" ? readAppleLink(link) : readGeoUri(link);
  }
  return unreadable("dead-link");
}

/** Adds the name and address that were shared above the link. */
function withLines(
  reading: LinkReading,
  [first, ...rest]: string[],
): LinkReading {
  const name = asName(first);
  if (!name) return reading;
  const address = rest.join(", ") || undefined;
  // A link with only an id can still be looked up by that name.
  if (reading.type === "unreadable" && reading.reason === "no-place") {
    const { reason, ...known } = reading;
    return {
      ...known,
      type: "lookup",
      query: [name, ...rest].join(", "),
      name,
      address,
    };
  }
  // The line shows where the name ends, which the link's commas may not.
  if (
    reading.type === "lookup" &&
    [" ", ","].some(gap => reading.query.startsWith(name + gap))
  ) {
    const after = reading.query.slice(name.length).replace(/^[, ]+/, "");
    return { ...reading, name, address: after, query: `${name}, ${after}` };
  }
  const isTheirs = (reading.name ?? name) === name;
  return isTheirs
    ? { ...reading, name, address: reading.address ?? address }
    : reading;
}

/** Reads the first map link in a text, with `resolve` saying where it leads. */
export async function readShare(
  text: string,
  resolve: (link: Link) => Promise<LinkReading>,
): Promise<LinkReading> {
  if (text.length > MAX_SHARED_TEXT_LENGTH) return unreadable("too-long");
  const [first] = findLinks(text);
  if (first)
    return withLines(
      { ...(await resolve(first.link)), url: first.link.text },
      first.lines,
    );
  const near = readPoint(text.trim());
  return near ? describeTerm("", { near }) : unreadable("not-a-map-link");
}

/** It answers in time even if `fetch` ignores its signal. */
export const resolveLink = (link: Link, fetch: LinkFetch) =>
  new Promise<LinkReading>(answer => {
    const timeout = new AbortController();
    const giveUp = () => {
      timeout.abort();
      answer(unreadable("offline"));
    };
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    void follow(link, fetch, timeout.signal)
      .finally(() => clearTimeout(timer))
      .then(answer, giveUp);
  });

/** Reads the first map link in pasted or shared text. It never rejects. */
export const readLink = (text: string, fetch: LinkFetch) =>
  readShare(text, link => resolveLink(link, fetch));
