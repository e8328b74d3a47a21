import type { Data } from "@/domain/data/data";
import { MAX_NOTE_LENGTH } from "@/domain/data/fields";
import type { Entry } from "./entries";
import type { PlacedRow } from "./placedRow";
import { joinNotes, type Reading, type Row } from "./row";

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
  /** Not a count of rows: how many of the notes are too long. */
  cutNoteCount: number;
}

export function tally({ entries }: Review, unticked: ReadonlySet<string>) {
  const found: Tally = {
    ready: [],
    approximate: [],
    saved: [],
    waiting: [],
    repeatedCount: 0,
    untickedCount: 0,
    cutNoteCount: 0,
  };
  for (const entry of entries) {
    const rows = tickedRows(entry, unticked);
    found.untickedCount += entry.rows.length - rows.length;
    if (rows.length === 0) continue;
    found[outcomeOf(entry)].push(entry);
    found.repeatedCount += rows.length - 1;
    const note =
      rows.length > 1 ? joinNotes(rows.map(row => row.note)) : rows[0]?.note;
    if (note && note.length > MAX_NOTE_LENGTH) found.cutNoteCount += 1;
  }
  return found;
}
