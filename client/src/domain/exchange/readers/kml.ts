import type { Pace } from "@saved-places/common/pace";
import {
  addRow,
  emptyReading,
  fileTitle,
  oneLine,
  pointAt,
  type Reading,
  type Row,
  toInstant,
  toNumber,
} from "@/domain/exchange/row";
import { joinNotes } from "@/domain/places/notes";
import { htmlText } from "./htmlText";
import { walkXml, type XmlElement } from "./xml";

const TEXTS = new Set(
  "name address description when coordinates href value SimpleData".split(" "),
);
const SHAPES = new Set(
  "LineString LinearRing Polygon Track MultiTrack Model".split(" "),
);
const PHOTOS_COLUMN = "gx_media_links";

interface Placemark {
  row: Row;
  description?: string;
  columns: [name: string, value: string][];
  hasPoint?: boolean;
  hasShape?: boolean;
}

/** My Maps writes the user's columns into the description as well. */
function noteOf({ description = "", columns }: Placemark) {
  const shown = joinNotes([htmlText(description)]) ?? "";
  const lines = columns.map(([name, value]) => {
    const line = `${name}: ${value}`;
    const isRepeated =
      shown === value || shown.includes(line.replace(/<br>/g, "\n"));
    return value && name !== PHOTOS_COLUMN && !isRepeated ? line : undefined;
  });
  return joinNotes([shown, ...lines]);
}

function readDetail(
  placemark: Placemark,
  { name, text, attributes }: XmlElement,
  parent: XmlElement,
) {
  const { row } = placemark;
  if (parent.name === "Placemark") {
    if (name === "name") row.name = oneLine(text);
    else if (name === "address") row.address = oneLine(text, ", ");
    else if (name === "description") placemark.description = text;
  }
  if (SHAPES.has(name)) placemark.hasShape = true;
  else if (name === "when" && parent.name === "TimeStamp")
    row.createdAt = toInstant(text.trim());
  else if (name === "SimpleData")
    placemark.columns.push([attributes.name ?? "", text.trim()]);
  else if (name === "value" && parent.name === "Data")
    placemark.columns.push([parent.attributes.name ?? "", text.trim()]);
  else if (name === "coordinates" && parent.name === "Point") {
    const [lng, lat] = text.split(",", 2);
    placemark.hasPoint = true;
    row.point ??= pointAt(toNumber(lat), toNumber(lng));
  }
}

/** Google My Maps, Google Earth, Organic Maps and CoMaps. */
export async function readKml(
  text: string,
  path: string,
  pace: Pace,
): Promise<Reading> {
  const reading = emptyReading();
  // Every KMZ calls its main file "doc".
  const section = fileTitle(path).replace(/^doc$/, "");
  /** The open folders' names, innermost first. */
  const folders: (string | undefined)[] = [];
  const isFolder = (element?: XmlElement) =>
    element?.name === "Folder" || element?.name === "Document";
  let placemark: Placemark | undefined;

  await walkXml(text, pace, {
    keepsText: TEXTS,
    reading,
    onOpen(element) {
      if (isFolder(element)) folders.unshift(undefined);
      if (element.name !== "Placemark") return;
      const list = folders.find(Boolean);
      placemark = { row: { lists: list ? [list] : [], section }, columns: [] };
    },
    onClose(element, parent) {
      if (isFolder(element)) folders.shift();
      else if (placemark && element.name === "Placemark") {
        if (placemark.hasShape && !placemark.hasPoint)
          reading.skipped.shape += 1;
        else addRow(reading, { ...placemark.row, note: noteOf(placemark) });
        placemark = undefined;
      } else if (placemark && parent) readDetail(placemark, element, parent);
      else if (element.name === "name" && isFolder(parent))
        folders[0] = oneLine(element.text);
      else if (
        element.name === "href" &&
        /^(Link|Url)$/.test(`${parent?.name}`)
      )
        reading.linksToWeb = true;
    },
  });
  return reading;
}
