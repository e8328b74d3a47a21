import { useCallback, useState } from "react";

const FIRST_BATCH = 50;

/** FlashList lays out every row that it is given, so it gets them in batches. */
export function useBatches<Item>(items: readonly Item[]) {
  const [limit, setLimit] = useState(FIRST_BATCH);
  return {
    batch: items.slice(0, limit),
    more: () => setLimit(now => (now < items.length ? now * 2 : now)),
    reset: useCallback(() => setLimit(FIRST_BATCH), []),
  };
}
