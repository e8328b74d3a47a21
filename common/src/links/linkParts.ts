import { parseCoordinates } from "../coordinates";
import type { LatLng } from "../geo";
import type { LinkReading, UnreadableReason } from "../wire/links";
import { isKindOfPlace, isPlaceholder } from "./placeholders";
import { splitName } from "./splitName";

const BAD_PAIR = /^[-+\d ]*[.,][-+\d., ]*$/;
export const LABEL_LAST = /^([^(]+)\((.*)\)$/;

export const unreadable = (reason: UnreadableReason): LinkReading => ({
  type: "unreadable",
  reason,
});

export interface Hint {
  near?: LatLng;
  isNearAView?: boolean;
}
export const viewHint = (near?: LatLng): Hint =>
  near ? { near, isNearAView: true } : {};

/** A link's point has a comma, decimals, degrees or a plus; "7/11" is a shop. */
export const readPoint = (text = "") =>
  /[.,°º˚+]/.test(text)
    ? parseCoordinates(text.replace(/^loc: ?/i, ""), { allowsWhole: true })
    : undefined;

/** Beside a name, 0,0 is what an app writes when it has no point. */
export const unlessNowhere = (point?: LatLng) =>
  point?.lat || point?.lng ? point : undefined;

export const asName = (text?: string) =>
  text && !isPlaceholder(text) && !BAD_PAIR.test(text) && !readPoint(text)
    ? text
    : undefined;

export const asRoute = (reading: LinkReading): LinkReading =>
  reading.type === "unreadable" ? reading : { ...reading, isRoute: true };

export const asSearch = (reading: LinkReading): LinkReading =>
  reading.type === "lookup" ? { ...reading, isSearch: true } : reading;

interface TermContext extends Hint {
  pin?: LatLng;
  /** This form of link mostly holds a name with no address. */
  isNameAlone?: boolean;
}

/** Reads a search term: a point, a labelled point or words. */
export function describeTerm(
  term = "",
  { pin, isNameAlone, ...hint }: TermContext = {},
): LinkReading {
  const [, beforeLabel, label] = LABEL_LAST.exec(term) ?? [];
  const at = term.lastIndexOf("@");
  for (const [pair, name] of [
    [term, undefined],
    [beforeLabel, label],
    [term.slice(at + 1), term.slice(0, Math.max(0, at))],
  ]) {
    const point = readPoint(pair);
    if (point)
      return { type: "place", ...(pin ?? point), name: asName(name?.trim()) };
  }
  const query = asName(term);
  const isListed = hint.near !== undefined && !hint.isNearAView;
  const words = query ? splitName(query, { isNameAlone, isListed }) : {};
  if (pin) return { type: "place", ...pin, ...words };
  if (!query) return { ...unreadable("no-place"), ...hint };
  return !isListed && isKindOfPlace(query)
    ? { type: "lookup", query, isSearch: true, ...hint }
    : { type: "lookup", query, ...words, ...hint };
}
