/** How long work may hold the thread before the screen gets to draw. */
const SLICE_MS = 12;

/** Lets long work give way to the screen, and tell how far it is. */
export interface Pace {
  isDue(): boolean;
  /** Pauses if a slice is used up. Once the work is cancelled, it never ends. */
  rest(share?: number): Promise<void>;
}

export function createPace(
  onProgress?: (share: number) => void,
  signal?: AbortSignal,
): Pace {
  let until = Date.now() + SLICE_MS;
  const isDue = () => Date.now() >= until;
  return {
    isDue,
    async rest(share = 0) {
      if (!isDue()) return;
      if (!signal?.aborted) onProgress?.(share);
      await new Promise<void>(resume =>
        setTimeout(() => signal?.aborted || resume(), 0),
      );
      until = Date.now() + SLICE_MS;
    },
  };
}

/** For a step that is the part from `from` to `to` of the whole. */
export const partOf = (pace: Pace, from: number, to: number): Pace => ({
  isDue: pace.isDue,
  rest: (share = 0) => pace.rest(from + share * (to - from)),
});

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
) {
  let next = 0;
  // A plain function, since Hermes runs a loop in an async one far slower.
  const runSlice = () => {
    while (next < items.length && !pace.isDue())
      visit(items[next] as Item, next++);
  };
  for (runSlice(); next < items.length; runSlice())
    await pace.rest(next / items.length);
}

/** Hands over a long text piece by piece. */
export async function forEachPiece(
  text: string,
  pace: Pace,
  visit: (piece: string) => void,
) {
  const PIECE = 16_384;
  for (let at = 0; at < text.length; at += PIECE) {
    visit(text.slice(at, at + PIECE));
    await pace.rest(at / text.length);
  }
}

/** For work that waits on something for each item. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  pace: Pace,
  map: (item: Item, index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(await map(items[index] as Item, index));
    if (pace.isDue()) await pace.rest(index / items.length);
  }
  return results;
}
