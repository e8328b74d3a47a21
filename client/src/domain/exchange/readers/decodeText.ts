import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

/** chardet would take minutes over a large file on a phone. */
const SAMPLE_BYTES = 4_096;

/** chardet gets only what is not Unicode, since it takes one "é" in UTF-8 for Latin-1. */
export function decodeText(bytes: Uint8Array): string {
  try {
    const encoding = getBOMEncoding(bytes) ?? "utf-8";
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    const encoding = detect(bytes.subarray(0, SAMPLE_BYTES)) ?? undefined;
    return new TextDecoder(encoding).decode(bytes);
  }
}

/** A file's first bytes, well enough to tell its kind, which plain letters show. */
export const decodeStart = (bytes: Uint8Array) =>
  new TextDecoder(getBOMEncoding(bytes) ?? "utf-8").decode(bytes);
