import { typeScale } from "@/ui/tokens/type";
import type { Row } from "./rows";

const USUAL_HEIGHTS: Record<
  Exclude<Row["kind"], "stop" | "stopNote">,
  number
> = {
  tripNote: 60,
  fillOffer: 78,
  water: 70,
  header: 68,
  dayNote: 52,
  limitWarning: 110,
  you: 44,
  above: 6,
  below: 6,
  transfer: 44,
  timeWarning: 66,
  free: 34,
  leg: 44,
  return: 44,
  empty: 60,
  footer: 61,
};
const HEADER_SECOND_LINE = 32;
const STOP_PADDING = 8;
const NOTE_PADDING = 4;

/** What a row is taken to measure until one like it has been drawn. */
export function usualHeight(row: Row, fontScale: number): number {
  const { subheading, meta } = typeScale;
  if (row.kind === "stop")
    return (
      STOP_PADDING +
      (row.lines * subheading.lineHeight + row.detailLines * meta.lineHeight) *
        fontScale
    );
  if (row.kind === "stopNote")
    return NOTE_PADDING + row.lines * meta.lineHeight * fontScale;
  const height = USUAL_HEIGHTS[row.kind];
  if (row.kind === "above" || row.kind === "below") return height;
  if (row.kind === "leg") return legHeight(fontScale);
  const hasSecondLine = row.kind === "header" && row.hasSecondLine;
  return (
    (height + (hasSecondLine ? HEADER_SECOND_LINE : 0)) * Math.max(1, fontScale)
  );
}

/** Every leg has room for two lines, so that all are of one height. */
export const legHeight = (fontScale: number) =>
  Math.max(USUAL_HEIGHTS.leg, 2 * typeScale.caption.lineHeight * fontScale);

const MAY_WRAP = new Set<Row["kind"]>([
  "tripNote",
  "dayNote",
  "limitWarning",
  "timeWarning",
  "you",
  "free",
  "transfer",
  "return",
]);

/** Rows of one size share a key for their height. Those that may wrap do not. */
export function sizeKey(row: Row): string {
  const { kind } = row;
  if (kind === "stop") return `stop ${row.lines} ${row.detailLines}`;
  if (kind === "stopNote") return `note ${row.lines}`;
  if (row.list === null || MAY_WRAP.has(kind)) return row.key;
  return row.kind === "header" && row.hasSecondLine ? "tall header" : kind;
}

const ABOVE_CARD = new Set<Row["kind"]>([
  "tripNote",
  "fillOffer",
  "water",
  "header",
  "dayNote",
  "limitWarning",
]);

export const isInCard = ({ kind }: Row) => !ABOVE_CARD.has(kind);
