import AxeBuilder from "@axe-core/playwright";
import { BUILT_IN } from "../client/src/domain/categories/builtIn";
import {
  emptyDays,
  placeAt,
  tripOf,
  withStops,
} from "../client/test/sampleTrips";
import { button, expect, openApp, storedData, test } from "./support/app";
import { named, openTrip, storedPlan } from "./support/trips";

const MONDAY = { startDate: "2031-04-07" };
const closedMondays = {
  hours: [[], ...Array(6).fill([["09:30", "17:00"]])],
};
const stop = (name, km, fields = {}) =>
  placeAt(km, 0, { name: `Stop ${name}`, ...fields });
const expectNoWarning = page =>
  expect(button(page, /has a warning/)).toHaveCount(0);

test("a late booking and a closed museum each have a remedy, which can be undone", async ({
  page,
}) => {
  const museum = stop("M", 1.2, closedMondays);
  const data = tripOf([[...named("AB"), museum], named("C", 1.6)], MONDAY);
  await openTrip(page, withStops(data, [{}, { bookedTime: "09:50" }]));
  await expect(page.getByText(/^Open .*9:30.* on Day 2$/)).toBeVisible();
  await button(page, "Stay 15 min less at Stop A").click();
  await expect(page.getByText("15 min late")).toHaveCount(0);
  await button(page, "Move to Day 2").click();
  await storedPlan(page).toBe("AB|MC|");
  await expectNoWarning(page);
  await button(page, "Undo").click();
  await storedPlan(page).toBe("ABM|C|");
});

test("a booking that nothing can save opens its stop", async ({ page }) => {
  await openTrip(
    page,
    withStops(tripOf([named("A")]), [{ bookedTime: "05:00" }]),
  );
  await button(page, "Change the booking").click();
  await expect(page.getByRole("dialog", { name: "Stop A" })).toBeVisible();
});

test("the remedy for a day that ends with a train leaves the train", async ({
  page,
}) => {
  const [station, hotel] = [stop("S", 3.2), stop("H", 392)];
  const arrivalLeg = { fromPlaceId: station.id, minutes: 140 };
  const data = withStops(tripOf([[...named("ABCDEFGJ"), station, hotel], []]), [
    ...Array(8).fill({}),
    { dwellMinutes: 0 },
    { dwellMinutes: 0, isOvernight: true, arrivalLeg },
  ]);
  await openTrip(page, data);
  await button(page, "Move Stop J to backup").click();
  await storedPlan(page).toBe("ABCDEFGSH||J");
  await expectNoWarning(page);
});

test("Optimize order answers while the backend hangs, and names a stop that cannot work", async ({
  page,
}) => {
  await page.route("**/matrix*", () => {});
  const [a, b, c] = named("ABC");
  await openTrip(
    page,
    tripOf([[a, c, b, stop("M", 1.2, closedMondays)]], MONDAY),
  );
  await button(page, "Optimize order").dblclick();
  await expect(
    page.getByText(
      "The new order saves ≈ 10 min. Still, Stop M is closed on Mondays.",
    ),
  ).toBeVisible();
  await storedPlan(page).toBe("ABCM|");
  await button(page, "Optimize order").click();
  await expect(
    page.getByText(/^No order makes Day 1 work: Stop M/),
  ).toBeVisible();
});

test("Fill days on the third day leaves the past alone, and says why ideas are left out", async ({
  page,
}) => {
  await page.clock.setFixedTime("2031-04-09T12:00Z");
  const ideas = [
    ...named("CD", 0.8),
    stop("F", 370),
    stop("W", 1, {
      hours: closedMondays.hours.map((hours, day) => (day === 2 ? [] : hours)),
    }),
  ];
  const data = tripOf([named("A"), [], named("B", 0.4)], MONDAY, ideas);
  await openTrip(
    page,
    withStops(data, [{}, { doneAt: "2031-04-09T10:00:00.000Z" }]),
  );
  await button(page, /Backup$/).click();
  await button(page, "Fill days").click();
  const sheet = page.getByRole("dialog", { name: "2 ideas left out" });
  await expect(sheet).toContainText(
    /Too far from the rest of the trip\s*Stop F/,
  );
  await expect(sheet).toContainText(/Closed.*Stop W/);
  await storedPlan(page).toBe("A||BCD|FW");
  await button(sheet, "Undo Fill days").click();
  await expect(sheet).toHaveCount(0);
  await storedPlan(page).toBe("A||B|CDFW");
});

test("when Fill days can place nothing, it says why", async ({ page }) => {
  await openTrip(
    page,
    tripOf(emptyDays(1), MONDAY, [stop("M", 0, closedMondays)]),
  );
  await button(page, "Fill days").click();
  await expect(
    page.getByRole("dialog", { name: "1 idea left out" }),
  ).toBeVisible();
  await button(page, "OK").click({ trial: true });
  const audit = new AxeBuilder({ page }).include("[role=dialog]");
  expect((await audit.analyze()).violations).toEqual([]);
  await button(page, "OK").click();
  await storedPlan(page).toBe("|M");
});

test("Create does not make sights of a hotel and a station", async ({
  page,
}) => {
  const places = [
    ...named("ABC"),
    stop("H", 0.2, { categoryId: BUILT_IN.stay.id }),
    stop("S", 0.6, { categoryId: BUILT_IN.transport.id }),
  ];
  await openApp(page, { places }, "/suggestions");
  await button(page, "Create").click();
  await expect(
    page.getByText(/2 Stay or Transport places are on the backup list/),
  ).toBeVisible();
  await storedPlan(page).toMatch(/^(ABC|CBA)\|(HS|SH)$/);
  expect((await storedData(page)).trips).toHaveLength(1);
});
