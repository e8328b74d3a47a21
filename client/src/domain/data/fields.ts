import * as z from "zod";

export const idSchema = z.guid();

/** Always as `toISOString` writes it, so that instants compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const textSchema = (maxLength: number) =>
  z.string().max(maxLength, `Use at most ${maxLength} characters.`);

export const nameSchema = (maxLength: number) =>
  textSchema(maxLength).min(1, "Enter a name.");
