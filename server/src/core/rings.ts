/** Longitude first, as in GeoJSON. */
export type Position = [lng: number, lat: number];
export type Line = Position[];
/** The outer ring, then its holes. */
export type Polygon = Line[];
export type Box = [west: number, south: number, east: number, north: number];

export const firstOf = (line: Line) => line[0] as Position;
export const lastOf = (line: Line) => line.at(-1) as Position;

export const isRing = (line: Line) =>
  line.length > 3 &&
  firstOf(line)[0] === lastOf(line)[0] &&
  firstOf(line)[1] === lastOf(line)[1];

export function boxOf(lines: Line[]): Box {
  const box: Box = [180, 90, -180, -90];
  for (const line of lines)
    for (const [lng, lat] of line) {
      box[0] = Math.min(box[0], lng);
      box[1] = Math.min(box[1], lat);
      box[2] = Math.max(box[2], lng);
      box[3] = Math.max(box[3], lat);
    }
  return box;
}

export const padBox = ([west, south, east, north]: Box, by: number): Box => [
  west - by,
  south - by,
  east + by,
  north + by,
];

/** In square degrees; positive when the ring runs anticlockwise. */
export function signedArea(ring: Line): number {
  let sum = 0;
  let [lastLng, lastLat] = lastOf(ring);
  for (const [lng, lat] of ring) {
    sum += (lastLng - lng) * (lastLat + lat);
    [lastLng, lastLat] = [lng, lat];
  }
  return sum / 2;
}

export function ringContains(ring: Line, [x, y]: Position): boolean {
  let isInside = false;
  let from = lastOf(ring);
  for (const to of ring) {
    if (
      to[1] > y !== from[1] > y &&
      x < ((from[0] - to[0]) * (y - to[1])) / (from[1] - to[1]) + to[0]
    )
      isInside = !isInside;
    from = to;
  }
  return isInside;
}

/** Joins lines that meet end to end. A coast has a direction, so it is never turned. */
export function joinLines(lines: Line[], { mayTurn }: { mayTurn: boolean }) {
  const left = new Set(lines);
  const byEnd = new Map<string, Line[]>();
  for (const line of lines)
    for (const end of [`${firstOf(line)}`, `${lastOf(line)}`])
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);

  function extend(chain: Line, isBackwards: boolean) {
    while (!isRing(chain)) {
      const tip = `${lastOf(chain)}`;
      const startsHere = (line: Line) => `${firstOf(line)}` === tip;
      const next = byEnd
        .get(tip)
        ?.find(
          line =>
            left.has(line) && (mayTurn || startsHere(line) !== isBackwards),
        );
      if (!next) break;
      left.delete(next);
      for (const point of (startsHere(next) ? next : next.toReversed()).slice(
        1,
      ))
        chain.push(point);
    }
    return chain;
  }

  const joined: Line[] = [];
  for (const line of left) {
    left.delete(line);
    joined.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return joined;
}

/** Puts each hole in the smallest ring around it. The largest polygon is first. */
export function polygonsOf(outers: Line[], holes: Line[]): Polygon[] {
  const polygons = outers
    .map(ring => ({ rings: [ring], area: Math.abs(signedArea(ring)) }))
    .sort((a, b) => b.area - a.area)
    .map(({ rings }) => rings);
  for (const hole of holes)
    polygons
      .findLast(([outer = []]) => ringContains(outer, firstOf(hole)))
      ?.push(hole);
  return polygons;
}
