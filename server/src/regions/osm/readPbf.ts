import { open } from "node:fs/promises";
import { basename } from "node:path";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { parse } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";

export type Tags = Record<string, string | undefined>;
export const ELEMENT_TYPES = ["node", "way", "relation"] as const;
export interface Member {
  type: (typeof ELEMENT_TYPES)[number];
  ref: number;
  role: string;
}
export type Element = { id: number; tags?: Tags } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: Member[] }
);

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

/** A sound file that cannot be used as it is. */
class UnusableExtract extends Error {}

/** The order of a sorted extract: nodes, ways and relations, each by id. */
export const compareElements = (a: Element, b: Element) =>
  a.type === b.type
    ? a.id - b.id
    : ELEMENT_TYPES.indexOf(a.type) - ELEMENT_TYPES.indexOf(b.type);

const readHeader = (bytes: Buffer) =>
  new PbfReader(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.size = pbf.readVarint();
    },
    { type: "", size: 0 },
  );

async function unpack(blob: Buffer): Promise<Buffer> {
  const { plain, zlib } = new PbfReader(blob).readFields(
    (field, found, pbf) => {
      if (field === 1) found.plain = pbf.readBytes();
      if (field === 3) found.zlib = pbf.readBytes();
    },
    {} as { plain?: Uint8Array; zlib?: Uint8Array },
  );
  if (plain) return Buffer.from(plain);
  if (zlib)
    return promisify(inflate)(zlib, { maxOutputLength: MAX_BLOCK_BYTES });
  throw new UnusableExtract(
    'is not compressed with zlib. "osmium cat" writes a copy that is.',
  );
}

/** The parser's own stream cannot read plain blocks, and its errors cannot be caught. */
async function* readBlocks(file: string) {
  const handle = await open(file);
  const { size: fileSize } = await handle.stat();
  let position = 0;
  async function take(length: number, limit: number) {
    if (length > limit || position + length > fileSize)
      throw new RangeError("A block runs past its limit.");
    const bytes = Buffer.alloc(length);
    await handle.read(bytes, 0, length, position);
    position += length;
    return bytes;
  }
  try {
    do {
      const length = (await take(4, 4)).readUInt32BE();
      const { type, size } = readHeader(await take(length, MAX_HEADER_BYTES));
      if (!type) throw new RangeError("A block has no type.");
      const blob = await take(size, MAX_BLOCK_BYTES);
      if (type === "OSMData") yield await unpack(blob);
    } while (position < fileSize);
  } finally {
    await handle.close();
  }
}

/** An extract's elements, a few thousand at a time, checked to be in order. */
export async function* readPbf(file: string): AsyncGenerator<Element[]> {
  let previous: Element | undefined;
  try {
    for await (const block of readBlocks(file)) {
      const elements = parse(block, {}) as Element[];
      for (const element of elements) {
        if (previous && compareElements(previous, element) >= 0)
          throw new UnusableExtract(
            previous.id === element.id && previous.type === element.type
              ? 'holds an object twice. "osmium time-filter" keeps the latest of each.'
              : 'is not sorted. "osmium sort" writes a copy that is.',
          );
        previous = element;
      }
      yield elements;
    }
    if (!previous) throw new UnusableExtract("holds no map data.");
  } catch (cause) {
    const reason =
      cause instanceof UnusableExtract
        ? cause.message
        : "is cut short or not OpenStreetMap data. Give a whole .osm.pbf extract.";
    throw new Error(`${basename(file)} ${reason}`, { cause });
  }
}
