import { type Pace, partOf } from "@saved-places/common/pace";
import { MAX_DATA_BYTES, MAX_PLACES } from "@/domain/data/limits";
import { REFUSALS, Refusal } from "@/domain/exchange/refusals";
import { emptyReading, type Reading, type Row } from "@/domain/exchange/row";
import { findHeader, readCsv } from "./csv";
import { decodeStart, decodeText } from "./decodeText";
import { hasPosition } from "./fields";
import { type FileKind, kindOf, START_BYTES } from "./fileKind";
import { readGeoJson } from "./geoJson";
import { readGpx } from "./gpx";
import { readKml } from "./kml";
import {
  type Bytes,
  bytesInMemory,
  listZip,
  unpack,
  type ZipEntry,
} from "./zip";

export const TEXT_READERS = {
  table: readCsv,
  geoJson: readGeoJson,
  kml: readKml,
  gpx: readGpx,
};
export const isReadable = (kind: FileKind): kind is keyof typeof TEXT_READERS =>
  kind in TEXT_READERS;

const MAY_HOLD_PLACES = /\.(?:csv|tsv|txt|json|geojson|kml|kmz|gpx|xml)$/i;
/** A Mac's hidden twins, and the file that Google Photos puts beside each picture. */
const NEVER_HOLDS_PLACES =
  /(?:^|\/)(?:__MACOSX\/|\._)|\.(?:jpe?g|png|gif|heic|webp|dng|mp4|mov)\b[^/]*\.json$/i;
const OFFICE_PART =
  /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;
/** A place may be on several lists, so an archive may have more rows than places. */
const MAX_ROWS = 2 * MAX_PLACES;

/** Takeout's other folders have tables of contacts, orders and passwords. */
function isTableOfPlaces(start: string, path: string) {
  const header = findHeader(start);
  if (!header || header.isTakeoutList) return Boolean(header);
  const { columns } = header;
  return (
    !path.startsWith("Takeout/") &&
    Boolean(hasPosition(columns) || (columns.name && columns.address))
  );
}

/** Mapstr writes its places twice. Only the table has their dates. */
function joinMapstr(rows: Row[], tableRows: Row[]): Row[] {
  const keyOf = ({ name = "", address = "" }: Row) => `${name}\n${address}`;
  const twins = new Map(rows.map(row => [keyOf(row), row]));
  const unpaired = tableRows.filter(row => {
    const twin = twins.get(keyOf(row));
    if (!twin) return true;
    twin.createdAt ??= row.createdAt;
    twin.note ??= row.note;
    return false;
  });
  return rows.concat(unpaired);
}

/** Reads every file of places in a zip, and in the KMZs that it holds. */
export async function readArchive(file: Bytes, pace: Pace): Promise<Reading> {
  const all = emptyReading();
  let mapstrRows: Row[] = [];
  let bytesLeft = MAX_DATA_BYTES;
  let fileCount = 0;

  function spend(bytes: number) {
    bytesLeft -= bytes;
    if (bytesLeft < 0) throw new Refusal(REFUSALS.tooLarge);
  }

  function take({ rows, skipped, linksToWeb }: Reading, isMapstr?: boolean) {
    fileCount += 1;
    if (isMapstr) mapstrRows = mapstrRows.concat(rows);
    else for (const row of rows) all.rows.push(row);
    all.skipped.shape += skipped.shape;
    all.skipped.unnamed += skipped.unnamed;
    all.linksToWeb ||= linksToWeb;
    if (all.rows.length + mapstrRows.length > MAX_ROWS)
      throw new Refusal(REFUSALS.tooMany);
  }

  async function readEntry(zip: Bytes, entry: ZipEntry, pace: Pace) {
    const peeked = Math.min(entry.size, START_BYTES);
    spend(peeked);
    const bytes = await unpack(zip, entry, partOf(pace, 0, 0), peeked);
    const start = decodeStart(bytes);
    const kind = kindOf(bytes, start);
    if (kind === "zip" ? zip !== file : !isReadable(kind)) return;
    if (kind === "table" && !isTableOfPlaces(start, entry.path)) return;
    spend(entry.size - peeked);
    const content = await unpack(zip, entry, partOf(pace, 0, 0.3));
    const rest = partOf(pace, 0.3, 1);
    if (!isReadable(kind)) return readEntries(bytesInMemory(content), rest);
    take(
      await TEXT_READERS[kind](decodeText(content), entry.path, rest),
      kind === "table" && findHeader(start)?.isMapstr,
    );
  }

  async function readEntries(zip: Bytes, pace: Pace): Promise<void> {
    const entries = await listZip(zip, pace);
    if (entries.some(({ path }) => OFFICE_PART.test(path)))
      throw new Refusal(REFUSALS.workbook);
    const wanted = entries.filter(
      ({ path, size }) =>
        size > 0 &&
        MAY_HOLD_PLACES.test(path) &&
        !NEVER_HOLDS_PLACES.test(path),
    );
    for (const [at, entry] of wanted.entries())
      await readEntry(
        zip,
        entry,
        partOf(pace, at / wanted.length, (at + 1) / wanted.length),
      ).catch(error => {
        if (error instanceof Refusal && wanted.length > 1)
          error.message = `${entry.path}: ${error.message}`;
        throw error;
      });
  }

  await readEntries(file, pace);
  if (fileCount === 0) throw new Refusal(REFUSALS.noneInZip);
  return mapstrRows.length > 0
    ? { ...all, rows: joinMapstr(all.rows, mapstrRows) }
    : all;
}
