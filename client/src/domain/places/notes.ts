import { MAX_NOTE_LENGTH } from "@/domain/data/fields";

const WORD_CHARACTER = /[a-z0-9]/i;

/** "Open at 10" holds "at 10", but not "at 1". */
function holds(text: string, part: string) {
  const at = text.indexOf(part);
  const splitsWord = (index: number) =>
    WORD_CHARACTER.test(text.charAt(index - 1)) &&
    WORD_CHARACTER.test(text.charAt(index));
  return at >= 0 && !splitsWord(at) && !splitsWord(at + part.length);
}

/** The notes as one, without any that another already holds. Undefined if all are blank. */
export function joinNotes(notes: readonly (string | undefined)[], gap = "\n") {
  let kept: string[] = [];
  for (const raw of notes) {
    const note = raw?.replace(/\r\n?/g, "\n").trim();
    if (note && !kept.some(other => holds(other, note)))
      kept = [...kept.filter(other => !holds(note, other)), note];
  }
  return kept.join(gap) || undefined;
}

/** Between notes that were written at different times, or by different people. */
export const PARAGRAPH_GAP = "\n\n";

/** Counted in whole characters, as the schema does. */
export const isNoteTooLong = (note = "") =>
  note.length > MAX_NOTE_LENGTH && [...note].length > MAX_NOTE_LENGTH;
