import { STREET_ZOOMS } from "@saved-places/common/wire/tiles";
import { boxOf, type Line } from "../core/rings";
import { type Feature, pointOf } from "../regions/osm/features";

/** Something that the street map draws. */
export interface Shape {
  /** With `layer`, the same in every region that holds it. */
  key: number;
  /** A tile's layer, or "coast", from which the sea is made. */
  layer:
    | "water"
    | "parks"
    | "rivers"
    | "railways"
    | "streets"
    | "names"
    | "coast";
  /** A point is one line of one position, and an area is a list of polygons. */
  parts: Line[][];
  minZoom: number;
  kind?: string;
  name?: string;
}

const byWord = <Value>(groups: [words: string, Value][]) =>
  new Map(
    groups.flatMap(([words, value]) =>
      words.split(" ").map(word => [word, value] as const),
    ),
  );

type KindFrom = [kind: string, minZoom: number];
const STREETS = byWord<KindFrom>([
  ["motorway trunk", ["highway", 9]],
  ["motorway_link trunk_link", ["main", 12]],
  ["primary", ["main", 9]],
  ["secondary", ["main", 10]],
  ["tertiary primary_link secondary_link tertiary_link", ["street", 11]],
  ["residential unclassified living_street pedestrian road", ["street", 13]],
  ["service", ["service", 14]],
  ["footway path steps cycleway track bridleway", ["path", 14]],
]);
const RAILWAYS = byWord([
  ["rail", 10],
  ["narrow_gauge light_rail monorail funicular", 12],
  ["tram", 14],
]);
const RIVERS = byWord([
  ["river canal", 10],
  ["stream", 14],
]);
const SETTLEMENTS = byWord<KindFrom>([
  ["city town", ["town", 9]],
  ["village", ["town", 11]],
  ["suburb borough", ["district", 12]],
  ["quarter neighbourhood hamlet", ["district", 14]],
]);
const PARK =
  /^(park|garden|nature_reserve|golf_course|cemetery|village_green|recreation_ground)$/;
const WOOD = /^(wood|forest)$/;
/** An area shows from the zoom at which it is this many of a tile's 512 pixels across. */
const SMALLEST_AREA_PIXELS = 8;

function areaShapes(feature: Feature & { polygons: Line[][] }) {
  const { tags, polygons } = feature;
  const use = [tags.leisure, tags.landuse, tags.natural];
  const isWater =
    tags.natural === "water" ||
    tags.waterway === "riverbank" ||
    tags.landuse === "reservoir";
  const kind = isWater
    ? "water"
    : use.some(value => PARK.test(value ?? ""))
      ? "park"
      : use.some(value => WOOD.test(value ?? "")) && "wood";
  if (!kind) return [];
  const [west, south, east, north] = boxOf(polygons.flat());
  const degrees = Math.sqrt((east - west) * (north - south));
  const zoom = Math.ceil(
    Math.log2(((360 / 512) * SMALLEST_AREA_PIXELS) / degrees),
  );
  const from = (minZoom: number) =>
    Math.min(STREET_ZOOMS.max, Math.max(STREET_ZOOMS.min, minZoom));
  const shapes: Omit<Shape, "key">[] = [
    {
      layer: isWater ? "water" : "parks",
      parts: polygons,
      minZoom: from(zoom),
      kind,
    },
  ];
  if (tags.name)
    shapes.push({
      layer: "names",
      parts: [[[pointOf(feature)]]],
      minZoom: from(zoom + 3),
      kind,
      name: tags.name,
    });
  return shapes;
}

function lineShape({
  tags,
}: Feature): Omit<Shape, "key" | "parts"> | undefined {
  const { name } = tags;
  if (tags.natural === "coastline")
    return { layer: "coast", minZoom: STREET_ZOOMS.min };
  const isUnderground = tags.tunnel && tags.tunnel !== "no";
  const [kind, minZoom] = STREETS.get(tags.highway ?? "") ?? [];
  if (minZoom && isUnderground && kind !== "path" && kind !== "service")
    return { layer: "streets", minZoom, kind: "tunnel" };
  if (isUnderground) return undefined;
  if (minZoom) return { layer: "streets", minZoom, kind, name };
  const railZoom = RAILWAYS.get(tags.railway ?? "");
  if (railZoom)
    return {
      layer: "railways",
      minZoom: tags.service ? STREET_ZOOMS.max : railZoom,
    };
  const riverZoom = RIVERS.get(tags.waterway ?? "");
  return riverZoom ? { layer: "rivers", minZoom: riverZoom, name } : undefined;
}

/** What the street map draws of a feature. */
export function shapesOf(feature: Feature): Shape[] {
  const { key, tags } = feature;
  if (feature.polygons)
    return areaShapes(feature).map(shape => ({ ...shape, key }));
  if (feature.line) {
    const shape = lineShape(feature);
    return shape ? [{ ...shape, key, parts: [[feature.line]] }] : [];
  }
  const [kind, minZoom] = SETTLEMENTS.get(tags.place ?? "") ?? [];
  return minZoom && tags.name
    ? [
        {
          key,
          layer: "names",
          parts: [[[feature.point]]],
          minZoom,
          kind,
          name: tags.name,
        },
      ]
    : [];
}
