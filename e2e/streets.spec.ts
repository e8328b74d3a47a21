import { aPlace } from "../client/test/sampleData";
import { button, expect, openApp, storedData, test } from "./support/app";

async function openMapAt(page, lat: number, lng: number) {
  const tiles = [];
  page.on("response", response => {
    if (response.url().includes("/tiles/")) tiles.push(response.status());
  });
  await openApp(page, { places: [aPlace({ name: "Inn", lat, lng })] });
  await button(page, "Map").click();
  return tiles;
}

test("an added region has streets, with their credit", async ({ page }) => {
  const tiles = await openMapAt(page, 20.005, 20.005);
  await expect(
    page.getByRole("link", { name: "© OpenStreetMap" }),
  ).toBeVisible();
  await expect(page.getByText("No street map here")).toBeHidden();
  expect(new Set(tiles)).toEqual(new Set([200]));
});

test("streets that could not load come with the connection", async ({
  page,
  context,
}) => {
  await context.route("/tiles", route => route.abort());
  await openMapAt(page, 20.005, 20.005);
  await expect(page.getByText("No street map here")).toBeVisible();
  await context.unroute("/tiles");
  await page.evaluate(() => dispatchEvent(new Event("online")));
  await expect(
    page.getByRole("link", { name: "© OpenStreetMap" }),
  ).toBeVisible();
});

test("elsewhere it says so, asks for no tile, and offers the sights around", async ({
  page,
}) => {
  const tiles = await openMapAt(page, 48.8575, 2.2965);
  await expect(page.getByText("No street map here")).toBeVisible();
  await button(page, "Eiffel Tower, not saved").click();
  await button(page, "Save").click();
  await expect(button(page, "Eiffel Tower")).toBeVisible();
  await expect(button(page, "Eiffel Tower, not saved")).toBeHidden();
  expect((await storedData(page)).places).toContainEqual(
    expect.objectContaining({ name: "Eiffel Tower", city: "Paris" }),
  );
  expect(tiles).toEqual([]);
});
