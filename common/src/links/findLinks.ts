import { type Link, parseLink } from "./link";

const WORD = /[^\s<>\u200b-\u200f\u202a-\u202e\u2066-\u2069。、，！：「」]+/g;
const SCHEME =
  /https?:\/\/|\bgeo:|comgooglemaps:|google\.navigation:|\b(?:maps|waze|om|ge0):\/\//i;
const BARE_HOST =
  /^[(["'“*（]*(?=(?:www|maps|google|goo|share|g|waze|osm|openstreetmap|omaps)\.)/i;
const MARKDOWN_JOINT = /\]\((?=https?:)/gi;
const OTHER_LINK = /https?:\/\/\S|\bwww\.\S/i;
const APPLE_ID = /maps\.apple\/\w+\/[\w.~-]+$/i;
const APPLE_ID_LENGTH = 14;
const CARD = /^\s*BEGIN:VCARD/i;

export interface SharedLink {
  link: Link;
  /** The whole lines above it: a name, then perhaps an address. */
  lines: string[];
  /** The lines around it that hold other links, such as a blog's. */
  notes: string[];
}

/** Drops the punctuation of the sentence around a link. */
function trimEnd(word: string): string {
  let unopened = word.split(")").length - word.split("(").length;
  let end = word.length;
  for (; end > 0; end--) {
    const last = word.charAt(end - 1);
    if (last === ")" ? unopened-- <= 0 : !`.,;!?"'”]*`.includes(last)) break;
  }
  const link = word.slice(0, end);
  // One of Apple's ids may itself end in full stops.
  const dots = APPLE_ID.test(link) ? /^\.*/.exec(word.slice(end))?.[0] : "";
  const missing = APPLE_ID_LENGTH - (link.length - link.lastIndexOf("/") - 1);
  return link + (missing === 0 ? "" : dots?.slice(0, Math.max(1, missing)));
}

/** Organic Maps shares one place as two links. */
const keyOf = ({ family, path, search, text }: Link) =>
  family === "organicMaps" ? path + search : text;

const linesWithLinks = (text: string) =>
  text
    .split("\n")
    .map(line => line.trim())
    .filter(line => OTHER_LINK.test(line));

/** A line that ends in a colon introduces the link, and does not name it. */
const tidyLines = (lines: string[]) =>
  lines
    .map(line => line.trim())
    .filter(
      line =>
        /[^:：]$/.test(line) && !SCHEME.test(line) && !OTHER_LINK.test(line),
    );

/** Each distinct map link in shared text, in order. */
export function findLinks(shared: string): SharedLink[] {
  const isCard = CARD.test(shared);
  const text = isCard
    ? shared.replace(/\r?\n[ \t]/g, "").replace(/\\([,;])/g, "$1")
    : shared.trim().replace(MARKDOWN_JOINT, "] (");
  const cardName = isCard
    ? (/^FN:(.*)$/m.exec(text)?.slice(1) ?? [])
    : undefined;
  // A geo: URI may hold raw spaces.
  const isOneGeoUri = /^geo:(?!.*(?:geo:|:\/\/)).*$/i.test(text);
  const found = new Map<string, SharedLink>();
  let previousEnd = 0;
  let last: SharedLink | undefined;
  for (const { 0: word, index } of text.matchAll(isOneGeoUri ? /.+/g : WORD)) {
    const start = BARE_HOST.exec(word)?.[0].length ?? word.search(SCHEME);
    const link = start >= 0 && parseLink(trimEnd(word.slice(start)));
    if (!link) continue;
    // Only whole lines name a place; words beside a link are a sentence.
    const before = text.slice(previousEnd, index);
    const above = before.split("\n").slice(previousEnd > 0 ? 1 : 0, -1);
    const notes = linesWithLinks(before);
    // The rest of the previous link's line belongs to that link.
    if (last && OTHER_LINK.test(before.split("\n", 1).join()))
      last.notes.push(...notes.splice(0, 1));
    last = found.get(keyOf(link)) ?? {
      link,
      lines: tidyLines(cardName ?? above),
      notes: [],
    };
    last.notes.push(...notes);
    found.set(keyOf(link), last);
    previousEnd = index + word.length;
  }
  last?.notes.push(...linesWithLinks(text.slice(previousEnd)));
  const links = [...found.values()];
  // Where names stand below their links, the line above is another place's.
  const areNamesBelow =
    links[0]?.lines.length === 0 && text.includes("\n", previousEnd);
  return areNamesBelow ? links.map(each => ({ ...each, lines: [] })) : links;
}

/** One text for each link, with its own lines. */
export function splitShare(text: string): string[] {
  const links = findLinks(text);
  return links.length > 1
    ? links.map(({ link, lines, notes }) =>
        [...lines, ...notes, link.text].join("\n"),
      )
    : [text.trim()];
}

/** iOS hands over a name and its link as separate items, in any order. */
export function joinShare(items: readonly string[]): string {
  const texts = [...new Set(items.map(item => item.trim()).filter(Boolean))];
  const links = texts.filter(text => findLinks(text).length > 0);
  const plain = links.filter(text => !CARD.test(text));
  if (links[0] && plain.length === 0) return links[0];
  const names = texts.filter(text => !links.includes(text) && !CARD.test(text));
  // The longest comes first, since it may carry the name above the same link.
  return [...names, ...plain.sort((a, b) => b.length - a.length)].join("\n");
}
