import fc from "fast-check";
import calendarReader from "node-ical";
import { afterEach, describe, expect, test, vi } from "vitest";
import { formatTime } from "@/domain/schedule/clockTime";
import { inKyoto, kyotoTrip, zonedPlanOf } from "../../../../test/kyotoTrip";
import { aPlace } from "../../../../test/sampleData";
import { tripOf } from "../../../../test/sampleTrips";
import {
  fileStem,
  writeCalendar,
  writePlacesMessage,
  writePlanMessage,
  writePrintedPage,
} from ".";

const NOW = new Date("2027-03-01T10:00Z");
const calendarOf = (data, now = NOW) => writeCalendar(zonedPlanOf(data), now);
const eventsIn = text =>
  Object.values(calendarReader.sync.parseICS(text)).filter(
    ({ type }) => type === "VEVENT",
  );
const spans = data =>
  eventsIn(calendarOf(data)).map(({ start, end }) =>
    [start, end].map(at => at.toISOString().slice(5, 16)).join(" "),
  );

afterEach(() => vi.unstubAllEnvs());

test("a message has each day with its times", () => {
  const plan = zonedPlanOf(kyotoTrip({}, { note: "Bring the rail passes" }));
  expect(writePlanMessage(plan, formatTime)).toMatchInlineSnapshot(`
    "Japan in spring
    5–7 Apr 2027 · 3 days
    Bring the rail passes

    Day 1 · Mon 5 Apr
    09:00  Fushimi Inari · Stay 1 h
    10:20  Hotel Gojō · Sleep here

    Day 2 · Tue 6 Apr
    09:33  From Hotel Gojō · Transit ≈ 27 min · 5.5 km
    10:00  Kinkaku-ji · Stay 1 h 15 min
    11:40  Nishiki Market · Stay 1 h 20 min
    13:23  Nijō Castle · Stay 1 h 30 min
        Tickets at https://example.com/nijo
    15:16  Nanzen-ji · Stay 1 h
    17:00  Gion Theatre · Booked · Stay 1 h
        Row F, seats 3 and 4
    18:20  Hotel Gojō · Sleep here

    Day 3 · Wed 7 Apr · To Tokyo
    09:00  From Hotel Gojō · Walk ≈ 14 min · 1.2 km
    09:14  Kyoto Station
    10:30  Nozomi 21 · 2 h 20 min
    12:50  Tokyo Station"
  `);
});

test("a message says where the clocks change, or its times would not add up", () => {
  const towns = [
    { name: "Tui", lat: 42.047, lng: -8.645, countryCode: "ES" },
    { name: "Valença", lat: 42.03, lng: -8.644, countryCode: "PT" },
  ].map(aPlace);
  const plan = zonedPlanOf(tripOf([towns], { startDate: "2027-04-05" }));
  expect(writePlanMessage(plan, formatTime).split("\n").slice(-3)).toEqual([
    "09:00  Tui · Stay 1 h",
    "10:00  Walk ≈ 24 min · 1.9 km · clocks −1 h",
    "09:24  Valença · Stay 1 h",
  ]);
});

test("a message of places has a link to each", () => {
  const place = aPlace({ name: "Well", address: "1 High St", note: "a\r\nb" });
  expect(writePlacesMessage([place])).toMatch(
    /^Well\n1 High St\n {4}a\n {4}b\nhttps:\/\/\S*google\S*135\.76\S*$/,
  );
});

test("the printed page has addresses, notes and bookings, and users' text stays text", () => {
  const attack = `</title><script>alert("1")</script> & <img src=x>`;
  const data = kyotoTrip({}, { name: attack, days: [{ title: attack }] });
  Object.assign(data.places[0], {
    name: attack,
    note: attack,
    address: attack,
  });
  const page = writePrintedPage(zonedPlanOf(data), formatTime);
  expect(page).not.toMatch(/<script|<img/);
  expect(page.split("&lt;script&gt;")).toHaveLength(7);
  for (const words of ["541 Nijōjōchō", "Row F", "Booked", "Nozomi 21"])
    expect(page).toContain(words);
});

describe("the calendar", () => {
  test("has an event for each stop and each typed leg", () => {
    const events = eventsIn(calendarOf(kyotoTrip()));
    expect(events).toHaveLength(11);
    expect(events.find(each => each.summary === "Nijō Castle")).toMatchObject({
      location: "Nijō Castle, 541 Nijōjōchō, Nakagyō Ward",
      description:
        "Tickets at https://example.com/nijo\n\nJapan in spring · Day 2",
      geo: { lat: 35.0142, lon: 135.7481 },
    });
    const train = events.find(({ summary }) => summary.startsWith("Nozomi 21"));
    expect([+train.start, +train.end]).toEqual([
      +inKyoto("10:30", 7),
      +inKyoto("12:50", 7),
    ]);
  });

  test("is the same whatever zone the device is in", () => {
    const data = kyotoTrip();
    const files = ["America/Los_Angeles", "Pacific/Kiritimati"].map(zone => {
      vi.stubEnv("TZ", zone);
      return [calendarOf(data), new Date(0).getTimezoneOffset()];
    });
    expect(files[0][1]).not.toBe(files[1][1]);
    expect(files[0][0]).toBe(files[1][0]);
    expect(files[0][0]).toContain("DTSTART:20270406T080000Z");
  });

  const paris = aPlace({ lat: 48.84, lng: 2.37, countryCode: "FR" });

  test("follows a clock change between two days", () => {
    expect(
      spans(tripOf([[paris], [paris]], { startDate: "2027-03-27" })),
    ).toEqual(["03-27T08:00 03-27T09:00", "03-28T07:00 03-28T08:00"]);
  });

  test("keeps a night train's length when it arrives in the repeated hour", () => {
    const nice = aPlace({ lat: 43.7, lng: 7.26, countryCode: "FR" });
    const data = tripOf([[paris, nice]], { startDate: "2027-10-30" });
    data.tripStops[1].arrivalLeg = {
      fromPlaceId: paris.id,
      minutes: 330,
      departureTime: "22:00",
    };
    expect(spans(data).slice(1)).toEqual([
      "10-30T20:00 10-31T01:30",
      "10-31T01:30 10-31T02:30",
    ]);
  });

  test("keeps a booking at its own time in a plan that is late for it", () => {
    const data = kyotoTrip();
    data.tripStops[5].dwellMinutes = 300;
    expect(spans(data)).toContain("04-06T08:00 04-06T09:00");
  });

  test("keeps its ids, and raises its revision, when the plan changes", () => {
    const data = kyotoTrip();
    const first = eventsIn(calendarOf(data));
    data.trips[0].startDate = "2027-05-01";
    const second = eventsIn(calendarOf(data, new Date(+NOW + 2_000)));
    expect(second.map(({ uid }) => uid)).toEqual(first.map(({ uid }) => uid));
    expect(Number(second[0].sequence)).toBeGreaterThan(
      Number(first[0].sequence),
    );
  });

  test("gives back any text, in lines of at most 75 bytes", () => {
    const pieces = [..."a ,;:\n寺é😀", "\r\nEND:VEVENT\r\n", "\\", "\u0000"];
    const text = fc.string({
      unit: fc.constantFrom(...pieces),
      maxLength: 150,
      size: "max",
    });
    fc.assert(
      fc.property(text, middle => {
        const name = `x${middle}x`;
        const file = calendarOf(
          tripOf([[aPlace({ name })]], { startDate: "2027-04-05" }),
        );
        for (const line of file.split("\r\n")) {
          expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
          expect(line.isWellFormed()).toBe(true);
        }
        expect(eventsIn(file).map(({ summary }) => summary)).toEqual([
          name.replaceAll("\r", "").replaceAll("\u0000", ""),
        ]);
      }),
    );
  });
});

test.each([
  ["Japan in spring", "Japan-in-spring"],
  ["../Côte d'Azur: 50% #1?", "Côte-d-Azur-50-1"],
  ["京都・大阪", "京都-大阪"],
  ["🌸", "trip"],
])("a file for %s is named %s", (name, stem) =>
  expect(fileStem(name)).toBe(stem),
);
