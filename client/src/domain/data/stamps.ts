import type { AnyRecord } from "./recordParts";

/** In `editedAt`: the time of all the parts that have no later stamp. */
export const ALL_PARTS = "*";
/** In a trip's `editedAt`: when a stop was last added, removed or moved. */
export const PLAN_PART = "plan";

/** The latest of these instants. No time is "", which every time beats. */
export const latest = (...times: (string | undefined)[]) =>
  times.reduce<string>((a, b = "") => (b > a ? b : a), "");

export const justAfter = (time: string) =>
  new Date(Date.parse(time) + 1).toISOString();

export const hasStamps = ({ editedAt }: AnyRecord) =>
  editedAt !== undefined && Object.keys(editedAt).length > 0;

/** Up to when the record can have changed without a stamp saying where. */
export const baseTime = (record: AnyRecord) =>
  hasStamps(record)
    ? latest(record.editedAt?.[ALL_PARTS], record.createdAt)
    : latest(record.updatedAt);

export const partTime = (record: AnyRecord, part: string) =>
  latest(record.editedAt?.[part], baseTime(record));

export const lastEditTime = (record: AnyRecord) =>
  latest(record.updatedAt, ...Object.values(record.editedAt ?? {}));

/** The record's stamps, with its base time spelled out where `createdAt` does not give it. */
export function stampsOf(record: AnyRecord): Record<string, string> {
  const base = baseTime(record);
  return base && base !== record.createdAt
    ? { ...record.editedAt, [ALL_PARTS]: base }
    : { ...record.editedAt };
}

/** The times of a record once the user has changed these parts of it. They always rise. */
export function stampParts(
  previous: AnyRecord,
  parts: readonly string[],
  now: string,
): Pick<AnyRecord, "updatedAt" | "editedAt"> {
  if (parts.length === 0)
    return { updatedAt: previous.updatedAt, editedAt: previous.editedAt };
  const last = lastEditTime(previous);
  const updatedAt = now > last ? now : justAfter(last);
  const editedAt = stampsOf(previous);
  for (const part of parts) editedAt[part] = updatedAt;
  return { updatedAt, editedAt };
}
