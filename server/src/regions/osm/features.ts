import polylabel from "polylabel";
import {
  boxOf,
  isRing,
  joinLines,
  type Line,
  type Polygon,
  type Position,
  polygonsOf,
} from "../../core/rings";
import { type GeometryStore, openGeometryStore } from "./geometryStore";
import {
  ELEMENT_TYPES,
  type Element,
  type Member,
  readPbf,
  type Tags,
} from "./readPbf";

type Geometry =
  | { point: Position; line?: never; polygons?: never }
  | { point?: never; line: Line; polygons?: never }
  | { point?: never; line?: never; polygons: Polygon[] };

/** A tagged element, with its shape on the ground. */
export type Feature = Geometry & {
  /** The same in every extract that holds it. */
  key: number;
  tags: Tags;
};

/** A street or a coast that comes back to its start is still a line. */
const isLoop = (tags: Tags) =>
  tags.area !== "yes" &&
  (tags.highway || tags.railway === "rail" || tags.natural === "coastline");

function relationGeometry(
  members: Member[],
  store: GeometryStore,
): Geometry | undefined {
  const linesOf = (isHole: boolean) =>
    joinLines(
      members
        .filter(
          ({ type, role }) => type === "way" && (role === "inner") === isHole,
        )
        .map(({ ref }) => store.way(ref))
        .filter(line => line.length > 1),
      { mayTurn: true },
    );
  const outers = linesOf(false);
  const polygons = polygonsOf(
    outers.filter(isRing),
    linesOf(true).filter(isRing),
  );
  if (polygons.length > 0) return { polygons };
  const [line] = outers.sort((a, b) => b.length - a.length);
  if (line) return { line };
  const point = members
    .map(({ type, ref }) => type === "node" && store.node(ref))
    .find(Boolean);
  return point ? { point } : undefined;
}

function geometryOf(
  element: Element,
  store: GeometryStore,
): Geometry | undefined {
  const { id, tags } = element;
  if (element.type === "node") {
    store.putNode(id, element.lon, element.lat);
    return tags && { point: [element.lon, element.lat] };
  }
  if (element.type === "relation")
    // A bus line or a border is long to assemble, and no place.
    return !tags?.route && (tags?.boundary !== "administrative" || tags.place)
      ? relationGeometry(element.members, store)
      : undefined;
  // An extract may lack the nodes beyond its edge.
  const line = element.refs
    .map(store.node)
    .filter(point => point !== undefined);
  if (line.length < 2) return undefined;
  store.putWay(id, line);
  return isRing(line) && !isLoop(tags ?? {})
    ? { polygons: [[line]] }
    : { line };
}

/** An extract's features, in batches. `scratch` is a folder for its points. */
export async function* readFeatures(file: string, scratch: string) {
  const store = openGeometryStore(scratch);
  try {
    for await (const elements of readPbf(file)) {
      const features: Feature[] = [];
      for (const element of elements) {
        const { id, type, tags } = element;
        const geometry = geometryOf(element, store);
        const key = id * ELEMENT_TYPES.length + ELEMENT_TYPES.indexOf(type);
        if (tags && geometry) features.push({ key, tags, ...geometry });
      }
      yield features;
    }
  } finally {
    store.close();
  }
}

/** A point on a line, or well inside an area's largest part whatever its shape. */
export function pointOf({ point, line, polygons }: Feature): Position {
  if (point) return point;
  if (line) return line[Math.floor(line.length / 2)] as Position;
  const [polygon = []] = polygons;
  const [west, south, east, north] = boxOf(polygon);
  const precision = Math.min(east - west, north - south) / 50;
  const [lng, lat] = polylabel(polygon, Math.max(precision, 1e-6));
  return [lng, lat];
}
