import { closeSync, openSync, readSync, writeSync } from "node:fs";
import { join } from "node:path";
import type { Line, Position } from "../../core/rings";

const PAGE_RECORDS = 256;
const CACHED_PAGES = 2_048;

/** Records of three numbers on disk, appended in the order of their first. */
function openTable(file: string) {
  const fd = openSync(file, "w+");
  const newPage = () => new Float64Array(PAGE_RECORDS * 3);
  const tail = newPage();
  const firstKeys: number[] = [];
  const cache: { number: number; page: Float64Array }[] = [];
  let size = 0;

  function readPage(number: number) {
    if (number === Math.floor(size / PAGE_RECORDS)) return tail;
    cache[number % CACHED_PAGES] ??= { number: -1, page: newPage() };
    const slot = cache[number % CACHED_PAGES] as (typeof cache)[number];
    if (slot.number !== number)
      readSync(fd, slot.page, 0, tail.byteLength, number * tail.byteLength);
    slot.number = number;
    return slot.page;
  }

  /** The last of `count` ascending keys that is at most `key`, or else 0. */
  function search(
    keys: ArrayLike<number>,
    step: number,
    count: number,
    key: number,
  ) {
    let [low, high] = [0, count];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((keys[middle * step] as number) <= key) low = middle;
      else high = middle;
    }
    return low;
  }

  return {
    get size() {
      return size;
    },
    append(key: number, a: number, b: number) {
      const at = (size % PAGE_RECORDS) * 3;
      if (at === 0) firstKeys.push(key);
      tail[at] = key;
      tail[at + 1] = a;
      tail[at + 2] = b;
      if (++size % PAGE_RECORDS === 0) writeSync(fd, tail);
    },
    find(key: number): [number, number] | undefined {
      if (size === 0) return undefined;
      const number = search(firstKeys, 1, firstKeys.length, key);
      const page = readPage(number);
      const count = Math.min(PAGE_RECORDS, size - number * PAGE_RECORDS);
      const at = search(page, 3, count, key) * 3;
      return page[at] === key
        ? [page[at + 1] as number, page[at + 2] as number]
        : undefined;
    },
    close: () => closeSync(fd),
  };
}

/** Where an extract's nodes and ways lie. A country's do not fit in memory. */
export function openGeometryStore(folder: string) {
  const nodes = openTable(join(folder, "nodes"));
  const ways = openTable(join(folder, "ways"));
  const wayPoints = openTable(join(folder, "way-points"));
  return {
    putNode: nodes.append,
    node: (id: number): Position | undefined => nodes.find(id),
    putWay(id: number, line: Line) {
      ways.append(id, wayPoints.size, line.length);
      for (const [lng, lat] of line) wayPoints.append(wayPoints.size, lng, lat);
    },
    way(id: number): Line {
      const [start, length] = ways.find(id) ?? [0, 0];
      return Array.from(
        { length },
        (_, at) => wayPoints.find(start + at) as Position,
      );
    },
    close() {
      for (const table of [nodes, ways, wayPoints]) table.close();
    },
  };
}
export type GeometryStore = ReturnType<typeof openGeometryStore>;
