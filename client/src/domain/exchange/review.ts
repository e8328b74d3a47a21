import type { Data } from "@/domain/data/data";
import { isNoteTooLong, joinNotes } from "@/domain/places/notes";
import type { Entry } from "./entries";
import type { PlacedRow } from "./placedRow";
import type { Reading, Row } from "./row";

/** What was read, before anything is saved. */
export interface Review {
  /** The file's name. A pasted list has none. */
  fileName?: string;
  rows: readonly PlacedRow[];
  entries: readonly Entry[];
  /** What `entries` were checked against for duplicates. */
  comparedWith: Pick<Data, "places" | "keptLinks">;
  skipped: Reading["skipped"];
}

const NO_LIST = "On no list";

/** What a row can be unticked by: its lists, or else its part of the file. */
const groupsOf = ({ lists, section }: Row) =>
  lists.length > 0 ? lists : [section || NO_LIST];

/** Each list with its number of places, the longest first. */
export function listsIn({ entries }: Review) {
  const lists = new Map<string, { name: string; count: number; last: Entry }>();
  for (const entry of entries)
    for (const row of entry.rows)
      for (const name of groupsOf(row)) {
        const list = lists.get(name);
        if (!list) lists.set(name, { name, count: 1, last: entry });
        else if (list.last !== entry) {
          list.count += 1;
          list.last = entry;
        }
      }
  return [...lists.values()].sort((a, b) => b.count - a.count);
}

export const tickedRows = ({ rows }: Entry, unticked: ReadonlySet<string>) =>
  unticked.size === 0
    ? rows
    : rows.filter(row => groupsOf(row).some(name => !unticked.has(name)));

/** No more than these could fit, and each is compared with all the others. */
const MOST_NOTES_OF_A_PLACE = 500;

/** A place's own note with those of its rows, however long. */
export function wholeNote(own: string | undefined, rows: readonly Row[]) {
  if (!rows.some(row => row.note)) return own;
  const notes = [...new Set(rows.map(row => row.note))];
  return joinNotes([own, ...notes.slice(0, MOST_NOTES_OF_A_PLACE)]);
}

export type Outcome = "ready" | "approximate" | "saved" | "waiting";

function outcomeOf({ rows: [best], saved, waiting }: Entry): Outcome {
  if (saved || (waiting && !best?.point)) return "saved";
  if (!best?.point) return "waiting";
  return best.isApproximate ? "approximate" : "ready";
}

/** Every row read is in exactly one of these. */
export interface Tally extends Record<Outcome, Entry[]> {
  /** Rows that name a place a second time. */
  repeatedCount: number;
  untickedCount: number;
  /** Not a count of rows: the places whose note does not fit. */
  overlong: Entry[];
}

export function tally({ entries }: Review, unticked: ReadonlySet<string>) {
  const found: Tally = {
    ready: [],
    approximate: [],
    saved: [],
    waiting: [],
    repeatedCount: 0,
    untickedCount: 0,
    overlong: [],
  };
  for (const entry of entries) {
    const rows = tickedRows(entry, unticked);
    found.untickedCount += entry.rows.length - rows.length;
    if (rows.length === 0) continue;
    found[outcomeOf(entry)].push(entry);
    found.repeatedCount += rows.length - 1;
    const own = (entry.saved ?? entry.waiting)?.note;
    if (isNoteTooLong(wholeNote(own, rows))) found.overlong.push(entry);
  }
  return found;
}
