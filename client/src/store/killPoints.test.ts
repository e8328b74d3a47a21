import { expect, test } from "vitest";
import { mendReferences } from "@/domain/data/references";
import { addPlace, setFavorite } from "@/domain/places/changes";
import { addStops } from "@/domain/trips/stopChanges";
import { androidStorage, launch } from "../../test/androidStorage";
import { loadedForm } from "../../test/memoryStorage";
import {
  aTrip,
  dataWith,
  manyPlaces,
  nextId,
  seededRandom,
  stopsAt,
} from "../../test/sampleData";

const random = seededRandom(7);
const below = limit => Math.floor(random() * limit);

function collection(count) {
  const places = manyPlaces(count, below(1e6));
  const trip = aTrip();
  const tripStops = stopsAt(trip, 0, places.slice(0, below(200)));
  return dataWith({ places, trips: [trip], tripStops });
}

function randomChange({ places, trips }) {
  const place = places[below(places.length)];
  const replace = () => collection(1 + below(350));
  if (!place) return replace;
  const changes = [
    setFavorite(place.id, !place.isFavorite),
    addPlace(nextId(), {
      name: "新しい",
      lat: 0,
      lng: 0,
      categoryId: place.categoryId,
    }),
    addStops(trips[0].id, null, [place.id]),
    data =>
      mendReferences({
        ...data,
        places: data.places.filter(() => random() > 0.05),
      }),
    replace,
  ];
  return changes[below(changes.length)];
}

/** Key order and absent fields do not count. */
const fingerprint = data =>
  Object.keys(data)
    .sort()
    .flatMap(name => data[name])
    .map(record => JSON.stringify(record, Object.keys(record).sort()))
    .join();

test("killed after any single write, a restart has the old state or the new", async () => {
  let values = new Map();
  let killPoints = 0;
  const outcomes = new Set();
  while (killPoints < 1_200) {
    const disk = androidStorage(values);
    const app = await launch(disk.storage);
    const snapshots = [];
    disk.afterWrite = () => snapshots.push(new Map(values));

    const before = fingerprint(app.data);
    app.commit(randomChange(app.data));
    expect(await app.flush()).toBe(true);
    const after = fingerprint(app.data);
    expect(fingerprint(await loadedForm(values)) === after).toBe(true);

    for (const snapshot of snapshots) {
      const restarted = fingerprint(await loadedForm(snapshot));
      expect(restarted === before || restarted === after).toBe(true);
      outcomes.add(restarted === after);
    }
    killPoints += snapshots.length;
    // The next launch goes on from a kill, leftovers and all.
    values = snapshots[below(snapshots.length)] ?? values;
  }
  expect(outcomes.size).toBe(2);
});

test("25,000 places fit Android's limits, and leave no keys behind", async () => {
  const disk = androidStorage();
  const app = await launch(disk.storage);
  app.commit(() => dataWith({ places: manyPlaces(25_000) }));
  await app.flush();
  expect((await launch(disk.storage)).data.places).toHaveLength(25_000);

  const [{ id, ...fields }] = manyPlaces(1);
  expect(app.commit(addPlace(id, fields))).toEqual({
    ok: false,
    reason: "You can keep up to 25,000 places.",
  });

  app.commit(() => dataWith({}));
  await app.flush();
  expect(
    [...disk.values.keys()].filter(key => key.includes("places.")),
  ).toEqual([]);
});
