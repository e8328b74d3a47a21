import { type Pace, partOf } from "@saved-places/common/pace";
import { gatherEntries } from "@/domain/exchange/entries";
import {
  type PastedList,
  readPastedList,
} from "@/domain/exchange/readers/pastedList";
import type { Review } from "@/domain/exchange/review";
import type { Reading } from "@/domain/exchange/row";
import { placePastedRows } from "@/services/imports/placePastedRows";
import { placeFileRows } from "@/services/imports/placeRows";
import { untangleLines } from "@/services/imports/untangleLines";
import type { ActionContext } from "./context";

const PLACING_SHARE = 0.85;

async function review(
  context: ActionContext,
  { rows, ...rest }: Pick<Review, "rows" | "skipped" | "fileName">,
  pace: Pace,
): Promise<Review> {
  const { places, keptLinks } = context.readData();
  const comparedWith = { places, keptLinks };
  const last = partOf(pace, PLACING_SHARE, 1);
  const entries = await gatherEntries(rows, comparedWith, last);
  return { ...rest, rows, entries, comparedWith };
}

/** Places a file's rows, with no request. Nothing is saved yet. */
export async function reviewFileRows(
  context: ActionContext,
  { rows, skipped }: Reading,
  fileName: string,
  pace: Pace,
) {
  const placed = await placeFileRows(rows, partOf(pace, 0, PLACING_SHARE));
  return review(context, { rows: placed, skipped, fileName }, pace);
}

/** Cells copied from a sheet, with its row of titles, are read as that sheet would be. */
async function readPasted(text: string, pace: Pace): Promise<PastedList> {
  const table = text.includes("\t")
    ? await (await import("@/domain/exchange/readers/csv")).readCopiedCells(
        text,
        pace,
      )
    : undefined;
  return table
    ? { ...table, headings: [], dayTitles: new Set() }
    : untangleLines(readPastedList(text));
}

export async function reviewPastedList(
  context: ActionContext,
  text: string,
  pace: Pace,
) {
  const list = await readPasted(text, pace);
  const rows = await placePastedRows(list, partOf(pace, 0, PLACING_SHARE));
  return review(context, { rows, skipped: list.skipped }, pace);
}
