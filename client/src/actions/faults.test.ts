import { createPace } from "@saved-places/common/pace";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { DEFAULT_SETTINGS } from "@/domain/settings/schema";
import { actionContext } from "../../test/actionContext";
import { randomTrip } from "../../test/randomTrips";
import { fileOf } from "../../test/sampleFiles";
import { placeAt, tripOf } from "../../test/sampleTrips";
import { fillTrip } from "./fillTrip";
import { optimizeOrder } from "./optimizeOrder";
import { reportBrokenPlan } from "./planning/checkTool";
import { readPlan } from "./planning/readPlan";
import { readImport } from "./readImport";

vi.mock("@/store/device", async () => {
  const { memoryStorage } = await import("../../test/memoryStorage");
  return { device: { storage: memoryStorage() } };
});

async function reporting(data = {}) {
  const settings = { ...DEFAULT_SETTINGS, diagnosticsOn: true };
  const context = await actionContext({ ...data, settings });
  const { diagnostics } = context.services;
  diagnostics.setEnabled(true);
  return [context, () => diagnostics.captured.map(({ code }) => code)];
}

test.each([
  ["<kml><Placemark><name>zqmark", ["import-kml"]],
  ['<gpx><wpt lat="1" lon="2"><name>zqmark', ["import-gpx"]],
  ['{"type":"FeatureCollection","features":[{"zqmark', ["import-geoJson"]],
  ['Name,Address\n"zqmark,1', ["import-table"]],
  ['{"formatVersion":2,"places":[{"zqmark', ["import-export"]],
  ["PK\x03\x04zqmark", ["import-zip"]],
  ["<html>zqmark</html>", []],
  ["", []],
  ["Name,Latitude,Longitude\nzqmark,1.5,2.5", []],
])(
  "the file %j is reported as %j, without its name or text",
  async (text, codes) => {
    const [context, reported] = await reporting();
    await readImport(context, fileOf("zqmark.dat", text), createPace());
    expect(reported()).toEqual(codes);
    for (const { error, ...fault } of context.services.diagnostics.captured)
      expect(error.stack + JSON.stringify(fault)).not.toContain("zqmark");
  },
);

test("the tools' own plans are not reported as broken", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async seed => {
      const data = randomTrip(seed);
      const [context, reported] = await reporting(data);
      await optimizeOrder(context, data.trips[0].id, 0);
      await fillTrip(context, data.trips[0].id);
      expect(reported()).toEqual([]);
    }),
    { numRuns: 25 },
  ));

test.each([
  ["puts a day over its limit", 300, undefined],
  ["moves a booked stop", 0.5, "12:00"],
])("a change that %s is reported", async (_, km, bookedTime) => {
  const data = tripOf([[placeAt(0)], [placeAt(km)]]);
  const [first, second] = data.tripStops;
  const dwellMinutes = bookedTime ? 60 : 400;
  const [context, reported] = await reporting({
    ...data,
    tripStops: [
      { ...first, dwellMinutes },
      { ...second, dwellMinutes, bookedTime },
    ],
  });
  const before = readPlan(context, first.tripId);
  context.commit(now => ({
    ...now,
    tripStops: [
      now.tripStops[0],
      { ...now.tripStops[1], dayIndex: 0, position: 1 },
    ],
  }));
  reportBrokenPlan(context, "fillTrip", before);
  expect(reported()).toEqual(["plan"]);
});
