import { parseISO } from "date-fns/parseISO";

const INSTANT_FIELDS = new Set([
  "createdAt",
  "updatedAt",
  "visitedAt",
  "doneAt",
]);
const STORED_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const LOCAL_TIME = /^[^T ]+([T ][\d:.,]+)?$/;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** A time with no zone is UTC, so a file reads the same on every device. */
function toInstant(text: string): string {
  if (STORED_INSTANT.test(text)) return text;
  const upper = text.trim().toUpperCase();
  const date = parseISO(LOCAL_TIME.test(upper) ? `${upper}Z` : upper);
  return Number.isNaN(date.getTime()) ? text : date.toISOString();
}

function tidyText(field: string, text: string): string {
  if (INSTANT_FIELDS.has(field)) return toInstant(text);
  if (field === "countryCode")
    return text.normalize("NFKC").trim().toUpperCase();
  return field === "id" || field.endsWith("Id") ? text.toLowerCase() : text;
}

/** No record nests deeper than a trip's days, so a file cannot run the stack out. */
function tidyFields(raw: unknown, depth: number, respell = tidyText): unknown {
  if (!isObject(raw) || depth > 1) return raw;
  const record: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(raw)) {
    if (value === null || field === "__proto__") continue;
    if (typeof value === "string") record[field] = respell(field, value);
    else if (field === "days" && Array.isArray(value))
      record[field] = value.map(day => tidyFields(day ?? {}, depth + 1));
    else if (field === "editedAt")
      record[field] = tidyFields(value, depth + 1, (_, time) =>
        toInstant(time),
      );
    else record[field] = tidyFields(value, depth + 1);
  }
  return record;
}

/** Drops a file's nulls, and respells its ids, codes and date-times as they are stored. */
export const tidyRecord = (raw: unknown) => tidyFields(raw, 0);
