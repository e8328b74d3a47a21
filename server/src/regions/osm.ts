import { rmSync } from "node:fs";
import { basename } from "node:path";
import type { LatLng } from "@saved-places/common/geo";
import sqlite from "node-sqlite3-wasm";
import { createOSMStream } from "osm-pbf-parser-node";
import type { Entry } from "./entry";

type Tags = Record<string, string | undefined>;
interface Element {
  type?: "node" | "way" | "relation";
  id: number;
  lat: number;
  lon: number;
  refs?: number[];
  members?: { type: string; ref: number }[];
  tags?: Tags;
}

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
const NAME_TAG = /^(?:name:[a-z]{2,3}|(?:alt|int|official|short|loc)_name)$/;

function entriesOfTags(tags: Tags, isLine: boolean) {
  const [street, number] = [
    tags["addr:street"] ?? tags["addr:place"],
    tags["addr:housenumber"],
  ];
  const address = [street, street && number].filter(Boolean).join(" ");
  const shared = {
    address,
    city: tags["addr:city"],
    surroundings: [tags["addr:postcode"] ?? ""],
  };
  const entries: Omit<Entry, "lat" | "lng">[] = [];
  if (street && number)
    entries.push({
      ...shared,
      name: address,
      kind: "address",
      otherNames: [`${number} ${street}`],
    });
  const value = KIND_TAGS.map(tag => tags[tag]).find(Boolean);
  if (tags.name && value) {
    const otherNames = Object.keys(tags).flatMap(tag =>
      NAME_TAG.test(tag) ? (tags[tag]?.split(";") ?? []) : [],
    );
    const kind =
      tags.highway && isLine ? "street" : value === "yes" ? "building" : value;
    // A small weight puts a museum before the bus stop that is named after it.
    const population = tags.highway
      ? 0
      : tags.wikipedia || tags.wikidata
        ? 30
        : 2;
    entries.push({ ...shared, name: tags.name, kind, otherNames, population });
  }
  return entries;
}

/** Reads named places, streets and addresses. Points wait on disk, not in memory. */
export async function* readExtract(
  file: string,
  scratchFile: string,
): AsyncGenerator<Entry> {
  const db = new sqlite.Database(scratchFile);
  db.exec(
    "PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; CREATE TABLE points (id INTEGER PRIMARY KEY, lat, lng); BEGIN",
  );
  const put = db.prepare("INSERT OR REPLACE INTO points VALUES (?, ?, ?)");
  const get = db.prepare("SELECT lat, lng FROM points WHERE id = ?");
  // Nodes and ways are numbered apart, so ways take the odd keys.
  const key = (type: string, id: number) => id * 2 + Number(type === "way");
  const find = (type: string, id = 0) =>
    get.all([key(type, id)])[0] as LatLng | undefined;

  function locate({
    type,
    lat,
    lon,
    refs = [],
    members = [],
  }: Element): LatLng | undefined {
    if (type === "node") return { lat, lng: lon };
    const [member] = members.filter(each => each.type !== "relation");
    if (member) return find(member.type, member.ref);
    const middle = find("node", refs[Math.floor(refs.length / 2)]);
    const opposite = refs[0] === refs.at(-1) ? find("node", refs[0]) : middle;
    return (
      middle &&
      opposite && {
        lat: (middle.lat + opposite.lat) / 2,
        lng: (middle.lng + opposite.lng) / 2,
      }
    );
  }

  try {
    for await (const element of elementsOf(file)) {
      const { type, id, tags } = element;
      const point = type && locate(element);
      if (!type || !point) continue;
      if (type !== "relation") put.run([key(type, id), point.lat, point.lng]);
      if (tags)
        for (const entry of entriesOfTags(tags, type !== "node"))
          yield { ...entry, ...point };
    }
  } finally {
    put.finalize();
    get.finalize();
    db.close();
    rmSync(scratchFile, { force: true });
  }
}

async function* elementsOf(file: string) {
  try {
    yield* createOSMStream(file) as AsyncGenerator<Element>;
  } catch (cause) {
    throw new Error(
      `${basename(file)} is cut short or not OpenStreetMap data. Give a whole .osm.pbf extract.`,
      { cause },
    );
  }
}
