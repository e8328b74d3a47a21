import { readdirSync } from "node:fs";
import { join } from "node:path";
import { wordsOf } from "@saved-places/common/fold";
import { expect, onTestFinished, test } from "vitest";
import { createApp } from "../src/app";
import { readConfig } from "../src/core/config";
import { changeRegions } from "../src/regions/changeRegions";
import { entriesOf } from "../src/regions/osm/entries";
import { readFeatures } from "../src/regions/osm/features";

const { OSM_FIXTURES, OSM_DATA_DIR: DATA_DIR = ".cache/real" } = process.env;

test.runIf(OSM_FIXTURES)(
  "on real extracts, names come first and Nice has no roads",
  { timeout: 900_000 },
  async () => {
    const names = readdirSync(OSM_FIXTURES).filter(name =>
      name.endsWith(".pbf"),
    );
    const add = names.map(name => join(OSM_FIXTURES, name));
    await changeRegions(DATA_DIR, { add }, { report: console.log });
    const app = await createApp(
      readConfig({ DATA_DIR, RATE_LIMIT: "0" }),
      () => {},
    );
    onTestFinished(() => app.close());
    const search = async query =>
      (await app.inject({ url: "/geocode", query })).json();

    const outcomes = [];
    const places = [];
    for (const file of add)
      for await (const features of readFeatures(file, DATA_DIR))
        places.push(...features.flatMap(entriesOf));
    for (const place of places) {
      if (["street", "address"].includes(place.kind)) continue;
      const town =
        place.city ??
        (
          await search({
            q: place.name,
            near: `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`,
          })
        )[0]?.city;
      const [first] = await search({ q: `${place.name} ${town}` });
      const isNear =
        first &&
        Math.hypot(first.lat - place.lat, first.lng - place.lng) < 0.03;
      outcomes.push(
        isNear &&
          [first.name, first.alias, ...(first.otherNames ?? [])].some(
            name => `${wordsOf(name)}` === `${wordsOf(place.name)}`,
          ),
      );
    }
    const share = outcomes.filter(Boolean).length / outcomes.length;
    console.log(
      `${(share * 100).toFixed(1)}% of ${outcomes.length} come first`,
    );
    expect(share).toBeGreaterThanOrEqual(0.95);

    const nice = await app.inject(
      "/route?mode=drive&points=43.6653,7.215;43.6975,7.2846",
    );
    expect(nice.statusCode).toBe(422);
  },
);
