import { afterEach, expect, test, vi } from "vitest";
import { createDraftTrip } from "@/actions/createDraftTrip";
import { fillTrip } from "@/actions/fillTrip";
import { optimizeOrder } from "@/actions/optimizeOrder";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { finish } from "@/domain/data/job";
import { shownLegs } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import { removeStop } from "@/domain/trips/stopChanges";
import { actionContext } from "../../../test/actionContext";
import { dataWith } from "../../../test/sampleData";
import {
  emptyDays,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { readPlan } from "./readPlan";

vi.mock("@/store/device", async () => {
  const { memoryStorage } = await import("../../../test/memoryStorage");
  return { device: { storage: memoryStorage(new Map()) } };
});
afterEach(() => vi.useRealTimers());

const row = (count, fields = {}) =>
  Array.from({ length: count }, (_, at) => placeAt(at * 0.2, 0, fields));
const zigzag = () => tripOf([[0, 2, 1].map(km => placeAt(km))]);
const counts = context =>
  planOf(context.readData()).days.map(day => day.stops.length);

test("Optimize order answers from estimates while the backend hangs, and can be undone", async () => {
  const data = zigzag();
  const context = await actionContext(data, {
    router: { matrix: () => new Promise(() => {}) },
  });
  const { notice, result } = await optimizeOrder(context, data.trips[0].id, 0);
  expect(notice).toBe("The new order saves ≈ 13 min");
  result.undo();
  expect(context.readData().tripStops).toMatchObject(data.tripStops);
});

test("Optimize order goes by the roads, where a river lies between neighbours", async () => {
  const data = tripOf([[0, 1, 2].map(km => placeAt(km))]);
  const seconds = [
    [0, 3_000, 600],
    [3_000, 0, 600],
    [600, 600, 0],
  ];
  const context = await actionContext(data, {
    router: { matrix: async () => seconds },
  });
  const { notice } = await optimizeOrder(context, data.trips[0].id, 0);
  expect(notice).toBe("The new order saves 40 min");
});

test.each([
  ["Optimize order", (context, id) => optimizeOrder(context, id, 0)],
  ["Fill days", fillTrip],
])("%s moves nothing in a trip that was edited meanwhile", async (_, tool) => {
  const data = zigzag();
  const context = await actionContext(data, {
    runJob: async job => {
      context.commit(removeStop(data.tripStops[0]));
      return finish(job);
    },
  });
  expect(await tool(context, data.trips[0].id)).toEqual({
    notice: "The trip changed meanwhile, so nothing was moved.",
  });
});

test("Fill days on the third day fills that day and later ones, by the date where the trip is", async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-04-06T22:00Z") });
  const tokyo = row(8).map(place => ({
    ...place,
    lat: 35.68 + place.lat,
    lng: 139.7,
    countryCode: "JP",
  }));
  const data = tripOf(emptyDays(4), { startDate: "2027-04-05" }, tokyo);
  const context = await actionContext(data);
  expect(await fillTrip(context, data.trips[0].id)).toMatchObject({
    notice: "Scheduled 8 stops",
    firstFilledDay: 2,
  });
  expect(counts(context)).toEqual([0, 0, 4, 4]);
});

test("Fill days plans again when the roads turn out slow", async () => {
  const data = tripOf(emptyDays(1), {}, row(9));
  const route = async () => ({
    seconds: 1_500,
    meters: 900,
    isEstimate: false,
  });
  const context = await actionContext(data, { router: { route } });
  const { notice } = await fillTrip(context, data.trips[0].id);
  expect(notice).toBe("Scheduled 7 stops; 2 did not fit");
  expect(dayWarnings(readPlan(context, data.trips[0].id).days[0], 10)).toEqual(
    [],
  );
});

test("Create leaves a hotel and a station on the backup list, with no stay", async () => {
  const others = [BUILT_IN.stay, BUILT_IN.transport].map(({ id }) =>
    placeAt(0.1, 0, { categoryId: id }),
  );
  const places = [...row(3), ...others];
  const context = await actionContext({ places });
  const { notice } = await createDraftTrip(context, {
    title: "Town",
    places,
    dayCount: 1,
  });
  expect(notice).toBe(
    "Draft trip created. 2 Stay or Transport places are on the backup list.",
  );
  expect(planOf(context.readData()).backup).toMatchObject(
    others.map(place => ({ place, stop: { dwellMinutes: 0 } })),
  );
});

test("with no day count, Create takes the fewest days that hold the places", async () => {
  const places = [...row(5, { stayMinutes: 210 }), placeAt(5_000)];
  const context = await actionContext({ places });
  const { notice } = await createDraftTrip(context, { title: "Town", places });
  expect(counts(context).sort()).toEqual([1, 2, 2]);
  expect(notice).toMatch(/1 place did not fit/);
});

test("Create makes nothing for a user who has left", async () => {
  const places = row(3);
  const context = await actionContext({ places });
  await createDraftTrip(context, { title: "Town", places }, () => false);
  expect(context.readData().trips).toEqual([]);
});

test.each([
  [{}, 2, { travelMode: "walk" }, ["walk"]],
  [{}, 9, { travelMode: "walk", longLegMode: "transit" }, ["transit", "walk"]],
  [{ defaultMode: "drive" }, 9, { travelMode: "drive" }, ["drive"]],
])(
  "Create gives no car to someone on foot: %o, places %d km apart",
  async (chosen, km, modes, legModes) => {
    const places = [...row(3), placeAt(km), placeAt(km + 0.2)];
    const settings = { ...dataWith({}).settings, ...chosen };
    const context = await actionContext({ places, settings });
    await createDraftTrip(context, { title: "Town", places, dayCount: 2 });
    const { trip, days } = planOf(context.readData());
    expect({
      travelMode: trip.travelMode,
      longLegMode: trip.longLegMode,
    }).toEqual(modes);
    const legs = days.flatMap(shownLegs);
    expect([...new Set(legs.map(leg => leg.mode))].sort()).toEqual(legModes);
  },
);

test("Lay out again spreads one full day over three, keeps a booking and the hotel, and is undone in one step", async () => {
  const hotel = placeAt(1, 0, { categoryId: BUILT_IN.stay.id });
  const data = withStops(tripOf([[...row(9), hotel], [], []]), [
    { bookedTime: "09:00" },
    ...Array(8).fill({}),
    { isOvernight: true, dwellMinutes: 0 },
  ]);
  const context = await actionContext(data);
  const { notice, result } = await fillTrip(context, data.trips[0].id, true);
  expect([notice, counts(context)]).toEqual(["Scheduled 8 stops", [6, 2, 2]]);
  const { stops } = planOf(context.readData()).days[0];
  expect([stops[0].stop.bookedTime, stops.at(-1).place.id]).toEqual([
    "09:00",
    hotel.id,
  ]);
  result.undo();
  expect(context.readData().tripStops).toMatchObject(data.tripStops);
});
