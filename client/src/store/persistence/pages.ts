import { FORMAT_VERSION } from "@/domain/data/data";

/** Small pages keep an edit cheap: only the pages that it touches are saved. */
export const PAGE_CHARS = 24_000;
/** At up to 3 bytes a character, this keeps every stored value under 1 MB. */
export const MAX_RECORD_CHARS = 250_000;
/** A page may grow this far before it splits, so edits seldom split one. */
const SPLIT_CHARS = PAGE_CHARS * 1.25;

/** A run of a collection's records, stored as one value. */
export interface Page {
  records: readonly object[];
  text: string;
  /** Names the page's own key. A stored page is never written again. */
  suffix?: string;
  bytes?: number;
}

/** One record a line, so that a cut-short value still yields its whole ones. */
export const pageText = (lines: readonly string[]) =>
  `{"formatVersion":${FORMAT_VERSION},"records":[\n${lines.join(",\n")}\n]}`;

const NOT_ASCII = /[\u0080-\uffff]+/g;

export function pageBytes(page: Page): number {
  if (page.bytes === undefined) {
    const wide = page.text.match(NOT_ASCII)?.join("") ?? "";
    const wideBytes = new TextEncoder().encode(wide).length;
    page.bytes = page.text.length - wide.length + wideBytes;
  }
  return page.bytes;
}

function cutIntoPages(records: readonly object[]): Page[] {
  const lines = records.map(record => JSON.stringify(record));
  const total = lines.reduce((sum, line) => sum + line.length, 0);
  const limit = total <= SPLIT_CHARS ? SPLIT_CHARS : PAGE_CHARS;
  const pages: Page[] = [];
  let start = 0;
  let chars = 0;
  const close = (end: number) => {
    const text = pageText(lines.slice(start, end));
    pages.push({ records: records.slice(start, end), text });
    start = end;
    chars = 0;
  };
  lines.forEach((line, index) => {
    if (chars > 0 && chars + line.length > limit) close(index);
    chars += line.length;
  });
  if (start < lines.length) close(lines.length);
  return pages;
}

function standsAt(page: Page, records: readonly object[], start: number) {
  const own = page.records;
  for (let offset = 0, count = own.length; offset < count; offset++)
    if (own[offset] !== records[start + offset]) return false;
  return true;
}

/** Pages for `records`, reusing each old page whose records are untouched. */
export function repage(
  oldPages: readonly Page[],
  records: readonly object[],
): Page[] {
  const startingWith = new Map(oldPages.map(page => [page.records[0], page]));
  const pages: Page[] = [];
  let loose: object[] = [];
  const closeLoose = () => {
    if (loose.length === 0) return;
    // Joining a short neighbour keeps appends from making a page each.
    const isShort = (pages.at(-1)?.text.length ?? PAGE_CHARS) < PAGE_CHARS / 2;
    const joined = isShort ? (pages.pop()?.records ?? []) : [];
    pages.push(...cutIntoPages(joined.concat(loose)));
    loose = [];
  };
  for (let index = 0; index < records.length; ) {
    const record = records[index] as object;
    const page = startingWith.get(record);
    if (page && standsAt(page, records, index)) {
      closeLoose();
      pages.push(page);
      index += page.records.length;
    } else {
      loose.push(record);
      index += 1;
    }
  }
  closeLoose();
  return pages;
}

export const fitsInHead = (pages: readonly Page[]) =>
  pages.length <= 1 && (pages[0]?.text.length ?? 0) <= SPLIT_CHARS;
