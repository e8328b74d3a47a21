import { type Link, parseLink } from "./link";

const WORD = /[^\s<>\u200b-\u200f\u202a-\u202e\u2066-\u2069。、，！：「」]+/g;
const SCHEME =
  /https?:\/\/|\bgeo:|comgooglemaps:|google\.navigation:|\bmaps:\/\//i;
const BARE_HOST = /^[(["'“*（]*(?=(?:www|maps|google|goo|share|g)\.)/i;
const MARKDOWN_JOINT = /\]\((?=https?:)/gi;
const CARD = /^\s*BEGIN:VCARD/i;

export interface SharedLink {
  link: Link;
  /** The whole lines above it: a name, then perhaps an address. */
  lines: string[];
}

/** Drops the punctuation of the sentence around a link. */
function trimEnd(word: string): string {
  let unopened = word.split(")").length - word.split("(").length;
  let end = word.length;
  for (; end > 0; end--) {
    const last = word.charAt(end - 1);
    if (last === ")" ? unopened-- <= 0 : !`.,;!?"'”]*`.includes(last)) break;
  }
  return word.slice(0, end);
}

/** A line that ends in a colon introduces the link, and does not name it. */
const tidyLines = (lines: string[]) =>
  lines
    .map(line => line.trim())
    .filter(line => /[^:：]$/.test(line) && !SCHEME.test(line));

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
  for (const { 0: word, index } of text.matchAll(isOneGeoUri ? /.+/g : WORD)) {
    const start = BARE_HOST.exec(word)?.[0].length ?? word.search(SCHEME);
    const link = start >= 0 && parseLink(trimEnd(word.slice(start)));
    if (!link) continue;
    // Only whole lines name a place; words beside a link are a sentence.
    const above = text
      .slice(previousEnd, index)
      .split("\n")
      .slice(previousEnd > 0 ? 1 : 0, -1);
    if (!found.has(link.text))
      found.set(link.text, { link, lines: tidyLines(cardName ?? above) });
    previousEnd = index + word.length;
  }
  const links = [...found.values()];
  // Where names stand below their links, the line above is another place's.
  const areNamesBelow =
    links[0]?.lines.length === 0 && text.includes("\n", previousEnd);
  return areNamesBelow ? links.map(({ link }) => ({ link, lines: [] })) : links;
}

/** One text for each link, with its own lines. */
export function splitShare(text: string): string[] {
  const links = findLinks(text);
  return links.length > 1
    ? links.map(({ link, lines }) => [...lines, link.text].join("\n"))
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
