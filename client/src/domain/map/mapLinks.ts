import { formatPoint, type LatLng } from "@saved-places/common/geo";
import { parseLink } from "@saved-places/common/links/link";
import { wellFormed } from "@saved-places/common/wellFormed";
import type { Place } from "@/domain/places/schema";
import type { RoutePart } from "./routeParts";

export type MapApp = "google" | "apple";

const URL_MODES = { walk: "walking", drive: "driving", transit: "transit" };
const OLD_APPLE_MODES = { walk: "w", drive: "d", transit: "r" };

const toQuery = (pairs: [string, string | undefined][]) =>
  pairs
    .flatMap(([name, value]) =>
      value ? `${name}=${encodeURIComponent(wellFormed(value))}` : [],
    )
    .join("&");

/** Each address opens the app where it is installed, and else its web version. */
export function routeUrl(
  app: MapApp,
  { places, mode: legMode }: RoutePart,
  isOldApple = false,
): string {
  const between = places.map((place: LatLng) => formatPoint(place));
  const end = between.pop();
  const start = between.shift();
  const mode = URL_MODES[legMode];
  if (app === "google")
    return `https://www.google.com/maps/dir/?${toQuery([
      ["api", "1"],
      ["origin", start],
      ["waypoints", between.join("|")],
      ["destination", end],
      ["travelmode", mode],
    ])}`;
  if (isOldApple)
    return `https://maps.apple.com/?${toQuery([
      ["saddr", start],
      ["daddr", end],
      ["dirflg", OLD_APPLE_MODES[legMode]],
    ])}`;
  const waypoints = between.map((point): [string, string] => [
    "waypoint",
    point,
  ]);
  return `https://maps.apple.com/directions?${toQuery([["source", start], ...waypoints, ["destination", end], ["mode", mode]])}`;
}

function appOfLink(url: string): MapApp | undefined {
  const link = /^https?:\/\//i.test(url) ? parseLink(url) : undefined;
  return link && (link.host.includes("apple") ? "apple" : "google");
}

/** The place's own link while that still points at its pin, else its point. */
export function placeUrl(app: MapApp, place: Place): string {
  const { sourceUrl, isPinMoved, name } = place;
  if (sourceUrl && !isPinMoved && appOfLink(sourceUrl) === app)
    return sourceUrl;
  const point = formatPoint(place);
  return app === "google"
    ? `https://maps.google.com/maps?${toQuery([["q", `${point}(${name.replace(/[()]/g, "")})`]])}`
    : `https://maps.apple.com/?${toQuery([
        ["ll", point],
        ["q", name],
      ])}`;
}
