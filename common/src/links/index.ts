import { type LatLng, latLngSchema } from "../geo";

export type LinkReading =
  | ({ type: "place"; name?: string; address?: string } & LatLng)
  | { type: "unreadable"; reason: string };

const GOOGLE_PIN =
  /^https:\/\/www\.google\.com\/maps\/place\/([^/]*)\/.*!3d([-\d.]+)!4d([-\d.]+)/;

function placeAt(name: string | null, pair: (string | undefined)[]) {
  const point = latLngSchema.safeParse({
    lat: Number(pair[0]),
    lng: Number(pair[1]),
  });
  return point.success
    ? ({ type: "place", ...point.data, name: name ?? undefined } as const)
    : undefined;
}

/** Reads a Google Maps or Apple Maps link that holds its coordinates. */
export async function readLink(text: string): Promise<LinkReading> {
  const link = text.trim();
  const google = GOOGLE_PIN.exec(link);
  const query = new URLSearchParams(
    google ? `q=${google[1]}` : link.slice(link.indexOf("?")),
  );
  const pair = link.startsWith("https://maps.apple.com/")
    ? (query.get("coordinate") ?? query.get("ll"))?.split(",")
    : google?.slice(2);
  return (
    (pair && placeAt(query.get("name") ?? query.get("q"), pair)) ?? {
      type: "unreadable",
      reason: "not-a-map-link",
    }
  );
}
