import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "@/domain/data/job";
import { clockTimeOf } from "@/domain/schedule/clockTime";
import { planDay, secondsWithTransfer } from "@/domain/schedule/plan";
import { dayWarnings } from "@/domain/schedule/warnings";
import { sleepAt } from "@/domain/trips/stopChanges";
import { seededRandom } from "../../../test/sampleData";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { optimizeDay } from "./optimizeDay";
import { describeOptimized } from "./toolWords";

const MONDAY = { startDate: "2027-04-05" };
const at = (name, km, fields = {}) => placeAt(km, 0, { name, ...fields });
const always = (from, until) => ({ hours: Array(7).fill([[from, until]]) });

function optimized(data, dayIndex = 0, limitHours = 10) {
  const plan = planOf(data);
  const found = finish(optimizeDay(plan, plan.days[dayIndex], limitHours));
  const day = planOf(found.change?.(data, context) ?? data).days[dayIndex];
  const order = day.stops.map(({ place }) => place.name).join("");
  return { day, order, notice: describeOptimized(found, true) };
}

const ordersOf = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(item =>
        ordersOf(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );

test("between hotels, it finds the shortest order with no warning that brute force finds", () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const random = seededRandom(seed);
      const time = (from, minutes) =>
        clockTimeOf(from + Math.floor(random() * minutes));
      const places = Array.from({ length: 6 }, () =>
        placeAt(
          random() * 1.5,
          random() * 1.5,
          random() < 0.4 ? always(time(480, 180), time(720, 300)) : {},
        ),
      );
      const hotel = placeAt(0);
      const booked = withStops(tripOf([[], places], MONDAY, [], [hotel]), [
        random() < 0.5 ? { bookedTime: time(600, 300) } : {},
      ]);
      const data = sleepAt(booked.trips[0].id, hotel.id, 0, 2)(booked, context);
      const plan = planOf(data);
      const given = plan.days[1];
      const working = ordersOf(given.stops.slice(0, -1))
        .map(order => planDay(plan, given, [...order, given.stops.at(-1)]))
        .filter(day => dayWarnings(day, 16).length === 0)
        .sort((a, b) => secondsWithTransfer(a) - secondsWithTransfer(b));
      const { day } = optimized(data, 1, 16);
      expect(dayWarnings(day, 16).length === 0).toBe(working.length > 0);
      // A shorter transfer is not bought with a longer total.
      const hasWarning = dayWarnings(given, 16).length > 0;
      const best = working.find(
        each => hasWarning || each.totalSeconds <= given.totalSeconds,
      );
      if (best)
        expect(
          secondsWithTransfer(day) - secondsWithTransfer(best),
        ).toBeLessThan(30);
    }),
    // In this one, the two shortest orders tie and only one keeps the total down.
    { numRuns: 25, examples: [[1166653152]] },
  );
});

test.each([12, 40])("a shuffled row of %i stops is put in line", count => {
  const kms = Array.from(
    { length: count },
    (_, index) => ((index * 7) % count) / 10,
  );
  const { day } = optimized(tripOf([kms.map(km => placeAt(km))]));
  expect(day.walkingMeters).toBe((count - 1) * 100);
});

test("a typed ferry stays, though driving round looks shorter", () => {
  const places = [
    at("A", 0),
    at("D", 30),
    at("P", 10),
    at("Q", 12),
    at("B", 5),
  ];
  const ferry = { arrivalLeg: { fromPlaceId: places[2].id, minutes: 90 } };
  const { order, day } = optimized(
    withStops(tripOf([places], { travelMode: "drive" }), [{}, {}, {}, ferry]),
  );
  expect(order).toBe("ABPQD");
  expect(day.stops[3].arrival.mode).toBe("typed");
});

test("a day that starts and ends at one car park still does", () => {
  const park = at("P", 0);
  const { order } = optimized(
    tripOf([[park, at("B", 2), at("A", 1), at("C", 3), park]]),
  );
  expect(["PABCP", "PACBP", "PBCAP", "PCBAP"]).toContain(order);
});

test("done stops stay, and the rest goes on from the last", () => {
  const done = { doneAt: "2027-04-05T10:00:00.000Z" };
  const places = [at("A", 0), at("D", 3), at("B", 1), at("C", 2)];
  expect(optimized(withStops(tripOf([places]), [done, done])).order).toBe(
    "ADCB",
  );
});

test("it takes a longer way to keep a booking, and says so", () => {
  const places = [at("A", 0), at("B", 1), at("C", 2)];
  expect(
    optimized(withStops(tripOf([places]), [{}, {}, { bookedTime: "10:30" }])),
  ).toMatchObject({
    order: "ACB",
    notice: "The new order clears 1 warning and adds ≈ 13 min",
  });
});

test("when no order works, it names the stop that is the cause", () => {
  const shut = at("M", 1, {
    hours: [[], ...Array(6).fill([["09:00", "17:00"]])],
  });
  expect(optimized(tripOf([[at("A", 0), shut]], MONDAY)).notice).toBe(
    "No order makes Day 1 work: M is closed on Mondays.",
  );
  const early = at("E", 0.5, always("09:00", "11:30"));
  expect(optimized(tripOf([[at("A", 0), shut, early]], MONDAY))).toMatchObject({
    order: "AEM",
    notice:
      "The new order clears 1 warning and saves ≈ 6 min. Still, M is closed on Mondays.",
  });
  const clash = withStops(tripOf([[at("A", 0), at("B", 1)]]), [
    { bookedTime: "10:00" },
    { bookedTime: "10:30" },
  ]);
  expect(optimized(clash).notice).toBe(
    "No order makes Day 1 work: B can't be reached by its 10:30 booking.",
  );
});
