import {
  forEachPaced,
  forEachPiece,
  type Pace,
  partOf,
} from "@saved-places/common/pace";
import { MAX_PLACES } from "@/domain/data/limits";
import { REFUSALS, Refusal } from "@/domain/exchange/refusals";
import {
  addRow,
  emptyReading,
  fileTitle,
  pointAt,
  type Reading,
  toNumber,
} from "@/domain/exchange/row";
import {
  type Columns,
  findColumns,
  findOwnColumns,
  noteOwnColumns,
  type OwnColumns,
  readFields,
} from "./fields";

const MAX_DEPTH = 64;
const STARS = "Starred places";
const REVIEWS = "Reviews";
const REVIEW_PROPERTIES = [
  "five_star_rating_published",
  "review_text_published",
  "Star Rating",
];

type Json = Record<string, unknown>;
const asObject = (value: unknown): Json =>
  typeof value === "object" && value && !Array.isArray(value)
    ? (value as Json)
    : {};

/** Tags come as an array, of names or of objects with a name. */
function asText(value: unknown): string {
  if (typeof value === "string") return value;
  if (typeof value === "number") return String(value);
  return Array.isArray(value)
    ? value.map(item => asText(asObject(item).name ?? item)).join("\n")
    : "";
}

/** JSON.parse would build every level of a deep file before anything could refuse it. */
function checkDepth(text: string, pace: Pace) {
  let depth = 0;
  let isInText = false;
  let isEscaped = false;
  return forEachPiece(text, pace, piece => {
    for (let at = 0; at < piece.length; at++) {
      const char = piece[at];
      if (isEscaped) isEscaped = false;
      else if (char === '"') isInText = !isInText;
      else if (isInText) isEscaped = char === "\\";
      else if (char === "]" || char === "}") depth--;
      else if ((char === "[" || char === "{") && ++depth > MAX_DEPTH)
        throw new Refusal(REFUSALS.tooDeep);
    }
  });
}

function parseFeatures(text: string): unknown[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal(REFUSALS.damaged);
  }
  const { features, crs } = asObject(json);
  const system = asText(asObject(asObject(crs).properties).name);
  if (system && !/CRS:?84|:4\d{3}$/.test(system))
    throw new Refusal(REFUSALS.projected);
  if (Array.isArray(features)) return features;
  return Array.isArray(json) ? json : [json];
}

/** The first point of a geometry, longitude first. */
function positionOf(geometry: unknown): unknown[] | undefined {
  const { type, coordinates, geometries } = asObject(geometry);
  if (Array.isArray(geometries))
    return geometries.map(positionOf).find(Boolean);
  if (type !== "Point" && type !== "MultiPoint") return undefined;
  const position = Array.isArray(coordinates) ? coordinates : [];
  return Array.isArray(position[0]) ? position[0] : position;
}

const isFromTakeout = (properties: Json) =>
  "google_maps_url" in properties || "Google Maps URL" in properties;

/** Takeout nests the name and address. Its `Comment` is Google's own remark. */
function flattenTakeout(properties: Json): Json {
  const { Comment, location, Location, ...rest } = properties;
  const place = asObject(location ?? Location);
  return { ...asObject(place["Geo Coordinates"]), ...place, ...rest };
}

/** Takeout's stars, reviews and labels, Mapstr's map, or any other GeoJSON. */
export async function readGeoJson(
  text: string,
  path: string,
  pace: Pace,
): Promise<Reading> {
  await checkDepth(text, partOf(pace, 0, 0.5));
  const features = parseFeatures(text);
  if (features.length > MAX_PLACES) throw new Refusal(REFUSALS.tooMany);
  const areReviews = features.some(feature => {
    const properties = asObject(asObject(feature).properties);
    return REVIEW_PROPERTIES.some(name => name in properties);
  });
  const title = fileTitle(path);
  const reading = emptyReading();
  const columnsByTitles = new Map<string, [Columns, OwnColumns]>();
  function columnsFor(titles: string[]) {
    let found = columnsByTitles.get(titles.join());
    if (!found) {
      const columns = findColumns(titles);
      found = [columns, findOwnColumns(titles, columns)];
      columnsByTitles.set(titles.join(), found);
    }
    return found;
  }

  await forEachPaced(features, partOf(pace, 0.5, 1), feature => {
    const { geometry, properties } = asObject(feature);
    const position = positionOf(geometry);
    if (asObject(geometry).type && !position) {
      reading.skipped.shape += 1;
      return;
    }
    const isTakeout = isFromTakeout(asObject(properties));
    const values = isTakeout
      ? flattenTakeout(asObject(properties))
      : asObject(properties);
    const titles = Object.keys(values);
    const [columns, ownColumns] = columnsFor(titles);
    const cells = Object.values(values).map(asText);
    const row = readFields(columns, cells);
    if (!isTakeout) noteOwnColumns(row, ownColumns, cells);
    const [lng, lat] = (position ?? []).map(asText);
    row.point = pointAt(toNumber(lat), toNumber(lng)) ?? row.point;
    row.section = title;
    if (isTakeout) row.section = areReviews ? REVIEWS : STARS;
    if (isTakeout && !areReviews) row.isFavorite = true;
    addRow(reading, row);
  });
  return reading;
}
