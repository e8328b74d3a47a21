import { aPlace, aTrip, stopsAt } from "../client/test/sampleData";
import { box, button, expect, openApp, storedData, test } from "./support/app";

test("an address search finds a street", async ({ page }) => {
  await page.goto("/places/new?mode=manual");
  await box(page).fill("marlspike la");
  await button(page, /^Marlspike Lane/).click();
  await button(page, "Save").click();
  await expect
    .poll(() => storedData(page))
    .toMatchObject({ places: [{ name: "Marlspike Lane", city: "Testhaven" }] });
});

test("a leg loses its ≈ where there are roads, and keeps the time offline", async ({
  page,
}) => {
  const places = [20, 20.015, 20.03].map(degrees =>
    aPlace({ lat: degrees, lng: degrees }),
  );
  const trip = aTrip();
  await openApp(
    page,
    { places, trips: [trip], tripStops: stopsAt(trip, 0, places) },
    `/trips/${trip.id}`,
  );
  const onRoads = button(page, /^Walk 4\d min · 3\.2 km/);
  await expect(onRoads).toBeVisible();
  await expect(page.getByText("Walk ≈ 29 min · 2.3 km")).toBeVisible();
  await page.route("**/route?*", route => route.abort());
  await page.reload();
  await expect(onRoads).toBeVisible();
});
