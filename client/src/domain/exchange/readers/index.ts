import type { Pace } from "@saved-places/common/pace";
import { MAX_DATA_BYTES } from "@/domain/data/limits";
import { REFUSALS, Refusal, whyNoPlaces } from "@/domain/exchange/refusals";
import type { Reading } from "@/domain/exchange/row";
import { isReadable, readArchive, TEXT_READERS } from "./archive";
import { decodeStart, decodeText } from "./decodeText";
import { type FileKind, kindOf, START_BYTES } from "./fileKind";
import type { Bytes } from "./zip";

export type FileOutcome =
  | { type: "places"; reading: Reading }
  | { type: "ownExport" }
  | { type: "refused"; reason: string };

/** These say what the user chose, and nothing about a reader. */
const PLAIN_REFUSALS: string[] = [
  REFUSALS.tooLarge,
  REFUSALS.tooMany,
  REFUSALS.locked,
  REFUSALS.workbook,
];

async function readKind(file: Bytes) {
  if (file.size === 0) throw new Refusal(REFUSALS.empty);
  const start = await file.read(0, Math.min(file.size, START_BYTES));
  return kindOf(start, decodeStart(start));
}

async function read(
  file: Bytes,
  kind: Exclude<FileKind, "otherJson">,
  name: string,
  pace: Pace,
) {
  if (kind === "zip") return readArchive(file, pace);
  if (!isReadable(kind)) throw new Refusal(REFUSALS[kind]);
  if (file.size > MAX_DATA_BYTES) throw new Refusal(REFUSALS.tooLarge);
  const text = decodeText(await file.read(0, file.size));
  return TEXT_READERS[kind](text, name, pace);
}

/**
 * Reads another app's file. JSON that is not GeoJSON is left to the reader of our own exports.
 * `onUnreadable` hears of a file that has a reader, and still gave no places.
 */
export async function readPlacesFile(
  file: Bytes,
  name: string,
  pace: Pace,
  onUnreadable?: (kind: FileKind, error: unknown) => void,
): Promise<FileOutcome> {
  let kind: FileKind = "unknown";
  try {
    kind = await readKind(file);
    if (kind === "otherJson") return { type: "ownExport" };
    const reading = await read(file, kind, name, pace);
    if (reading.rows.length === 0) throw new Refusal(whyNoPlaces(reading));
    return { type: "places", reading };
  } catch (error) {
    // A damaged zip fails in the inflater, or by pointing outside itself.
    const reason = error instanceof Refusal ? error.message : REFUSALS.damaged;
    if (
      (kind === "zip" || isReadable(kind)) &&
      !PLAIN_REFUSALS.includes(reason)
    )
      onUnreadable?.(kind, error);
    return { type: "refused", reason };
  }
}
