import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { loadedForm, storedForm } from "../../../test/memoryStorage";
import { readWholeFile } from "../../../test/readWholeFile";
import {
  aPlace,
  aTrip,
  dataWith,
  manyPlaces,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { writeSetAsideFile } from "./exportFile";

const places = manyPlaces(300);
const trip = aTrip();
const data = dataWith({
  places,
  trips: [trip],
  tripStops: stopsAt(trip, 0, places.slice(0, 3)),
});
const readStored = values =>
  readWholeFile(JSON.stringify(Object.fromEntries(values)));

test("the stored data of a newer format imports, without the fields that are not known", async () => {
  const values = [...(await storedForm(data))].map(([key, text]) => [
    key,
    text
      .replace('"formatVersion":2', '"formatVersion":7')
      .replaceAll('"lat":', '"mood":"calm","lat":'),
  ]);
  expect(readStored(values)).toEqual({ ok: true, data, unreadableCount: 0 });
});

test("the stored data of format 1 imports as its export does", () => {
  const read = name =>
    readWholeFile(readFileSync(`client/test/fixtures/format1/${name}.json`));
  expect(read("store").data).toEqual(read("export").data);
});

test("a page that could not be read, or is cut short, costs only its own records", async () => {
  const values = await storedForm(data);
  const pages = [...values.keys()].filter(key =>
    key.startsWith("savedPlaces.places."),
  );
  const lost = JSON.parse(values.get(pages[1])).records.length;
  values.set(pages[1], null).set(pages[2], values.get(pages[2]).slice(0, -40));
  values.set("savedPlaces.places", '{"formatVersion":2,"rec');
  const { data: read } = readStored(values);
  expect(read.places).toHaveLength(300 - lost - 1);
  expect(read.tripStops).toEqual(data.tripStops);
});

test("set-aside records import for all that is readable in them", async () => {
  const oddField = aPlace({
    name: "Odd date",
    visitedAt: "last spring",
    note: "Kept",
  });
  const noPosition = aPlace({ name: "Lost pin", lat: 123, note: "Also kept" });
  const loaded = await loadedForm(
    await storedForm(
      dataWith({
        places: [places[0], oddField, noPosition],
        trips: [trip],
        tripStops: stopsAt(trip, 0, [places[0], oddField]),
      }),
    ),
  );
  expect(loaded.places).toEqual([places[0]]);
  const repaired = { ...oddField, visitedAt: undefined };
  const waiting = [{ name: "Lost pin", note: "Also kept" }];

  const whole = readWholeFile(writeSetAsideFile(loaded, THEN));
  expect(whole.data.places).toEqual([places[0], repaired]);
  expect(whole.data.tripStops).toHaveLength(2);
  expect(whole).toMatchObject({
    unreadableCount: 2,
    data: { keptLinks: waiting },
  });

  // Format 1 saved the set-aside texts alone.
  const alone = readWholeFile(JSON.stringify({ setAside: loaded.setAside }));
  expect(alone.data.places).toEqual([repaired]);
  expect(alone).toMatchObject({
    unreadableCount: 3,
    data: { keptLinks: waiting },
  });
});

test("a file with nothing readable is refused", () => {
  expect(readStored([["savedPlaces.places", "?"]]).reason).toContain(
    "No place, trip or template",
  );
});
