import * as z from "zod";

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latSchema, lng: lngSchema });
export type LatLng = z.infer<typeof latLngSchema>;

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance. */
export function distanceMeters(from: LatLng, to: LatLng): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const squeeze =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(north * north + squeeze * east * east);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, halfChord));
}

export type Vector = readonly [x: number, y: number, z: number];

/** In metres from the Earth's centre, where the date line is nothing special. */
export function toVector({ lat, lng }: LatLng): Vector {
  const ring = EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    ring * Math.cos(lng * RADIANS_PER_DEGREE),
    ring * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_METERS * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** Through the Earth: it ranks distances as `distanceMeters` does, far faster. */
export function chordMeters(a: Vector, b: Vector): number {
  const x = a[0] - b[0];
  const y = a[1] - b[1];
  const z = a[2] - b[2];
  return Math.sqrt(x * x + y * y + z * z);
}

/** "LAT,LNG" to about 10 cm, and never in exponent form. */
export function formatPoint({ lat, lng }: LatLng): string {
  const plain = (degrees: number) => String(Number(degrees.toFixed(6)));
  return `${plain(lat)},${plain(lng)}`;
}

export const pointTextSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/, "Write a point as lat,lng.")
  .transform(text => {
    const [lat, lng] = text.split(",").map(Number);
    return { lat, lng };
  })
  .pipe(latLngSchema);
