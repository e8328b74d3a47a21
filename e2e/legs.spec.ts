import { aPlace } from "../client/test/sampleData";
import { emptyDays, planOf, tripOf } from "../client/test/sampleTrips";
import { box, button, expect, storedData, test } from "./support/app";
import { openTrip, stopRow, storedPlan } from "./support/trips";

/** On the made-up town's streets, which are a grid. */
const corner = (name, north, east) =>
  aPlace({
    name: `Stop ${name}`,
    lat: 20 + north * 0.005,
    lng: 20 + east * 0.005,
  });
const ROAD_LEG = /^Walk \d+ min/;

test("acceptance check 8: offline, a new leg shows ≈ and no dialog; online, it gets its time", async ({
  page,
  context,
}) => {
  await openTrip(
    page,
    tripOf([[corner("A", 0, 0)]], {}, [], [corner("B", 2, 2)]),
  );
  await button(page, "Add stops to Day 1").click();
  await context.setOffline(true);
  await button(page, /^Stop B/).click();
  const failed = page.waitForEvent("requestfailed");
  await button(page, "Add 1 stop").click();
  await failed;
  await expect(button(page, "Walk ≈ 19 min · 1.5 km")).toBeVisible();
  await expect(
    page.getByRole("dialog").or(page.getByRole("alert")),
  ).toHaveCount(0);
  await context.setOffline(false);
  await expect(button(page, "Walk 27 min · 2.2 km")).toBeVisible();
});

test("moving a place's pin refreshes its legs, and only those", async ({
  page,
}) => {
  await openTrip(
    page,
    tripOf([[corner("A", 0, 0), corner("B", 0, 1), corner("C", 0, 2)]]),
  );
  await expect(button(page, ROAD_LEG)).toHaveCount(2);
  const asked = [];
  page.on(
    "request",
    request =>
      request.url().includes("/route") &&
      asked.push(new URL(request.url()).searchParams.get("points")),
  );
  await stopRow(page, "C").click();
  await button(page, "Place details").click();
  await button(page, "Edit").click();
  await box(page).fill("20.015, 20.005");
  await button(page, "Save").click();
  await expect(button(page, "Save")).toHaveCount(0);
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await expect(button(page, "Walk 21 min · 1.7 km")).toBeVisible();
  expect(asked).toEqual(["20,20.005;20.015,20.005"]);
});

test("a request is given up after 8 s, and a cached time after 7 days", async ({
  page,
}) => {
  await page.clock.install();
  await openTrip(page, tripOf([[corner("A", 0, 0), corner("B", 0, 1)]]));
  await expect(button(page, ROAD_LEG)).toBeVisible();
  await page.route("/route?*", () => {});
  await page.clock.fastForward(7 * 24 * 3600 * 1000 + 60_000);
  const asked = page.waitForRequest("**/route?*");
  await page.reload();
  await asked;
  const givenUp = page.waitForEvent("requestfailed");
  await page.clock.fastForward(8_000);
  await givenUp;
  await expect(button(page, /^Walk ≈/)).toBeVisible();
});

/** Taps Optimize order with the app's clock held, so that it goes on waiting for the roads. */
async function optimizeWithClockHeld(page) {
  await page.clock.install({ time: 0 });
  await openTrip(
    page,
    tripOf([[corner("A", 0, 0), corner("C", 2, 2), corner("B", 1, 1)]]),
  );
  await button(page, "Optimize order").click({ trial: true });
  await page.clock.pauseAt(600_000);
  const answer = page.waitForResponse(/matrix/);
  await button(page, "Optimize order").click();
  await (await answer).finished();
}

test("Optimize order uses road times where there are roads", async ({
  page,
}) => {
  await optimizeWithClockHeld(page);
  await page.clock.resume();
  await expect(page.getByText(/^The new order saves 1\d min$/)).toBeVisible();
  await storedPlan(page).toBe("ABC|");
});

test("a notice shows over a sheet that was opened meanwhile, and outlives it", async ({
  page,
}) => {
  await optimizeWithClockHeld(page);
  await button(page, "Day 1 menu").click();
  await page.clock.resume();
  await button(page.getByRole("dialog"), "Undo").click({ trial: true });
  await page.keyboard.press("Escape");
  await button(page.getByRole("main"), "Undo").click();
  await storedPlan(page).toBe("ACB|");
});

test("Fill days stays under the limit when roads are far slower than the estimate, and answers are late", async ({
  page,
}) => {
  await page.clock.install({ time: 0 });
  const held = [];
  const answer = route =>
    route.fulfill({ json: { seconds: 1_500, meters: 1_500 } });
  let promptAnswers = 1;
  await page.route("/route?*", route => held.push(route));
  const places = Array.from({ length: 16 }, (_, at) =>
    corner(at, Math.floor(at / 4), at % 4),
  );
  await openTrip(page, tripOf(emptyDays(2), {}, places));
  await button(page, "Trip menu").click();
  await button(page, /^Fill days Spread/).click({ trial: true });
  // The app's clock moves only here, so a slow machine makes no answer later.
  await page.clock.pauseAt(600_000);
  await button(page, /^Fill days Spread/).click();
  const notice = page.getByText(/^Scheduled/);
  for (let waitedMs = 0; !(await notice.isVisible()); ) {
    await page.clock.runFor(50);
    if (held.length === 0) continue;
    waitedMs += 50;
    if (waitedMs > 2_500) await Promise.all(held.splice(0).map(answer));
    else if (promptAnswers-- > 0) await answer(held.shift());
  }
  await expect(notice).toHaveText(/^Scheduled 1\d stops; \d did not fit/);
  await page.clock.resume();
  await expect(button(page, /^Walk ≈/)).toHaveCount(0);
  await expect(button(page, /has a warning/)).toHaveCount(0);
  expect(planOf(await storedData(page)).backup.length).toBeGreaterThan(0);
});
