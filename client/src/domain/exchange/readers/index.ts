import { MAX_DATA_BYTES } from "@/domain/data/limits";
import type { Pace } from "@/domain/exchange/pace";
import { REFUSALS, Refusal, whyNoPlaces } from "@/domain/exchange/refusals";
import type { Reading } from "@/domain/exchange/row";
import { isReadable, readArchive, TEXT_READERS } from "./archive";
import { decodeStart, decodeText } from "./decodeText";
import { kindOf, START_BYTES } from "./fileKind";
import type { Bytes } from "./zip";

export type FileOutcome =
  | { type: "places"; reading: Reading }
  | { type: "ownExport" }
  | { type: "refused"; reason: string };

async function read(file: Bytes, name: string, pace: Pace) {
  if (file.size === 0) throw new Refusal(REFUSALS.empty);
  const start = await file.read(0, Math.min(file.size, START_BYTES));
  const kind = kindOf(start, decodeStart(start));
  if (kind === "otherJson") return undefined;
  if (kind === "zip") return readArchive(file, pace);
  if (!isReadable(kind)) throw new Refusal(REFUSALS[kind]);
  if (file.size > MAX_DATA_BYTES) throw new Refusal(REFUSALS.tooLarge);
  const text = decodeText(await file.read(0, file.size));
  return TEXT_READERS[kind](text, name, pace);
}

/** Reads another app's file. JSON that is not GeoJSON is left to the reader of our own exports. */
export async function readPlacesFile(
  file: Bytes,
  name: string,
  pace: Pace,
): Promise<FileOutcome> {
  try {
    const reading = await read(file, name, pace);
    if (!reading) return { type: "ownExport" };
    return reading.rows.length > 0
      ? { type: "places", reading }
      : { type: "refused", reason: whyNoPlaces(reading) };
  } catch (error) {
    // A damaged zip fails in the inflater, or by pointing outside itself.
    const reason = error instanceof Refusal ? error.message : REFUSALS.damaged;
    return { type: "refused", reason };
  }
}
