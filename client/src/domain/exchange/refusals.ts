import { MAX_DATA_BYTES, MAX_PLACES } from "@/domain/data/limits";
import { counted, formatCount } from "@/domain/wording";
import type { Reading } from "./row";

/** Ends the reading from any depth. Its message names the cause and what to do. */
export class Refusal extends Error {}

const EXPORT_AGAIN = "Export or download it again.";

export const REFUSALS = {
  empty: `This file is empty. ${EXPORT_AGAIN}`,
  tooLarge: `This file holds over ${MAX_DATA_BYTES / 1_000_000} MB of places, which is the limit. Export fewer at a time.`,
  tooMany: `This file has over ${formatCount(MAX_PLACES)} places, which is the limit. Export fewer at a time.`,
  tooDeep: `This file is nested far deeper than a file of places is. ${EXPORT_AGAIN}`,
  tooWide: `This file has a line far longer than a table of places has. ${EXPORT_AGAIN}`,
  entities:
    "This file defines XML entities, which are not read. Export it again as plain KML or GPX.",
  damaged: `This file is cut short or damaged. ${EXPORT_AGAIN}`,
  locked:
    "This zip has a password or an unusual compression. Unpack it, and import the files inside.",
  tarball:
    "This is a .tgz or .gz archive. Unpack it, or choose .zip as the file type in Google Takeout.",
  workbook:
    "This is a workbook or a document, such as .xlsx. Save the sheet as CSV, and import that.",
  unknown:
    "This is not a file of places. Choose a Google Takeout zip, a KML, KMZ, GPX, GeoJSON or CSV file, or an export of this app.",
  projected:
    "This file's positions are not latitudes and longitudes. Export it again in WGS 84 (EPSG:4326).",
  noHeader:
    "No row names the columns. Add a first row with Name, and with Latitude and Longitude, Address or Link.",
  noneInZip:
    'This zip holds no places. In Google Takeout, tick both "Saved" and "Maps (your places)".',
  brokenQuote: (row: number) =>
    `Row ${formatCount(row)} has a quote that is never closed, or the file is cut short. Mend that row, or save the file again.`,
  extraCells: (row: number) =>
    `Row ${formatCount(row)} has more cells than there are columns. Put quotes around any value that has a comma in it.`,
};

export function whyNoPlaces({ skipped, linksToWeb }: Reading): string {
  if (linksToWeb)
    return 'This file holds only a link to the map. Export it again with "Keep data up to date" unticked.';
  return skipped.shape > 0
    ? `This file holds only ${counted(skipped.shape, "track, line or area", "tracks, lines or areas")}, and no places. Export the points of the map.`
    : "This file holds no places. Check that the list or map that you exported has some.";
}
