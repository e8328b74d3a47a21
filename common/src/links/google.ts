import type { LinkReading } from "../wire/links";
import { describeTerm, readPoint, unreadable, viewHint } from "./describe";
import { locateFeature } from "./featureId";
import { routeStopIn, selectedIn } from "./googleData";
import { decodePart, type Link } from "./link";

/** A route's place is its destination. Older links put a stop in quotes. */
function readRoute(stops: string[], data: string): LinkReading {
  if (stops.length < 2) return unreadable("no-place");
  const last = stops.at(-1)?.replace(/^'(.*)'$/, "$1");
  const { pin, featureId } = routeStopIn(data, stops.length - 1);
  return describeTerm(last, {
    pin: readPoint(last) ?? pin,
    near: locateFeature(featureId),
  });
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
  const data =
    rest.find(part => part.startsWith("data=")) ?? param("data") ?? "";
  const end = rest.findIndex(part => /^(?:@-?\d|data=|am=)/.test(part));
  const terms = end < 0 ? rest : rest.slice(0, end);
  // The camera can be far from the place, so it only guides a search.
  const camera = segments
    .find(part => part.startsWith("@"))
    ?.slice(1)
    .split(",", 2)
    .join();
  const view = readPoint(camera || param("sll", "ll", "center", "viewpoint"));

  const destination = param("destination", "daddr")?.split(" to:").pop();
  if (destination) {
    const id = param("destination_place_id", "ftid")?.split(";").pop();
    return describeTerm(destination, { near: locateFeature(id) });
  }
  if (kind === "dir")
    return readRoute(
      end < 0 && terms.at(-1) === "" ? terms.slice(0, -1) : terms,
      data,
    );
  const term = kind === "place" || kind === "search" ? terms[0] : undefined;
  const { pin, featureId } = selectedIn(data);
  const near = locateFeature(featureId ?? param("ftid", "query_place_id", "q"));
  const reading = describeTerm(term || param("q", "query"), {
    pin,
    ...(near ? { near } : viewHint(view)),
  });
  const isList = kind === "placelists" || kind === "d" || data.includes("!11m");
  return reading.type === "unreadable" && isList ? unreadable("list") : reading;
}
