import { utf8toString } from "@exodus/bytes/utf8.js";
import { withBuiltIns } from "@/domain/categories/builtIn";
import {
  type Data,
  EMPTY_DATA,
  FORMAT_VERSION,
  recordSchema,
} from "@/domain/data/data";
import type { Job } from "@/domain/data/job";
import { MAX_PLACES } from "@/domain/data/limits";
import { migrate } from "@/domain/data/migrations";
import { describeProblem, RECORD_NOUNS } from "@/domain/data/problems";
import { planningSettings, settingsSchema } from "@/domain/settings/schema";
import { renumberStops } from "@/domain/trips/positions";
import { formatCount } from "@/domain/wording";
import { checkReferences } from "./checkReferences";
import { FILE_LISTS, type FileList } from "./exportFile";
import { isRecoveryFile, readRecoveryFile } from "./recoveryFile";
import { FileRefusal, refuseRecord } from "./refusals";
import { isObject, tidyRecord } from "./tidyRecord";

export type FileReading =
  | {
      ok: true;
      data: Data;
      /** Only in a file saved from damaged storage: the records that are left out, whole or in part. */
      unreadableCount?: number;
    }
  | { ok: false; reason: string };

const FOREIGN = "This is not a file that Export data made in Saved Places.";
const NOT_UTF8 =
  "This file is not UTF-8 text. If it was saved again in another encoding, such as Latin-1, save it as UTF-8, or pick the file that Export data made.";
const PROGRESS_STEP = 1_000;
/** Hears how much of the list in hand has been checked, from 0 to 1. */
type OnProgress = (share: number) => void;
type RawFile = Record<string, unknown>;

function* readList(
  file: RawFile,
  name: FileList,
  onProgress?: OnProgress,
): Job<object[]> {
  const [noun, plural] = RECORD_NOUNS[name];
  const raws = file[name] ?? (name === "keptLinks" ? [] : undefined);
  if (!Array.isArray(raws))
    throw new FileRefusal(
      `This file is incomplete: its list of ${plural} is missing.`,
    );
  if (name === "places" && raws.length > MAX_PLACES)
    throw new FileRefusal(
      `This file has over ${formatCount(MAX_PLACES)} places, which is more than the app can keep.`,
    );
  const ids = new Set<string>();
  const records: object[] = [];
  for (const [index, raw] of raws.entries()) {
    if (index % PROGRESS_STEP === 0 && index > 0)
      yield onProgress?.(index / raws.length);
    const tidied = tidyRecord(raw);
    const parsed = recordSchema(name).safeParse(tidied);
    if (!parsed.success)
      refuseRecord(file, name, index, describeProblem(parsed.error, tidied));
    if (ids.has(parsed.data.id))
      refuseRecord(file, name, index, `has the same id as another ${noun}.`);
    ids.add(parsed.data.id);
    records.push(parsed.data);
  }
  return records;
}

function readSettings(file: RawFile) {
  const raw = tidyRecord([file.settings].flat()[0] ?? {});
  const parsed = settingsSchema.safeParse(raw);
  if (!parsed.success)
    throw new FileRefusal(`This file ${describeProblem(parsed.error, raw)}`);
  return { ...planningSettings(parsed.data), diagnosticsOn: false };
}

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new FileRefusal(NOT_UTF8);
  }
}

function parseFile(bytes: Uint8Array): RawFile {
  // Trimming also drops a byte-order mark.
  const json = decode(bytes).trim();
  if (!json) throw new FileRefusal("This file is empty.");
  let file: unknown;
  try {
    file = JSON.parse(json);
  } catch {
    if (json.startsWith("{"))
      throw new FileRefusal(
        "This file is cut short or damaged. Export it again, or get another copy.",
      );
  }
  if (!isObject(file)) throw new FileRefusal(FOREIGN);
  return file;
}

function readFormat({ formatVersion }: RawFile): number {
  if (
    typeof formatVersion !== "number" ||
    formatVersion < 1 ||
    !Number.isInteger(formatVersion)
  )
    throw new FileRefusal(FOREIGN);
  if (formatVersion > FORMAT_VERSION)
    throw new FileRefusal(
      "This file is from a newer version. Update the app, then import it again.",
    );
  return formatVersion;
}

/** Checks a whole export file, and gives its data in today's format, or the first problem. */
export function* readExportFile(
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Job<FileReading> {
  try {
    const file = parseFile(bytes);
    if (isRecoveryFile(file))
      return { ok: true, ...(yield* readRecoveryFile(file)) };
    const formatVersion = readFormat(file);
    const read: Data = { ...EMPTY_DATA, settings: readSettings(file) };
    for (const name of FILE_LISTS)
      Object.assign(read, { [name]: yield* readList(file, name, onProgress) });
    const data = { ...read, categories: withBuiltIns(read.categories) };
    checkReferences(data);
    const tripStops = renumberStops(data.tripStops);
    return { ok: true, data: migrate({ ...data, tripStops }, formatVersion) };
  } catch (error) {
    if (error instanceof FileRefusal)
      return { ok: false, reason: error.message };
    throw error;
  }
}
