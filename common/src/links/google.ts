import type { LinkReading } from "../wire/links";
import { locateFeature, locateRouteStop } from "./featureId";
import { embeddedIn, routeStopIn, selectedIn } from "./googleData";
import { decodePart, type Link } from "./link";
import {
  asRoute,
  asSearch,
  describeTerm,
  readPoint,
  unreadable,
  viewHint,
} from "./linkParts";

/** A view of a whole country says nothing of where a search ended. */
const COUNTRY_ZOOM = /^[0-7](?:\.\d+)?z$/;
const COUNTRY_DEGREES = 4;

/** A route's place is its destination. Older links put a stop in quotes. */
function readRoute(stops: string[], data: string): LinkReading {
  if (stops.length < 2) return unreadable("no-place");
  const last = stops.at(-1)?.replace(/^'(.*)'$/, "$1");
  const { pin, featureId } = routeStopIn(data, stops.length - 1);
  const near = locateFeature(featureId);
  return asRoute(describeTerm(last, { pin: readPoint(last) ?? pin, near }));
}

/** An embedded map's camera stands beside its place, nearer than most ids. */
function readEmbed(fields: string): LinkReading {
  const { term, featureId, camera, routeEnd } = embeddedIn(fields);
  if (routeEnd) return asRoute(describeTerm(term, { pin: routeEnd }));
  const near = camera ?? locateFeature(featureId);
  return describeTerm(term, {
    isNameAlone: true,
    ...(featureId ? { near } : viewHint(near)),
  });
}

/** The camera can be far from the place, so it only guides a search. */
function readView(segments: string[], param: Link["param"]) {
  const [lat, lng, zoom = ""] =
    segments.find(part => /^@./.test(part))?.split(",") ?? [];
  // `sll` is the view before the search, and `ll` the one after it.
  const centre = param("ll", "sll", "center", "viewpoint");
  const span = Number.parseFloat(param(param("ll") ? "spn" : "sspn") ?? "");
  return {
    view: readPoint(lat ? `${lat.slice(1)},${lng}` : centre),
    isWide: COUNTRY_ZOOM.test(zoom) || span > COUNTRY_DEGREES,
  };
}

export function readGoogleLink({ host, path, param }: Link): LinkReading {
  const segments = path.split("/").slice(1).map(decodePart);
  if (segments[0] === "search")
    return param("kgmid")
      ? describeTerm(param("q"))
      : unreadable("not-a-map-link");
  if (segments[0] === "maps") segments.shift();
  else if (host.includes("google.") && !host.startsWith("maps."))
    return unreadable("not-a-map-link");
  if (segments[0] === "preview") segments.shift();

  const [kind, ...rest] = segments;
  const embedded = kind === "embed" && param("pb");
  if (embedded) return readEmbed(embedded);
  const data =
    rest.find(part => part.startsWith("data=")) ?? param("data") ?? "";
  const end = rest.findIndex(part => /^(?:@-?\d|data=|am=)/.test(part));
  const terms = end < 0 ? rest : rest.slice(0, end);

  const stops = param("destination", "daddr")?.split(" to:") ?? [];
  if (stops.at(-1)) {
    const id = param("destination_place_id", "ftid")?.split(";").pop();
    // The first code is the start's.
    const code = param("geocode")?.split(";")[stops.length];
    const near = locateRouteStop(code) ?? locateFeature(id);
    return asRoute(describeTerm(stops.at(-1), { near }));
  }
  if (kind === "dir")
    return readRoute(
      end < 0 && terms.at(-1) === "" ? terms.slice(0, -1) : terms,
      data,
    );
  const term =
    ((kind === "place" || kind === "search") && terms[0]) ||
    param("q", "query");
  const { pin, featureId } = selectedIn(data);
  const near = locateFeature(featureId ?? param("ftid", "query_place_id", "q"));
  const { view, isWide } = readView(segments, param);
  const reading = describeTerm(term, {
    pin,
    // What the Android app shares has an address after the name.
    isNameAlone: kind === "place" && !param("utm_source"),
    ...(near ? { near } : viewHint(term && isWide ? undefined : view)),
  });
  if (kind === "search" && terms[0] && !near) return asSearch(reading);
  const isList = kind === "placelists" || kind === "d" || data.includes("!11m");
  return reading.type === "unreadable" && isList ? unreadable("list") : reading;
}
