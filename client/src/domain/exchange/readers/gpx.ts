import type { Pace } from "@saved-places/common/pace";
import {
  addRow,
  emptyReading,
  fileTitle,
  oneLine,
  pointAt,
  type Reading,
  toInstant,
  toNumber,
} from "@/domain/exchange/row";
import { joinNotes } from "@/domain/places/notes";
import { walkXml } from "./xml";

const TEXTS = new Set("name desc cmt time type address sym icon".split(" "));

/** Each waypoint is a place. OsmAnd writes its group as the `type`. */
export async function readGpx(
  text: string,
  path: string,
  pace: Pace,
): Promise<Reading> {
  const reading = emptyReading();
  const section = fileTitle(path);
  let title: string | undefined;
  let waypoint: Record<string, string | undefined> | undefined;

  await walkXml(text, pace, {
    keepsText: TEXTS,
    reading,
    onOpen({ name }) {
      if (name === "wpt") waypoint = {};
      else if (name === "trk" || name === "rte") reading.skipped.shape += 1;
    },
    onClose({ name, text, attributes }, parent) {
      if (waypoint && name === "wpt") {
        const list = oneLine(waypoint.type) ?? title;
        addRow(reading, {
          name: oneLine(waypoint.name),
          point: pointAt(toNumber(attributes.lat), toNumber(attributes.lon)),
          address: oneLine(waypoint.address, ", "),
          note: joinNotes([waypoint.desc, waypoint.cmt]),
          lists: list ? [list] : [],
          section,
          kind: waypoint.icon ?? waypoint.sym,
          createdAt: toInstant(waypoint.time?.trim()),
        });
        waypoint = undefined;
      } else if (waypoint) {
        // A waypoint's links have a `type` of their own.
        if (TEXTS.has(name) && parent?.name !== "link") waypoint[name] ??= text;
      } else if (name === "name" && /^(metadata|gpx)$/.test(`${parent?.name}`))
        title = oneLine(text);
    },
  });
  return reading;
}
