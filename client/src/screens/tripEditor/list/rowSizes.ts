import { typeScale } from "@/ui/tokens/type";
import type { Row } from "./rows";

const USUAL_HEIGHTS: Record<Row["kind"], number> = {
  tripNote: 60,
  water: 70,
  header: 68,
  dayNote: 52,
  limitWarning: 110,
  you: 44,
  above: 6,
  below: 6,
  transfer: 44,
  stop: 52,
  stopNote: 24,
  timeWarning: 66,
  free: 34,
  leg: 44,
  return: 44,
  empty: 60,
  footer: 61,
};
const HEADER_SECOND_LINE = 32;

/** What a row is taken to measure until one like it has been drawn. */
export function usualHeight(row: Row): number {
  const height = USUAL_HEIGHTS[row.kind];
  if (row.kind === "header")
    return row.hasSecondLine ? height + HEADER_SECOND_LINE : height;
  if (!("lines" in row) || row.lines === 1) return height;
  return (
    height + typeScale[row.kind === "stop" ? "subheading" : "meta"].lineHeight
  );
}

const MAY_WRAP = new Set<Row["kind"]>([
  "tripNote",
  "dayNote",
  "limitWarning",
  "timeWarning",
  "you",
  "transfer",
  "return",
]);

/** Rows of one size share a key for their height. Those that may wrap do not. */
export function sizeKey(row: Row): string {
  const { kind } = row;
  if ("lines" in row) return row.lines === 1 ? kind : `tall ${kind}`;
  if (row.list === null || MAY_WRAP.has(kind)) return row.key;
  return row.kind === "header" && row.hasSecondLine ? "tall header" : kind;
}

const ABOVE_CARD = new Set<Row["kind"]>([
  "tripNote",
  "water",
  "header",
  "dayNote",
  "limitWarning",
]);

export const isInCard = ({ kind }: Row) => !ABOVE_CARD.has(kind);
