import { entryKey } from "@/domain/data/recordParts";
import type { PackingItem } from "./schema";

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
