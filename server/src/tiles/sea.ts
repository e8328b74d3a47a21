import { clipPolygon, clipPolyline } from "lineclip";
import {
  type Box,
  firstOf,
  isRing,
  joinLines,
  type Line,
  lastOf,
  type Polygon,
  type Position,
  polygonsOf,
  signedArea,
} from "../core/rings";

const isInside = ([lng, lat]: Position, [west, south, east, north]: Box) =>
  lng > west && lng < east && lat > south && lat < north;

/** A coast ends where its extract does, so it is taken to go on as it was heading. */
function prolong(coast: Line, box: Box): Line {
  const [from, to] = [firstOf(coast), lastOf(coast)];
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  const far = (box[2] - box[0] + box[3] - box[1]) / Math.hypot(east, north);
  const beyond = (end: Position, way: number): Line =>
    isInside(end, box)
      ? [[end[0] + way * far * east, end[1] + way * far * north]]
      : [];
  return [...beyond(from, -1), ...coast, ...beyond(to, 1)];
}

/** How far clockwise a point on the box's edge is from its north-west corner, in sides. */
function alongEdge([lng, lat]: Position, [west, south, east, north]: Box) {
  const across = (lng - west) / (east - west);
  const down = (north - lat) / (north - south);
  const sides: [gap: number, along: number][] = [
    [down, across],
    [1 - across, 1 + down],
    [1 - down, 3 - across],
    [across, 4 - down],
  ];
  return sides.reduce((a, b) => (b[0] < a[0] ? b : a))[1];
}

/** Each coast that leaves the box is followed clockwise along its edge to the next that enters. */
function closeAlongEdge(crossings: Line[], box: Box, corners: Line): Line[] {
  const left = new Set(crossings);
  const rings: Line[] = [];
  for (const start of left) {
    let ring: Line = [];
    for (let coast = start; left.delete(coast); ) {
      const exit = alongEdge(lastOf(coast), box);
      const gapTo = (line: Line) =>
        (alongEdge(firstOf(line), box) - exit + 4) % 4;
      const next = [...left].reduce(
        (a, b) => (gapTo(b) < gapTo(a) ? b : a),
        start,
      );
      ring = ring.concat(coast);
      for (
        let corner = Math.floor(exit) + 1;
        corner < exit + gapTo(next);
        corner++
      )
        ring.push(corners[corner % 4] as Position);
      coast = next;
    }
    rings.push([...ring, firstOf(ring)]);
  }
  return rings;
}

/** The sea in a box. OpenStreetMap maps only the coast, with the water on its right. */
export function seaWithin(box: Box, coastPieces: Line[]): Polygon[] {
  const [west, south, east, north] = box;
  const corners: Line = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const coasts = joinLines(coastPieces, { mayTurn: false }).sort(
    (a, b) => b.length - a.length,
  );
  const enclosed: Line[] = [];
  const crossings: Line[] = [];
  for (const coast of coasts) {
    const outside = coast.findIndex(point => !isInside(point, box));
    if (isRing(coast) && outside < 0) enclosed.push(coast);
    else if (isRing(coast))
      crossings.push(
        ...clipPolyline(
          [...coast.slice(outside), ...coast.slice(1, outside + 1)],
          box,
        ),
      );
    // A scrap of a coast that the extract cut off says nothing of its heading.
    else if (outside >= 0 || crossings.length === 0)
      crossings.push(...clipPolyline(prolong(coast, box), box));
  }
  const islands = enclosed.filter(ring => signedArea(ring) > 0);
  const waters = [
    ...closeAlongEdge(crossings, box, corners),
    ...enclosed.filter(ring => signedArea(ring) < 0),
  ];
  if (waters.length === 0 && islands.length > 0)
    waters.push([...corners, firstOf(corners)]);
  return polygonsOf(waters, islands);
}

/** The part of a polygon that lies in a box, if any does. */
export function clipToBox(polygon: Polygon, box: Box): Polygon[] {
  const rings = polygon.map(ring => clipPolygon(ring, box));
  if (!rings[0]?.length) return [];
  return [
    rings.filter(ring => ring.length > 0).map(ring => [...ring, firstOf(ring)]),
  ];
}
