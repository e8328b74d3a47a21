import { compareElements, type Element, readPbf } from "./readPbf";

type Batches = AsyncGenerator<Element[]>;

async function nextBatch(batches: Batches): Promise<Element[]> {
  const { done, value } = await batches.next();
  if (done) return [];
  return value.length > 0 ? value : nextBatch(batches);
}

async function* mergeTwo(first: Batches, second: Batches): Batches {
  let [left, right]: [Element[], Element[]] = [[], []];
  for (;;) {
    if (left.length === 0) left = await nextBatch(first);
    if (right.length === 0) right = await nextBatch(second);
    if (left.length === 0 || right.length === 0) break;
    const merged: Element[] = [];
    let [atLeft, atRight] = [0, 0];
    for (let a = left[0], b = right[0]; a && b; ) {
      const order = compareElements(a, b);
      merged.push(order <= 0 ? a : b);
      if (order <= 0) a = left[++atLeft];
      if (order >= 0) b = right[++atRight];
    }
    [left, right] = [left.slice(atLeft), right.slice(atRight)];
    yield merged;
  }
  yield [...left, ...right];
  yield* first;
  yield* second;
}

/** Every element of these extracts once, in order. An earlier file's version wins. */
export function mergeExtracts(files: string[]): Batches {
  const [only = ""] = files;
  const half = Math.floor(files.length / 2);
  return half === 0
    ? readPbf(only)
    : mergeTwo(
        mergeExtracts(files.slice(0, half)),
        mergeExtracts(files.slice(half)),
      );
}
