const SLICE_MS = 8;
const ITEMS_PER_LOOK = 32;

/** Visits every item, and lets the screen draw every few milliseconds. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let next = 0;
  // A plain function, since Hermes runs a loop in an async one far slower.
  const runSlice = () => {
    const end = Date.now() + SLICE_MS;
    while (next < items.length) {
      visit(items[next] as Item, next);
      if (++next % ITEMS_PER_LOOK === 0 && Date.now() >= end) return;
    }
  };
  for (runSlice(); next < items.length; runSlice())
    await new Promise(resume => setTimeout(resume, 0));
}
