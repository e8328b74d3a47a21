import { aPlace } from "../client/test/sampleData";
import { placeAt, tripOf, withStops } from "../client/test/sampleTrips";
import {
  button,
  expect,
  field,
  openApp,
  openTab,
  storedData,
  test,
} from "./support/app";
import {
  centreOf,
  handleOf,
  named,
  openTrip,
  pointerOf,
  stopRow,
  storedPlan,
} from "./support/trips";

test.use({ locale: "en-GB" });

const MONDAY = "2031-04-07";
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const sees = (page, text) => expect(page.getByText(text).first()).toBeVisible();
const stored = page => expect.poll(() => storedData(page));

test("a booking and a note are typed, and a later start makes the stop late", async ({
  page,
  context,
}) => {
  await openTrip(page, tripOf([named("AB")]));
  await expect(stopRow(page, "B")).toContainText("10:05");
  await stopRow(page, "B").click();
  await field(page, "Booked time").pressSequentially("1130");
  await sees(page, "You arrive 10:05, 1 h 25 min early");
  await field(page, "Note for this stop").fill("<b>Ref</b> www.example.com/7.");
  await button(page, "Close").click();
  await sees(page, "Free time · 1 h 25 min");
  await sees(page, "<b>Ref</b>");
  const opened = context.waitForEvent("page");
  await page.getByRole("link", { name: "www.example.com/7" }).click();
  await expect(await opened).toHaveURL("https://www.example.com/7");

  await button(page, /^Starts 09:00/).click();
  await field(page, "Start time").fill("10.75");
  await sees(page, "Enter a time like 13:30.");
  await expect(button(page, "Save")).toBeDisabled();
  await field(page, "Start time").fill("10.40");
  await field(page, "Title").fill("Temples and tea");
  await button(page, "Save").click();
  await sees(page, "15 min late");
  await sees(page, "Temples and tea");

  await button(page, /Stop B Booked 11:30/).click();
  await field(page, "Booked time").fill("soon");
  await button(page, "Close").click();
  await sees(page, "“soon” is not a time");
  await stored(page).toMatchObject({
    tripStops: [{}, { bookedTime: "11:30" }],
  });
});

test("hours are set from a place, with an exception, and warn on the trip", async ({
  page,
}) => {
  const places = named("A");
  const data = tripOf([places, places, places], { startDate: MONDAY });
  await openApp(page, data, `/places/${places[0].id}`);
  await button(page, "Add hours").click();
  await page.getByRole("checkbox", { name: "Closed on Monday" }).click();
  await field(page, "Opens").fill("930");
  await field(page, "Closes").fill("17");
  await page.getByRole("checkbox", { name: "Other hours on Tuesday" }).click();
  await field(page, "Closes on Tuesday").fill("10");
  await button(page, "Save").click();
  await sees(page, "Wed–Sun 09:30–17:00");
  await button(page, /^A trip/).click();
  await sees(page, "Closed on Mondays");
  await sees(page, "Closes at 10:00");
  await sees(page, "Free time · 30 min");
});

test("a stop dragged between a train's ends says so, and Undo brings it back", async ({
  page,
}) => {
  await openTrip(page, tripOf([[...named("A"), ...named("BC", 370)]]));
  await button(page, /^Drive ≈/).click();
  await page.getByRole("radio", { name: /^Train or flight/ }).click();
  await field(page, "Minutes").fill("140");
  await field(page, "Label").fill("Nozomi 21");
  await field(page, "Departure time").fill("10:12");
  await button(page, "Save 2 h 20 min").click();
  await sees(page, "Free time · 12 min");
  await expect(stopRow(page, "B")).toContainText("12:32");

  const mouse = await pointerOf(page, "mouse");
  await mouse.down(await centreOf(handleOf(page, "C")));
  await mouse.moveTo((await centreOf(button(page, /^10:12 Nozomi/))).y);
  await mouse.up();
  await storedPlan(page).toBe("ACB|");
  await sees(page, "Nozomi 21 is no longer in the plan.");
  await button(page, "Undo").click();
  await expect(button(page, /^10:12 Nozomi/)).toBeVisible();
});

test("a walk over a border arrives in local time", async ({ page }) => {
  const towns = [
    { name: "Stop A", lat: 42.03, lng: -8.644, countryCode: "PT" },
    { name: "Stop B", lat: 42.047, lng: -8.645, countryCode: "ES" },
  ].map(aPlace);
  await openTrip(page, tripOf([towns], { startDate: MONDAY }));
  await sees(page, "clocks +1 h");
  await expect(stopRow(page, "B")).toContainText("11:24");
});

test("Settings give a new trip its transit and every day its start", async ({
  page,
}) => {
  const data = tripOf([[...named("A"), ...named("B", 5)]]);
  await openApp(page, data, "/settings");
  await radio(page, "Walk + transit").click();
  await button(page, "Decrease day start time").click();
  await openTab(page, "Trips");
  await button(page, "New trip").click();
  await expect(radio(page, "Walk + transit")).toBeChecked();
  await button(page, "Close").click();
  await button(page, /^A trip/).click();
  await button(page, /edit trip$/).click();
  await radio(page, "Walk + transit").click();
  await button(page, "Save").click();
  await sees(page, "Transit ≈ 25 min");
  await expect(stopRow(page, "B")).toContainText("09:55");
});

test("the trip form saves only what was changed in it", async ({
  page,
  context,
}) => {
  await openTrip(page, tripOf([named("A")]));
  await button(page, /edit trip$/).click();
  const other = await context.newPage();
  await other.goto(page.url());
  await button(other, "Trip menu").click();
  await button(other, "Add a day").click();
  await sees(page, "2 days");
  await field(page, "Note for this trip").fill("Passports!");
  await button(page, "Save").click();
  await stored(page).toMatchObject({
    trips: [{ dayCount: 2, note: "Passports!" }],
  });
  await sees(page, "Passports!");
});

test("days are swapped, moved, added and removed, and hotels keep their nights", async ({
  page,
}) => {
  const data = tripOf([named("AH"), named("B"), named("C")]);
  await openTrip(
    page,
    withStops(data, [{}, { isOvernight: true }, {}, { bookedTime: "12:00" }]),
  );
  const choose = async (...names) => {
    for (const name of names) await button(page, name).last().click();
  };
  await choose("Day 1 menu", "Swap with another day", /^Day 2 1 stop/);
  await storedPlan(page).toBe("BH|A|C|");
  await choose("Day 1 menu", "Move this day", /^Day 3 1 stop/);
  await sees(page, "Your 12:00 booking at Stop C moves from Day 3 to Day 2.");
  await choose("Cancel");
  await storedPlan(page).toBe("BH|A|C|");
  await choose("Day 1 menu", "Move this day", /^Day 3 1 stop/, "Move");
  await storedPlan(page).toBe("AH|C|B|");
  await choose("Day 2 menu", "Add a day after");
  await storedPlan(page).toBe("AH|C||B|");
  await choose("Day 2 menu", /^Remove this day/, "Remove");
  await storedPlan(page).toBe("AH||B|C");
  await choose("Undo");
  await storedPlan(page).toBe("AH|C||B|");
});

test("the way home follows the last night, in the editor and on the map", async ({
  page,
}) => {
  const home = placeAt(40, 0, { name: "My flat" });
  const trip = { isRoundTrip: true, homePlaceId: home.id };
  await openTrip(page, tripOf([named("A"), []], trip, [], [home]));
  await stopRow(page, "A").click();
  await button(page, "Sleep here").click();
  await button(page, "Sleep here").click();
  await storedPlan(page).toBe("AA||");
  await expect(button(page, /^09:00 Going home: My flat/)).toBeVisible();
  await button(page, "Trip map").click();
  await radio(page, "All").click();
  await expect(button(page, /^From My flat Day 1 · Drive/)).toBeVisible();
  await expect(button(page, /Stop A Day 1 · Sleep here/)).toBeVisible();
  await expect(button(page, /^Going home: My flat Day 2/)).toBeVisible();
});

test.describe("in a 12-hour language", () => {
  test.use({ locale: "en-US" });
  test("times have AM and PM, and +1 past midnight", async ({ page }) => {
    await openTrip(
      page,
      tripOf([named("AB")], { days: [{ startTime: "23:30" }] }),
    );
    await expect(stopRow(page, "A")).toContainText("11:30 PM");
    await expect(stopRow(page, "B")).toContainText("12:35 AM +1");
  });
});
