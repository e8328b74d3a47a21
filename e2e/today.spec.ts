import { inKyoto, kyotoTrip } from "../client/test/kyotoTrip";
import { aTrip } from "../client/test/sampleData";
import { planOf } from "../client/test/sampleTrips";
import { button, expect, openApp, storedData, test } from "./support/app";

// The device is a day behind the trip, and counts in 24 hours.
test.use({
  timezoneId: "America/Los_Angeles",
  locale: "en-GB",
  hasTouch: true,
});

const MORNING = { "Kinkaku-ji": "11:10" };
const LUNCH = { ...MORNING, "Nishiki Market": "12:40" };

async function openAt(page, time, data, path?) {
  await page.clock.setFixedTime(inKyoto(time));
  await openApp(page, data, path ?? `/trips/${data.trips[0].id}/today`);
}
const heading = (page, name) => page.getByRole("heading", { name });
const storedDay = page =>
  expect.poll(async () =>
    planOf(await storedData(page))
      .days[1].stops.map(({ place }) => place.name.split(/[ -]/)[0])
      .join(" "),
  );
const PLANNED = "Kinkaku Nishiki Nijō Nanzen Gion Hotel";

async function urlOpenedBy(page, control) {
  const opened = page.context().waitForEvent("page");
  await control.tap();
  const tab = await opened;
  await tab.waitForURL(/^https:/);
  const url = new URL(tab.url());
  await tab.close();
  return url;
}

test("the Trips tab leads with the trip under way, then those to come, then the past", async ({
  page,
}) => {
  const data = kyotoTrip(LUNCH);
  data.trips.push(
    aTrip({ name: "Berlin in winter", startDate: "2026-12-11" }),
    aTrip({ name: "Lisbon", startDate: "2027-04-22", status: "planned" }),
  );
  await openAt(page, "12:48", data, "/trips");
  await expect(page.locator("body")).toContainText(
    /Under way · Day 2 of 3.*Nijō Castle.*Leave by13:00.*Upcoming.*Lisbon.*Past.*Berlin/,
  );
  await expect(page.getByText("Draft")).toBeHidden();
  await button(page, "Open today").tap();
  await expect(page.getByText("In 12 min")).toBeVisible();
  await expect(page.getByRole("link", { name: /example.com/ })).toBeVisible();
});

test("Directions asks for the map app once, and Open route leaves out what is done", async ({
  page,
}) => {
  await openAt(page, "12:48", kyotoTrip(LUNCH));
  await button(page, "Directions").tap();
  await urlOpenedBy(page, button(page, "Apple Maps"));
  const url = await urlOpenedBy(page, button(page, "Directions"));
  expect(url.host).toBe("maps.apple.com");
  expect(Object.fromEntries(url.searchParams)).toEqual({
    destination: "35.0142,135.7481",
    mode: "walking",
  });

  await button(page, "Today's menu").tap();
  await button(page, /^Open route/).tap();
  await button(page, "Google Maps").tap();
  await expect(button(page, /^Part 1/)).toContainText("Nijō Castle to");
});

test("a late tick previews a new plan, which changes nothing until Apply and can be undone", async ({
  page,
}) => {
  await openAt(page, "13:50", kyotoTrip(MORNING));
  await expect(heading(page, "Nishiki Market")).toBeVisible();
  await expect(page.getByText(/behind/)).toBeHidden();
  await button(page, "Done").tap();
  await expect(page.getByText("You are 50 min behind")).toBeVisible();
  await expect(page.getByText(/22 min late for your booking/)).toBeVisible();
  await expect(page.getByText(/Booking kept/)).toBeVisible();

  await button(page, "Keep my plan").tap();
  await expect(heading(page, /2 of 5 done/)).toBeVisible();
  await storedDay(page).toBe(PLANNED);

  await button(page, "Replan the rest of today").tap();
  await button(page, "Apply").tap();
  await expect(page.getByText(/behind/)).toBeHidden();
  await storedDay(page).not.toBe(PLANNED);
  await storedDay(page).toMatch(/^Kinkaku Nishiki .*Gion.* Hotel$/);

  await button(page, "Undo").tap();
  await storedDay(page).toBe(PLANNED);
  await expect(page.getByText("You are 50 min behind")).toBeVisible();
});

test("Add puts an idea where it costs least, and says when it does not fit", async ({
  page,
}) => {
  await openAt(page, "13:00", kyotoTrip(LUNCH));
  await button(page, "Add Tea ceremony").tap();
  await expect(heading(page, "Tea ceremony does not fit today")).toBeVisible();
  await button(page, "Cancel").tap();
  await button(page, "Add Museum of Kyoto").tap();
  await storedDay(page).toBe("Kinkaku Nishiki Museum Nijō Nanzen Gion Hotel");
});

test("a stop can be skipped, and a tick taken back", async ({ page }) => {
  await openAt(page, "13:00", kyotoTrip(LUNCH));
  await button(page, /Nijō Castle.*Next/).tap();
  await button(page, /^Skip/).tap();
  await expect(heading(page, "Nanzen-ji")).toBeVisible();
  await button(page, /Nishiki Market.*Done/).tap();
  await button(page, "Not done").tap();
  await expect(heading(page, /1 of 4 done/)).toBeVisible();
});

test("Today turns over at the trip's midnight, and on coming back", async ({
  page,
}) => {
  const data = kyotoTrip();
  await page.clock.install({ time: inKyoto("23:30", 5) });
  await openApp(page, data, `/trips/${data.trips[0].id}/today`);
  await expect(page.getByText(/^Day 1 · Mon 5 Apr/)).toBeVisible();
  await page.clock.fastForward("31:00");
  await expect(page.getByText(/^Day 2 · Tue 6 Apr/)).toBeVisible();

  await page.clock.pauseAt(inKyoto("09:00"));
  await page.clock.setSystemTime(inKyoto("08:00", 7));
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await expect(page.getByText(/^Day 3 · Wed 7 Apr/)).toBeVisible();

  await page.clock.fastForward("17:00:00");
  await expect(heading(page, "This trip is not under way")).toBeVisible();
});
