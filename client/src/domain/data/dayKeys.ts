// A day's key is the index that it had before any day was moved. Its title,
// note and start time are stamped, merged and undone by key, so they stay with it.

/** The keys of a trip's first days. Each later day's key is its index. */
type DayKeys = readonly number[] | undefined;

export const keyOfDay = (keys: DayKeys, dayIndex: number) =>
  keys?.[dayIndex] ?? dayIndex;

export const indexOfDay = (keys: DayKeys, key: number) =>
  keys?.includes(key) ? keys.indexOf(key) : key;

/** `order` gives each day's present index, or none for a new day. A removed day's key waits past the end. */
export function reorderDayKeys(
  keys: DayKeys,
  dayCount: number,
  order: readonly (number | undefined)[],
): number[] | undefined {
  let nextNewDay = dayCount;
  const indexes = order.map(dayIndex => dayIndex ?? nextNewDay++);
  const keyCount = Math.max(nextNewDay, keys?.length ?? 0);
  const reordered = [
    ...new Set([...indexes, ...Array.from({ length: keyCount }).keys()]),
  ].map(dayIndex => keyOfDay(keys, dayIndex));
  return reordered.some((key, at) => key !== at) ? reordered : undefined;
}
