import { MONT_BLANC } from "../client/test/montBlanc";
import { button, expect, openApp, storedData, test } from "./support/app";

test("acceptance check 11: one multi-region proposal, and a double tap on Create makes one draft", async ({
  page,
}) => {
  await openApp(page, { places: MONT_BLANC }, "/trips");
  await button(page, /1 trip idea/).click();
  await expect(page.getByText("3 places · 1 day")).toBeVisible();
  await expect(page.getByText("Multi-region")).toBeVisible();
  await button(page, "Create").dblclick();
  await expect(button(page, /^Drive ≈/)).toHaveCount(2);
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
