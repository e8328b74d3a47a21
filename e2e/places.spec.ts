import { BUILT_IN } from "../client/src/domain/categories/builtIn";
import { aPlace, aTrip, manyPlaces, stopsAt } from "../client/test/sampleData";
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

const places = [
  "Nishiki Market",
  "Ramen Alley",
  "Tea House",
  "Market Gate",
  "Nijō Castle",
].map((name, index) =>
  aPlace({
    name,
    lat: 35 + index / 50,
    categoryId: (index < 3 ? BUILT_IN.food : BUILT_IN.sights).id,
  }),
);
const rows = page => page.getByRole("checkbox", { name: /^Favorite: / });

test("acceptance check 5: a category and a search leave only the matches", async ({
  page,
}) => {
  await openApp(page, { places });
  await page.getByRole("checkbox", { name: "Food & drink" }).click();
  await field(page, "Search places").fill("mark");
  await expect(rows(page)).toHaveCount(1);
  await expect(page.getByText("Nishiki Market")).toBeVisible();

  await button(page, "Map").click();
  await expect(button(page, "Nishiki Market")).toBeVisible();
  await expect(page.locator(".maplibregl-marker")).toHaveCount(1);
  await button(page, "List").click();
  await page.getByRole("checkbox", { name: "Favorites" }).click();
  await button(page, "Clear filters").click();
  await expect(rows(page)).toHaveCount(5);
});

test("selected places go to a trip, and deleting them can be undone", async ({
  page,
}) => {
  const trip = aTrip({ name: "Kyoto" });
  await openApp(page, {
    places,
    trips: [trip],
    tripStops: stopsAt(trip, 0, places),
  });
  await button(page, "Sort and select").click();
  await button(page, "Select places").click();
  await button(page, /^Tea House/).click();
  await button(page, "Add to trip").click();
  await button(page, /^Kyoto/).click();
  await button(page, "Backup list").click();
  await expect
    .poll(async () => (await storedData(page)).tripStops)
    .toHaveLength(6);
  const { tripStops } = await storedData(page);

  await button(page, "Delete selected").click();
  await expect(page.getByText("This affects 1 trip")).toBeVisible();
  await button(page, "Delete").click();
  await expect(rows(page)).toHaveCount(4);
  await button(page, "Undo").click();
  await expect
    .poll(() => storedData(page))
    .toMatchObject({ places, tripStops });
});

test("5,000 places mount only the visible rows, and scroll on", async ({
  page,
}) => {
  await openApp(page, { places: manyPlaces(5_000) });
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    // Any row past the first hundred, since a slow machine scrolls further.
    await expect(page.getByText(/ (4[0-8]|[1-3]\d)\d\d$/).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  expect(await rows(page).count()).toBeLessThan(60);
});

test("the map shows the position once it is allowed", async ({
  page,
  context,
}) => {
  await standAt(context, 35.01, 135.77);
  await openApp(page, { places });
  await button(page, "Map").click();
  await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
});

test("a map that could not load offline appears when the connection returns", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await button(page, "Map").waitFor();
  await context.setOffline(true);
  await button(page, "Map").click();
  await expect(page.getByText(/The map couldn't load/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.locator(".maplibregl-canvas")).toBeVisible();
});

test("a map centred on the user does not send their position with the next search", async ({
  page,
  context,
}) => {
  await standAt(context, 47.6543, 8.7654);
  await openApp(page, { places: [aPlace()] });
  await button(page, "Map").click();
  await button(page, "A place").waitFor();
  await button(page, "Show my position").click();
  await expect(page.getByLabel("Your position")).toBeInViewport();
  await button(page, "Add place").click();
  const asked = page.waitForRequest(/geocode/);
  await box(page).fill("quillon");
  expect((await asked).url()).toMatch(/near=35\.0006%2C135\.76$/);
});
