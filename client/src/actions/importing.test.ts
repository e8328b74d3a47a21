import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { createPace } from "@saved-places/common/pace";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { listsIn, tally } from "@/domain/exchange/review";
import { removeList } from "@/domain/lists/lists";
import { addPlace, editPlaces, setFavorite } from "@/domain/places/changes";
import { giveWayToPlace } from "@/domain/shares/keptLinks";
import { unmatchedIdsAtom } from "@/store/importing";
import { tripOfferAtom } from "@/store/justSaved";
import { actionContext } from "../../test/actionContext";
import { aPlace } from "../../test/sampleData";
import {
  collection,
  feature,
  fileOf,
  IDS,
  listLink,
  longList,
  TAKEOUT,
  zipOf,
} from "../../test/sampleFiles";
import { addReviewedPlaces } from "./addReviewedPlaces";
import { importBackup } from "./importBackup";
import { matchQueuedPlace } from "./matchQueuedPlace";
import { readImport } from "./readImport";
import { restoreData } from "./restoreData";

vi.setConfig({ testTimeout: 120_000 });

const takeout = fileOf("takeout.zip", zipOf(TAKEOUT));

async function reviewOf(context, source) {
  const outcome = await readImport(context, source, createPace());
  expect(outcome.reason).toBeUndefined();
  return outcome.review;
}

async function bringIn(context, source, unticked = []) {
  const review = await reviewOf(context, source);
  const added = await addReviewedPlaces(
    context,
    review,
    new Set(unticked),
    createPace(),
  );
  expect(added.result.reason).toBeUndefined();
  return { ...context.readData(), ...added };
}

function countsOf(review, unticked = []) {
  const { ready, approximate, saved, waiting, repeatedCount, untickedCount } =
    tally(review, new Set(unticked));
  return [
    ready.length,
    approximate.length,
    saved.length,
    waiting.length,
    repeatedCount,
    untickedCount,
  ];
}
const named = (places, name) => places.find(place => place.name === name);

describe("a Takeout zip", () => {
  it("accounts for every row, with no request", async () => {
    const search = vi.fn();
    const context = await actionContext({}, { geocoder: { search } });
    expect(countsOf(await reviewOf(context, takeout))).toEqual([
      4, 2, 0, 1, 1, 0,
    ]);
    const { places, keptLinks } = await bringIn(context, takeout);
    expect(named(places, "Moss Tea House")).toMatchObject({
      lat: 35.0011,
      isFavorite: true,
      lists: ["Want to go"],
      note: "Go early,\nbefore the coaches",
      createdAt: "2023-04-02T08:15:00.000Z",
      city: "Kyoto",
    });
    const tower = named(places, "Eiffel Tower");
    expect(tower).toMatchObject({
      city: "Paris",
      categoryId: BUILT_IN.sights.id,
    });
    expect(tower.lng).toBeCloseTo(2.2945, 2);
    expect(places.filter(place => place.isPinApproximate)).toMatchObject(
      Array(2).fill({
        name: "Menya Example Ramen",
        countryCode: "JP",
        categoryId: BUILT_IN.food.id,
      }),
    );
    expect(named(places, "38.7139,-9.1334").city).toBe("Lisbon");
    expect(keptLinks).toMatchObject([
      { name: "Old Bookshop", note: "Ask for maps", lists: ["Want to go"] },
    ]);
    expect(search).not.toHaveBeenCalled();
  });

  it("adds nothing the second time, and is undone whole", async () => {
    const context = await actionContext();
    const first = await bringIn(context, takeout);
    expect(countsOf(await reviewOf(context, takeout))).toEqual([
      0, 0, 7, 0, 1, 0,
    ]);
    const second = await bringIn(context, takeout);
    expect([second.places, second.keptLinks]).toEqual([
      first.places,
      first.keptLinks,
    ]);
    first.result.undo();
    expect(context.readData()).toMatchObject({ places: [], keptLinks: [] });
  });

  it("leaves out an unticked list with its notes, until it is imported too", async () => {
    const context = await actionContext();
    const { places } = await bringIn(context, takeout, ["Want to go"]);
    expect(places.map(place => place.note)).toEqual([
      undefined,
      undefined,
      "Röstet selbst",
    ]);
    const later = await bringIn(context, takeout);
    expect(named(later.places, "Moss Tea House").lists).toEqual(["Want to go"]);
    expect(later.places).toHaveLength(6);
  });

  it("gives a guessed pin the exact one of a later file", async () => {
    const context = await actionContext();
    await bringIn(
      context,
      fileOf("A.csv", TAKEOUT["Takeout/Saved/Want to go.csv"]),
    );
    const { places } = await bringIn(context, takeout);
    const teaHouse = named(places, "Moss Tea House");
    expect([
      teaHouse.lat,
      teaHouse.isPinApproximate,
      teaHouse.isFavorite,
    ]).toEqual([35.0011, undefined, true]);
  });
});

it("puts right Google's points in China, and no other file's", async () => {
  const at = properties =>
    fileOf("a.json", collection([feature([116.4, 39.9], properties)]));
  const latOf = async file =>
    (await bringIn(await actionContext(), file)).places[0].lat;
  expect(await latOf(at({ name: "A" }))).toBe(39.9);
  expect(
    await latOf(at({ google_maps_url: "http://maps.google.com/?cid=5" })),
  ).toBeCloseTo(39.8986, 3);
});

it("cuts what is too long, and counts the notes", async () => {
  const context = await actionContext();
  const file = fileOf(
    "a.csv",
    `name,lat,lng,note\n${"n".repeat(130)},1,1,\nB,2,2,${"😀".repeat(2_100)}`,
  );
  expect(
    tally(await reviewOf(context, file), new Set()).overlong,
  ).toMatchObject([{ rows: [{ name: "B" }] }]);
  const [long, noted] = (await bringIn(context, file)).places;
  expect([long.name.length, long.note.length]).toEqual([120, 130]);
  expect(noted.note).toBe("😀".repeat(2_000));
});

it("counts a note that does not fit beside the saved one, and keeps that whole", async () => {
  const note = "own ".repeat(490).trim();
  const place = aPlace({ name: "B", lat: 2, lng: 2, note });
  const context = await actionContext({ places: [place] });
  const file = fileOf("a.csv", `name,lat,lng,note\nB,2,2,${"new ".repeat(30)}`);
  expect(tally(await reviewOf(context, file), new Set()).overlong).toHaveLength(
    1,
  );
  expect((await bringIn(context, file)).places[0].note).toContain(note);
});

it("keeps a sheet's own columns in the note, and takes no title or sum for a place", async () => {
  const sheet = `,ID,Name,Lat,Lng,Price,Booked?,Notes,marker-color,place_id,
,,Day 1 - Tokyo,,,,,,,,
1,a7,Aaq,35,139,"¥1,200",yes,Queue,#f00,x1,cash only
2,a8,Bbq,36,139,-,FALSE,,#f00,x2,
,,Total,,,"¥1,200",,,,,
3,a9,Total,37,139,,,,,,
,,-----,,,,,,,,`;
  expect(
    await reviewOf(await actionContext(), fileOf("a.csv", sheet)),
  ).toMatchObject({
    rows: [
      { name: "Aaq", note: "Queue\nPrice: ¥1,200\nBooked?: yes\ncash only" },
      { name: "Bbq", note: undefined },
      { name: "Total", point: { lat: 37 } },
    ],
    skipped: { heading: 3 },
  });
});

describe("importing again", () => {
  it("leaves off the star and the list that the user took off", async () => {
    const context = await actionContext();
    const { id } = named(
      (await bringIn(context, takeout)).places,
      "Moss Tea House",
    );
    context.commit(setFavorite(id, false));
    context.commit(removeList("Want to go"));
    const { places, keptLinks } = await bringIn(context, takeout);
    expect(named(places, "Moss Tea House").isFavorite).toBe(false);
    expect(
      [...places, ...keptLinks].flatMap(each => each.lists ?? []),
    ).not.toContain("Want to go");
  });

  it("brings back the list that only Undo took off", async () => {
    const places = [aPlace({ name: "B", lat: 2, lng: 2 })];
    const context = await actionContext({ places });
    const file = fileOf("Food.csv", "name,lat,lng\nB,2,2");
    (await bringIn(context, file)).result.undo();
    expect((await bringIn(context, file)).places[0].lists).toEqual(["Food"]);
  });
});

it("adds no duplicate of what was saved during the review", async () => {
  const context = await actionContext();
  const review = await reviewOf(context, takeout);
  await bringIn(context, takeout);
  const again = await addReviewedPlaces(
    context,
    review,
    new Set(),
    createPace(),
  );
  expect([again.placeCount, again.waitingCount]).toEqual([0, 0]);
});

it("knows a place again that was renamed or moved since the last import", async () => {
  const context = await actionContext();
  const rows = "name,lat,lng\nAaq,10,10\nBbq,11,11";
  const [a, b] = (await bringIn(context, fileOf("a.csv", rows))).places;
  context.commit(editPlaces([a.id], { name: "Our café" }));
  context.commit(editPlaces([b.id], { lat: 11.002 }));
  const { places } = await bringIn(
    context,
    fileOf("a.csv", `${rows}\nBbq,11.1,11`),
  );
  expect(places.map(({ name, lat }) => `${name} ${lat}`)).toEqual([
    "Our café 10",
    "Bbq 11.002",
    "Bbq 11.1",
  ]);
});

it("reads the positions in a table from My Maps or a GIS", async () => {
  const context = await actionContext();
  const wkt =
    'WKT,name,Why\n"POINT (135.77 35.01)",Aaq,Moss\n"LINESTRING (1 2, 3 4)",Walk,';
  expect(await reviewOf(context, fileOf("a.csv", wkt))).toMatchObject({
    rows: [{ name: "Aaq", point: { lat: 35.01, lng: 135.77 }, note: "Moss" }],
    skipped: { shape: 1 },
  });
  const { rows } = await reviewOf(
    context,
    fileOf("b.csv", "X,Y,Name\n135.77,35.01,Aaq\n500123,4100456,Bbq"),
  );
  expect(rows.map(row => row.point)).toEqual([
    { lat: 35.01, lng: 135.77 },
    undefined,
  ]);
});

it("stops when it is cancelled", async () => {
  const controller = new AbortController();
  const onProgress = vi.fn(() => controller.abort());
  const onEnd = vi.fn();
  const file = fileOf("a.csv", longList(20_000));
  readImport(
    await actionContext(),
    file,
    createPace(onProgress, controller.signal),
  ).then(onEnd);
  await vi.waitUntil(() => controller.signal.aborted, 60_000);
  await new Promise(done => setTimeout(done, 200));
  expect(onProgress).toHaveBeenCalledOnce();
  expect(onEnd).not.toHaveBeenCalled();
});

describe("a pasted list", () => {
  it("places the sure names among their neighbours, and keeps the rest waiting", async () => {
    const context = await actionContext();
    const list = `My tips:
1. Fushimi Inari - go before 8
2. the Golden Pavilion
3. Imperial Palace (free)
4. Nishiki Market
5. Kinkaku-ji: really
6. Paris
7. that ramen place near the river`;
    const { places, keptLinks } = await bringIn(context, list);
    expect(places.map(({ name, city, note }) => [name, city, note])).toEqual([
      ["Fushimi Inari", "Kyoto", "go before 8"],
      ["the Golden Pavilion", "Kyoto", "really"],
      ["Imperial Palace", "Kyoto", "free"],
      ["Nishiki Market", "Kyoto", undefined],
    ]);
    expect(keptLinks.map(link => link.name)).toEqual([
      "Paris",
      "that ramen place near the river",
    ]);
    expect(await bringIn(context, list)).toMatchObject({
      placeCount: 0,
      waitingCount: 0,
    });
  });

  it("reads a friend's message, and offers a trip of it", async () => {
    const context = await actionContext();
    const list = `Hey!! so excited for you, here's my list

Day 1 - Lisbon
Castelo de Sao Jorge (buy tickets online)
Cervejaria Zzq - garlic prawns
Belem Tower on sunday
Day 2 - Jerónimos Monastery
Pink street
Sintra: Pena palace, Quinta da Regaleira
Total: €140
Have fun! xx`;
    const { places, keptLinks } = await bringIn(context, list);
    expect(places.map(({ name, note }) => [name, note])).toEqual([
      ["Castelo de Sao Jorge", "buy tickets online"],
      ["Belem Tower", "on sunday"],
      ["Jerónimos Monastery", "Day 2"],
      ["Pink street", undefined],
      ["Pena palace", undefined],
      ["Quinta da Regaleira", undefined],
    ]);
    expect(keptLinks).toMatchObject([
      { name: "Cervejaria Zzq", text: "Lisbon, Portugal" },
    ]);
    expect(context.atoms.get(tripOfferAtom).townName).toBe("Lisbon");
    expect(await bringIn(context, list)).toMatchObject({
      placeCount: 0,
      waitingCount: 0,
    });
  });

  it("makes a place of each sight in one line", async () => {
    const list = `Zocalo + Templo Mayor - one morning
Louvre, Eiffel Tower and Pantheon
Victoria and Albert Museum
Colosseum, Trastevere`;
    const { rows } = await reviewOf(await actionContext(), list);
    expect(rows.map(({ name }) => name)).toEqual([
      "Zocalo",
      "Templo Mayor",
      "Louvre",
      "Eiffel Tower",
      "Pantheon",
      "Victoria and Albert Museum",
      "Colosseum, Trastevere",
    ]);
    expect(rows[1]).toMatchObject({ note: "one morning", city: "Mexico City" });
  });

  it("reads cells copied from a sheet by their titles", async () => {
    const cells = "Day\tPlace\tCost\n1\tEiffel Tower\t€29\n\tTotal\t€29";
    expect(await bringIn(await actionContext(), cells)).toMatchObject({
      places: [
        { name: "Eiffel Tower", city: "Paris", note: "Day: 1\nCost: €29" },
      ],
      keptLinks: [],
    });
  });

  it("takes a heading's town, and a list of the world's wonders", async () => {
    const citiesOf = async list =>
      (await bringIn(await actionContext(), list)).places.map(
        place => place.city,
      );
    expect(
      await citiesOf("Madrid:\n- Royal Palace\n\nAmsterdam:\n- Royal Palace"),
    ).toEqual(["Madrid", "Amsterdam"]);
    expect(
      await citiesOf("Louvre\nEiffel Tower\nTaj Mahal\nColosseum"),
    ).toEqual(["Paris", "Paris", "Agra", "Rome"]);
  });
});

describe("matching in the background", () => {
  const NAME = "Menya Example Ramen";
  const list = fileOf(
    "a.csv",
    `Title,Note,URL\n${NAME},,${listLink(NAME, IDS.noodles)}`,
  );
  const ramen = {
    name: NAME,
    address: "Kyoto",
    lat: 35.005,
    lng: 135.77,
    kind: "restaurant",
    city: "Kyoto",
    countryCode: "JP",
  };
  const withAnswer = search => actionContext({}, { geocoder: { search } });

  it("improves a guessed pin, and asks again only after no answer", async () => {
    const search = vi.fn(async () => ({ hits: [], failure: "offline" }));
    const context = await withAnswer(search);
    await bringIn(context, list);
    expect(await matchQueuedPlace(context)).toBe("unanswered");
    search.mockResolvedValue({ hits: [ramen] });
    expect(await matchQueuedPlace(context)).toBe("asked");
    const [place] = context.readData().places;
    expect([place.lat, place.isPinApproximate, place.editedAt]).toEqual([
      35.005,
      undefined,
      undefined,
    ]);
    expect(await matchQueuedPlace(context)).toBe("finished");
  });

  it.each(["merge", "replace", "restore"])(
    "takes up a guessed pin that came by %s",
    async way => {
      const elsewhere = await actionContext();
      await bringIn(elsewhere, list);
      const context = await withAnswer(async () => ({ hits: [ramen] }));
      if (way === "restore")
        await restoreData({
          ...context,
          loadRestorePoint: async () => elsewhere.readData(),
        });
      else await importBackup(context, elsewhere.readData(), way);
      await matchQueuedPlace(context);
      expect(context.readData().places[0].lat).toBe(ramen.lat);
    },
  );

  it("lets a short link, not the name beside it, say which place is meant", async () => {
    const point = { lat: 51.52, lng: -0.07 };
    const context = await actionContext(
      {},
      { findKeptPlace: async () => ({ point }) },
    );
    const lines =
      "- Taj Mahal - curry https://maps.app.goo.gl/AbCdEf123\n- Zzq";
    expect((await bringIn(context, lines)).waitingCount).toBe(2);
    await matchQueuedPlace(context);
    expect(await bringIn(context, lines)).toMatchObject({
      places: [{ ...point, name: "Taj Mahal", note: "curry", city: "London" }],
      keptLinks: [{ name: "Zzq" }],
    });
  });

  it("goes on past a link that never answers", async () => {
    const context = await withAnswer(async () => ({ hits: [ramen] }));
    await bringIn(context, "- Aaq https://maps.app.goo.gl/AbCdEf123\n- Zzq");
    await bringIn(context, list);
    expect(await matchQueuedPlace(context)).toBe("unanswered");
    expect(await matchQueuedPlace(context)).toBe("asked");
    expect(context.readData().places[0].lat).toBe(ramen.lat);
  });

  it("keeps the star of a place that waited, whether matched or pinned by hand", async () => {
    const context = await withAnswer(async () => ({ hits: [ramen] }));
    const stars = [NAME, "Zzq"].map((name, at) =>
      feature([0, 0], {
        google_maps_url: `http://maps.google.com/?cid=${at + 1}`,
        location: { name, address: "Kyoto, Japan" },
      }),
    );
    const { keptLinks } = await bringIn(
      context,
      fileOf("a.json", collection(stars)),
    );
    await matchQueuedPlace(context);
    const { id, ...fields } = aPlace();
    context.commit(addPlace(id, fields));
    context.commit(giveWayToPlace(keptLinks[1].id, id));
    expect(context.readData()).toMatchObject({
      places: [{ isFavorite: true }, { isFavorite: true }],
      keptLinks: [],
    });
  });

  it("leaves a pin that the user moved while it asked", async () => {
    const context = await withAnswer(async () => {
      const ids = context.atoms.get(unmatchedIdsAtom);
      context.commit(
        editPlaces(ids, { lat: 35.02, isPinApproximate: undefined }),
      );
      return { hits: [ramen] };
    });
    await bringIn(context, list);
    await matchQueuedPlace(context);
    expect(context.readData().places[0].lat).toBe(35.02);
  });

  it("pins a waiting address, which Undo and a second import still know", async () => {
    const context = await withAnswer(async () => ({ hits: [ramen] }));
    const file = fileOf(
      "Food.csv",
      `name,address,note\n${NAME},"Kyoto, Japan",Queue`,
    );
    const { result, waitingCount } = await bringIn(context, file);
    expect(waitingCount).toBe(1);
    await matchQueuedPlace(context);
    expect(await bringIn(context, file)).toMatchObject({
      places: [{ name: NAME, lat: 35.005, note: "Queue", lists: ["Food"] }],
      keptLinks: [],
    });
    result.undo();
    expect(context.readData()).toMatchObject({ places: [], keptLinks: [] });
  });
});

it("knows a row with no name again, after a repeat has named its place", async () => {
  const context = await actionContext();
  const rows = [
    "name,lat,lng,address,url",
    ",35.0001,135.7,1 Qq Road,https://blog.example",
    ",35.0001,135.7,1 Qq Road,https://maps.google.com/?cid=4369",
    `,,,,${listLink("Aaq", IDS.noodles)}`,
  ];
  const file = fileOf("f.csv", rows.join("\n"));
  await bringIn(context, file);
  expect((await bringIn(context, file)).places).toMatchObject([
    { name: "Aaq" },
  ]);
});

it("counts add up to the rows read and to what is added, and a second import adds nothing", async () => {
  const row = fc.tuple(
    fc.constantFrom("", "Aaq", "aaq", "Bbq", "Eiffel Tower"),
    fc.constantFrom(
      ",",
      "0,0",
      "35,135.7",
      "35.0001,135.7",
      "95,1",
      "48.8,2.3",
    ),
    fc.constantFrom("", "1 Qq Road"),
    fc.constantFrom(
      "",
      "https://blog.example",
      "https://maps.google.com/?cid=4369",
      listLink("Aaq", IDS.noodles),
      listLink("Aaq", IDS.otherNoodles),
    ),
    fc.constantFrom("x", "y"),
    fc.constantFrom("", "A", "B", "A;B"),
  );
  const fileWith = rows =>
    fileOf(
      "f.csv",
      `name,lat,lng,address,url,note,list\nZzq,1,1\n${rows.join("\n")}`,
    );
  await fc.assert(
    fc.asyncProperty(
      fc.array(row),
      fc.array(row),
      fc.subarray(["A", "B", "f"]),
      async (earlier, rows, unticked) => {
        const context = await actionContext();
        const before = await bringIn(context, fileWith(earlier));
        const review = await reviewOf(context, fileWith(rows));
        const counts = countsOf(review, unticked);
        expect(
          counts.reduce((sum, count) => sum + count, review.skipped.unnamed),
        ).toBe(rows.length + 1);
        expect(listsIn(review).length).toBeGreaterThan(0);
        const after = await bringIn(context, fileWith(rows), unticked);
        expect(after.places.length - before.places.length).toBe(
          counts[0] + counts[1],
        );
        expect(after.waitingCount).toBe(counts[3]);
        expect(await bringIn(context, fileWith(rows), unticked)).toMatchObject({
          placeCount: 0,
          waitingCount: 0,
        });
      },
    ),
    { numRuns: 150 },
  );
});

// IMPORT_SAMPLES names a folder of real files, which are not ours to ship.
const folder = process.env.IMPORT_SAMPLES;
const samples = folder
  ? readdirSync(folder).filter(name => !name.endsWith(".txt"))
  : [];
for (const name of samples)
  it(`accounts for every row of ${name}`, async () => {
    const context = await actionContext();
    const file = fileOf(name, readFileSync(join(folder, name)));
    const { review, reason } = await readImport(context, file, createPace());
    if (!review) return expect(reason).toMatch(/holds only/);
    const [ready, approximate, , waiting, repeated] = countsOf(review);
    const { places, keptLinks } = await bringIn(context, file);
    expect([places.length, keptLinks.length]).toEqual([
      ready + approximate,
      waiting,
    ]);
    expect(places.length + keptLinks.length + repeated).toBe(
      review.rows.length,
    );
    expect(await bringIn(context, file)).toMatchObject({ places, keptLinks });
  });
