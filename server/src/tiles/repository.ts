import { PbfReader, PbfWriter } from "pbf";
import type { Database } from "../core/database";
import { type Box, boxOf, type Line } from "../core/rings";
import type { Shape } from "./shapes";

const UNITS_PER_DEGREE = 1e6;
const POLYGON_FIELD = 1;
const HOLE_FIELD = 2;

// Shapes are filed in a grid of squares that halve at each level, as tiles do.
// A shape is in the level of its first zoom, or a coarser one if it is large,
// so a tile reads only the squares around it and nothing too small to show.
const columnAt = (degrees: number, level: number) =>
  Math.floor(((degrees + 180) / 360) * 2 ** level);

function squaresOf([west, south, east, north]: Box, level: number) {
  const squares = [];
  for (let x = columnAt(west, level); x <= columnAt(east, level); x++)
    for (let y = columnAt(south, level); y <= columnAt(north, level); y++)
      squares.push(level * 2 ** 32 + x * 2 ** 16 + y);
  return squares;
}

function encodeParts(parts: Line[][]) {
  const pbf = new PbfWriter();
  for (const rings of parts)
    rings.forEach((ring, at) => {
      const steps = [];
      let [x, y] = [0, 0];
      for (const [lng, lat] of ring) {
        const east = Math.round(lng * UNITS_PER_DEGREE) - x;
        const north = Math.round(lat * UNITS_PER_DEGREE) - y;
        steps.push(east, north);
        x += east;
        y += north;
      }
      pbf.writePackedSVarint(at === 0 ? POLYGON_FIELD : HOLE_FIELD, steps);
    });
  return pbf.finish();
}

const decodeParts = (bytes: Uint8Array) =>
  new PbfReader(bytes).readFields((field, parts, pbf) => {
    const steps = pbf.readPackedSVarint();
    const ring: Line = [];
    for (let at = 0, x = 0, y = 0; at < steps.length; at += 2) {
      x += steps[at] ?? 0;
      y += steps[at + 1] ?? 0;
      ring.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
    }
    if (field === POLYGON_FIELD) parts.push([]);
    parts.at(-1)?.push(ring);
  }, [] as Line[][]);

export function createShapeWriter(db: Database) {
  db.exec(`CREATE TABLE shapes (id INTEGER PRIMARY KEY, facts, parts);
    CREATE TABLE squares (square, id, minZoom, isCoast, west, south, east, north,
      PRIMARY KEY (square, id)) WITHOUT ROWID;
    CREATE TABLE bounds (box)`);
  const insertShape = db.prepare("INSERT INTO shapes VALUES (?, ?, ?)");
  const insertSquare = db.prepare(
    "INSERT INTO squares VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
  );
  let count = 0;
  let corners: Line = [];
  return {
    add({ parts, ...facts }: Shape) {
      const box = boxOf(parts.flat());
      const [west, south, east, north] = box;
      const fitting = Math.floor(
        Math.log2(360 / Math.max(east - west, north - south)),
      );
      insertShape.run([++count, JSON.stringify(facts), encodeParts(parts)]);
      for (const square of squaresOf(box, Math.min(facts.minZoom, fitting)))
        insertSquare.run([
          square,
          count,
          facts.minZoom,
          facts.layer === "coast",
          ...box,
        ]);
      if (facts.layer !== "streets") return;
      const all = boxOf([
        corners,
        [
          [west, south],
          [east, north],
        ],
      ]);
      corners = [
        [all[0], all[1]],
        [all[2], all[3]],
      ];
    },
    finish() {
      if (corners.length > 0)
        db.prepare("INSERT INTO bounds VALUES (?)").run([
          JSON.stringify(corners.flat()),
        ]);
    },
  };
}

export function shapeStoreOf(db: Database) {
  const [streets] = db.prepare("SELECT box FROM bounds").all();
  const select = db.prepare(`SELECT facts, parts FROM shapes WHERE id IN (
    SELECT id FROM squares WHERE square IN (SELECT value FROM json_each(?))
      AND minZoom <= ? AND isCoast = ? AND east >= ? AND north >= ? AND west <= ? AND south <= ?)`);
  return {
    /** Around its streets, if it has any. */
    bounds: streets && (JSON.parse(String(streets.box)) as Box),
    /** What shows in the box at this zoom: either the coast, or all else. */
    within(box: Box, zoom: number, isCoast: boolean): Shape[] {
      const squares = Array.from({ length: zoom + 1 }, (_, level) =>
        squaresOf(box, level),
      ).flat();
      return select
        .all([JSON.stringify(squares), zoom, isCoast, ...box])
        .map(({ facts, parts }) => ({
          ...JSON.parse(String(facts)),
          parts: decodeParts(parts as Uint8Array),
        }));
    },
  };
}
export type ShapeStore = ReturnType<typeof shapeStoreOf>;
