import { storedValues } from "../client/test/browserPage";
import { MONT_BLANC } from "../client/test/montBlanc";
import { aPlace } from "../client/test/sampleData";
import { button, expect, openApp, storedData, test } from "./support/app";

test("acceptance check 11: one multi-region proposal, and a double tap on Create makes one draft", async ({
  page,
}) => {
  await openApp(page, { places: MONT_BLANC }, "/trips");
  await button(page, /1 trip idea/).click();
  await expect(page.getByText("3 places · 1 day")).toBeVisible();
  await expect(page.getByText("Multi-region")).toBeVisible();
  await button(page, "Create").dblclick();
  await expect(button(page, /^Transit ≈/)).toHaveCount(2);
  await expect
    .poll(() => storedData(page))
    .toMatchObject({
      trips: [{ name: "Switzerland, France and Italy", status: "draft" }],
      tripStops: MONT_BLANC.map(() => ({ dayIndex: 0, dwellMinutes: 60 })),
    });
});

test("with no proposal, it says what one takes", async ({ page }) => {
  await openApp(page, { places: MONT_BLANC.slice(1) }, "/suggestions");
  await expect(
    page.getByText(/at least 3 unvisited places within 50 km/),
  ).toBeVisible();
});

test("Create keeps the road times that other trips have stored", async ({
  page,
}) => {
  const places = [20, 20.004, 20.01].map(lng => aPlace({ lat: 20, lng }));
  await openApp(page, { places }, "/health");
  const storedKeys = async () =>
    JSON.parse((await storedValues(page)).savedPlacesLegs).map(([key]) => key);
  const leg = { seconds: 1, meters: 1, fetchedAt: Date.now() };
  await storedValues(page, {
    savedPlacesLegs: JSON.stringify([["walk 1,1 2,2", leg]]),
  });
  await page.goto("/suggestions");
  await button(page, "Create").click();
  await button(page, "Trip menu").waitFor();
  await expect.poll(storedKeys).toHaveLength(3);
  expect(await storedKeys()).toContain("walk 1,1 2,2");
});
