import type { Entry } from "../../geocode/indexWriter";
import { type Feature, pointOf } from "./features";
import { weeklyHours } from "./hours";
import type { Tags } from "./readPbf";

const KIND_TAGS = [
  "tourism",
  "amenity",
  "shop",
  "historic",
  "leisure",
  "natural",
  "place",
  "aeroway",
  "railway",
  "aerialway",
  "man_made",
  "craft",
  "office",
  "building",
  "highway",
];
const OWN_NAME_TAGS = [
  "name:en",
  "int_name",
  "alt_name",
  "short_name",
  "official_name",
  "loc_name",
];
const LANGUAGE_NAME_TAG = /^name:[a-z]{2,3}(?:-[A-Z][a-z]{3})?$/;

/** These take the name of what they stand by or point to. */
const NAMED_AFTER_OTHERS = new Set(
  `guidepost board map route_marker bus_stop platform stop stop_position
  tram_stop subway_entrance parking parking_entrance bicycle_parking
  bicycle_rental charging_station shelter bench motorway_junction taxi
  post_box`.split(/\s+/),
);
const TOWNS = new Set(["city", "town", "village"]);

function kindOf({ tags, point }: Feature): string | undefined {
  if (TOWNS.has(tags.place ?? "")) return "town";
  const isStreet = tags.highway && !point && tags.highway !== "platform";
  if (isStreet) return "street";
  if (
    tags.tourism === "information" &&
    NAMED_AFTER_OTHERS.has(tags.information ?? "")
  )
    return tags.information;
  // A castle or a zoo says more than that it is an attraction.
  if (tags.tourism === "attraction" && tags.historic && tags.historic !== "yes")
    return tags.historic;
  const tag = KIND_TAGS.find(each => tags[each] && tags[each] !== "yes");
  if (tag) return tags[tag];
  return KIND_TAGS.some(each => tags[each]) ? "building" : undefined;
}

/** On the scale of a town's population, in powers of ten. */
function weightOf(tags: Tags, kind: string): number {
  if (NAMED_AFTER_OTHERS.has(kind)) return 0.1;
  if (kind === "street") return 0.3;
  if (kind === "town") return 2;
  return tags.wikipedia || tags.wikidata
    ? 1.5
    : kind === "building"
      ? 0.5
      : 0.6;
}

/** The likeliest to be typed or shared come first. */
function otherNamesOf(tags: Tags): string[] {
  const languages = Object.keys(tags).filter(tag =>
    LANGUAGE_NAME_TAG.test(tag),
  );
  const names = [...OWN_NAME_TAGS, ...languages].flatMap(
    tag => tags[tag]?.split(";").map(name => name.trim()) ?? [],
  );
  return [...new Set(names)].filter(name => name && name !== tags.name);
}

/** What can be searched for in a feature: its name, and its address. */
export function entriesOf(feature: Feature): Entry[] {
  const { tags } = feature;
  const street = tags["addr:street"] ?? tags["addr:place"];
  const houseNumber = street && tags["addr:housenumber"];
  const kind = tags.name && kindOf(feature);
  if (!kind && !houseNumber) return [];

  const [lng, lat] = pointOf(feature);
  const address = [street, houseNumber].filter(Boolean).join(" ");
  const site = {
    lat: Number(lat.toFixed(7)),
    lng: Number(lng.toFixed(7)),
    address,
    street,
    houseNumber,
    city: tags["addr:city"],
    postcode: tags["addr:postcode"],
  };
  const entries: Entry[] = [];
  if (houseNumber)
    entries.push({ ...site, name: address, kind: "address", weight: 0 });
  if (tags.name && kind)
    entries.push({
      ...site,
      ...(kind === "street" && {
        street: tags.name,
        houseNumber: undefined,
        address: "",
      }),
      ...(kind === "town" && { city: tags.name }),
      name: tags.name,
      kind,
      otherNames: otherNamesOf(tags),
      hours: weeklyHours(tags.opening_hours),
      weight: weightOf(tags, kind),
    });
  return entries;
}
