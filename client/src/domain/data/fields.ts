import * as z from "zod";

export const idSchema = z.guid();

/** Always as `toISOString` writes it, so that instants compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const textSchema = (maxLength: number) =>
  z.string().max(maxLength, `Use at most ${maxLength} characters.`);

export const nameSchema = (maxLength: number) =>
  textSchema(maxLength).min(1, "Enter a name.");

export const MAX_NOTE_LENGTH = 2_000;
export const noteSchema = textSchema(MAX_NOTE_LENGTH);

/** "09:30", in the local time of the place that it belongs to. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** When the user last changed each part of a record. Only the write path sets it. */
export const editedAtSchema = z.record(z.string(), instantSchema).optional();
