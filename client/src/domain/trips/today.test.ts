import { describe, expect, test } from "vitest";
import { formatTime } from "@/domain/schedule/clockTime";
import { dayIndexAt } from "@/domain/schedule/tripDay";
import { inKyoto, kyotoTrip, zonedPlanOf } from "../../../test/kyotoTrip";
import { aPlace, aTrip, stopsAt } from "../../../test/sampleData";
import { tripOf } from "../../../test/sampleTrips";
import { nearbyIdeas, todayOf } from "./today";
import { cueOf, describeBreak } from "./todayWords";
import { groupTrips } from "./tripGroups";

const todayAt = (time, ticks, date?) =>
  todayOf(zonedPlanOf(kyotoTrip(ticks)), inKyoto(time, date));
const times = today =>
  today.rest.stops.map(({ visit }) => formatTime(visit.startsAt)).join(" ");
function cue(today) {
  const { words, at, remark } = cueOf(today, today.next, formatTime);
  return [words, at && formatTime(at), remark].filter(Boolean).join(" | ");
}
const MORNING = { "Kinkaku-ji": "11:10" };

describe("the date where the trip is", () => {
  const london = aPlace({ lat: 51.47, lng: -0.45, countryCode: "GB" });
  const tokyo = aPlace({ lat: 35.55, lng: 139.78, countryCode: "JP" });
  const honolulu = aPlace({ lat: 21.32, lng: -157.92, countryCode: "US" });

  function flight(from, to, departureTime, minutes) {
    const data = tripOf([[from, to], [to]], { startDate: "2027-04-05" });
    const arrivalLeg = { fromPlaceId: from.id, minutes, departureTime };
    data.tripStops[1].arrivalLeg = arrivalLeg;
    return instant => dayIndexAt(zonedPlanOf(data), new Date(instant));
  }

  test("turns over at that place's midnight", () => {
    const plan = zonedPlanOf(kyotoTrip());
    const moments = [
      ["23:59", 4],
      ["00:00", 5],
      ["23:59", 5],
      ["00:00", 6],
      ["23:59", 7],
      ["00:00", 8],
    ];
    expect(moments.map(at => dayIndexAt(plan, inKyoto(...at)))).toEqual([
      -1, 0, 0, 1, 2, 3,
    ]);
  });

  test("does not turn over before an evening flight east has left", () => {
    const dayAt = flight(london, tokyo, "20:00", 840);
    expect(dayAt("2027-04-05T19:00+01:00")).toBe(0);
    expect(dayAt("2027-04-06T18:00+09:00")).toBe(1);
  });

  test("lasts as long as a day that crosses the date line", () => {
    const dayAt = flight(tokyo, honolulu, "21:00", 420);
    expect(dayAt("2027-04-05T00:30+09:00")).toBe(0);
    expect(dayAt("2027-04-05T23:30-10:00")).toBe(0);
    expect(dayAt("2027-04-06T00:00-10:00")).toBe(1);
  });
});

test("trips are under way, to come or past", () => {
  const trips = [
    ["Old", "2026-09-04"],
    ["Undated"],
    ["Later", "2027-08-01"],
    ["Recent", "2027-04-01"],
    ["Now", "2027-04-05"],
    ["Soon", "2027-04-22"],
    ["Called off", "2027-04-04", "done"],
  ].map(([name, startDate, status = "draft"]) =>
    aTrip({ name, startDate, status, dayCount: 3 }),
  );
  const { underWay, upcoming, past } = groupTrips(
    trips,
    new Date(2027, 3, 6, 12),
    trip => ({ trip, days: [], backup: [] }),
  );
  expect(underWay.map(({ name }) => name)).toEqual(["Now"]);
  expect(upcoming.map(({ trip, daysLeft }) => [trip.name, daysLeft])).toEqual([
    ["Soon", 16],
    ["Later", 117],
    ["Undated", undefined],
  ]);
  expect(past.map(({ name }) => name)).toEqual(["Called off", "Recent", "Old"]);
});

describe("times run on from the last tick", () => {
  const planned = "13:23 15:16 17:00 18:20";

  test("an early tick leaves them as planned", () => {
    const today = todayAt("12:48", { ...MORNING, "Nishiki Market": "12:40" });
    expect(times(today)).toBe(planned);
    expect(cue(today)).toBe("Leave by | 13:00 | In 12 min");
    expect(today.behindMinutes).toBe(0);
  });

  test("an early tick moves them when the day needs the head start", () => {
    const data = kyotoTrip({ ...MORNING, "Nishiki Market": "12:00" });
    data.tripStops[5].dwellMinutes = 120;
    const today = todayOf(zonedPlanOf(data), inKyoto("12:00"));
    expect(times(today)).toBe("12:23 14:16 17:00 18:20");
  });

  test("a delay that breaks nothing only moves them", () => {
    const today = todayAt("13:10", { ...MORNING, "Nishiki Market": "13:10" });
    expect(times(today)).toBe("13:33 15:26 17:00 18:20");
    expect(cue(today)).toBe("Leave now | Planned for 13:00");
    expect(today.brokenByDelay).toEqual([]);
  });

  test("a delay that breaks a booking is told", () => {
    const today = todayAt("13:50", { ...MORNING, "Nishiki Market": "13:50" });
    expect(today.behindMinutes).toBe(50);
    expect(
      today.brokenByDelay.map(each => describeBreak(today, each, formatTime)),
    ).toEqual(["You would be 22 min late for your booking at Gion Theatre."]);
  });

  test("a delay that misses a train names it", () => {
    const data = kyotoTrip();
    const temple = aPlace({ lat: 34.9858, lng: 135.7588, countryCode: "JP" });
    const [visit] = stopsAt(data.trips[0], 2, [temple]);
    data.places.push(temple);
    data.tripStops.push({
      ...visit,
      position: -1,
      doneAt: inKyoto("10:45", 7).toISOString(),
    });
    const today = todayOf(zonedPlanOf(data), inKyoto("10:45", 7));
    expect(describeBreak(today, today.brokenByDelay[0], formatTime)).toBe(
      "You would be 15 min late for Nozomi 21 at 10:30.",
    );
  });

  test.each([
    ["10:45", "12:50", 0, "Arrives at | 12:50"],
    ["12:50", "12:50", 0, "Arrives at | 12:50"],
    ["13:20", "13:20", 30, "Expected at | 13:20"],
  ])(
    "a station ticked at %s, after its train has left, means that the train was caught",
    (time, arrival, behindMinutes, words) => {
      const data = kyotoTrip();
      data.tripStops[8].doneAt = inKyoto(time, 7).toISOString();
      const today = todayOf(zonedPlanOf(data), inKyoto(time, 7));
      expect(today).toMatchObject({ behindMinutes, brokenByDelay: [] });
      expect([times(today), cue(today)]).toEqual([arrival, words]);
    },
  );

  test("waiting for a train is no delay", () => {
    const data = kyotoTrip();
    data.tripStops[8].doneAt = inKyoto("10:30", 7).toISOString();
    const today = todayOf(zonedPlanOf(data), inKyoto("10:30", 7));
    expect(today.behindMinutes).toBe(0);
    expect(cue(today)).toBe("Leave now");
    data.tripStops[8].doneAt = inKyoto("10:10", 7).toISOString();
    expect(cue(todayOf(zonedPlanOf(data), inKyoto("10:10", 7)))).toBe(
      "Departs at | 10:30 | In 20 min",
    );
  });

  test("a tick beyond a train never leads back to the city that it left", () => {
    const data = kyotoTrip();
    const sights = ["Marunouchi", "Ginza"].map(name =>
      aPlace({ name, lat: 35.68, lng: 139.766, countryCode: "JP" }),
    );
    const [seen, next] = stopsAt(data.trips[0], 2, sights).map(stop => ({
      ...stop,
      position: stop.position + 2,
    }));
    data.places.push(...sights);
    data.tripStops.push(
      { ...seen, doneAt: inKyoto("14:00", 7).toISOString() },
      next,
    );
    const today = todayOf(zonedPlanOf(data), inKyoto("14:00", 7));
    expect(today.rest.stops.map(({ place }) => place.name)).toEqual(["Ginza"]);
    expect(today.brokenByDelay).toEqual([]);
  });

  test("someone who has ticked nothing today is never behind", () => {
    const yesterday = kyotoTrip();
    yesterday.tripStops[5].doneAt = inKyoto("16:00", 5).toISOString();
    for (const data of [kyotoTrip(), yesterday])
      for (const time of ["00:00", "09:45", "16:55", "23:59"]) {
        const today = todayOf(zonedPlanOf(data), inKyoto(time));
        expect(today).toMatchObject({ behindMinutes: 0, brokenByDelay: [] });
      }
    expect(cue(todayAt("16:55"))).toBe("Planned for | 10:00");
  });

  test("the wait for a booking is spent before leaving", () => {
    const today = todayAt("16:20", {
      ...MORNING,
      "Nishiki Market": "13:00",
      "Nijō Castle": "14:50",
      "Nanzen-ji": "16:16",
    });
    expect(cue(today)).toBe("Leave by | 16:44 | In 24 min");
  });
});

test("nearby ideas are the close ones, nearest first", () => {
  const today = todayAt("12:48", { ...MORNING, "Nishiki Market": "12:40" });
  expect(nearbyIdeas(today).map(({ idea }) => idea.place.name)).toEqual([
    "Tea ceremony",
    "Museum of Kyoto",
  ]);
});

test("it is time to leave for as long as the way takes, also into an earlier zone", () => {
  const towns = [
    { lat: 42.047, lng: -8.645, countryCode: "ES" },
    { lat: 42.03, lng: -8.644, countryCode: "PT" },
  ].map(aPlace);
  const data = tripOf([towns], { startDate: "2027-04-05" });
  data.tripStops[0].doneAt = "2027-04-05T08:00:00.000Z";
  const cueAt = time =>
    cue(todayOf(zonedPlanOf(data), new Date(`2027-04-05T${time}+02:00`)));
  expect(cueAt("10:00")).toBe("Leave now");
  expect(cueAt("10:30")).toBe("Planned for | 09:24");
});
