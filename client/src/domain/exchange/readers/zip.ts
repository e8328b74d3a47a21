// fflate's own unzip needs the whole archive in memory and trusts its sizes. A
// Takeout zip can hold gigabytes of photos, so only its index is read here.

import type { Pace } from "@saved-places/common/pace";
import { Inflate } from "fflate";
import { REFUSALS, Refusal } from "@/domain/exchange/refusals";
import { decodeText } from "./decodeText";

/** A file that can be read in parts. */
export interface Bytes {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

export const bytesInMemory = (bytes: Uint8Array): Bytes => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

export interface ZipEntry {
  path: string;
  size: number;
  packedSize: number;
  offset: number;
  method: number;
  isLocked: boolean;
}

// The signatures and offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const INDEX_END = 0x06054b50;
const INDEX_END_64 = 0x07064b50;
const INDEX_ENTRY = 0x02014b50;
const IN_ZIP_64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
const MAX_TAIL_BYTES = 65_535 + 22 + 20;
const MAX_INDEX_BYTES = 30_000_000;
/** Deflate can swell this a thousandfold before the size is checked. */
const PACKED_STEP = 1_024;

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const uint16 = (view: DataView, at: number) => view.getUint16(at, true);
const uint32 = (view: DataView, at: number) => view.getUint32(at, true);
const uint64 = (view: DataView, at: number) =>
  uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

async function locateIndex(zip: Bytes): Promise<[size: number, at: number]> {
  const tail = viewOf(
    await zip.read(Math.max(0, zip.size - MAX_TAIL_BYTES), zip.size),
  );
  let at = tail.byteLength - 22;
  while (at >= 0 && uint32(tail, at) !== INDEX_END) at--;
  if (at < 0) throw new Refusal(REFUSALS.damaged);
  if (at < 20 || uint32(tail, at - 20) !== INDEX_END_64)
    return [uint32(tail, at + 12), uint32(tail, at + 16)];
  const start = uint64(tail, at - 12);
  const end64 = viewOf(await zip.read(start, start + 56));
  return [uint64(end64, 40), uint64(end64, 48)];
}

/** Past 4 GB, an entry's figures follow in an extra field, in this order. */
function widen(entry: ZipEntry, extras: DataView) {
  for (let at = 0; at + 4 <= extras.byteLength; ) {
    let next = at + 4;
    if (uint16(extras, at) === 1)
      for (const figure of ["size", "packedSize", "offset"] as const) {
        if (entry[figure] !== IN_ZIP_64) continue;
        entry[figure] = uint64(extras, next);
        next += 8;
      }
    at += 4 + uint16(extras, at + 2);
  }
  return entry;
}

export async function listZip(zip: Bytes, pace: Pace): Promise<ZipEntry[]> {
  const [size, start] = await locateIndex(zip);
  if (size > MAX_INDEX_BYTES) throw new Refusal(REFUSALS.tooLarge);
  const bytes = await zip.read(start, start + size);
  const index = viewOf(bytes);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < size; ) {
    if (uint32(index, at) !== INDEX_ENTRY) throw new Refusal(REFUSALS.damaged);
    const nameEnd = at + 46 + uint16(index, at + 28);
    const extrasEnd = nameEnd + uint16(index, at + 30);
    const entry = {
      path: decodeText(bytes.subarray(at + 46, nameEnd)),
      isLocked: (uint16(index, at + 8) & 1) === 1,
      method: uint16(index, at + 10),
      packedSize: uint32(index, at + 20),
      size: uint32(index, at + 24),
      offset: uint32(index, at + 42),
    };
    entries.push(widen(entry, viewOf(bytes.subarray(nameEnd, extrasEnd))));
    at = extrasEnd + uint16(index, at + 32);
    if (pace.isDue()) await pace.rest(0);
  }
  return entries;
}

/** An entry's first `length` bytes, or all. It stops as soon as one outgrows its stated size. */
export async function unpack(
  zip: Bytes,
  { offset, size, packedSize, method, isLocked }: ZipEntry,
  pace: Pace,
  length = size,
): Promise<Uint8Array> {
  if (isLocked || (method !== STORED && method !== DEFLATED))
    throw new Refusal(REFUSALS.locked);
  const header = viewOf(await zip.read(offset, offset + 30));
  const start = offset + 30 + uint16(header, 26) + uint16(header, 28);
  // Deflate never needs twice the room of what it packs.
  const needed = Math.min(packedSize, 2 * length + PACKED_STEP);
  const packed = await zip.read(start, start + needed);
  if (method === STORED) return packed.subarray(0, length);

  const unpacked = new Uint8Array(length);
  let reached = 0;
  const inflater = new Inflate(piece => {
    if (reached < length)
      unpacked.set(piece.subarray(0, length - reached), reached);
    reached += piece.length;
  });
  for (let at = 0; at < packed.length && reached < length; at += PACKED_STEP) {
    const end = at + PACKED_STEP;
    inflater.push(packed.subarray(at, end), end >= packedSize);
    await pace.rest(reached / size);
  }
  if (reached < length || reached > size) throw new Refusal(REFUSALS.damaged);
  return unpacked;
}
