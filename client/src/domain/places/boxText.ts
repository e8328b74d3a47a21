import {
  readCoordinates,
  splitShortCode,
} from "@saved-places/common/coordinates";
import type { LatLng } from "@saved-places/common/geo";
import { findLinks } from "@saved-places/common/links/findLinks";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";

/** What the one box holds. */
export type BoxText =
  | { kind: "empty" }
  | { kind: "link"; text: string }
  /** With no point they are half typed, can be read two ways, or need their town found. */
  | { kind: "coordinates"; point?: LatLng }
  /** Several places. Only Add Place takes these, so `readBox` does not look for them. */
  | { kind: "list"; text: string }
  | { kind: "words"; words: string };

const WEB_ADDRESS = /https?:\/\/|^www\./i;
const HALF_A_POINT = /^[-+−@(]?\d+(?:[.,]\d|[°º])[-+−\d\s.,;°º'"′″NSEW]*$/i;

export function readBox(typed: string): BoxText {
  const text = typed.trim();
  if (!text) return { kind: "empty" };
  // The link reader is the one to refuse a text that is too long.
  if (
    text.length > MAX_SHARED_TEXT_LENGTH ||
    WEB_ADDRESS.test(text) ||
    findLinks(text).length > 0
  )
    return { kind: "link", text };
  const [point, other] = readCoordinates(text);
  if (point || splitShortCode(text) || HALF_A_POINT.test(text))
    return { kind: "coordinates", point: other ? undefined : point };
  return { kind: "words", words: text.replace(/\s*\n\s*/g, ", ") };
}
