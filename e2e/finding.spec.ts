import { BUILT_IN } from "../client/src/domain/categories/builtIn";
import { storedValues } from "../client/test/browserPage";
import { aPlace, aTrip, nextId } from "../client/test/sampleData";
import {
  box,
  button,
  expect,
  field,
  openApp,
  standAt,
  storedData,
  test,
} from "./support/app";

const checkbox = (page, name) => page.getByRole("checkbox", { name });
const stored = (page, list) =>
  expect.poll(async () => (await storedData(page))[list]);

test("with no backend, Kyoto's eight best-known sights become a planned trip", async ({
  page,
  context,
}) => {
  await context.route(/\/(geocode|route|matrix)\b/, route => route.abort());
  await page.goto("/");
  await button(page, "Add manually").click();
  await box(page).pressSequentially("Kyoto");
  await button(page, /^Kyoto Town/).click();
  await button(page, "Save the top 8").click();
  await button(page, "3 days").click();
  await expect(page.getByRole("heading", { name: "Kyoto" })).toBeVisible();
  await stored(page, "tripStops").toHaveLength(8);
  const { places, tripStops } = await storedData(page);
  expect(new Set(tripStops.map(stop => stop.dayIndex))).toEqual(
    new Set([0, 1, 2]),
  );
  for (const { placeId, dwellMinutes } of tripStops)
    expect(places.find(({ id }) => id === placeId).stayMinutes).toBe(
      dwellMinutes,
    );
});

test("a second result replaces the first, and is then listed as saved", async ({
  page,
}) => {
  await page.goto("/places/new");
  await box(page).pressSequentially("colosseum");
  await button(page, /^Colosseum/)
    .first()
    .click();
  await box(page).pressSequentially("eifel tower");
  await page.keyboard.press("Enter");
  await button(page, /^Eiffel Tower/)
    .first()
    .click();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    {
      name: "Eiffel Tower",
      city: "Paris",
      countryCode: "FR",
      categoryId: BUILT_IN.sights.id,
      otherNames: expect.arrayContaining(["Tour Eiffel"]),
    },
  ]);
  await button(page, "Add place").click();
  await box(page).fill("tour eiffel");
  await button(page, /^Eiffel Tower.*Open$/).click();
  await expect(page.getByText(/^Also called/)).toBeVisible();
});

test("coordinates typed key by key, a lone O, and my position each set the pin", async ({
  page,
  context,
}) => {
  await standAt(context, 38.7139, -9.1334);
  await page.goto("/places/new");
  await box(page).pressSequentially("43.7314, 7.4137", { delay: 30 });
  await expect(field(page, "City")).toHaveValue("Monaco");
  await box(page).fill("40.4168 N 3.7038 O");
  await button(page, /^Madrid, Spain/).click();
  await expect(field(page, "City")).toHaveValue("Madrid");
  await box(page).fill("Zqx's flat");
  await button(page, "Use my position").click();
  await expect(field(page, "City")).toHaveValue("Lisbon");
  await expect(field(page, "Name")).toHaveValue("Zqx's flat");
});

test("Add stops takes a new sight, a town's sight and a link without leaving the trip", async ({
  page,
}) => {
  const trip = aTrip();
  await openApp(page, { trips: [trip] }, `/trips/${trip.id}`);
  await button(page, "Add stops to Day 1").click();
  await box(page).fill("nijo castle");
  await checkbox(page, /^Nij. Castle/).click();
  await box(page).fill("kyoto");
  await button(page, /^Kyoto Town/).click();
  await checkbox(page, /^Kinkaku-ji/).click();
  await button(page, "Add 1 stop").click();
  await stored(page, "tripStops").toHaveLength(2);

  await button(page, "Add stops to Day 1").click();
  await box(page).fill("https://maps.apple.com/?ll=35.01,135.76&q=Well");
  await button(page, "Add this link's place").click();
  await button(page, "Save").click();
  await stored(page, "tripStops").toMatchObject(Array(3).fill({ dayIndex: 0 }));
  await expect(button(page, /Well/).first()).toBeVisible();
});

test("undoing a category's deletion restores the open form's choice", async ({
  page,
}) => {
  const bars = {
    ...BUILT_IN.other,
    id: nextId(),
    name: "Bars",
    isBuiltIn: false,
  };
  const place = aPlace({ categoryId: bars.id });
  await openApp(
    page,
    { places: [place], categories: [...Object.values(BUILT_IN), bars] },
    `/places/${place.id}/edit`,
  );
  await button(page, "Edit category").click();
  await button(page, "Delete category").click();
  await expect(page.getByRole("radio", { name: "Other" })).toBeChecked();
  await button(page, "Undo").click();
  await expect(page.getByRole("radio", { name: "Bars" })).toBeChecked();
});

const kyoto = { city: "Kyoto", countryCode: "JP" };
const places = [
  { name: "Nishiki Market", ...kyoto },
  { name: "Tea House", ...kyoto, lat: 35.02, lng: 135.8 },
  { name: "Belém Tower", city: "Lisbon", lat: 38.69, lng: -9.21 },
].map(aPlace);
const rows = page => checkbox(page, /^Favorite: /);

test("a city filter, close matches, distance, and a Delete that spares what is hidden", async ({
  page,
  context,
}) => {
  await standAt(context, 35.001, 135.76);
  await openApp(page, { places });
  await button(page, "Sort and select").click();
  await button(page, "Sort by distance from me").click();
  await expect(page.getByText("111 m · Kyoto · Other")).toBeVisible();
  const topOf = async name => (await button(page, name).boundingBox()).y;
  await expect
    .poll(async () => (await topOf(/^Belém/)) - (await topOf(/^Nishiki/)))
    .toBeGreaterThan(0);
  await field(page, "Search places").fill("nishki");
  await expect(page.getByText("Close matches")).toBeVisible();
  await button(page, "Clear text").click();

  await button(page, "Sort and select").click();
  await button(page, "Select places").click();
  await button(page, "Select all").click();
  await expect(page.getByText("3 selected")).toBeVisible();
  await button(page, "City").click();
  await page.getByRole("radio", { name: "Kyoto Japan · 2 places" }).click();
  await button(page, "Delete selected").click();
  await button(page, "Delete").click();
  await stored(page, "places").toMatchObject([{ name: "Belém Tower" }]);

  await button(page, "Add place").click();
  await box(page).fill("colosseum");
  await button(page, /^Colosseum/)
    .first()
    .click();
  await button(page, "Save").click();
  await expect(page.getByText("A filter hides it.")).toBeVisible();
  await button(page, "Show it").click();
  await expect(rows(page)).toHaveCount(2);
});

test("the map follows results of the same count, names its pins, and lists a whole cluster", async ({
  page,
}) => {
  const stack = Array.from({ length: 130 }, (_, at) =>
    aPlace({ name: `Stall ${at + 1}`, lat: 10, lng: 10 }),
  );
  await openApp(page, { places: [...places, ...stack] });
  await button(page, "Map").click();
  for (const name of ["Belém Tower", "Tea House"]) {
    await field(page, "Search places").fill(name);
    await expect(button(page, name).getByText(name)).toBeInViewport();
  }
  await field(page, "Search places").fill("stall");
  await button(page, "130 places").click();
  await button(page, /^Stall 130/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(button(page, /^Stall 1 /)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test("a place that lacks its city gets it at the start", async ({ page }) => {
  await openApp(page, { places: [aPlace()] }, "/health");
  await storedValues(page, { savedPlacesUnfilled: "0" });
  await page.goto("/");
  await stored(page, "places").toMatchObject([{ city: "Kyoto" }]);
});

test("among 2,000 places, rows are read in the order shown after a search and a sort", async ({
  page,
}) => {
  const places = Array.from({ length: 2_000 }, (_, at) =>
    aPlace({
      name: `Stall ${at}`,
      createdAt: new Date(at * 1_000).toISOString(),
    }),
  );
  await openApp(page, { places });
  const rows = button(page, /^Stall/);
  const expectRows = (...numbers) =>
    expect(rows).toContainText(numbers.map(at => `Stall ${at}`));
  await field(page, "Search places").pressSequentially("stall 198");
  await expectRows(1989, 1988, 1987, 1986);
  await field(page, "Search places").fill("stall 1999");
  await expect(rows).toHaveCount(1);
  await field(page, "Search places").fill("stall 198");
  await button(page, "Sort and select").click();
  await button(page, "Sort by name").click();
  await expectRows(1980, 1981, 1982, 1983);
});
