import { toPoint } from "../coordinates";
import type { LinkReading } from "../wire/links";
import { describeTerm, readPoint, unreadable, viewHint } from "./describe";
import { locateFeature } from "./featureId";
import { decodePart, type Link } from "./link";

const PIN = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;
const FEATURE = /!1s(0x[^!]*)/g;
const ROUTE_POINT = /!1d(-?[\d.]+)!2d(-?[\d.]+)/g;

/** Earlier pins in a link are what was searched for before. */
function lastPin(data: string) {
  const pin = [...data.matchAll(PIN)].pop();
  return pin && toPoint(Number(pin[1]), Number(pin[2]));
}

/** A route's data has a group for each stop; an earlier one's is not the end. */
function destinationPin(data: string, stopCount: number) {
  const tokens = data.split("!");
  const groups: string[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const size = /^1m(\d+)$/.exec(tokens[at] ?? "")?.[1];
    if (size === undefined) continue;
    groups.push(`!${tokens.slice(at + 1, at + 1 + Number(size)).join("!")}`);
    at += Number(size);
  }
  const group = groups[stopCount - 1] ?? "";
  const [point] = group.matchAll(ROUTE_POINT);
  return point ? toPoint(Number(point[2]), Number(point[1])) : lastPin(group);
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
  if (destination) return describeTerm(destination);
  if (kind === "dir") {
    const stops = end < 0 && terms.at(-1) === "" ? terms.slice(0, -1) : terms;
    if (stops.length < 2) return unreadable("no-place");
    const last = stops.at(-1);
    return describeTerm(last, {
      pin: readPoint(last) ? undefined : destinationPin(data, stops.length),
    });
  }
  const term = kind === "place" || kind === "search" ? terms[0] : undefined;
  const near = locateFeature(
    [...data.matchAll(FEATURE)].pop()?.[1] ??
      param("ftid", "query_place_id", "q"),
  );
  const reading = describeTerm(term || param("q", "query"), {
    pin: lastPin(data),
    ...(near ? { near } : viewHint(view)),
  });
  const isList = kind === "placelists" || kind === "d" || data.includes("!11m");
  return reading.type === "unreadable" && isList ? unreadable("list") : reading;
}
