import { expect, test } from "vitest";
import { finish } from "@/domain/data/job";
import { formatTime } from "@/domain/schedule/clockTime";
import { inKyoto, kyotoTrip, zonedPlanOf } from "../../../test/kyotoTrip";
import { context } from "../../../test/sampleTrips";
import { replanToday } from "./replanToday";
import { todayOf } from "./today";

const listed = ({ stops }) =>
  stops.map(
    ({ place, visit }) => `${formatTime(visit.startsAt)} ${place.name}`,
  );

function replanAt(time, ticks?) {
  const data = kyotoTrip(ticks);
  const todayIn = each => todayOf(zonedPlanOf(each), inKyoto(time));
  const replan = finish(replanToday(todayIn(data), 10));
  const now = inKyoto(time).toISOString();
  const changed = replan.change?.(data, { ...context, now });
  return { replan, after: todayIn(changed ?? data) };
}

test.each(["13:50", "15:00", "16:15"])(
  "after a tick at %s, applying gives the preview and keeps the booking",
  time => {
    const ticks = { "Kinkaku-ji": "11:10", "Nishiki Market": time };
    const { replan, after } = replanAt(time, ticks);
    expect(listed(after.rest)).toEqual(listed(replan.rest));
    expect(listed(after.rest)).toContain("17:00 Gion Theatre");
    expect(after.rest.stops.at(-1).place.name).toBe("Hotel Gojō");
    expect(after.brokenByDelay).toEqual([]);
    expect(after.done).toHaveLength(2);
    expect(after.plan.backup).toHaveLength(3 + replan.dropped.length);
  },
);

test("applied long after the last tick, the times are still the preview's", () => {
  const ticks = { "Kinkaku-ji": "11:10", "Nishiki Market": "13:00" };
  const { replan, after } = replanAt("14:40", ticks);
  expect(formatTime(after.rest.startsAt)).toBe("14:40");
  expect(listed(after.rest)).toEqual(listed(replan.rest));
});

test("the hours before a booking are used, though waiting would save a ride", () => {
  const ticks = { "Kinkaku-ji": "11:10", "Nishiki Market": "13:00" };
  const [first] = replanAt("14:40", ticks).replan.rest.stops;
  expect(first.place.name).toBe("Nijō Castle");
});

test("with nothing ticked, the day starts from now", () => {
  const { replan, after } = replanAt("13:00");
  expect(formatTime(after.day.startsAt)).toBe("13:00");
  expect(listed(after.rest)).toEqual(listed(replan.rest));
});

test("a booking that has passed does not move the day's start", () => {
  const { after } = replanAt("19:00");
  expect(formatTime(after.day.startsAt)).toBe("09:33");
  expect(listed(after.day).join()).toContain("Gion Theatre");
});

test("with only the hotel left there is nothing to apply", () => {
  const names = ["Kinkaku-ji", "Nishiki Market", "Nijō Castle", "Nanzen-ji"];
  const ticks = Object.fromEntries(names.map(name => [name, "16:00"]));
  const { replan } = replanAt("18:00", { ...ticks, "Gion Theatre": "18:00" });
  expect(replan.change).toBeUndefined();
});
