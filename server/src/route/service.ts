import polyline from "@mapbox/polyline";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import {
  type MatrixAnswer,
  type RouteAnswer,
  type TravelMode,
  WALKING_KM_PER_HOUR,
} from "@saved-places/common/wire/route";
import * as z from "zod";
import { type AskEngine, engineFailure } from "./engine";

/** By default Valhalla snaps a point to a road up to 35 km away. */
const MAX_SNAP_METERS = 500;

const tripSchema = z.object({
  trip: z.object({
    summary: z.object({ time: z.number(), length: z.number() }),
    legs: z.array(z.object({ shape: z.string() })),
  }),
});
const matrixSchema = z.object({
  sources: z.array(z.object({ lat: z.number(), lon: z.number() })),
  sources_to_targets: z.array(
    z.array(z.object({ time: z.number().nullable() })),
  ),
});

const walkingSeconds = (meters: number) => (meters * 3.6) / WALKING_KM_PER_HOUR;
const locations = (points: LatLng[]) =>
  points.map(({ lat, lng }) => ({
    lat,
    lon: lng,
    search_cutoff: MAX_SNAP_METERS,
  }));
const costing = (mode: TravelMode) =>
  mode === "drive"
    ? { costing: "auto" }
    : {
        costing: "pedestrian",
        costing_options: { pedestrian: { walking_speed: WALKING_KM_PER_HOUR } },
      };

export const routeRequest = (mode: TravelMode, points: LatLng[]) => ({
  ...costing(mode),
  locations: locations(points),
  directions_type: "none",
});

/** Road figures, with the walk between each place and its nearest road. */
export async function findRoute(
  engine: AskEngine,
  mode: TravelMode,
  points: LatLng[],
): Promise<RouteAnswer> {
  const trip = tripSchema.safeParse(
    await engine("route", routeRequest(mode, points)),
  ).data?.trip;
  if (!trip) throw engineFailure();
  let offRoad = 0;
  trip.legs.forEach(({ shape }, index) => {
    const line = polyline.decode(shape, 6);
    [line[0], line.at(-1)].forEach((end, side) => {
      const place = points[index + side];
      if (end && place)
        offRoad += distanceMeters(place, { lat: end[0], lng: end[1] });
    });
  });
  return {
    seconds: Math.round(trip.summary.time + walkingSeconds(offRoad)),
    meters: Math.round(trip.summary.length * 1000 + offRoad),
  };
}

export async function findMatrix(
  engine: AskEngine,
  mode: TravelMode,
  points: LatLng[],
): Promise<MatrixAnswer> {
  const request = {
    ...costing(mode),
    sources: locations(points),
    targets: locations(points),
    verbose: true,
  };
  const matrix = matrixSchema.safeParse(await engine("matrix", request)).data;
  if (!matrix) throw engineFailure();
  const walks = matrix.sources.map(({ lat, lon }, index) => {
    const onRoad = { lat, lng: lon };
    return walkingSeconds(distanceMeters(points[index] ?? onRoad, onRoad));
  });
  return {
    seconds: matrix.sources_to_targets.map((row, from) =>
      row.map(({ time }, to) => {
        if (from === to) return 0;
        return time === null
          ? null
          : Math.round(time + (walks[from] ?? 0) + (walks[to] ?? 0));
      }),
    ),
  };
}
