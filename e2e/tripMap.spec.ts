import { placeAt, tripOf } from "../client/test/sampleTrips";
import { button, expect, test } from "./support/app";
import { centreOf, named, openTrip } from "./support/trips";

test("the trip map numbers a day's pins, and adds an idea to it", async ({
  page,
}) => {
  await openTrip(
    page,
    tripOf([named("AB"), named("C", 9)], {}, [
      placeAt(0.2, 0.1, { name: "Stop I" }),
    ]),
  );
  await button(page, "Trip map").click();
  await button(page, "Idea: Stop I").click();
  await button(page, "Add to Day 1").click();
  await expect(button(page, "Day 1, stop 3: Stop I")).toBeVisible();
  await page.getByRole("radio", { name: "All" }).click();
  await expect(button(page, "Day 2, stop 1: Stop C")).toBeInViewport();
  await expect(button(page, "Day 2, stop 1: Stop C")).toHaveText("2-1");
  await page.getByRole("radio", { name: "Day 2" }).click();
  await expect(page.getByLabel("From: Stop I")).toBeAttached();
});

test("a day's line is drawn between its pins, also on a map opened offline", async ({
  page,
  context,
}) => {
  await openTrip(page, tripOf([named("AB")]));
  for (const isOffline of [false, true]) {
    await context.setOffline(isOffline);
    await button(page, "Trip map").click();
    const pins = ["1: Stop A", "2: Stop B"].map(name =>
      button(page, `Day 1, stop ${name}`),
    );
    await expect
      .poll(async () => {
        const [from, to] = await Promise.all(pins.map(centreOf));
        const patch = x =>
          page.screenshot({
            clip: { x, y: (from.y + to.y) / 2, width: 20, height: 20 },
          });
        return (await patch(from.x - 10)).equals(await patch(from.x + 30));
      })
      .toBe(false);
    await button(page, "Back").click();
  }
});
