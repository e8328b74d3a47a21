import { readFileSync } from "node:fs";
import { kyotoTrip } from "../client/test/kyotoTrip";
import { button, expect, openApp, storedData, test } from "./support/app";
import { openTrip } from "./support/trips";

test.use({ timezoneId: "America/Los_Angeles", locale: "en-GB" });

async function openSharePlan(page, data = kyotoTrip()) {
  await openTrip(page, data);
  await button(page, "Trip menu").click();
  await button(page, /^Share plan/).click();
}

async function fileFrom(page, name) {
  const started = page.waitForEvent("download");
  await button(page, name).click();
  const download = await started;
  const text = readFileSync(await download.path(), "utf8");
  return { name: download.suggestedFilename(), text };
}

test("a plan is sent as text, a calendar and a map file", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openSharePlan(page);
  await button(page, /^Text/).click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Day 2 · Tue 6 Apr\n.*17:00 {2}Gion Theatre · Booked/s,
  );

  const calendar = await fileFrom(page, /^Calendar file/);
  expect(calendar.name).toBe("Japan-in-spring.ics");
  expect(calendar.text).toContain("DTSTART:20270406T080000Z");

  const map = await fileFrom(page, /^Map file/);
  expect(map.name).toBe("Japan-in-spring.kml");
  const folders = await page.evaluate(text => {
    const kml = new DOMParser().parseFromString(text, "application/xml");
    return [...kml.querySelectorAll("Folder > name")].map(
      name => name.textContent,
    );
  }, map.text);
  expect(folders).toEqual([
    "Day 1 · Mon 5 Apr",
    "Day 2 · Tue 6 Apr",
    "Day 3 · Wed 7 Apr · To Tokyo",
    "Backup list",
  ]);
});

test("the print dialog opens on the plan, and not on the app", async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => {
      top.printed = document.body.textContent;
    };
  });
  await openSharePlan(page, kyotoTrip({}, { name: "<i>Japan</i>" }));
  await button(page, /^Print or PDF/).click();
  await expect
    .poll(() => page.evaluate(() => window.printed?.trim()))
    .toMatch(/^<i>Japan<\/i>.*541 Nijōjōchō.*Booked.*Row F/s);
});

test("an undated trip asks for a date before its calendar", async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date("2027-05-03T20:00Z"));
  await openSharePlan(page, kyotoTrip({}, { startDate: undefined }));
  await button(page, /^Calendar file/).click();
  await expect(button(page, "Make calendar file")).toBeDisabled();
  await button(page, /change start date$/).click();
  await page.getByRole("radio", { name: /20 May 2027/ }).click();
  const { text } = await fileFrom(page, "Make calendar file");
  expect(text).toContain("DTSTART:20270521T080000Z");
  await expect
    .poll(async () => (await storedData(page)).trips[0].startDate)
    .toBe("2027-05-20");
});

test("selected places are sent as a map file", async ({ page }) => {
  await openApp(page, kyotoTrip());
  await page.getByText("Museum of Kyoto").click({ delay: 900 });
  await page.getByRole("checkbox", { name: /Tea ceremony/ }).click();
  await button(page, "Share selected").click();
  const { text } = await fileFrom(page, /^Map file/);
  expect(text.match(/<Placemark>/g)).toHaveLength(2);
  expect(text).toContain("<coordinates>135.7622,35.0094</coordinates>");
});
