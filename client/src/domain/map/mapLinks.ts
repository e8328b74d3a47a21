import { formatPoint } from "@saved-places/common/geo";
import { mapAppOf } from "@saved-places/common/links/link";
import { wellFormed } from "@saved-places/common/wellFormed";
import type { Place } from "@/domain/places/schema";
import { toGooglePoint } from "./china";
import type { RoutePart } from "./routeParts";

export type MapApp = "google" | "apple";

/** Google takes 2,048 characters. This leaves room for all but the words. */
const MAX_ENCODED_WORDS = 1_650;
const URL_MODES = { walk: "walking", drive: "driving", transit: "transit" };
const OLD_APPLE_MODES = { walk: "w", drive: "d", transit: "r" };

const toQuery = (pairs: [string, string | undefined][]) =>
  pairs
    .flatMap(([name, value]) =>
      value ? `${name}=${encodeURIComponent(wellFormed(value))}` : [],
    )
    .join("&");

const pointFor = (app: MapApp, place: Place) =>
  formatPoint(app === "google" ? toGooglePoint(place) : place);

/** An approximate pin would lead to the wrong spot, so the map app looks the place up. */
function wordsFor(
  { isPinApproximate, name, address, city }: Place,
  room = MAX_ENCODED_WORDS,
) {
  if (!isPinApproximate || !address) return undefined;
  const whole = address.startsWith(name) ? address : `${name}, ${address}`;
  return (
    [whole, address, `${name}, ${city ?? ""}`]
      // A bar parts Google's waypoints.
      .map(words => words.replace(/[\s|]+/g, " "))
      .find(words => toQuery([["", words]]).length <= room)
  );
}

/** The warning for places that can only be sent as their approximate point. */
export function describeRoughPins(
  places: readonly Place[],
): string | undefined {
  const names = new Set(
    places
      .filter(place => place.isPinApproximate && !place.address)
      .map(place => place.name),
  );
  const [first] = names;
  if (!first) return undefined;
  const subject =
    names.size > 1
      ? `${first} and ${names.size - 1} more have`
      : `${first} has`;
  return `${subject} only an approximate pin and no address, so the map app may show the wrong spot.`;
}

/** Each address opens the app where it is installed, and else its web version. */
export function routeUrl(
  app: MapApp,
  { places, mode: legMode }: RoutePart,
  isOldApple = false,
): string {
  const room =
    MAX_ENCODED_WORDS / places.filter(place => place.isPinApproximate).length;
  const between = places.map(
    place => wordsFor(place, room) ?? pointFor(app, place),
  );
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

/** The place's own link while that still points at its pin, else its address or point. */
export function placeUrl(app: MapApp, place: Place): string {
  const { sourceUrl, isPinMoved, name } = place;
  if (sourceUrl && !isPinMoved && mapAppOf(sourceUrl) === app) return sourceUrl;
  const words = wordsFor(place);
  if (words)
    return app === "google"
      ? `https://www.google.com/maps/search/?api=1&${toQuery([["query", words]])}`
      : `https://maps.apple.com/?${toQuery([["q", words]])}`;
  const point = pointFor(app, place);
  return app === "google"
    ? `https://maps.google.com/maps?${toQuery([["q", `${point}(${name.replace(/[()]/g, "")})`]])}`
    : `https://maps.apple.com/?${toQuery([
        ["ll", point],
        ["q", name],
      ])}`;
}
