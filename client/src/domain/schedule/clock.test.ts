import fc from "fast-check";
import { expect, test } from "vitest";
import { indexById } from "@/domain/data/grouping";
import { editDay } from "@/domain/trips/dayChanges";
import { aPlace } from "../../../test/sampleData";
import {
  context,
  placeAt,
  planOf,
  tripOf,
  withStops,
} from "../../../test/sampleTrips";
import { dayClock, timeVisit, visitStarts } from "./clock";
import { clockTimeOf, formatTime, readTime } from "./clockTime";
import { fixedStops } from "./fixedStops";
import { resolveLeg } from "./legs";
import { planTrip } from "./plan";
import { restOfDay } from "./restOfDay";
import { dayWarnings, newWarnings } from "./warnings";
import { describeWarning } from "./warningWords";
import { zoneOf } from "./zoneLookup";

const MONDAY = "2027-04-05";
const everyDay = (...ranges) => Array(7).fill(ranges);
const times = day => day.stops.map(({ visit }) => formatTime(visit.startsAt));
const warned = day =>
  dayWarnings(day, 16).map(warning =>
    Object.values(describeWarning(warning, day, 16))
      .join(" ")
      .trim(),
  );
const zonedPlan = ({ trips, tripStops, places }) =>
  planTrip(trips[0], tripStops, indexById(places), { zoneOf });

test("a day waits for its train, and a missed booking delays what follows", () => {
  const places = [0, 370, 371.04, 372.24].map(km => placeAt(km));
  const train = { minutes: 140, label: "Nozomi 21", departureTime: "10:12" };
  const dayFrom = startTime =>
    planOf(
      withStops(tripOf([places], { days: [{ startTime }] }), [
        { dwellMinutes: 15 },
        {
          dwellMinutes: 30,
          arrivalLeg: { fromPlaceId: places[0].id, ...train },
        },
        { bookedTime: "13:00" },
      ]),
    ).days[0];
  const day = dayFrom("09:45");
  expect(times(day)).toEqual(["09:45", "12:32", "13:15", "14:30"]);
  expect(day.stops[1].arrival.freeMinutes).toBe(12);
  expect(day.totalSeconds / 60).toBeCloseTo(165 + 140 + 28);
  expect(warned(day)).toEqual(["15 min late for your 13:00 booking"]);
  expect(warned(dayFrom("10:00"))[0]).toBe("3 min late for Nozomi 21 at 10:12");
});

test("a day starts at its own time, else at the one in Settings, with its transfer", () => {
  const data = tripOf([[placeAt(0)], [placeAt(2)]]);
  const { trips, tripStops, places } = editDay(data.trips[0].id, 1, {
    startTime: "23:50",
  })(data, context);
  const { days } = planTrip(trips[0], tripStops, indexById(places), {
    dayStartTime: "07:30",
  });
  expect(days.map(times)).toEqual([["07:30"], ["00:15 +1"]]);
});

const LUNCH_BREAK = everyDay(["09:00", "12:00"], ["14:00", "18:00"]);
const BAR = [[], ...everyDay(["18:00", "02:00"]).slice(1)];
test.each([
  ["before opening", everyDay(["10:00", "17:00"]), "09:00", "10:00", []],
  ["until closing", everyDay(["10:00", "17:00"]), "16:00", "16:00", []],
  [
    "a minute too late",
    everyDay(["10:00", "17:00"]),
    "16:01",
    "16:01",
    ["Closes at 17:00 1 min before your stay ends"],
  ],
  [
    "after closing",
    everyDay(["10:00", "17:00"]),
    "19:00",
    "19:00",
    ["Closes at 17:00 before you arrive"],
  ],
  ["at a lunch break", LUNCH_BREAK, "11:30", "14:00", []],
  ["across midnight", everyDay(["00:00", "24:00"]), "23:30", "23:30", []],
  ["into the night", everyDay(["18:00", "02:00"]), "23:45", "23:45", []],
  ["on a closed day", BAR, "20:00", "20:00", ["Closed on Mondays"]],
  ["in the night before a closed day", BAR, "00:30", "00:30", []],
])("opening hours: %s", (_, hours, startTime, begins, warnings) => {
  const data = tripOf([[aPlace({ hours })]], { days: [{ startTime }] });
  expect(warned(planOf(data).days[0])).toEqual([]);
  data.trips[0].startDate = MONDAY;
  const [day] = planOf(data).days;
  expect([times(day), warned(day)]).toEqual([[begins], warnings]);
});

test("a booking cannot wait out a lunch break", () => {
  const data = tripOf([[aPlace({ hours: LUNCH_BREAK })]], {
    startDate: MONDAY,
  });
  const [day] = planOf(withStops(data, [{ bookedTime: "11:30" }])).days;
  expect(warned(day)).toEqual(["Closes at 12:00 30 min before your stay ends"]);
});

test("the starts given to the solver are exactly those without a warning", () => {
  const time = fc.nat(47).map(half => clockTimeOf(half * 30));
  const week = fc.array(fc.array(fc.tuple(time, time), { maxLength: 2 }), {
    minLength: 7,
    maxLength: 7,
  });
  fc.assert(
    fc.property(week, fc.nat(300), fc.nat(1_679), (hours, dwellMinutes, at) => {
      const place = aPlace({ hours });
      const plan = planOf(tripOf([[place]], { startDate: MONDAY }));
      const stop = { ...plan.days[0].stops[0].stop, dwellMinutes };
      const clock = dayClock(plan, 0);
      const visit = timeVisit(clock, stop, place, at);
      const span = visitStarts(clock, stop, place).find(
        ([, latest]) => at <= latest,
      );
      const isFine = (visit.closesAt ?? visit.closedWeekday) === undefined;
      expect(isFine && visit.startsAt).toBe(!!span && Math.max(at, span[0]));
    }),
    { numRuns: 500 },
  );
});

test("a booking after midnight, or after a night train, is on the next date", () => {
  const [a, b] = [placeAt(0), placeAt(900)];
  const late = withStops(tripOf([[a]]), [{ bookedTime: "00:30" }]);
  expect(times(planOf(late).days[0])).toEqual(["00:30 +1"]);
  const train = { fromPlaceId: a.id, minutes: 600, departureTime: "22:00" };
  const sleeper = withStops(tripOf([[a, b]]), [
    {},
    { arrivalLeg: train, bookedTime: "10:00" },
  ]);
  expect(times(planOf(sleeper).days[0])).toEqual(["09:00", "10:00 +1"]);
});

const TOKYO = { lat: 35.55, lng: 139.78, countryCode: "JP" };
const LOS_ANGELES = { lat: 33.94, lng: -118.41, countryCode: "US" };
const LONDON = { lat: 51.47, lng: -0.45, countryCode: "GB" };
const NEW_YORK = { lat: 40.64, lng: -73.78, countryCode: "US" };
const EDINBURGH = { lat: 55.95, lng: -3.19, countryCode: "GB" };
test.each([
  [LONDON, NEW_YORK, "2027-01-20", "11:00", 480, "14:00"],
  // New York's clocks change two weeks before London's.
  [LONDON, NEW_YORK, "2027-03-20", "11:00", 480, "15:00"],
  [LOS_ANGELES, TOKYO, "2027-01-20", "12:00", 720, "17:00 +1"],
  [TOKYO, LOS_ANGELES, "2027-01-20", "00:30", 600, "17:30 −1"],
  [LONDON, EDINBURGH, "2027-03-27", "23:30", 480, "08:30 +1"],
])("a leg arrives in local time (%#)", (a, b, startDate, at, minutes, then) => {
  const [from, to] = [aPlace(a), aPlace(b)];
  const data = withStops(
    tripOf([[from, to]], { startDate, days: [{ startTime: at }] }),
    [{ dwellMinutes: 0 }, { arrivalLeg: { fromPlaceId: from.id, minutes } }],
  );
  expect(times(zonedPlan(data).days[0])[1]).toBe(then);
});

test.each([
  ["Valença", 42.03, -8.644, "PT", "Europe/Lisbon"],
  ["Tui", 42.047, -8.645, "ES", "Europe/Madrid"],
  ["Tornio", 65.85, 24.147, "FI", "Europe/Helsinki"],
  ["Haparanda", 65.835, 24.137, "SE", "Europe/Stockholm"],
  ["Funchal", 32.65, -16.91, "PT", "Atlantic/Madeira"],
  ["Hanoi", 21.03, 105.85, "VN", "Asia/Bangkok"],
  ["Kyoto, with no country", 35, 135.76, undefined, "Asia/Tokyo"],
])("%s is in its own country's zone", (_, lat, lng, countryCode, zone) => {
  expect(zoneOf({ lat, lng, countryCode })).toBe(zone);
});

const TRANSIT = { travelMode: "walk", longLegMode: "transit" };
test.each([
  [TRANSIT, 2, false, "walk", 25],
  [TRANSIT, 2.5, true, "transit", 17.5],
  [TRANSIT, 90, false, "transit", 100],
  [{ travelMode: "walk" }, 48, false, "walk", 600],
  [{ travelMode: "walk" }, 52, false, "drive", 78],
  [{ travelMode: "walk" }, 4, true, "drive", 6],
  [{ ...TRANSIT, travelMode: "drive" }, 4, false, "drive", 6],
])("%o, %f km, transfer %s: %s", (modes, km, isTransfer, mode, minutes) => {
  const request = { from: placeAt(0), to: placeAt(km), isTransfer };
  expect(resolveLeg(modes, request)).toMatchObject({
    mode,
    seconds: minutes * 60,
    isEstimate: true,
  });
});

test("a walked transfer that passes 15 km warns, with both figures", () => {
  const [a, b, c] = [0, 12, 17].map(km => placeAt(km));
  const driven = tripOf([[a], [b, c]]);
  const walked = withStops(driven, [
    {},
    { arrivalLeg: { fromPlaceId: a.id, mode: "walk" } },
  ]);
  const [before, after] = [driven, walked].map(data => planOf(data).days[1]);
  expect(warned(after)).toEqual([
    "The transfer takes it 2 km over the 15 km walking limit 5 km alone, 17 km with the transfer",
  ]);
  expect(newWarnings(before, after, 10)).toHaveLength(1);
  expect(newWarnings(after, after, 10)).toEqual([]);
});

test("after a last night at a hotel, the way home is on the next day if there is one", () => {
  const [home, sight, hotel] = [0, 40, 41].map(km => placeAt(km));
  const returns = (dayCount, isOvernight) =>
    planOf(
      withStops(
        tripOf(
          [[sight, hotel]],
          { dayCount, isRoundTrip: true, homePlaceId: home.id },
          [],
          [home],
        ),
        [{}, { isOvernight }],
      ),
    ).days.map(day => day.returnHome?.from);
  expect(returns(3, true)).toEqual([undefined, hotel, undefined]);
  expect(returns(1, true)).toEqual([hotel]);
  expect(returns(2, false)).toEqual([hotel, undefined]);
});

test("the rest of a day runs on from its last tick, by the clocks there", () => {
  const places = [0, 0.0108, 0.0216].map(north =>
    aPlace({ ...TOKYO, lat: TOKYO.lat + north }),
  );
  const plan = zonedPlan(
    withStops(tripOf([places], { startDate: MONDAY }), [
      { doneAt: `${MONDAY}T01:50:00.000Z` },
      {},
      { bookedTime: "11:45" },
    ]),
  );
  expect(warned(plan.days[0])).toEqual([]);
  const rest = restOfDay(plan, plan.days[0]);
  expect(times(rest)).toEqual(["11:05", "12:20"]);
  expect(warned(rest)).toEqual(["35 min late for your 11:45 booking"]);
});

test("bookings, ticks, typed legs, hotels and a day's return are fixed", () => {
  const [park, a, b, c, d, hotel] = [0, 1, 2, 3, 4, 5].map(km => placeAt(km));
  const data = withStops(
    tripOf([
      [park, a, park],
      [b, c, d, hotel],
    ]),
    [
      {},
      { doneAt: context.now },
      {},
      { arrivalLeg: { fromPlaceId: park.id, minutes: 5 } },
      { arrivalLeg: { fromPlaceId: b.id, minutes: 5 }, bookedTime: "12:00" },
      {},
      { isOvernight: true },
    ],
  );
  const ids = data.tripStops.map(({ id }) => id);
  const fixings = fixedStops(planOf(data));
  expect(ids.map(id => fixings.get(id))).toEqual([
    { staysFirst: true },
    { isDone: true },
    { staysLast: true },
    { staysFirst: true, mustPrecede: ids[4] },
    { isBooked: true, mustFollow: ids[3] },
    undefined,
    { staysLast: true },
  ]);
});

test.each([
  ["13:30", "13:30", "13:30"],
  [" 1330", "13:30", "13:30"],
  ["13h30", "13:30", "13:30"],
  ["１３：３０", "13:30", "13:30"],
  ["1.30 p.m.", "13:30", "13:30"],
  ["12:15am", "00:15", "00:15"],
  ["930", "09:30", "09:30"],
  ["5", "05:00", "17:00"],
  ["05:00", "05:00", "05:00"],
  ["24:00", "00:00", "00:00"],
  ["25:00", undefined, undefined],
  ["9:75", undefined, undefined],
  ["13 am", undefined, undefined],
  ["noonish", undefined, undefined],
])("the typed time %j", (text, on24Hours, on12Hours) => {
  expect([readTime(text), readTime(text, false)]).toEqual([
    on24Hours,
    on12Hours,
  ]);
});

test("every time reads back as it is shown", () => {
  for (let minutes = 0; minutes < 1_440; minutes++)
    for (const is24 of [true, false])
      expect(readTime(formatTime(minutes, is24), is24)).toBe(
        clockTimeOf(minutes),
      );
});
