import { wellFormed } from "@saved-places/common/wellFormed";
import { escape as escapeMarkup } from "html-escaper";

/** XML and calendars forbid control characters. */
const UNWRITABLE = /(?![\t\n])[\p{Cc}\ufffe\uffff]/gu;

/** A user's text with one kind of line break, and nothing that a file cannot hold. */
export const writableText = (text: string) =>
  wellFormed(text).replace(/\r\n?/g, "\n").replace(UNWRITABLE, "");

/** XML or HTML whose text is already escaped. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | false | undefined | Content[];

function sourceOf(content: Content): string {
  if (content === false || content === undefined) return "";
  if (Array.isArray(content)) return content.map(sourceOf).join("");
  return typeof content === "object"
    ? content.source
    : escapeMarkup(writableText(String(content)));
}

/** A template of XML or HTML. Whatever is put into it stays text, unless it is markup itself. */
export const markup = (
  tags: TemplateStringsArray,
  ...contents: Content[]
): Markup => ({
  source: tags.map((tag, at) => tag + sourceOf(contents[at])).join(""),
});
