import { afterEach, describe, expect, test, vi } from "vitest";
import { writeExportFile } from "@/domain/backup/exportFile";
import { mendReferences } from "@/domain/data/references";
import { NewerFormatError } from "@/domain/data/storedValue";
import { setFavorite, setVisited } from "@/domain/places/changes";
import { addStops } from "@/domain/trips/stopChanges";
import { androidStorage, launch } from "../../test/androidStorage";
import { loadedForm, storedForm } from "../../test/memoryStorage";
import {
  aTrip,
  dataWith,
  manyPlaces,
  stopsAt,
  THEN,
} from "../../test/sampleData";

const PLACES_KEY = "savedPlaces.places";
const places = manyPlaces(3);
const trip = aTrip();
const small = dataWith({
  places,
  trips: [trip],
  tripStops: stopsAt(trip, 0, places),
});
const diskWith = async data => androidStorage(await storedForm(data));
const setAsideText = data => data.setAside.map(part => part.text).join("");
const remove = id => data =>
  mendReferences({
    ...data,
    places: data.places.filter(place => place.id !== id),
  });

afterEach(() => vi.useRealTimers());

describe("damage", () => {
  test("a cut-short value is set aside with its bytes, and whole records load", async () => {
    const disk = await diskWith(small);
    const cut = disk.values.get(PLACES_KEY).slice(0, -40);
    disk.values.set(PLACES_KEY, cut);
    const untouched = new Map(disk.values);

    const app = await launch(disk.storage);
    await app.flush();
    expect(disk.values).toEqual(untouched);
    expect(app.data.places).toEqual(places.slice(0, 2));

    app.commit(setFavorite(places[0].id, true));
    await app.flush();
    const restarted = await loadedForm(disk.values);
    expect(setAsideText(restarted)).toContain(cut);
    expect(setAsideText(restarted)).toContain(small.tripStops[2].id);
    expect(restarted.setAside).toHaveLength(2);
  });

  test("a cut-short list of pages loses no place", async () => {
    const many = manyPlaces(500);
    const disk = await diskWith(dataWith({ places: many }));
    disk.values.set(PLACES_KEY, disk.values.get(PLACES_KEY).slice(0, 50));
    const app = await launch(disk.storage);
    app.commit(setFavorite(many[0].id, true));
    await app.flush();
    expect((await loadedForm(disk.values)).places).toHaveLength(500);
  });

  test("one invalid record is set aside, and the rest load", async () => {
    const bad = { ...places[1], lat: 123 };
    const disk = await diskWith(
      dataWith({ places: [places[0], bad, places[2]] }),
    );
    const { data } = await launch(disk.storage);
    expect(data.places).toEqual([places[0], places[2]]);
    expect(data.setAside).toMatchObject([
      { text: JSON.stringify(bad), problem: expect.stringContaining("lat") },
    ]);
  });

  test("a newer format or a failing read opens nothing and writes nothing", async () => {
    const disk = await diskWith(small);
    disk.afterWrite = vi.fn();
    const getItem = () => Promise.reject(new Error("I/O error"));
    await expect(launch({ ...disk.storage, getItem })).rejects.toThrow("I/O");
    disk.values.set(PLACES_KEY, '{"formatVersion":3,"rows":{}}');
    await expect(launch(disk.storage)).rejects.toThrow(NewerFormatError);
    expect(disk.afterWrite).not.toHaveBeenCalled();
  });
});

describe("limits", () => {
  test("a full disk keeps the old data, is reported, and is retried", async () => {
    vi.useFakeTimers();
    const disk = await diskWith(small);
    const app = await launch(disk.storage);
    disk.totalBytes = 60_000;
    app.commit(() => dataWith({ places: manyPlaces(500) }));
    await vi.advanceTimersByTimeAsync(0);
    expect(app.failure.error.message).toContain("full");
    expect(await loadedForm(disk.values)).toEqual(small);

    disk.totalBytes = 1e6;
    await vi.advanceTimersByTimeAsync(1_000);
    expect(app.failure).toBeUndefined();
    expect((await loadedForm(disk.values)).places).toHaveLength(500);
  });

  test("a change past a limit is refused and changes nothing", async () => {
    const app = await launch((await diskWith(small)).storage);
    const ids = Array(1_998).fill(places[0].id);
    expect(app.commit(addStops(trip.id, null, ids)).reason).toContain(
      "2,000 stops",
    );
    expect(app.data).toEqual(small);
  });

  test("50 MB is counted in bytes", async () => {
    const app = await launch(androidStorage().storage);
    const note = "寺".repeat(2_000);
    const heavy = manyPlaces(8_200).map(place => ({ ...place, note }));
    expect(app.commit(() => dataWith({ places: heavy })).reason).toContain(
      "50 MB",
    );
  });
});

describe("undo", () => {
  test("a deleted place and its stop return where they were, and later edits stay", async () => {
    const app = await launch((await diskWith(small)).storage);
    const deletion = app.commit(remove(places[1].id));
    app.commit(setVisited([places[0].id], true));
    deletion.undo();
    expect(app.data.places.map(({ id }) => id)).toEqual(
      places.map(({ id }) => id),
    );
    expect(app.data.tripStops).toEqual(small.tripStops);
    expect(app.data.places[0].visitedAt).toBeDefined();
  });

  test("edits and undos raise updatedAt, even if the clock went back", async () => {
    vi.useFakeTimers({ now: new Date("2020-01-01") });
    const app = await launch((await diskWith(small)).storage);
    app.commit(setFavorite(places[0].id, !places[0].isFavorite)).undo();
    expect(app.data.places[0]).toEqual({
      ...places[0],
      updatedAt: "2026-11-02T09:00:00.002Z",
      editedAt: { isFavorite: "2026-11-02T09:00:00.002Z" },
    });
  });
});

test("a tab that missed another's write keeps both their edits", async () => {
  const disk = await diskWith(small);
  const sharing = {
    transact: work => work(disk.storage),
    onOutsideWrite: () => () => {},
  };
  const first = await launch(disk.storage, { sharing });
  const second = await launch(disk.storage, { sharing });
  first.commit(setVisited([places[0].id], true));
  first.commit(remove(places[2].id));
  await first.flush();
  second.commit(setFavorite(places[0].id, !places[0].isFavorite));
  await second.flush();
  expect((await loadedForm(disk.values)).places).toMatchObject([
    { visitedAt: expect.any(String), isFavorite: !places[0].isFavorite },
    places[1],
  ]);
});

test("an export holds no account, and never turns diagnostics on", () => {
  const settings = {
    ...small.settings,
    userId: "u-1",
    displayName: "Ada",
    diagnosticsOn: true,
  };
  expect(
    JSON.parse(writeExportFile({ ...small, settings }, THEN)).settings,
  ).toEqual([
    { defaultMode: "walk", dailyLimitHours: 10, diagnosticsOn: false },
  ]);
});

describe("the write path", () => {
  const patch = (list, fields) => data => ({
    ...data,
    [list]: data[list].map((record, at) =>
      at === 0 ? { ...record, ...fields } : record,
    ),
  });

  test.each([
    [
      patch("places", { lat: Number.NaN }),
      'the place "Old Market 1" has a latitude',
    ],
    [
      patch("places", { note: "x".repeat(2_001) }),
      "a note of over 2,000 characters",
    ],
    [
      patch("trips", { startDate: "2027-02-30" }),
      "a start date that can't be read",
    ],
    [patch("tripStops", { bookedTime: "25:00" }), "a booked time"],
    [
      data => ({ ...data, places: [...data.places, { ...places[0] }] }),
      "already there",
    ],
    [
      data => ({ ...data, settings: { ...data.settings, dailyLimitHours: 1 } }),
      "hour limit",
    ],
  ])(
    "refuses what the next start would set aside (%#)",
    async (change, reason) => {
      const app = await launch((await diskWith(small)).storage);
      expect(app.commit(change).reason).toContain(reason);
      expect(app.data).toEqual(small);
    },
  );

  test("a category that is gone, or a stop at a place that is, never reaches storage", async () => {
    const disk = await diskWith(small);
    const app = await launch(disk.storage);
    app.commit(patch("places", { categoryId: trip.id }));
    app.commit(addStops(trip.id, 0, [trip.id]));
    await app.flush();
    expect(await loadedForm(disk.values)).toMatchObject({
      tripStops: small.tripStops,
      setAside: [],
    });
  });

  test("a value that the app fills in, or an edit that changes nothing, raises no time", async () => {
    const app = await launch((await diskWith(small)).storage);
    app.commit(patch("places", { city: "Santos" }), { keepsTimestamps: true });
    app.commit(patch("places", { name: places[0].name }));
    expect(app.data.places[0]).toEqual({ ...places[0], city: "Santos" });
  });

  test("a change in steps shows whole or not at all, and keeps an edit made meanwhile", async () => {
    const app = await launch((await diskWith(small)).storage);
    const add = place => data => ({ ...data, places: [...data.places, place] });
    const [first, second] = manyPlaces(2);
    const refused = await app.commitInSteps(
      [add(first), add({ ...second, lat: 99 })],
      {},
    );
    expect([refused.ok, app.data]).toEqual([false, small]);

    const result = await app.commitInSteps([add(first), add(second)], {
      async pause(share) {
        expect(app.data.places).toHaveLength(3);
        if (share > 0) app.commit(patch("places", { note: "Meanwhile" }));
      },
    });
    expect(app.data.places).toMatchObject([
      { note: "Meanwhile" },
      {},
      {},
      first,
      second,
    ]);
    result.undo();
    expect(app.data.places).toMatchObject([{ note: "Meanwhile" }, {}, {}]);
  });

  test("a transaction that fails at its end is tried again in full", async () => {
    const disk = await diskWith(small);
    let isFull = false;
    async function transact(work) {
      const copy = androidStorage(new Map(disk.values));
      const result = await work(copy.storage);
      if (isFull) throw new Error("QuotaExceededError");
      disk.values = copy.values;
      return result;
    }
    const app = await launch(disk.storage, {
      sharing: { transact, onOutsideWrite: () => () => {} },
    });
    isFull = true;
    app.commit(patch("places", { note: "Kept" }));
    expect(await app.flush()).toBe(false);
    isFull = false;
    expect(await app.flush()).toBe(true);
    expect((await loadedForm(disk.values)).places[0].note).toBe("Kept");
  });
});
