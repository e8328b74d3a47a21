import { localityAt } from "@saved-places/common/gazetteer";
import { distanceMeters } from "@saved-places/common/geo";
import fc from "fast-check";
import { expect, test } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { placeUrl } from "@/domain/map/mapLinks";
import { readBox } from "@/domain/places/boxText";
import { aPlace } from "../../../../test/sampleData";
import { checkDraft } from "./draft";
import { findingOfHit, findingOfWords, isSamePoint } from "./finding";
import { EMPTY_FORM, reduceForm } from "./reducer";
import { draftOf, lostAddressOf, pointToLocate } from "./values";

const WEEK = Array(7).fill([["09:00", "17:00"]]);
const LOUVRE = {
  name: "Louvre",
  otherNames: ["Musée du Louvre"],
  address: "Rue de Rivoli, Paris",
  city: "Paris",
  countryCode: "FR",
  kind: "museum",
  stayMinutes: 180,
  hours: WEEK,
  lat: 48.8606,
  lng: 2.3376,
};
const TOWER = {
  name: "Belém Tower",
  address: "Av. Brasília, Lisbon",
  city: "Lisbon",
  countryCode: "PT",
  kind: "tower",
  lat: 38.6916,
  lng: -9.216,
};
const GRIMALDI = {
  name: "Rue Grimaldi",
  address: "Rue Grimaldi, 98000 Monaco",
  city: "Monaco",
  countryCode: "MC",
  kind: "street",
  lat: 43.735,
  lng: 7.42,
};
const LISBON = { ...TOWER, name: "Lisbon", kind: "town", isTown: true };
const MONTMARTRE = { lat: 48.8867, lng: 2.3431 };
const BY_THE_LOUVRE = { lat: 48.861, lng: 2.3376 };
const SHARE = {
  name: "Le Fumoir",
  address: "6 Rue de l'Amiral de Coligny",
  point: { lat: 48.87, lng: 2.3 },
  sourceUrl: "https://maps.apple.com/?ll=48.87,2.3&q=Le%20Fumoir",
};

const choose = (hit, typed?) => ({
  type: "choose",
  result: findingOfHit(hit, typed),
});
const pin = point => ({ type: "pin", point });
const type = fields => ({ type: "type", fields });
const link = found => ({ type: "link", link: found });
const keyByKey = text =>
  [...text].map((_, at) => ({
    type: "coordinates",
    point: readBox(text.slice(0, at + 1)).point,
  }));

/** As the screen does: each new pin is looked up. */
async function fill(events, start = EMPTY_FORM) {
  let form = start;
  for (const event of events) {
    form = reduceForm(form, event);
    const point = pointToLocate(form);
    if (!point) continue;
    const locality = { ...(await localityAt(point)), point };
    form = reduceForm(form, { type: "locality", locality });
  }
  return form;
}
const after = async (...events) => draftOf(await fill(events));

test.each([
  ["43.7314, 7.4137", "Monaco", "MC"],
  ["41.9065, 12.4536", "Vatican City", "VA"],
])("%s typed key by key is in %s", async (text, city, countryCode) =>
  expect(await after(...keyByKey(text))).toMatchObject({ city, countryCode }),
);

test("a result fills the form, and a second one replaces all of it", async () => {
  expect(await after(choose(LOUVRE))).toMatchObject({
    name: "Louvre",
    otherNames: ["Musée du Louvre"],
    categoryId: BUILT_IN.culture.id,
    stayMinutes: 180,
    hours: WEEK,
    city: "Paris",
    countryCode: "FR",
  });
  expect(await after(choose(LOUVRE), choose(TOWER))).toEqual(
    await after(choose(TOWER)),
  );
});

test("a result's address and hours go when its pin crosses town, not when it is nudged", async () => {
  expect(await after(choose(LOUVRE), pin(MONTMARTRE))).toMatchObject({
    name: "Louvre",
    address: undefined,
    hours: undefined,
    city: "Paris",
  });
  for (const nudge of [[pin(BY_THE_LOUVRE)], keyByKey("48.8610, 2.3376")])
    expect(await after(choose(LOUVRE), ...nudge)).toMatchObject({
      address: LOUVRE.address,
      hours: WEEK,
    });
});

test("a typed address stays wherever the pin goes", async () =>
  expect(
    await after(
      type({ address: "Flat 3" }),
      ...keyByKey("48.86, 2.33"),
      pin(TOWER),
    ),
  ).toMatchObject({ address: "Flat 3" }));

test("with City edited, the country still follows the pin", async () =>
  expect(
    await after(choose(LOUVRE), type({ city: "Home" }), pin(TOWER)),
  ).toMatchObject({ city: "Home", countryCode: "PT" }));

test.each([
  ["12 Rue Grimaldi", "12 Rue Grimaldi"],
  ["rue grimaldi 12b, 98000 monaco", "Rue Grimaldi 12b"],
  ["Rue Grimaldi 98000", "Rue Grimaldi"],
])("a street chosen for %s is %s, and approximate", async (typed, name) =>
  expect(await after(choose(GRIMALDI, typed))).toMatchObject({
    name,
    address: `${name}, 98000 Monaco`,
    isPinApproximate: true,
  }),
);

test("a town's centre is exact for the town, and approximate for a place in it", async () => {
  expect((await after(choose(LISBON))).isPinApproximate).toBeUndefined();
  expect(await after(type({ name: "Ana's" }), choose(LISBON))).toMatchObject({
    name: "Ana's",
    categoryId: BUILT_IN.other.id,
    isPinApproximate: true,
  });
});

test.each([true, false])(
  "a link's place with a new pin opens at the new spot (approximate: %s)",
  async isPinApproximate => {
    const shared = { ...SHARE, isPinApproximate };
    const saved = aPlace({ ...shared, ...SHARE.point });
    for (const form of [
      await fill([link(shared), pin(MONTMARTRE)]),
      await fill([pin(MONTMARTRE)], { ...EMPTY_FORM, saved }),
    ])
      expect(
        placeUrl("apple", aPlace(checkDraft(draftOf(form)).fields)),
      ).toContain("48.8867");
  },
);

test("an approximate link keeps its name and address through a match, which can be taken back", async () => {
  const shared = link({ ...SHARE, isPinApproximate: true });
  expect(await after(shared, pin(MONTMARTRE))).toMatchObject({
    address: SHARE.address,
    isPinApproximate: undefined,
  });
  expect((await after(shared, choose(LOUVRE))).name).toBe(SHARE.name);
  expect(await after(shared, choose(LOUVRE), { type: "choose" })).toEqual(
    await after(shared),
  );
});

test("a result far from a pasted link leaves nothing of the link", async () =>
  expect(await after(link(SHARE), choose(TOWER))).toEqual(
    await after(choose(TOWER)),
  ));

test("a saved place keeps its corrected city through a nudge, and is offered a lost address back", async () => {
  const start = { ...EMPTY_FORM, saved: aPlace({ ...LOUVRE, city: "Lutèce" }) };
  expect(draftOf(await fill([pin(BY_THE_LOUVRE)], start)).city).toBe("Lutèce");
  const moved = await fill([pin(TOWER)], start);
  expect(draftOf(moved)).toMatchObject({ city: "Lisbon", hours: WEEK });
  expect(lostAddressOf(moved)).toBe(LOUVRE.address);
});

test.each([
  ["20 5th Avenue", "words"],
  ["7 11", "words"],
  ["1-2-3 Ginza", "words"],
  ["Louvre\nParis", "words"],
  ["43.73,", "coordinates"],
  ["V75V+8Q Paris", "coordinates"],
  ["Louvre\nmaps.app.goo.gl/abc", "link"],
  ["https://example.com", "link"],
])("the box takes %j as %s", (text, kind) =>
  expect(readBox(text).kind).toBe(kind),
);

test("in any order of events, typed values stay and the rest belongs to the pin", async () => {
  const hits = [LOUVRE, TOWER, GRIMALDI];
  const points = [...hits, MONTMARTRE, BY_THE_LOUVRE, { lat: 48, lng: 2 }];
  const events = fc.array(
    fc.constantFrom(
      ...hits.map(hit => choose(hit)),
      ...points.map(pin),
      ...[...points, undefined].map(point => ({ type: "coordinates", point })),
      ...["name", "city", "address", "note"].map(field =>
        type({ [field]: `My ${field}` }),
      ),
      type({ countryCode: "NZ" }),
      link(SHARE),
    ),
    { maxLength: 12 },
  );
  await fc.assert(
    fc.asyncProperty(events, async list => {
      const form = await fill(list);
      const draft = draftOf(form);
      const typed = Object.assign({}, ...list.map(event => event.fields));
      expect(draft).toMatchObject(typed);
      if (!draft.point) return;
      if (!typed.countryCode)
        expect(draft.countryCode).toBe(
          (await localityAt(draft.point)).countryCode,
        );
      const owner = [...hits, { ...SHARE, ...SHARE.point }].find(
        each => each.address === draft.address,
      );
      if (owner) expect(distanceMeters(owner, draft.point)).toBeLessThan(1_500);
      if (draft.hours)
        expect(distanceMeters(LOUVRE, draft.point)).toBeLessThan(300);
      if (draft.sourceUrl)
        expect(!draft.isPinMoved).toBe(isSamePoint(draft.point, SHARE.point));
      const last = list.findLast(event => event.type !== "type");
      if (last.result && !typed.name && !form.link)
        expect(draft.name).toBe(last.result.name);
    }),
  );
});

test.each([
  ["Hotel Lisboa Plaza", BUILT_IN.stay],
  ["12 Church Street", BUILT_IN.other],
  ["Anna's flat", BUILT_IN.other],
])(
  "a pin dropped for %s gets the category that its name tells of",
  (name, category) => {
    const words = findingOfWords(name);
    const form = reduceForm(EMPTY_FORM, {
      type: "pin",
      point: { lat: 38.7, lng: -9.1 },
      words,
    });
    expect(draftOf(form).categoryId).toBe(category.id);
  },
);

test("confirming the sight that a share was put at keeps the share's address", () => {
  const point = { lat: 48.8841, lng: 2.3323 };
  const link = { point, address: "82 Bd de Clichy", isPinApproximate: true };
  const result = { point, name: "Moulin Rouge", address: "Paris, France" };
  expect(draftOf({ ...EMPTY_FORM, link, result })).toMatchObject({
    address: "82 Bd de Clichy",
    isPinApproximate: undefined,
  });
});
