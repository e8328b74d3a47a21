import { parseCoordinates } from "@saved-places/common/coordinates";
import { foldText } from "@saved-places/common/fold";
import {
  oneLine,
  pointAt,
  type Row,
  toInstant,
  toNumber,
} from "@/domain/exchange/row";
import { joinNotes } from "@/domain/places/notes";

/** What people call a column or a property, the likeliest first. */
const TITLES = {
  name: "name title placename place nom nombre nome naam titel titre titulo titolo businessname spot sight attraction venue poi ort lieu lugar 名前 名称 タイトル",
  lat: "latitude lat breitengrad breite latitud latitudine 緯度 y",
  lng: "longitude lng lon long langengrad laengengrad lange longitud longitudine 経度 x",
  position:
    "coordinates coordinate coords latlng latlon latlong latitudelongitude gps gpscoordinates position koordinaten coordonnees coordenadas",
  shape: "wkt geometry geom",
  address:
    "address adresse fulladdress streetaddress direccion indirizzo endereco adres anschrift street 住所",
  location: "location where",
  city: "city town stadt ville ciudad citta",
  country: "country land pays pais paese",
  link: "googlemapsurl googlemapslink googlemaps mapslink maplink mapsurl mapurl url link lien enlace map",
  note: "note notes description desc comment comments usercomment reviewtextpublished reviewcomment memo remarks why whygo whytogo tip tips details info notiz notizen beschreibung kommentar commentaire nota notas descripcion comentario メモ",
  list: "list lists liste lista",
  tags: "tags tag",
  kind: "category type kind icon kategorie categorie categoria",
  date: "date published created createdat",
};
export type Field = keyof typeof TITLES;

const MEANINGS = new Map(
  Object.entries(TITLES).flatMap(([field, titles]) =>
    titles
      .split(" ")
      .map((title, rank) => [title, { field: field as Field, rank }] as const),
  ),
);

/** "Latitude (°N)" is "latitude". */
const plainTitle = (title: string) =>
  foldText(title.slice(0, 60)).replace(/[([].*|[\s_.,:;*/'"-]/g, "");

/** Where each field stands among these titles, the likeliest first. */
export type Columns = Partial<Record<Field, number[]>>;

export function findColumns(titles: readonly string[]): Columns {
  const columns: Columns = {};
  const known = titles.flatMap((title, index) => {
    const meaning = MEANINGS.get(plainTitle(title));
    return meaning ? [{ ...meaning, index }] : [];
  });
  for (const { field, index } of known.sort((a, b) => a.rank - b.rank))
    columns[field] = [...(columns[field] ?? []), index];
  return columns;
}

/** Ids, row numbers, a map's styling, photos and a program's own bookkeeping. */
const NOISE =
  /^(?:[#@]|n[or]?|num|number|row|index|(?:f|g|o|u|c|gu|uu|object|feature|place|osm)?id|(?:marker|stroke|fill|icon|label|style).*|colou?r|sym|symbol|photos?|images?|gxmedialinks|visibility|tessellate|extrude|altitudemode|draworder|updated|updatedat|modified|timestamp)$/;
const ID_SUFFIX = /[\s_.@:-](?:id|ID|Id)$|[a-z](?:Id|ID)$/;
const NO_VALUE = /^(?:[-–—?]|n\/a|null|none|#n\/a|false)$/i;
/** Of several such columns the first that is filled is used, and the rest are noted. */
const SINGLE_FIELDS: Field[] = ["name", "address", "link"];

/** The user's own columns, which have no field of a place to go to. */
export function findOwnColumns(titles: readonly string[], columns: Columns) {
  const used = Object.entries(columns).flatMap(([field, indexes]) =>
    SINGLE_FIELDS.includes(field as Field) ? indexes.slice(0, 1) : indexes,
  );
  return titles.flatMap((title, index) =>
    used.includes(index) ||
    NOISE.test(plainTitle(title)) ||
    ID_SUFFIX.test(title.trim())
      ? []
      : { index, title: oneLine(title)?.replace(/:$/, "") },
  );
}
export type OwnColumns = ReturnType<typeof findOwnColumns>;

/** Adds them to the row's note, as "Price: 12" lines. */
export function noteOwnColumns(
  row: Row,
  own: OwnColumns,
  cells: readonly string[],
) {
  if (own.length === 0) return;
  const lines = own.flatMap(({ index, title }) => {
    const value = cells[index]?.trim();
    if (!value || NO_VALUE.test(value)) return [];
    if ([row.name, row.link].includes(value) || row.address?.includes(value))
      return [];
    // A column with no title that holds numbers is the rows' numbering.
    if (!title) return /^\d+$/.test(value) ? [] : value;
    return `${title}: ${value}`;
  });
  row.note = joinNotes([row.note, lines.join("\n")]);
}

export const hasPosition = ({ lat, lng, position, shape }: Columns) =>
  Boolean((lat && lng) || position || shape);

/** Whether the row's shape is a line or an area. */
export const isLineOrArea = (
  { shape = [] }: Columns,
  cells: readonly string[],
) =>
  shape.some(index =>
    /^(?:MULTI)?(?:LINESTRING|POLYGON)/i.test(cells[index] ?? ""),
  );

function readPoint(text?: string) {
  const point = text && parseCoordinates(text, { allowsWhole: true });
  return point ? pointAt(point.lat, point.lng) : undefined;
}

/** Google My Maps' table writes a pin as "POINT (135.77 35.01)", longitude first. */
function readShape(text = "") {
  const [, lng, lat] = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i.exec(text) ?? [];
  return pointAt(toNumber(lat), toNumber(lng));
}

const splitLists = (text: string | undefined, separator: RegExp) =>
  text ? text.split(separator).flatMap(name => name.trim() || []) : [];

/** Reads the cells of a table's row, or the values of a feature's properties. */
export function readFields(
  columns: Columns,
  cells: readonly string[],
  readDate = toInstant,
): Row {
  function cell(field: Field) {
    for (const index of columns[field] ?? []) {
      const text = cells[index]?.trim();
      if (text) return text;
    }
    return undefined;
  }
  const [lat, lng, location] = [cell("lat"), cell("lng"), cell("location")];
  const located = readPoint(location);
  const point =
    pointAt(toNumber(lat), toNumber(lng)) ??
    readPoint(lat && lng ? `${lat}, ${lng}` : cell("position")) ??
    readShape(cell("shape")) ??
    located;
  const isLink = location?.startsWith("http");
  let address = oneLine(
    cell("address") ?? (located || isLink ? undefined : location),
    ", ",
  );
  for (const area of [cell("city"), cell("country")])
    if (area && !address?.includes(area))
      address = address ? `${address}, ${area}` : area;
  const date = cell("date");
  const createdAt = readDate(date);
  const notes = columns.note?.map(index => cells[index]) ?? [];
  // A date that cannot be read for sure is kept as it was typed.
  if (date && !createdAt) notes.push(date);
  return {
    name: oneLine(cell("name")),
    point,
    address,
    link: cell("link") ?? (isLink ? location : undefined),
    note: joinNotes(notes),
    lists: [
      ...splitLists(cell("list"), /[;\n]/),
      ...splitLists(cell("tags"), /[,;#\n]/),
    ],
    kind: cell("kind"),
    createdAt,
  };
}
