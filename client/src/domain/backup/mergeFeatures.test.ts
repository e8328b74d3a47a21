import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { admitChange } from "@/domain/data/admitChange";
import { indexById } from "@/domain/data/grouping";
import { replayEdits } from "@/domain/data/replay";
import { isOnList, listsOf, removeList, setOnList } from "@/domain/lists/lists";
import { editPlaces, setFavorite } from "@/domain/places/changes";
import { planTrip } from "@/domain/schedule/plan";
import {
  editDay,
  reorderDays,
  withDayAdded,
  withDayMoved,
  withDayRemoved,
  withDaysSwapped,
} from "@/domain/trips/dayChanges";
import { addStops, setStopDone } from "@/domain/trips/stopChanges";
import {
  aPlace,
  aTrip,
  dataWith,
  nextId,
  stopsAt,
  THEN,
} from "../../../test/sampleData";
import { mergeData } from "./merge";
import { previewImport } from "./preview";

let minutes = 0;
const edit = (data, ...changes) =>
  changes.reduce((before, change) => {
    const now = new Date(Date.UTC(2027, 0, 1, 0, ++minutes)).toISOString();
    const admitted = admitChange(
      before,
      change(before, { now, newId: nextId }),
      now,
    );
    expect(admitted.reason).toBeUndefined();
    return admitted.data;
  }, data);

/** What each phone holds after merging the other's file, once and then again. */
const onBothPhones = (a, b) =>
  [
    [a, b],
    [b, a],
  ].flatMap(([device, file]) => {
    const merged = mergeData(device, file);
    return [merged, mergeData(merged, file)];
  });

const towns = ["Kyoto", "Nara", "Osaka"];
const places = towns.map((name, at) => aPlace({ name, lat: 35 + at / 10 }));
const trip = aTrip({ dayCount: 3, days: towns.map(title => ({ title })) });
const stops = places.flatMap((place, day) => stopsAt(trip, day, [place]));
const shared = dataWith({ places, trips: [trip], tripStops: stops });

const planOf = data =>
  planTrip(data.trips[0], data.tripStops, indexById(data.places));
const reorder =
  (order, ...args) =>
  (data, context) =>
    reorderDays(planOf(data), order(data.trips[0].dayCount, ...args))(
      data,
      context,
    );
const daysOf = data =>
  planOf(data).days.map(({ stops, dayIndex }) => {
    const { title, note } = data.trips[0].days?.[dayIndex] ?? {};
    return [title, note, ...stops.map(({ place }) => place.name)]
      .filter(Boolean)
      .join(" ");
  });

describe("moved days", () => {
  test("take along a note and a tick from the other phone", () => {
    const a = edit(
      shared,
      editDay(trip.id, 1, { note: "deer" }),
      setStopDone(stops[1], true),
    );
    const b = edit(shared, reorder(withDaysSwapped, 0, 1));
    for (const merged of onBothPhones(a, b)) {
      expect(daysOf(merged)).toEqual([
        "Nara deer Nara",
        "Kyoto Kyoto",
        "Osaka Osaka",
      ]);
      expect(planOf(merged).days[0].stops[0].stop.doneAt).toBeDefined();
    }
    expect(previewImport(a, mergeData(a, b))).toMatchObject({
      replacedTexts: [],
      replannedTrips: [trip.name],
    });
  });

  test("go back with their titles when the other phone's plan is newer", () => {
    const a = edit(
      shared,
      reorder(withDayAdded, 0),
      editDay(trip.id, 0, { title: "Arrive" }),
    );
    const b = edit(shared, addStops(trip.id, null, [places[0].id]));
    for (const merged of onBothPhones(a, b))
      expect(daysOf(merged)).toEqual([
        "Kyoto Kyoto",
        "Nara Nara",
        "Osaka Osaka",
        "Arrive",
      ]);
  });

  test("hold once a stop that both phones added", () => {
    const add = addStops(trip.id, 0, [places[2].id]);
    const a = edit(shared, add);
    const b = edit(shared, add, reorder(withDaysSwapped, 0, 1));
    for (const merged of onBothPhones(a, b)) {
      expect(daysOf(merged)[1]).toBe("Kyoto Kyoto Osaka");
      expect(planOf(merged).backup).toEqual([]);
    }
  });

  test("keep a later note when the move is undone", () => {
    const moved = edit(shared, reorder(withDayMoved, 2, 0));
    const noted = edit(moved, editDay(trip.id, 0, { note: "eat" }));
    expect(
      daysOf(edit(noted, data => replayEdits(moved, shared, data))),
    ).toEqual(["Kyoto Kyoto", "Nara Nara", "Osaka eat Osaka"]);
  });

  test("never put one day's title over another's stops", () => {
    const orders = [
      withDaysSwapped,
      withDayMoved,
      withDayAdded,
      withDayRemoved,
    ];
    const step = fc.tuple(
      fc.nat(1),
      fc.constantFrom(...orders),
      fc.nat(9),
      fc.nat(9),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 6 }), steps => {
        const phones = [shared, shared];
        for (const [phone, order, from, to] of steps) {
          const { dayCount } = phones[phone].trips[0];
          if (dayCount > 1)
            phones[phone] = edit(
              phones[phone],
              reorder(order, from % dayCount, to % dayCount),
            );
        }
        const [first, ...others] = onBothPhones(...phones).map(daysOf);
        for (const other of others) expect(other).toEqual(first);
        for (const day of first) expect(day).toMatch(/^(\w*)( \1)?$/);
      }),
    );
  });
});

describe("imported places", () => {
  const waiting = fields => ({
    id: nextId(),
    createdAt: THEN,
    updatedAt: THEN,
    ...fields,
  });
  const link = "https://maps.google.com/?cid=77";

  test.each([
    ["its link", { text: link }, () => ({ sourceUrl: link, name: "Renamed" })],
    ["its name and list", { text: "Moss" }, () => ({ address: "1 Lane" })],
    ["its address", { text: "1 Lane" }, () => ({ address: "1 Lane" })],
    ["a match", { text: "1 Lane" }, ({ id }) => ({ id })],
  ])(
    "one pinned on one phone stops waiting on both, by %s",
    (_, fields, pin) => {
      const kept = waiting({
        name: "Moss",
        note: "Go early",
        lists: ["Tea", "May"],
        ...fields,
      });
      const other = waiting({
        name: "Moss",
        text: "2 Other Street",
        lists: ["Tea"],
      });
      const a = dataWith({ keptLinks: [other, kept] });
      const b = dataWith({
        places: [aPlace({ name: "Moss", lists: ["Tea"], ...pin(kept) })],
      });
      for (const merged of onBothPhones(a, b)) {
        expect(merged.keptLinks).toEqual([other]);
        expect(merged.places).toMatchObject([
          { note: "Go early", lists: ["Tea", "May"] },
        ]);
      }
    },
  );

  test("a pin matched on one phone reaches the other, but not one set by hand", () => {
    const guess = aPlace({ isPinApproximate: true });
    const { isPinApproximate, ...exact } = {
      ...guess,
      lat: 35.02,
      city: "Kyoto",
    };
    const [a, b] = [guess, exact].map(place => dataWith({ places: [place] }));
    for (const device of [a, edit(a, setFavorite(guess.id, true))])
      for (const { places } of onBothPhones(device, b)) {
        expect(places).toMatchObject([
          { lat: 35.02, city: "Kyoto", isFavorite: device !== a },
        ]);
        expect(places[0].isPinApproximate).toBeUndefined();
      }
    const byHand = edit(
      a,
      editPlaces([guess.id], { lat: 36, isPinApproximate: undefined }),
    );
    for (const { places } of onBothPhones(byHand, b))
      expect(places[0].lat).toBe(36);
  });
});

test("a list spelled two ways is one list", () => {
  const a = edit(shared, setOnList([places[0].id], "Food", true));
  const b = edit(shared, setOnList([places[1].id], "food", true));
  const merged = mergeData(a, b);
  expect(listsOf(merged.places)).toEqual([{ name: "Food", count: 2 }]);
  expect(merged.places.filter(isOnList("Food"))).toHaveLength(2);
  expect(listsOf(edit(merged, removeList("Food")).places)).toEqual([]);
});
