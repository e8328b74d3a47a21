import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { radiusMeters } from "../client/src/domain/shares/placing/placeKinds";
import { placeClues } from "../client/src/services/shares/placeClues";
import { distanceMeters, formatPoint } from "../common/src/geo";
import { readLinkOffline } from "../common/src/links";
import { createApp } from "../server/src/app";
import { readConfig } from "../server/src/core/config";
import { changeRegions } from "../server/src/regions/changeRegions";
import { entriesOf } from "../server/src/regions/osm/entries";
import { readFeatures } from "../server/src/regions/osm/features";

const { OSM_FIXTURES, OSM_DATA_DIR: DATA_DIR = ".cache/real" } = process.env;

const KINDS =
  /^(?:restaurant|cafe|bar|pub|fast_food|hotel|guest_house|museum|attraction|castle|theatre|place_of_worship|supermarket|bakery|park|garden)$/;
/** As real ids stray: half within 100 m, and a quarter over 1 km. */
const STRAYS = [20, 300, 60, 1_500, 40, 700, 90, 5_000, 10, 450, 70, 9_500, 30];
const COUNTRIES = {
  MC: "Monaco",
  FR: "France",
  AD: "Andorra",
  LI: "Liechtenstein",
  CH: "Switzerland",
  AT: "Austria",
  ES: "Spain",
};

/** A name and an address as Google writes them, which is not as the map does. */
function shareOf({ name, kind, street, houseNumber, city, countryCode }, at) {
  const trade = { hotel: "Hotel", restaurant: "Restaurant" }[kind];
  const hasTrade = /h[oô]tel|restaurant|gasth|caf|pizz/i.test(name);
  const names = [
    name,
    trade && !hasTrade ? `${trade} ${name}` : name,
    trade ? `${name} ${city}` : name,
  ];
  const short = street
    ?.replace(/^Aven(?:ue|guda)/, "Av.")
    .replace(/^Boulevard/, "Bd")
    .replace(/^Place/, "Pl.")
    .replace(/strasse$/, "str.");
  const door =
    countryCode === "MC" ? [houseNumber, short] : [short, houseNumber];
  const country = countryCode === "MC" ? "" : COUNTRIES[countryCode];
  return [
    names[at % 3],
    street && door.filter(Boolean).join(" "),
    `9490 ${city}`,
    country,
  ]
    .filter(Boolean)
    .join(", ");
}

test.runIf(OSM_FIXTURES)(
  "on real extracts, nine in ten shares are exact",
  { timeout: 900_000 },
  async () => {
    const add = readdirSync(OSM_FIXTURES)
      .filter(name => name.endsWith(".pbf"))
      .map(name => join(OSM_FIXTURES, name));
    await changeRegions(DATA_DIR, { add }, { report: () => {} });
    const app = await createApp(
      readConfig({ DATA_DIR, RATE_LIMIT: "0" }),
      () => {},
    );
    onTestFinished(() => app.close());
    const search = async (q, near) => ({
      hits: (
        await app.inject({
          url: "/geocode",
          query: { q, ...(near && { near: formatPoint(near) }) },
        })
      ).json(),
    });

    const places = [];
    for (const file of add)
      for await (const features of readFeatures(file, DATA_DIR))
        places.push(
          ...features.flatMap(entriesOf).filter(({ kind }) => KINDS.test(kind)),
        );
    const counts = { shares: 0, exact: 0, wrong: 0, wrongWhenUnmapped: 0 };
    for (const [at, place] of places.entries()) {
      const isItself = hit =>
        hit.name === place.name && distanceMeters(hit, place) < 150;
      const mapped = (await search(place.name, place)).hits.find(isItself);
      if (!mapped?.city) continue;
      const words = shareOf(
        {
          ...mapped,
          ...place,
          city: mapped.city,
          countryCode: mapped.countryCode,
        },
        at,
      );
      const { name, address } = readLinkOffline(
        `https://maps.google.com?q=${encodeURIComponent(words)}&ftid=0x47e66e2964e34e2d:0x1`,
      );
      const degrees = STRAYS[at % STRAYS.length] / 111_195;
      const near = {
        lat: place.lat + degrees * Math.cos(at),
        lng: place.lng + degrees * Math.sin(at) * 1.4,
      };
      const isExact = ({ point, isApproximate }) => point && !isApproximate;
      const isWrong = placed =>
        isExact(placed) &&
        distanceMeters(placed.point, place) >
          (placed.best ? radiusMeters(placed.best) : 0);
      const placed = await placeClues({ name, address, near }, { search });
      const searchOthers = async (...asked) => ({
        hits: (await search(...asked)).hits.filter(hit => !isItself(hit)),
      });
      const unmapped = await placeClues(
        { name, address, near },
        { search: searchOthers },
      );
      counts.shares++;
      if (isWrong(placed)) counts.wrong++;
      else if (isExact(placed)) counts.exact++;
      if (isWrong(unmapped)) counts.wrongWhenUnmapped++;
    }
    console.log(counts);
    expect(counts.exact / counts.shares).toBeGreaterThan(0.9);
    expect(counts).toMatchObject({ wrong: 0, wrongWhenUnmapped: 0 });
  },
);
