import { parseCoordinates } from "../coordinates";
import type { LatLng } from "../geo";
import type { LinkReading, UnreadableReason } from "../wire/links";

const PLACEHOLDER =
  /^(?:dropped pin|marked location|(?:my|current) location|place_id:.*)$/i;
const BAD_PAIR = /^[-+\d ]*[.,][-+\d., ]*$/;
export const LABEL_LAST = /^([^(]+)\((.*)\)$/;
/** In Japanese, the postcode and the address come before the name. */
const NAME_LAST = /^((?:日本、)?〒[\d-]{8} \S+) (.+)$/;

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
  text && !PLACEHOLDER.test(text) && !BAD_PAIR.test(text) && !readPoint(text)
    ? text
    : undefined;

/** "Name, Street 4, Town" is a name and an address; "10, Street" is not. */
function splitName(text: string): { name?: string; address?: string } {
  const [, address, last] = NAME_LAST.exec(text) ?? [];
  if (last && !text.includes(", ")) return { name: last, address };
  const [name = "", ...rest] = text.split(/[,،] /);
  return /^\d+$/.test(name) || rest.length === 0
    ? { name: text }
    : { name, address: rest.join(", ") };
}

/** Reads a search term: a point, a labelled point or words. */
export function describeTerm(
  term = "",
  { pin, ...hint }: { pin?: LatLng } & Hint = {},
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
  if (pin) return { type: "place", ...pin, ...(query && splitName(query)) };
  return query
    ? { type: "lookup", query, ...splitName(query), ...hint }
    : { ...unreadable("no-place"), ...hint };
}
