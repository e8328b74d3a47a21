import { expect, test, vi } from "vitest";
import { findingOfShare, salvageShare } from "@/domain/shares/findingOfShare";
import { letWait } from "@/domain/shares/keptLinks";
import { retriedLinksAtom } from "@/store/sharedPlaces";
import { actionContext } from "../../test/actionContext";
import { loadedForm } from "../../test/memoryStorage";
import { aPlace, nextId, THEN } from "../../test/sampleData";
import { receiveShare } from "./receiveShare";
import { retryWaitingLinks } from "./retryWaitingLinks";
import { settlePin } from "./settlePin";
import { takeNextShare } from "./takeNextShare";

const THREE = "geo:1.5,1\ngeo:2.5,2\ngeo:3.5,3";
const waiting = text => ({ id: nextId(), text, createdAt: THEN });

test("each link of a share is in storage, once, when it has been received", async () => {
  const context = await actionContext();
  await receiveShare(context, THREE);
  expect(await receiveShare(context, "geo:2.5,2")).toEqual({ isSettled: true });
  const { keptLinks } = await loadedForm(context.stored);
  expect(keptLinks.map(link => link.text)).toEqual(THREE.split("\n"));
});

test("an overlong share is refused with its cause", async () => {
  const context = await actionContext();
  expect((await receiveShare(context, "a".repeat(20_001))).refusal).toMatch(
    /20,000/,
  );
  expect(context.readData().keptLinks).toEqual([]);
});

test("a skipped link waits and the next opens; closing the form makes all wait", async () => {
  const context = await actionContext();
  await receiveShare(context, THREE);
  const [first, second] = context.readData().keptLinks;
  expect(takeNextShare(context)).toEqual({ nextId: first.id });
  context.commit(letWait(first.id));
  expect(takeNextShare(context, first.id)).toEqual({ nextId: second.id });
  expect(takeNextShare(context, second.id)).toEqual({ waitingCount: 2 });
  expect(context.readData().keptLinks.map(link => link.isNew)).toEqual(
    Array(3).fill(undefined),
  );
});

test("links that keep failing hold up no others", async () => {
  const keptLinks = [..."abcdefg"].map(id =>
    waiting(`https://maps.app.goo.gl/${id}`),
  );
  const findKeptPlace = async ({ text }) =>
    text.endsWith("g")
      ? { name: "Well" }
      : { failure: "server-error", requestFailure: "server-error" };
  const context = await actionContext({ keptLinks }, { findKeptPlace });
  await retryWaitingLinks(context);
  await retryWaitingLinks(context);
  expect(context.atoms.get(retriedLinksAtom).get(keptLinks[6].id)).toEqual({
    name: "Well",
  });
});

test("of 2,000 waiting places, one round asks about only 20 short links", async () => {
  const keptLinks = Array.from({ length: 2_000 }, (_, at) =>
    waiting(at % 2 ? `https://maps.app.goo.gl/${at}` : `Place ${at}`),
  );
  const findKeptPlace = vi.fn(async () => ({}));
  await retryWaitingLinks(
    await actionContext({ keptLinks }, { findKeptPlace }),
  );
  expect(
    findKeptPlace.mock.calls.map(([link]) => link.text.startsWith("https")),
  ).toEqual(Array(20).fill(true));
});

test("a settled pin is exact, takes its true town, and can be undone", async () => {
  const place = aPlace({
    lat: 43.775,
    lng: 7.49,
    city: "Menton",
    countryCode: "FR",
    isPinApproximate: true,
    sourceUrl: "https://maps.app.goo.gl/a",
  });
  const context = await actionContext({ places: [place] });
  const result = await settlePin(context, place.id, {
    point: { lat: 43.7394, lng: 7.4275 },
  });
  const [{ lat, city, countryCode, isPinApproximate, isPinMoved }] =
    context.readData().places;
  expect([lat, city, countryCode, isPinApproximate, isPinMoved]).toEqual([
    43.7394,
    "Monaco",
    "MC",
    undefined,
    undefined,
  ]);
  result.undo();
  expect(context.readData().places).toMatchObject([
    { lat: 43.775, isPinApproximate: true },
  ]);
});

test("a waiting place's name, note and lists go to its form", () => {
  const kept = {
    ...waiting("x"),
    name: "Our bar",
    note: "Go late",
    lists: ["Paris"],
  };
  expect(
    findingOfShare({ name: "Bar X", note: "https://blog.example" }, kept),
  ).toMatchObject({
    name: "Our bar",
    note: "Go late\n\nhttps://blog.example",
    lists: ["Paris"],
  });
});

test("the name and link of an unreadable text are carried over", () => {
  expect(salvageShare("Old Well\nhttps://blog.example/well")).toMatchObject({
    name: "Old Well",
    note: "https://blog.example/well",
  });
});
