import { formatPoint, type LatLng } from "@saved-places/common/geo";
import { parseLink } from "@saved-places/common/links/link";
import type { Place } from "@/domain/places/schema";
import { countedLegs, type TripPlan } from "@/domain/schedule/plan";

export type MapApp = "google" | "apple";

export const MAX_PART_POINTS = 10;

export interface RoutePart {
  places: Place[];
  isWalked: boolean;
}

/** A day's route or the whole trip's, cut into parts that join end to start. */
export function routeParts(
  plan: TripPlan,
  dayIndex: number | undefined,
  maxPoints: number,
): RoutePart[] {
  const days = plan.days.filter(
    day => dayIndex === undefined || day.dayIndex === dayIndex,
  );
  const legs = days
    .flatMap(day => [
      dayIndex === undefined ? day.transfer : undefined,
      ...countedLegs(day),
    ])
    .filter(leg => leg !== undefined)
    .filter(leg => leg.from.id !== leg.to.id);
  if (legs.length === 0) {
    const [only] = days.flatMap(day => day.stops);
    return only
      ? [{ places: [only.place], isWalked: plan.trip.travelMode === "walk" }]
      : [];
  }
  const parts: RoutePart[] = [];
  for (let start = 0; start < legs.length; start += maxPoints - 1) {
    const run = legs.slice(start, start + maxPoints - 1);
    parts.push({
      places: run.flatMap((leg, index) =>
        index === 0 ? [leg.from, leg.to] : leg.to,
      ),
      isWalked: run.every(leg => leg.mode === "walk"),
    });
  }
  return parts;
}

const toQuery = (pairs: [string, string | undefined][]) =>
  pairs
    .flatMap(([name, value]) =>
      value ? `${name}=${encodeURIComponent(value)}` : [],
    )
    .join("&");

/** Each address opens the app where it is installed, and else its web version. */
export function routeUrl(
  app: MapApp,
  { places, isWalked }: RoutePart,
  isOldApple = false,
): string {
  const between = places.map((place: LatLng) => formatPoint(place));
  const end = between.pop();
  const start = between.shift();
  const mode = isWalked ? "walking" : "driving";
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
      ["dirflg", mode[0]],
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
