import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { nameCategory } from "@/domain/categories/changes";
import { admitChange } from "@/domain/data/admitChange";
import { LIST_NAMES } from "@/domain/data/data";
import { splitRecord } from "@/domain/data/recordParts";
import {
  addPackingItems,
  createTemplate,
  editTemplate,
  setPacked,
} from "@/domain/packing/changes";
import {
  addPlace,
  editPlaces,
  setFavorite,
  setVisited,
} from "@/domain/places/changes";
import { editTrip } from "@/domain/trips/changes";
import {
  addStops,
  editStop,
  moveStops,
  removeStop,
} from "@/domain/trips/stopChanges";
import { readWholeFile } from "../../../test/readWholeFile";
import {
  aPlace,
  aTrip,
  dataWith,
  nextId,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { writeExportFile } from "./exportFile";
import { mergeData, planMerge } from "./merge";
import { previewImport } from "./preview";

const places = ["Kinkaku-ji", "Ryōan-ji", "Tō-ji"].map((name, at) =>
  aPlace({ name, lat: 35 + at / 100 }),
);
const [temple] = places;
const trip = aTrip({ name: "Kyoto", dayCount: 3 });
const stops = stopsAt(trip, 0, places.slice(0, 2));
const template = {
  id: nextId(),
  name: "City",
  items: ["Hat", "Map"],
  updatedAt: THEN,
};
const shared = dataWith({
  places,
  trips: [trip],
  tripStops: stops,
  packingTemplates: [template],
});
const cafe = {
  name: "Café Bibliotic",
  lat: 35.2,
  lng: 135.7,
  categoryId: BUILT_IN.other.id,
};

let minutes = 0;
const tick = () => new Date(Date.UTC(2027, 0, 1, 0, ++minutes)).toISOString();
/** Makes each change through the write path, a minute after the last on either phone. */
const edit = (data, ...changes) =>
  changes.reduce((before, change) => {
    const now = tick();
    const admitted = admitChange(
      before,
      change(before, { now, newId: nextId }),
      now,
    );
    if (!admitted.ok) throw new Error(admitted.reason);
    return admitted.data;
  }, data);
const merge = (device, other) =>
  mergeData(device, readWholeFile(writeExportFile(other, THEN)).data);

const partsById = data =>
  Object.fromEntries(
    LIST_NAMES.flatMap(name => data[name]).map(record => [
      record.id,
      Object.fromEntries(splitRecord(record)),
    ]),
  );

/** Merges both ways, and checks what must hold of any two phones. */
function mergeBoth(a, b) {
  const [onA, onB] = [merge(a, b), merge(b, a)];
  expect(partsById(onA)).toEqual(partsById(onB));
  expect(merge(onA, b)).toEqual(onA);
  expect(partsById(merge(b, onA))).toEqual(partsById(onA));
  expect(admitChange(a, onA).ok).toBe(true);
  return onA;
}
const setItems = (...items) => editTemplate(template.id, { items });
const previewOf = (a, b) => {
  const { before, after } = planMerge(a, b);
  return previewImport(before, after);
};

describe("edits to one record", () => {
  test("a star on one phone does not erase a note from the other", () => {
    const a = edit(shared, editPlaces([temple.id], { note: "Go early" }));
    const b = edit(shared, setFavorite(temple.id, true));
    expect(mergeBoth(a, b).places[0]).toMatchObject({
      note: "Go early",
      isFavorite: true,
    });
    expect(previewOf(b, a).summary).toEqual([
      "Changes 1 place: Kinkaku-ji (note).",
    ]);
  });

  test("a note from before stamps survives a later star, on either phone", () => {
    const noted = {
      ...temple,
      note: "Go early",
      updatedAt: "2026-12-01T00:00:00.000Z",
    };
    const old = { ...shared, places: [noted, ...places.slice(1)] };
    const star = setFavorite(temple.id, true);
    for (const merged of [
      mergeBoth(old, edit(shared, star)),
      mergeBoth(edit(old, star), shared),
    ])
      expect(merged.places[0]).toMatchObject({
        note: "Go early",
        isFavorite: true,
      });
  });

  test("a renamed trip and new template items survive a later move and other items", () => {
    const a = edit(
      shared,
      editTrip(trip.id, { name: "Kyoto in May" }),
      setItems("Map", "Socks"),
    );
    const b = edit(
      shared,
      moveStops(trip.id, [stops[0].id], 2),
      setItems("Hat", "Map", "Rosé"),
    );
    const merged = mergeBoth(a, b);
    expect(merged.trips[0].name).toBe("Kyoto in May");
    expect(merged.tripStops.map(stop => stop.dayIndex)).toEqual([2, 0]);
    expect(merged.packingTemplates[0].items.sort()).toEqual([
      "Map",
      "Rosé",
      "Socks",
    ]);
  });

  test("a later rename does not undo the other phone's plan", () => {
    const a = edit(shared, moveStops(trip.id, [stops[0].id], 2));
    const b = edit(
      shared,
      editTrip(trip.id, { name: "Later" }),
      editStop(stops[0], { dwellMinutes: 5 }),
    );
    expect(mergeBoth(a, b).tripStops[0]).toMatchObject({
      dayIndex: 2,
      dwellMinutes: 5,
    });
  });

  test("a time beats no time", () => {
    const untimed = {
      ...shared,
      packingTemplates: [{ ...template, name: "Old", updatedAt: undefined }],
    };
    expect(mergeBoth(untimed, shared).packingTemplates[0].name).toBe("City");
    const renamed = edit(untimed, editTemplate(template.id, { name: "New" }));
    expect(mergeBoth(untimed, renamed).packingTemplates[0].name).toBe("New");
  });

  test("a pin is never half from each phone", () => {
    const a = edit(shared, editPlaces([temple.id], { lat: 1 }));
    const b = edit(shared, editPlaces([temple.id], { lng: 2 }));
    expect(mergeBoth(a, b).places[0]).toMatchObject({
      lat: temple.lat,
      lng: 2,
    });
  });

  test("the preview names the text that gives way", () => {
    const a = edit(shared, editPlaces([temple.id], { note: "Go early" }));
    const b = edit(shared, editPlaces([temple.id], { note: "Go late" }));
    expect(previewOf(a, b).replacedTexts).toEqual([
      'Kinkaku-ji: the note "Go early" is replaced by "Go late".',
    ]);
    expect(previewOf(b, a)).toEqual({
      summary: [],
      replacedTexts: [],
      replannedTrips: [],
    });
  });
});

describe("the same thing made on both phones", () => {
  const makeAll = (note, category) => {
    const [placeId, categoryId, templateId] = [nextId(), nextId(), nextId()];
    return edit(
      shared,
      nameCategory(categoryId, category),
      addPlace(placeId, { ...cafe, note, categoryId }),
      addStops(trip.id, 1, [placeId]),
      addPackingItems(trip.id, template.items),
      createTemplate(templateId, "Beach"),
      editTemplate(templateId, { items: ["Towel", note] }),
    );
  };

  test("becomes one, with what either said of it", () => {
    let a = makeAll("Cake", "Bars");
    a = edit(
      a,
      setFavorite(a.places[3].id, true),
      setPacked(a.packingItems[0].id, true),
    );
    const b = makeAll("Books", "bars");
    const merged = mergeBoth(a, b);
    for (const name of LIST_NAMES)
      expect(merged[name]).toHaveLength(a[name].length);
    expect(merged.places[3]).toMatchObject({
      note: "Books\n\nCake",
      isFavorite: true,
      categoryId: merged.categories.at(-1).id,
    });
    expect(merged.tripStops[2]).toMatchObject({
      placeId: merged.places[3].id,
      dayIndex: 1,
    });
    expect(merged.packingItems[0].checked).toBe(true);
    expect(merged.packingTemplates[1].items.sort()).toEqual([
      "Books",
      "Cake",
      "Towel",
    ]);
    expect(previewOf(a, b).summary.join()).not.toContain("Adds");
  });

  test("takes the exact pin over a later approximate one", () => {
    const address = "650 Seimeichō";
    const a = edit(shared, addPlace(nextId(), { ...cafe, address }));
    const b = edit(
      shared,
      addPlace(nextId(), {
        ...cafe,
        address,
        lat: 35.25,
        isPinApproximate: true,
      }),
    );
    const [place, ...others] = mergeBoth(a, b).places.slice(3);
    expect([place.lat, place.isPinApproximate, others]).toEqual([
      cafe.lat,
      undefined,
      [],
    ]);
  });

  test("stays two if the notes are too long to join, or both are from one phone", () => {
    const saved = note => addPlace(nextId(), { ...cafe, note });
    const long = letter => edit(shared, saved(letter.repeat(1_200)));
    expect(mergeBoth(long("a"), long("b")).places).toHaveLength(5);
    expect(
      mergeBoth(edit(shared, saved(), saved()), edit(shared, saved())).places,
    ).toHaveLength(5);
  });
});

const pick = (list, at) => list[at % list.length];
const word = fc.constantFrom("Cake", "cake", "Rosé", "rose", "寺 🍁", "a:b");
const toggled = (list = [], text) =>
  list.some(each => each.toLowerCase() === text.toLowerCase())
    ? list.filter(each => each.toLowerCase() !== text.toLowerCase())
    : [...list, text];
const onStop = (data, at, change) =>
  data.tripStops.length > 0 ? change(pick(data.tripStops, at)) : same => same;
const EDITS = [
  (data, at) =>
    setFavorite(pick(data.places, at).id, !pick(data.places, at).isFavorite),
  (data, at) => setVisited([pick(data.places, at).id], at % 2 === 0),
  (data, at, note) =>
    editPlaces([pick(data.places, at).id], { note: at % 4 ? note : undefined }),
  (data, at, list) =>
    editPlaces([pick(data.places, at).id], {
      lists: toggled(pick(data.places, at).lists, list),
    }),
  (_, at) => editPlaces([temple.id], { lat: at, lng: at }),
  (_, at, note) => addPlace(nextId(), { ...cafe, lat: 40 + (at % 2), note }),
  (_, __, name) => nameCategory(nextId(), name),
  (_, __, name) => editTrip(trip.id, { name }),
  (data, at, title) =>
    editTrip(trip.id, {
      days: [0, 1, 2].map(day =>
        day === at % 3 ? { title } : (data.trips[0].days?.[day] ?? {}),
      ),
    }),
  (data, _, text) => setItems(...toggled(data.packingTemplates[0].items, text)),
  (_, __, text) => addPackingItems(trip.id, [text]),
  (data, at) => setPacked(pick(data.packingItems, at)?.id, true),
  (data, at) =>
    addStops(trip.id, pick([null, 0, 1], at), [pick(data.places, at >> 2).id]),
  (data, at) =>
    onStop(data, at, ({ id }) =>
      moveStops(trip.id, [id], pick([null, 0, 2], at >> 1), 0),
    ),
  (data, at, note) =>
    onStop(data, at, stop =>
      editStop(stop, at % 2 ? { note } : { dwellMinutes: at }),
    ),
  (data, at) => onStop(data, at, removeStop),
];

test("any edits on two copies agree both ways, and keep what only one of them changed", () => {
  const step = fc.tuple(fc.nat(1), fc.constantFrom(...EDITS), fc.nat(23), word);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 16 }), steps => {
      const phones = [shared, shared];
      const touched = [new Set(), new Set()];
      for (const [phone, makeChange, at, text] of steps) {
        const before = partsById(phones[phone]);
        phones[phone] = edit(
          phones[phone],
          makeChange(phones[phone], at, text),
        );
        for (const [id, parts] of Object.entries(partsById(phones[phone])))
          for (const part of Object.keys({ ...parts, ...before[id] }))
            if (
              JSON.stringify(parts[part]) !== JSON.stringify(before[id]?.[part])
            )
              touched[phone].add(`${id}/${part}`);
      }
      const merged = partsById(mergeBoth(...phones));
      const original = partsById(shared);
      for (const phone of [0, 1]) {
        const own = partsById(phones[phone]);
        for (const key of touched[phone]) {
          const [id, part] = key.split("/");
          const isPlan = part === "dayIndex" || part === "position";
          if (
            original[id] &&
            own[id] &&
            !isPlan &&
            !touched[1 - phone].has(key)
          )
            expect(merged[id][part], key).toEqual(own[id][part]);
        }
        const notes = Object.values(merged)
          .map(parts => parts.note)
          .join();
        for (const { note = "" } of phones[phone].places.slice(places.length))
          expect(notes).toContain(note);
      }
    }),
    { numRuns: 300 },
  );
});
