import * as z from "zod";
import { FORMAT_VERSION } from "./data";

const versionSchema = z.object({ formatVersion: z.int().min(1) });
const anyArray = z.custom<unknown[]>(Array.isArray);

export const collectionValueSchema = versionSchema.extend({
  records: anyArray,
  more: z.array(z.string()).default([]),
});
export const journalSchema = versionSchema.extend({
  heads: z.record(z.string(), z.string()),
});

export class NewerFormatError extends Error {}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Every value starts with its format, so one that is cut short still tells it. */
export const formatOfValue = (text: string) =>
  Number(/^\{"formatVersion":([1-9]\d*),/.exec(text)?.[1] ?? FORMAT_VERSION);

function readValue<Value>(schema: z.ZodType<Value>, text: string) {
  const json = parseJson(text);
  if ((versionSchema.safeParse(json).data?.formatVersion ?? 0) > FORMAT_VERSION)
    throw new NewerFormatError();
  return schema.safeParse(json).data;
}

/** Undefined if the value is damaged. */
export const readCollectionValue = (text: string) =>
  readValue(collectionValueSchema, text);

/** Undefined if the journal is damaged. */
export const readJournal = (text: string) =>
  readValue(journalSchema, text)?.heads;

export const journalText = (heads: Record<string, string>) =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, heads });

export const pagedHeadText = (more: readonly string[]) =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, records: [], more });

/** The records that are still whole in a damaged value. */
export const salvageRecords = (text: string): unknown[] =>
  text
    .split("\n")
    .map(line => parseJson(line.replace(/,$/, "")))
    .filter(record => record !== undefined);
