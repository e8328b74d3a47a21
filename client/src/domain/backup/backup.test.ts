import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { EMPTY_DATA } from "@/domain/data/data";
import { mendReferences } from "@/domain/data/references";
import { readWholeFile } from "../../../test/readWholeFile";
import {
  aTrip,
  dataWith,
  manyPlaces,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { writeExportFile } from "./exportFile";
import { mergeData, replaceData } from "./merge";

const sample = readFileSync("samples/traveler.json", "utf8");
const edited = edit => {
  const file = JSON.parse(sample);
  edit(file);
  return JSON.stringify(file);
};

test("the format 1 sample imports with every field intact", () => {
  const file = JSON.parse(sample);
  const again = writeExportFile(
    replaceData(EMPTY_DATA, readWholeFile(sample).data),
    file.exportedAt,
  );
  expect(JSON.parse(again)).toMatchObject({ ...file, formatVersion: 2 });
});

test.each([
  ["a byte-order mark and CRLF", `\uFEFF${sample.replaceAll("\n", "\r\n")}`],
  [
    "unknown fields and nulls",
    edited(file => Object.assign(file.places[0], { stars: 5, note: null })),
  ],
  ["lower-case country codes", sample.replaceAll('"JP"', '"jp "')],
  ...[
    "2026-11-02T10:00:00+01:00",
    "2026-11-02 09:00",
    "20261102T090000Z",
    "2026-11-02t09:00:00.000000z",
  ].map(spelling => [spelling, sample.replaceAll(THEN, spelling)]),
])("a file with %s reads the same", (_, text) => {
  expect(readWholeFile(text)).toEqual(readWholeFile(sample));
});

test.each([
  [" ", "empty"],
  [sample.slice(0, 900), "cut short"],
  ...[
    "name,lat\nA,1",
    `// Backup\n${sample}`,
    '{"type":"FeatureCollection"}',
    '{"formatVersion":"1"}',
  ].map(text => [text, "not a file that Export data made"]),
  ['{"formatVersion":3}', "Update the app"],
  ['{"formatVersion":2}', "its list of places is missing"],
  [
    edited(file => delete file.places[1].name),
    "The file's place number 2 has no name.",
  ],
  [
    edited(file => Object.assign(file.trips[0], { name: "x".repeat(81) })),
    "has a name of over 80 characters.",
  ],
  [
    edited(file => Object.assign(file.places[0], { hours: "9-5" })),
    'The place "Kyoto Station" has an opening time that can\'t be read.',
  ],
  [
    edited(file => Object.assign(file.settings[0], { dailyLimitHours: 30 })),
    "This file has an hour limit that is out of range.",
  ],
  [
    edited(file => Object.assign(file.places[0], { lat: 91 })),
    'The place "Kyoto Station" has a latitude that is out of range.',
  ],
  [edited(file => file.places.push(file.places[0])), "same id"],
  [
    edited(file => file.trips.shift()),
    'The stop at "Fushimi Inari-taisha" belongs to a trip that is not in the file.',
  ],
  [
    edited(file => Object.assign(file.tripStops[0], { dayIndex: 59 })),
    "past the end",
  ],
])("a bad file is refused with its cause (%#)", (text, cause) => {
  expect(readWholeFile(text).reason).toContain(cause);
});

const places = manyPlaces(6);
const trips = [aTrip({ dayCount: 3 }), aTrip({ dayCount: 3 })];
const stops = trips.flatMap(trip => stopsAt(trip, 0, places));
const items = stops.map(({ id, tripId }) => ({
  id,
  tripId,
  text: `Hat ${id}`,
  checked: false,
}));
const updatedAt = fc.constantFrom(
  THEN,
  "2026-12-01T00:00:00.000Z",
  "2026-12-02T00:00:00.000Z",
);
const someOf = (records, fields) =>
  fc
    .subarray(records)
    .chain(kept =>
      fc.tuple(
        ...kept.map(record =>
          fc.record(fields).map(patch => ({ ...record, ...patch })),
        ),
      ),
    );
const phone = fc
  .record({
    places: someOf(places, {
      updatedAt,
      note: fc.string({ unit: "grapheme" }),
    }),
    trips: someOf(trips, {
      updatedAt,
      dayCount: fc.integer({ min: 1, max: 3 }),
    }),
    tripStops: someOf(stops, {
      dayIndex: fc.constantFrom(null, 0, 1, 2),
      position: fc.nat(9),
    }),
    packingItems: someOf(items, { updatedAt, checked: fc.boolean() }),
  })
  .map(parts => mendReferences(dataWith(parts)));

test("export then Replace restores any state exactly", () => {
  fc.assert(
    fc.property(phone, phone, (old, other) => {
      expect(
        replaceData(other, readWholeFile(writeExportFile(old, THEN)).data),
      ).toEqual(old);
    }),
  );
});

test("Merge loses nothing from either side, and again changes nothing", () => {
  fc.assert(
    fc.property(phone, phone, (device, file) => {
      const merged = mergeData(device, file);
      for (const name of ["places", "trips", "tripStops", "packingItems"]) {
        const ids = list => new Set(list.map(({ id }) => id));
        expect(ids(merged[name])).toEqual(
          ids([...device[name], ...file[name]]),
        );
      }
      expect(mergeData(merged, file)).toEqual(merged);
    }),
  );
});

test("the newer trip decides the plan, and the other's stops go to its backup list", () => {
  const [first, second] = stops;
  const device = dataWith({ places, trips, tripStops: [first, second] });
  const newer = { ...trips[0], updatedAt: "2026-12-01T00:00:00.000Z" };
  const moved = { ...second, dayIndex: 2, position: 0 };
  const file = dataWith({ places, trips: [newer], tripStops: [moved] });
  expect(mergeData(device, file).tripStops).toEqual([
    { ...first, dayIndex: null, position: 0 },
    moved,
  ]);
});

test("a large file is checked in steps, which say how far it is", () => {
  const places = manyPlaces(2_500);
  const steps = [];
  const { data } = readWholeFile(
    writeExportFile(dataWith({ places }), THEN),
    step => void steps.push(step),
  );
  expect(steps).toEqual([0.4, 0.8]);
  expect(data.places).toEqual(places);
});

test("a trip past the limit of stops is refused before any preview", () => {
  const [trip, places] = [aTrip(), manyPlaces(1)];
  const read = count =>
    readWholeFile(
      writeExportFile(
        dataWith({
          places,
          trips: [trip],
          tripStops: stopsAt(trip, 0, Array(count).fill(places[0])),
        }),
        THEN,
      ),
    );
  expect(read(2_000).ok).toBe(true);
  expect(read(2_001).reason).toContain(
    'The trip "A trip" has over 2,000 stops',
  );
});

test("every field of format 2 survives an export, and a null means none", () => {
  const editedAt = { note: THEN };
  const week = [
    [],
    [
      ["09:00", "12:00"],
      ["18:00", "02:00"],
    ],
    [["00:00", "24:00"]],
    [],
    [],
    [],
    [],
  ];
  const place = {
    ...places[0],
    otherNames: ["金閣寺"],
    lists: ["Want to go"],
    stayMinutes: 45,
    hours: week,
    editedAt,
  };
  const trip = aTrip({
    dayCount: 2,
    longLegMode: "transit",
    note: "Bring cash",
    days: [{}, { title: "East", note: "Early", startTime: "07:30" }],
    returnLeg: { fromPlaceId: place.id, mode: "transit" },
  });
  const arrivalLeg = {
    fromPlaceId: place.id,
    minutes: 140,
    label: "Nozomi 21",
    departureTime: "09:30",
  };
  const data = dataWith({
    places: [place],
    trips: [trip],
    tripStops: [
      {
        ...stopsAt(trip, 0, [place])[0],
        arrivalLeg,
        bookedTime: "14:00",
        note: "Gate B",
        doneAt: THEN,
        editedAt,
      },
    ],
    keptLinks: [
      {
        id: stops[0].id,
        text: "Owariya",
        name: "Owariya",
        note: "Soba",
        lists: ["Food"],
        createdAt: THEN,
      },
    ],
    settings: {
      ...EMPTY_DATA.settings,
      dayStartTime: "08:00",
      longLegMode: "transit",
    },
  });
  const text = writeExportFile(data, THEN);
  expect(readWholeFile(text).data).toEqual(data);
  expect(readWholeFile(text.replace("[{},", '[{"title":null},')).data).toEqual(
    data,
  );
});
