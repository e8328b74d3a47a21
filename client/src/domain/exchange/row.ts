import type { LatLng } from "@saved-places/common/geo";

/** One place as a file or a pasted line describes it. Every reader gives these. */
export interface Row {
  name?: string;
  point?: LatLng;
  address?: string;
  link?: string;
  note?: string;
  lists: readonly string[];
  /** What the review calls its part of the file, if it is on no list. */
  section?: string;
  /** The file's own word for what it is, such as "restaurant". */
  kind?: string;
  createdAt?: string;
  isFavorite?: boolean;
}

/** Why something in a file is not a place. */
export type SkipReason = "shape" | "unnamed" | "heading";

export interface Reading {
  rows: Row[];
  skipped: Record<SkipReason, number>;
  /** It points to a map on the web, which is never fetched. */
  linksToWeb?: boolean;
}

export const emptyReading = (): Reading => ({
  rows: [],
  skipped: { shape: 0, unnamed: 0, heading: 0 },
});

/** A row with nothing to find it by is counted, not kept. */
export function addRow(reading: Reading, row: Row) {
  if (row.name || row.point || row.address || row.link) reading.rows.push(row);
  else reading.skipped.unnamed += 1;
}

export const oneLine = (text?: string, joint = " ") =>
  text?.includes("\n") || text?.includes("\r")
    ? text
        .split(/[\r\n]+/)
        .flatMap(line => line.trim() || [])
        .join(joint) || undefined
    : text?.trim() || undefined;

/** Apps write 0,0 for a position that they do not know. */
export const pointAt = (lat: number, lng: number): LatLng | undefined =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
    ? { lat, lng }
    : undefined;

/** Not a number if blank. Spreadsheets may write -9.1 as "-9,1", "(9.1)" or "9.1-". */
export function toNumber(text = ""): number {
  const plain = text.trim().replace(",", ".").replace("−", "-");
  return plain
    ? Number(plain.replace(/^\(([\d.]+)\)$|^([\d.]+)-$/, "-$1$2"))
    : Number.NaN;
}

/** Year first, or day first with dots. 01/02/2024 has two meanings, and is not read. */
export function toInstant(text = ""): string | undefined {
  if (!text) return undefined;
  const iso = text
    .replace(/^(\d\d)\.(\d\d)\.(\d{4})/, "$3-$2-$1")
    .replace(/^(\d{4})\/(\d\d)\/(\d\d)/, "$1-$2-$3");
  if (!/^(?:19|20)\d\d-\d\d-\d\d/.test(iso)) return undefined;
  const date = new Date(iso.replace(" ", "T"));
  return Number.isNaN(date.getTime()) ? undefined : date.toISOString();
}

/** "Takeout/Saved/Want to go.csv" is "Want to go". */
export const fileTitle = (path: string) =>
  path
    .replace(/^.*[/\\]|\.[a-z0-9]{2,7}$/gi, "")
    .normalize("NFC")
    .trim();
