import { aPlace } from "../client/test/sampleData";
import {
  clusteredPlaces,
  emptyDays,
  placeAt,
  planOf,
  tripOf,
} from "../client/test/sampleTrips";
import {
  box,
  button,
  expect,
  field,
  standAt,
  storedData,
  test,
} from "./support/app";
import { named, openTrip, stopRow, storedPlan } from "./support/trips";

const radio = (page, name) => page.getByRole("radio", { name });
const storedTrips = page =>
  expect.poll(async () => (await storedData(page)).trips);

test("acceptance check 7: an over-long day warns, and its remedy mends it", async ({
  page,
}) => {
  await openTrip(page, tripOf([named("ABCDEFGHIJ"), []]));
  await expect(page.getByText("45 min over your 10 h limit")).toBeVisible();
  await button(page, "Move last stop to Day 2").click();
  await storedPlan(page).toBe("ABCDEFGHI|J|");
  await expect(page.getByText(/over your/)).toHaveCount(0);
});

test("acceptance check 9: Open route gives the map app 4 waypoints in order", async ({
  page,
  context,
}) => {
  await openTrip(
    page,
    tripOf([[4, 1, 3, 2].map(lat => aPlace({ lat, lng: 5 }))], {
      travelMode: "drive",
    }),
  );
  const opened = context.waitForEvent("page");
  await button(page, "Open route").click();
  await button(page, "Google Maps").click();
  await expect(await opened).toHaveURL(
    "https://www.google.com/maps/dir/?api=1&origin=4%2C5&waypoints=1%2C5%7C3%2C5&destination=2%2C5&travelmode=driving",
  );
});

test("name, date, days, mode and status are edited, and undone from the menu", async ({
  page,
}) => {
  await page.clock.install({ time: "2027-03-10T10:00:00" });
  await openTrip(page, tripOf([named("A"), named("B"), named("CD")]));
  await button(page, /edit trip$/).click();
  await field(page, "Name").fill("Kyoto");
  await button(page, /change start date$/).click();
  await button(page, "Next month").click();
  await radio(page, /^Thursday 1 April 2027/).click();
  await field(page, "Days").fill("61");
  await button(page, "Save").click();
  await expect(
    page.getByText("Enter a whole number from 1 to 60."),
  ).toBeVisible();
  await field(page, "Days").fill("2");
  await radio(page, "Drive").click();
  await radio(page, "Planned").click();
  await button(page, "Save").click();
  await expect(
    page.getByText("2 stops moved to the backup list"),
  ).toBeVisible();
  await storedTrips(page).toMatchObject([
    {
      name: "Kyoto",
      startDate: "2027-04-01",
      dayCount: 2,
      travelMode: "drive",
      status: "planned",
    },
  ]);

  await stopRow(page, "A").click();
  await field(page, "Stay in minutes").fill("95");
  await button(page, "Move to a day").click();
  await button(page, /^Day 2 Fri/).click();
  await expect(stopRow(page, "A")).toContainText("Stay 1 h 35 min");
  await storedPlan(page).toBe("|BA|CD");
  for (let count = 0; count < 3; count++) {
    await button(page, "Trip menu").click();
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Undo/ })
      .click();
  }
  await storedPlan(page).toBe("A|B|CD|");
});

test("a round trip asks for its home, whose legs can be typed", async ({
  page,
}) => {
  await openTrip(
    page,
    tripOf([named("AB")], {}, [], [placeAt(800, 0, { name: "My flat" })]),
  );
  await page.getByRole("switch", { name: "Round trip" }).click();
  await button(page, "Close").click();
  await button(page, "Choose a home").click();
  await button(page, /^My flat/).click();
  await button(page, /Going home: My flat Drive ≈/).click();
  await radio(page, /^Train or flight/).click();
  await field(page, "Minutes").fill("90");
  await button(page, "Save 1 h 30 min").click();
  await expect(
    page.getByText("≈ 3 h 35 min alone, ≈ 23 h 35 min with the transfer"),
  ).toBeVisible();
  await button(page, "Take a train or flight").click();
  await radio(page, /^Train or flight/).click();
  await button(page, "Save 1 h").click();
  await expect(page.getByText(/over your/)).toHaveCount(0);
});

test("the picker lists the nearest first, and a hotel ends its nights", async ({
  page,
}) => {
  await openTrip(
    page,
    tripOf(
      [named("A"), [], []],
      {},
      [],
      [...named("Z", 30), ...named("BH", 1)],
    ),
  );
  await button(page, "Add stops to Day 1").click();
  await expect(page.getByRole("dialog").getByText(/^Stop /)).toHaveText([
    "Stop B",
    "Stop H",
    "Stop Z",
    "Stop A",
  ]);
  await button(page, /^Stop B/).click();
  await button(page, "Add 1 stop").click();
  await button(page, "Day 1 menu").click();
  await button(page, /^Sleep here/).click();
  await box(page).fill("h stop");
  await button(page, /^Stop H/).click();
  await button(page, "Increase nights").click();
  await button(page, "Sleep here").click();
  await storedPlan(page).toBe("ABH|H||");
});

test("a trip under way opens on today, with ticks and the way from you", async ({
  page,
  context,
}) => {
  await page.clock.install({ time: "2027-07-08T10:00:00" });
  await standAt(context, 0, 0);
  const days = Array.from({ length: 12 }, (_, day) =>
    named(day === 7 ? "XYZ" : "ABC", 0.8),
  );
  await openTrip(page, tripOf(days, { startDate: "2027-07-01" }));
  await expect(page.getByRole("heading", { name: "Day 8" })).toBeInViewport();
  await expect(
    page.getByText("Walk ≈ 10 min from you to Stop X"),
  ).toBeInViewport();
  await page.getByRole("checkbox", { name: "Done: Stop X" }).click();
  await expect(
    page.getByText("Walk ≈ 15 min from you to Stop Y"),
  ).toBeVisible();
  await button(page, /Backup$/).click();
  await expect(
    page.getByRole("heading", { name: "Backup list" }),
  ).toBeInViewport();
});

test("however slow the device, it opens on today, and the strip then follows a scroll", async ({
  page,
}) => {
  await page.clock.install({ time: "2027-07-08T10:00:00" });
  await page.addInitScript(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() * 1_000;
  });
  const days = Array.from({ length: 12 }, () => named("ABC"));
  await openTrip(page, tripOf(days, { startDate: "2027-07-01" }));
  await expect(page.getByRole("heading", { name: "Day 8" })).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -9_000);
  await expect(button(page, /\d Day 1$/)).toHaveAttribute(
    "aria-current",
    "true",
  );
});

test("Fill days lays out the backup list, and Optimize order shortens a day", async ({
  page,
}) => {
  await openTrip(page, tripOf(emptyDays(5), {}, clusteredPlaces(30, 4)));
  await button(page, /Backup$/).click();
  await button(page, "Fill days").click();
  await expect(page.getByText("Scheduled 30 stops")).toBeVisible();
  await expect(button(page, /has a warning/)).toHaveCount(0);
  await button(page, "Undo").click();
  await expect
    .poll(async () => planOf(await storedData(page)).backup)
    .toHaveLength(30);

  const [a, b, c, d] = named("ABCD");
  await openTrip(page, tripOf([[a, d, b, c]]));
  await button(page, "Optimize order").click();
  await expect(page.getByText("The new order saves ≈ 15 min")).toBeVisible();
  await storedPlan(page).toBe("ABCD|");
});

test("a copy is undone back to its trip, and deleting asks first and keeps the places", async ({
  page,
}) => {
  await openTrip(page, tripOf([named("AB")]));
  const title = button(page, /edit trip$/);
  for (const isUndone of [true, false]) {
    await button(page, "Trip menu").click();
    await button(page, "Duplicate trip").click();
    await expect(title).toContainText("(copy)");
    if (!isUndone) break;
    await button(page, "Undo").click();
    await expect(title).not.toContainText("(copy)");
    await expect(stopRow(page, "A")).toBeVisible();
  }
  await storedTrips(page).toMatchObject([
    { name: "A trip" },
    { name: "A trip (copy)" },
  ]);
  await button(page, "Trip menu").click();
  await button(page, /^Delete trip/).click();
  await expect(page.getByText("Delete A trip (copy)?")).toBeVisible();
  await storedTrips(page).toHaveLength(2);
  await button(page, "Delete").click();
  await storedTrips(page).toMatchObject([{ name: "A trip" }]);
  expect((await storedData(page)).places).toHaveLength(2);
});
