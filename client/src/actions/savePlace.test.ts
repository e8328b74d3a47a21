import { findByName } from "@saved-places/common/gazetteer";
import { expect, test } from "vitest";
import { editPlaces } from "@/domain/places/changes";
import { unmatchedIdsAtom } from "@/store/importing";
import { actionContext } from "../../test/actionContext";
import { aPlace, nextId } from "../../test/sampleData";
import { fillLocalities } from "./fillLocalities";
import { keepExistingPlace } from "./keepExistingPlace";
import { savePlace } from "./savePlace";
import { saveResults } from "./saveResults";

const pin = { lat: 35, lng: 135.76 };
const save = (context, form, more = {}) =>
  savePlace(context, { placeId: form.saved?.id ?? nextId(), form, ...more });

test("a place saved before its look-up has come still gets its city", async () => {
  const context = await actionContext();
  await save(context, { typed: { name: " Tea " }, pin });
  expect(context.readData().places).toMatchObject([
    { name: "Tea", city: "Kyoto", countryCode: "JP" },
  ]);
});

test("with no name or no pin, nothing is saved", async () => {
  const context = await actionContext();
  for (const form of [{ typed: {}, pin }, { typed: { name: "Tea" } }])
    expect(await save(context, form)).toEqual({ type: "invalid" });
  expect(context.readData().places).toEqual([]);
});

test("a duplicate is saved only when the user says so, and asked about once", async () => {
  const twin = aPlace({ name: "Tea" });
  const context = await actionContext({ places: [twin] });
  const form = { typed: { name: "tea" }, pin };
  expect(await save(context, form)).toMatchObject({ type: "duplicate", twin });
  await save(context, form, { allowsDuplicate: true });
  const [, saved] = context.readData().places;
  expect((await save(context, { saved, typed: { note: "Hi" } })).type).toBe(
    "saved",
  );
});

test("a sight under a friend's name for it is a duplicate too", async () => {
  const twin = aPlace({ name: "Gwangjang Market", ...pin });
  const context = await actionContext({ places: [twin] });
  const result = { name: twin.name, point: pin, otherNames: [] };
  const form = { typed: {}, link: { name: "Gwangjang mkt" }, result };
  expect(await save(context, form)).toMatchObject({ type: "duplicate", twin });
});

test("a share saved with a guessed pin is looked up later", async () => {
  const context = await actionContext();
  const link = { name: "Tea", point: pin, isPinApproximate: true };
  await save(context, { typed: {}, link });
  expect(context.atoms.get(unmatchedIdsAtom)).toEqual([
    context.readData().places[0].id,
  ]);
});

test("an edit writes only what the user changed in the form", async () => {
  const saved = aPlace({ address: " Old St ", stayMinutes: 30 });
  const context = await actionContext({ places: [saved] });
  context.commit(editPlaces([saved.id], { name: "Renamed", lists: ["Tea"] }));
  await save(context, { saved, typed: { note: "Go early" } });
  const [{ editedAt, updatedAt, ...place }] = context.readData().places;
  expect({ ...place, updatedAt: saved.updatedAt }).toEqual({
    ...saved,
    name: "Renamed",
    lists: ["Tea"],
    note: "Go early",
  });
});

test("Open existing adds the note just typed, once", async () => {
  const twin = aPlace({ note: "Old" });
  const context = await actionContext({ places: [twin] });
  const keep = note => keepExistingPlace(context, twin.id, { typed: { note } });
  keep("New");
  keep("New");
  expect(keep("x".repeat(2_000)).ok).toBe(false);
  expect(context.readData().places[0].note).toBe("Old\n\nNew");
});

test("ticked sights are saved with their stays, and none twice", async () => {
  const [temple] = await findByName("Kinkaku-ji");
  const [market] = await findByName("Nishiki Market");
  const saved = aPlace({
    name: "kinkakuji",
    lat: temple.lat + 0.001,
    lng: temple.lng,
  });
  const context = await actionContext({ places: [saved] });
  const { placeIds } = saveResults(context, [{ hit: temple }, { hit: market }]);
  expect(context.readData().places).toMatchObject([
    { id: placeIds[0] },
    { id: placeIds[1], city: "Kyoto", stayMinutes: market.stayMinutes },
  ]);
});

test("a place gets the city that it lacks, unless the user emptied it", async () => {
  const lacking = aPlace();
  const context = await actionContext({ places: [lacking] });
  await save(context, { typed: { name: "Tea", city: "" }, pin });
  await fillLocalities(context);
  const [filled, emptied] = context.readData().places;
  expect(filled).toEqual({ ...lacking, city: "Kyoto", countryCode: "JP" });
  expect(emptied.city).toBeUndefined();
});
