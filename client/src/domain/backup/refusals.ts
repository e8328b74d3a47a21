import { MAX_DATA_BYTES } from "@/domain/data/limits";
import { quoted, RECORD_NOUNS, titleOfRecord } from "@/domain/data/problems";
import { formatCount } from "@/domain/wording";
import type { FileList } from "./exportFile";
import { isObject } from "./tidyRecord";

/** Why a file cannot be imported, in words for the user. */
export class FileRefusal extends Error {}

export const TOO_LARGE = `This file is over ${MAX_DATA_BYTES / 1e6} MB, which is more than the app can keep.`;

type RawLists = Partial<Record<FileList, unknown>>;

function quotedTitle(list: unknown, id: unknown) {
  const found = Array.isArray(list) && id && list.find(each => each?.id === id);
  const title = titleOfRecord(found);
  return title && quoted(title);
}

/** 'The stop at "Kinkaku-ji" in the trip "Kyoto"', or by its number if it has no name. */
function nameRecord(file: RawLists, list: FileList, index: number): string {
  const [noun] = RECORD_NOUNS[list];
  const record = (file[list] as unknown[])[index];
  const { placeId, tripId } = isObject(record)
    ? record
    : ({} as Record<string, unknown>);
  const title = titleOfRecord(record);
  const place = quotedTitle(file.places, placeId);
  const trip = quotedTitle(file.trips, tripId);
  const inTrip = trip ? ` in the trip ${trip}` : "";
  if (title) return `The ${noun} ${quoted(title)}${inTrip}`;
  if (place) return `The ${noun} at ${place}${inTrip}`;
  return trip
    ? `A ${noun}${inTrip}`
    : `The file's ${noun} number ${formatCount(index + 1)}`;
}

export function refuseRecord(
  file: RawLists,
  list: FileList,
  index: number,
  problem: string,
): never {
  throw new FileRefusal(`${nameRecord(file, list, index)} ${problem}`);
}
