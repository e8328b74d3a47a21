import type { LinkReading } from "../wire/links";
import {
  locateGeohash,
  locateOpenStreetMapCode,
  locateOrganicMapsCode,
} from "./cellCodes";
import { decodePart, type Link } from "./link";
import {
  asRoute,
  describeTerm,
  LABEL_LAST,
  readPoint,
  unlessNowhere,
  viewHint,
} from "./linkParts";

/** Fewer letters name a cell of 150 m or more. */
const EXACT_GEOHASH_LETTERS = 8;

export function readGeoUri({ text, host, param }: Link): LinkReading {
  const point = readPoint(
    decodePart(host).split(/[;(]/, 1)[0]?.split(",", 2).join(),
  );
  const term = param("q");
  // Beside a search, the point is only where to look.
  if (term) return describeTerm(term, viewHint(unlessNowhere(point)));
  const label = point && LABEL_LAST.exec(decodePart(text))?.[2];
  return describeTerm(label, { pin: point });
}

export function readOpenStreetMapLink(link: Link): LinkReading {
  const { text, path, search, param } = link;
  const code = /^\/go\/([^/]+)/.exec(path)?.[1];
  if (code) {
    const point = locateOpenStreetMapCode(decodePart(code));
    const hasMarker = /(?:^|&)m(?:=|&|$)/.test(search);
    return describeTerm("", hasMarker ? { pin: point } : viewHint(point));
  }
  const destination = param("route")?.split(";").pop() || param("to");
  if (destination) return asRoute(describeTerm(destination));
  const [, lat = param("lat"), lng = param("lon")] =
    /[#&]map=[\d.]+\/([-\d.]+)\/([-\d.]+)/.exec(text) ?? [];
  return describeTerm(param("query"), {
    pin: readPoint(`${param("mlat")},${param("mlon")}`),
    ...viewHint(readPoint(`${lat},${lng}`)),
  });
}

export function readWazeLink({ path, param }: Link): LinkReading {
  const hash = /^\/ul\/h(\w+)/.exec(path)?.[1] ?? param("h");
  if (hash) {
    const point = locateGeohash(hash);
    const isExact = hash.length >= EXACT_GEOHASH_LETTERS;
    return describeTerm("", isExact ? { pin: point } : { near: point });
  }
  const point = readPoint(param("to")?.replace(/^ll\./, ""));
  const centre = readPoint(param("ll", "latlng"));
  const term = param("q");
  // Beside a search, the point is only where to look.
  return describeTerm(
    term,
    term && !point ? viewHint(centre) : { pin: point ?? centre },
  );
}

export function readOrganicMapsLink({ path, param }: Link): LinkReading {
  const [, code = "", label = ""] = path.split("/");
  const pin =
    readPoint(param("ll")) ??
    readPoint(decodePart(code)) ??
    (code.length === 10 ? locateOrganicMapsCode(code) : undefined);
  const name = param("n") ?? decodePart(label.replace(/_/g, " "));
  return describeTerm(pin && name, { pin, isNameAlone: true });
}
