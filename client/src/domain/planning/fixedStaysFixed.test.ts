import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "@/domain/data/job";
import { isMeal } from "@/domain/schedule/meals";
import { shownLegs } from "@/domain/schedule/plan";
import {
  dayWarnings,
  newWarnings,
  warningKey,
} from "@/domain/schedule/warnings";
import { FIRST_DATE, randomTrip } from "../../../test/randomTrips";
import { context, planOf } from "../../../test/sampleTrips";
import { fillDays } from "./fillDays";
import { optimizeDay } from "./optimizeDay";
import { placeIdea } from "./placeIdea";
import { remediesFor } from "./remedies";
import { replanRestOfDay } from "./replanRestOfDay";

const idsOf = stops => stops.map(({ stop }) => stop.id);
const typedLegs = plan =>
  plan.days.flatMap(day =>
    shownLegs(day)
      .filter(leg => leg.mode === "typed")
      .map(leg => [day.dayIndex, leg.from.id, leg.to.id, leg.seconds].join()),
  );

/** Makes the change, and checks all that no tool may do. */
function expectKept(data, change, limitHours, firstOpenDay = 0) {
  const changed = change(data, context);
  const [before, after] = [planOf(data), planOf(changed)];
  const stops = new Map(changed.tripStops.map(stop => [stop.id, stop]));
  for (const { id, dayIndex, bookedTime, doneAt } of data.tripStops) {
    expect(stops.has(id)).toBe(true);
    if (bookedTime || doneAt)
      expect(stops.get(id)).toMatchObject({
        dayIndex,
        ...(doneAt && { doneAt }),
      });
  }
  expect(typedLegs(after)).toEqual(expect.arrayContaining(typedLegs(before)));
  before.days.forEach((old, dayIndex) => {
    const day = after.days[dayIndex];
    const [first, last] = [old.stops[0], old.stops.at(-1)];
    expect(newWarnings(old, day, limitHours)).toEqual([]);
    if (dayIndex < firstOpenDay)
      expect(idsOf(old.stops)).toEqual(
        expect.arrayContaining(idsOf(day.stops)),
      );
    if (last?.stop.isOvernight)
      expect(day.stops.at(-1)).toMatchObject({
        place: { id: last.place.id },
        stop: { isOvernight: true },
      });
    if (old.stops.length > 1 && first.place === last.place)
      expect(idsOf([day.stops[0], day.stops.at(-1)])).toEqual(
        idsOf([first, last]),
      );
  });
  return after;
}

/** Nothing has come before a done stop that was not before it already. */
function expectDoneInPlace(before, after) {
  for (const { stops, dayIndex } of after.days)
    for (const { stop } of stops.filter(({ stop }) => stop.doneAt)) {
      const ahead = list => idsOf(list).slice(0, idsOf(list).indexOf(stop.id));
      expect(ahead(before.days[dayIndex].stops)).toEqual(
        expect.arrayContaining(ahead(stops)),
      );
    }
}

const onRandomTrips = (numRuns, check) => () =>
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 4, max: 14 }),
      fc.nat(2),
      (seed, limitHours, today) => {
        const data = randomTrip(seed);
        const plan = planOf(data);
        check({
          data,
          plan,
          limitHours,
          today: plan.trip.startDate ? today : 0,
        });
      },
    ),
    { numRuns, endOnFailure: true },
  );

test(
  "Fill days keeps what is fixed, keeps the order, parts meals and explains the rest",
  onRandomTrips(50, ({ data, plan, limitHours, today }) => {
    const filling = finish(fillDays(plan, { limitHours, firstOpenDay: today }));
    const after = expectKept(data, filling.change, limitHours, today);
    expectDoneInPlace(plan, after);
    expect(idsOf(filling.leftOut)).toEqual(idsOf(after.backup));
    after.days.forEach(({ stops }, dayIndex) => {
      const had = idsOf(plan.days[dayIndex].stops);
      expect(idsOf(stops).filter(id => had.includes(id))).toEqual(had);
      stops.slice(1).forEach((entry, at) => {
        if (
          isMeal(entry) &&
          isMeal(stops[at]) &&
          entry.place !== stops[at].place
        )
          expect(had).toEqual(
            expect.arrayContaining(idsOf([entry, stops[at]])),
          );
      });
    });
  }),
);

test(
  "Optimize order keeps what is fixed, and every stop on its day",
  onRandomTrips(40, ({ data, plan, limitHours }) => {
    for (const day of plan.days) {
      const { change } = finish(optimizeDay(plan, day, limitHours));
      if (!change) continue;
      const after = expectKept(data, change, limitHours);
      expectDoneInPlace(plan, after);
      expect(idsOf(after.days[day.dayIndex].stops).sort()).toEqual(
        idsOf(day.stops).sort(),
      );
    }
  }),
);

test(
  "every warning has a remedy, which clears it and keeps what is fixed",
  onRandomTrips(40, ({ data, plan, limitHours, today }) => {
    const now = new Date(`${FIRST_DATE}T12:00`);
    now.setDate(now.getDate() + today);
    for (const day of plan.days)
      for (const warning of dayWarnings(day, limitHours)) {
        const remedies = remediesFor(plan, day, warning, limitHours, { now });
        expect(remedies.length).toBeGreaterThan(0);
        for (const { change } of remedies.filter(remedy => remedy.change)) {
          const after = expectKept(
            data,
            change,
            limitHours,
            Math.min(today, plan.days.length),
          );
          expectDoneInPlace(plan, after);
          expect(
            dayWarnings(after.days[day.dayIndex], limitHours).map(warningKey),
          ).not.toContain(warningKey(warning));
        }
      }
  }),
);

test(
  "replanning the rest of a day, and adding an idea that fits, keep what is fixed",
  onRandomTrips(50, ({ data, plan, limitHours }) => {
    const at = limitHours * 60 + 300;
    const { change, dropped } = finish(
      replanRestOfDay(plan, 0, at, limitHours),
    );
    expect(idsOf(expectKept(data, change, limitHours).backup)).toEqual(
      idsOf([...plan.backup, ...dropped]),
    );
    const placing =
      plan.backup[0] && placeIdea(plan, 0, plan.backup[0], at, limitHours);
    if (placing?.warnings.length === 0)
      expectDoneInPlace(plan, expectKept(data, placing.change, limitHours));
  }),
);
