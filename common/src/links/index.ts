import { type LinkReading, MAX_SHARED_TEXT_LENGTH } from "../wire/links";
import { findLinks, type SharedLink } from "./findLinks";
import { followLink, type LinkFetch, readWithoutRequest } from "./follow";
import type { Link } from "./link";
import { asName, describeTerm, readPoint, unreadable } from "./linkParts";

export type { LinkFetch };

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
      hasOnlyId: true,
      query: [name, ...rest].join(", "),
      name,
      address,
    };
  }
  if (reading.type === "lookup" && reading.isSearch && !reading.name)
    return reading;
  // The line shows where the name ends, which the link's commas may not.
  if (
    reading.type === "lookup" &&
    [" ", ","].some(gap => reading.query.startsWith(name + gap))
  ) {
    const after = reading.query.slice(name.length).replace(/^[, ]+/, "");
    return { ...reading, name, address: after, query: `${name}, ${after}` };
  }
  const whole = `${reading.name}, ${reading.address}`;
  if (reading.address && `${whole}, `.startsWith(`${name}, `))
    return {
      ...reading,
      name,
      address: whole.slice(name.length + 2) || address,
    };
  const isTheirs = (reading.name ?? name) === name;
  return isTheirs
    ? { ...reading, name, address: reading.address ?? address }
    : reading;
}

function withSurroundings(
  reading: LinkReading,
  { link, lines, notes }: SharedLink,
): LinkReading {
  const note = notes.join("\n");
  return withLines(
    { url: link.text, ...reading, ...(note && { note }) },
    lines,
  );
}

function readWithoutLink(text: string): LinkReading {
  if (text.length > MAX_SHARED_TEXT_LENGTH) return unreadable("too-long");
  const near = readPoint(text.trim());
  return near ? describeTerm("", { near }) : unreadable("not-a-map-link");
}

const firstLinkIn = (text: string) =>
  text.length > MAX_SHARED_TEXT_LENGTH ? undefined : findLinks(text)[0];

/** Reads the first map link in a text, with `resolve` saying where it leads. */
export async function readShare(
  text: string,
  resolve: (link: Link) => Promise<LinkReading>,
): Promise<LinkReading> {
  const first = firstLinkIn(text);
  return first
    ? withSurroundings(await resolve(first.link), first)
    : readWithoutLink(text);
}

/** Reads the first map link in pasted or shared text. It never rejects. */
export const readLink = (text: string, fetch: LinkFetch) =>
  readShare(text, link => followLink(link, fetch));

/** The same at once, with no request: a short link is unreadable, as "offline". */
export function readLinkOffline(text: string): LinkReading {
  const first = firstLinkIn(text);
  return first
    ? withSurroundings(readWithoutRequest(first.link), first)
    : readWithoutLink(text);
}
