import { Parser } from "htmlparser2";

/** Far more than fills a note. The parser slows down on endless nesting. */
const MAX_HTML_LENGTH = 50_000;
const UNSEEN = /^(?:style|script|title)$/;
const BLOCK = /^(?:p|div|li|tr|h\d|table|ul|ol|pre|blockquote|hr)$/;
const HAS_LINE_TAGS = /<(?:br|p|div|li|tr)\b/i;

/** What a KML description shows, as plain lines. */
export function htmlText(html: string): string {
  if (!/[<&\n]/.test(html)) return html;
  // Without such tags, the writer's own line breaks are the layout.
  const spaces = HAS_LINE_TAGS.test(html) ? /\s+/g : /[^\S\n]+/g;
  let text = "";
  let isUnseen = false;
  let isLineEmpty = true;
  function endLine(isForced: boolean) {
    if (isForced || !isLineEmpty) text += "\n";
    isLineEmpty = true;
  }
  new Parser({
    onopentagname(name) {
      isUnseen = UNSEEN.test(name);
      if (name === "br" || BLOCK.test(name)) endLine(name === "br");
      else if (name === "td" || name === "th") text += " ";
    },
    ontext(piece) {
      if (isUnseen) return;
      text += piece.replace(spaces, " ");
      isLineEmpty &&= !piece.trim();
    },
    onclosetag(name) {
      isUnseen = false;
      if (BLOCK.test(name)) endLine(false);
    },
  }).end(html.slice(0, MAX_HTML_LENGTH));
  return text
    .replace(/ {2,}/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n");
}
