import { manyPlaces } from "../client/test/sampleData";
import { planOf, tripOf } from "../client/test/sampleTrips";
import { button, expect, storedData, test } from "./support/app";
import {
  centreOf,
  handleOf,
  named,
  openTrip,
  pointerOf,
  stopRow,
  storedPlan,
} from "./support/trips";

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

for (const kind of ["mouse", "touch"])
  test.describe(kind, () => {
    test.use({ hasTouch: kind === "touch" });

    async function drag(page, name, target) {
      const pointer = await pointerOf(page, kind);
      await pointer.down(await centreOf(handleOf(page, name)));
      await pointer.moveTo((await centreOf(target)).y);
      await pointer.up();
    }

    test("acceptance check 6: a stop dragged to the backup list, with auto-scroll", async ({
      page,
    }) => {
      await openTrip(page, tripOf([named("ABC"), named("DEF", 2)]));
      await expect(page.getByText("≈ 3 h 10 min")).toHaveCount(2);
      const pointer = await pointerOf(page, kind);
      await pointer.down(await centreOf(handleOf(page, "A")));
      await pointer.moveTo(835);
      await expect(page.getByText("To Backup list, position 1")).toBeVisible();
      await pointer.up();
      await storedPlan(page).toBe("BC|DEF|A");
      expect((await storedData(page)).tripStops.slice(0, 3)).toMatchObject([
        { dayIndex: null, position: 0 },
        { dayIndex: 0, position: 0 },
        { dayIndex: 0, position: 1 },
      ]);
      await expect(page.getByText("≈ 2 h 5 min")).toBeAttached();
      await button(page, "Undo").click();
      await storedPlan(page).toBe("ABC|DEF|");
    });

    test("drops on a leg, a header, an empty day and from the backup list land as shown", async ({
      page,
    }) => {
      await page.setViewportSize({ width: 390, height: 1500 });
      await openTrip(
        page,
        tripOf([named("ABC"), named("D", 2), []], {}, named("E", 3)),
      );
      for (const [name, target, plan] of [
        ["A", button(page, /^Walk/).nth(1), "BAC|D||E"],
        ["C", heading(page, "Day 1"), "CBA|D||E"],
        ["B", heading(page, "Day 2"), "CA|BD||E"],
        ["C", page.getByText(/No stops yet/), "A|BD|C|E"],
        ["E", button(page, "Add stops to Day 2"), "A|BDE|C|"],
        ["D", stopRow(page, "D"), "A|BDE|C|"],
      ]) {
        await drag(page, name, target);
        await storedPlan(page).toBe(plan);
      }
    });

    test("a drag crosses many days of a 600-stop trip", async ({ page }) => {
      const days = Array.from({ length: 60 }, (_, day) =>
        manyPlaces(10, day + 1),
      );
      days[0][0].name = "Stop A";
      await openTrip(page, tripOf(days, { travelMode: "drive" }));
      // The warning above it is measured after it is first drawn.
      await handleOf(page, "A").hover({ trial: true });
      const pointer = await pointerOf(page, kind);
      await pointer.down(await centreOf(handleOf(page, "A")));
      await pointer.moveTo(840);
      await page.waitForFunction(() =>
        /To Day ([5-9]|\d\d),/.test(document.body.textContent),
      );
      await page.evaluate(() =>
        addEventListener(
          "pointerup",
          () => {
            window.shownAtDrop = document.body.textContent;
          },
          true,
        ),
      );
      await pointer.moveTo(450);
      await pointer.up();
      const shown = await page.waitForFunction(() => window.shownAtDrop);
      const [, day, position] = /To Day (\d+), position (\d+)/.exec(
        await shown.jsonValue(),
      );
      await expect
        .poll(
          async () =>
            planOf(await storedData(page)).days[day - 1].stops[position - 1]
              ?.place.name,
        )
        .toBe("Stop A");
      expect(await page.getByTestId(/^handle/).count()).toBeLessThan(30);
    });
  });

test.describe("swiping", () => {
  test.use({ hasTouch: true });

  test("a plain swipe only scrolls", async ({ page }) => {
    await openTrip(page, tripOf([named("ABCDEF"), named("GHIJKL", 3)]));
    const start = await centreOf(stopRow(page, "E"));
    const finger = await pointerOf(page, "touch");
    await finger.down(start);
    await finger.moveTo(start.y - 300);
    await finger.up();
    await expect(stopRow(page, "A")).not.toBeInViewport();
    await storedPlan(page).toBe("ABCDEF|GHIJKL|");
  });
});
