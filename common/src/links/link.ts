export type Family =
  | "google"
  | "apple"
  | "short"
  | "geo"
  | "openStreetMap"
  | "waze"
  | "organicMaps";

/** A link to one of the map apps, taken apart. */
export interface Link {
  text: string;
  family: Family;
  host: string;
  /** Still percent-encoded. */
  path: string;
  search: string;
  param(...names: string[]): string | undefined;
}

const PARTS = /^(?:([a-z][a-z0.]*):(?:\/\/)?)?([^/?#]*)([^?#]*)(?:\?([^#]*))?/i;
const GOOGLE_HOST =
  /^(?:(?:www|maps|consent)\.)?google\.(?:com|cat|[a-z]{2}|com?\.[a-z]{2})$/;
const SHORT_LINK =
  /^(?:maps\.app\.goo\.gl\/|goo\.gl\/maps\/|share\.google\/|g\.co\/kgs\/|(?:[a-z0-9-]+\.)?maps\.apple\/)/;
const APP_SCHEMES = new Map<string, Family>([
  ["comgooglemaps", "google"],
  ["google.navigation", "google"],
  ["maps", "apple"],
  ["geo", "geo"],
  ["waze", "waze"],
  ["om", "organicMaps"],
  ["ge0", "organicMaps"],
]);
const WEB_HOSTS: [RegExp, Family][] = [
  [GOOGLE_HOST, "google"],
  [/^(?:beta\.)?maps\.apple\.com$/, "apple"],
  [/^(?:www\.)?(?:openstreetmap|osm)\.org$/, "openStreetMap"],
  [/^(?:www\.|ul\.)?waze\.com$/, "waze"],
  [/^(?:omaps\.app|ge0\.me|comaps\.at)$/, "organicMaps"],
];

/** Decodes once, and leaves bad escapes as they are. */
export const decodePart = (part: string) =>
  part.replace(/\+/g, " ").replace(/(?:%[0-9a-f]{2})+/gi, run => {
    try {
      return decodeURIComponent(run);
    } catch {
      return run;
    }
  });

function webFamily(host: string, path: string): Family | undefined {
  if (SHORT_LINK.test(host + path)) return "short";
  return WEB_HOSTS.find(([hosts]) => hosts.test(host))?.[1];
}

/** Undefined for any other host, and for one with a port or a user name. */
export function parseLink(text: string): Link | undefined {
  const [, rawScheme = "https", rawHost = "", path = "", query = ""] =
    PARTS.exec(text) ?? [];
  const scheme = rawScheme.toLowerCase();
  const host = rawHost.toLowerCase();
  const family = /^https?$/.test(scheme)
    ? webFamily(host, path)
    : APP_SCHEMES.get(scheme);
  if (!family) return undefined;
  const search = scheme === "google.navigation" ? rawHost : query;
  // In `om://CODE/Name`, the code stands where a host would.
  const hasNoHost = APP_SCHEMES.get(scheme) === "organicMaps";
  const params = new Map(
    search.split(/&(?:amp;)?/).map(pair => {
      const [name = "", ...value] = pair.split("=");
      return [name, decodePart(value.join("=")).trim()];
    }),
  );
  const param = (...names: string[]) =>
    names.map(name => params.get(name)).find(Boolean);
  return {
    text,
    family,
    host,
    path: hasNoHost ? `/${rawHost}${path}` : path,
    search,
    param,
  };
}

/** Which of the two map apps a web address opens. */
export function mapAppOf(url = ""): "google" | "apple" | undefined {
  const link = /^https?:\/\//i.test(url) ? parseLink(url) : undefined;
  if (link?.family === "short")
    return link.host.endsWith("maps.apple") ? "apple" : "google";
  const family = link?.family;
  return family === "google" || family === "apple" ? family : undefined;
}
