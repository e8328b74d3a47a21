import { type Link, parseLink } from "./link";

const WORD_BREAK = /[\s<>\u200b-\u200f\u202a-\u202e\u2066-\u2069。、：「」]+/;
const SCHEME =
  /https?:\/\/|\bgeo:|comgooglemaps:|google\.navigation:|\bmaps:\/\//i;
const BARE_HOST = /^(?:www|maps|google|goo|share|g)\./i;

/** Drops the punctuation of the sentence around a link. */
function trimEnd(word: string): string {
  let unopened = word.split(")").length - word.split("(").length;
  let end = word.length;
  for (; end > 0; end--) {
    const last = word.charAt(end - 1);
    if (last === ")" ? unopened-- <= 0 : !`.,;!?"'”]`.includes(last)) break;
  }
  return word.slice(0, end);
}

/** The map links in shared text, and the lines that stand before the first. */
export function findLinks(shared: string): { links: Link[]; lines: string[] } {
  const isCard = /^\s*BEGIN:VCARD/i.test(shared);
  const text = isCard
    ? shared.replace(/\r?\n[ \t]/g, "").replace(/\\([,;])/g, "$1")
    : shared;
  // A geo: URI may hold raw spaces.
  const words = /^geo:.*$/i.test(text.trim())
    ? [text.trim()]
    : text.split(WORD_BREAK);
  const links = words.flatMap(word => {
    const start = BARE_HOST.test(word) ? 0 : word.search(SCHEME);
    return (start >= 0 && parseLink(trimEnd(word.slice(start)))) || [];
  });
  const before = text.slice(0, Math.max(0, text.indexOf(links[0]?.text ?? "")));
  // Only whole lines name a place; words beside the link are a sentence.
  const lines = isCard
    ? (/^FN:(.*)$/m.exec(text)?.slice(1) ?? [])
    : before.split("\n").slice(0, -1);
  return {
    links,
    lines: lines
      .map(line => line.trim())
      .filter(line => line && !SCHEME.test(line)),
  };
}
