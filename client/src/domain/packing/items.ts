import { entryKey } from "@/domain/data/recordParts";
import { itemTextSchema, MAX_ITEM_LENGTH, type PackingItem } from "./schema";

/** Why this text cannot be an item beside these others. */
export function itemProblem(text: string, others: readonly string[] = []) {
  if (!text) return "Enter an item.";
  if (!itemTextSchema.safeParse(text).success)
    return `An item can have up to ${MAX_ITEM_LENGTH} characters.`;
  return missingItems(others, [text]).length > 0
    ? undefined
    : "This is already on the list.";
}

export const templateNameProblem = (name: string) =>
  name ? undefined : "Enter a name.";

/** One item for each line of typed or pasted text, or why it can't be. */
export function readItems(
  text: string,
): { items: string[] } | { error: string } {
  const items = text.trim().split(/\s*[\r\n]\s*/);
  const error = items.map(item => itemProblem(item)).find(Boolean);
  return error ? { error } : { items };
}

/** Whether Return made `typed` from `before`, wherever the caret was. A paste brings words of its own. */
export function isReturnPress(before: string, typed: string): boolean {
  const [head = "", tail, more] = typed.split("\n");
  return (
    tail !== undefined &&
    more === undefined &&
    head.length + tail.length <= before.length &&
    before.startsWith(head) &&
    before.endsWith(tail)
  );
}

/** The texts that are not on the list yet, each once. */
export function missingItems(
  listed: readonly string[],
  texts: readonly string[],
): string[] {
  const seen = new Set(listed.map(entryKey));
  return texts.filter(
    text => !seen.has(entryKey(text)) && seen.add(entryKey(text)),
  );
}

/** Two items of one trip with the same key are the same item. */
export const packingItemKey = ({ tripId, text }: PackingItem) =>
  `${tripId} ${entryKey(text)}`;

/** Leaves out each item that is not in `earlier` and says what one of those says. */
export function withoutRepeatedItems(
  items: readonly PackingItem[],
  earlier: readonly PackingItem[],
): readonly PackingItem[] {
  if (items === earlier) return items;
  const earlierKeys = new Map(
    earlier.map(item => [item.id, packingItemKey(item)]),
  );
  const wasThere = (item: PackingItem) =>
    earlierKeys.get(item.id) === packingItemKey(item);
  const taken = new Set(items.filter(wasThere).map(packingItemKey));
  return items.filter(
    item => wasThere(item) || !taken.has(packingItemKey(item)),
  );
}
