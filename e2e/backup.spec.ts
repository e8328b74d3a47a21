import { tripOf } from "../client/test/sampleTrips";
import { button, expect, storedData, test } from "./support/app";
import { named, openTrip, storedPlan } from "./support/trips";

async function importFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import file" }).click();
  await (await chooser).setFiles(file);
}

test("acceptance check 10: export, reinstall, import with Replace", async ({
  page,
  browser,
}) => {
  await page.goto("/settings");
  await importFile(page, "samples/traveler.json");
  await button(page, "Merge").click();
  const started = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export data" }).click();
  const download = await started;
  expect(download.suggestedFilename()).toMatch(
    /^saved-places-[\d-]{10}\.json$/,
  );
  const original = await storedData(page);
  expect(original.trips).toHaveLength(3);

  const newPhone = await browser.newPage();
  await newPhone.goto(page.url());
  await importFile(newPhone, await download.path());
  await button(newPhone, "Replace").click();
  await expect.poll(() => storedData(newPhone)).toEqual(original);

  await button(newPhone, "Undo").click();
  await expect
    .poll(() => storedData(newPhone))
    .toMatchObject({ places: [], trips: [] });
  await newPhone.close();
});

test("a cut-short file changes nothing and names the cause", async ({
  page,
}) => {
  await page.goto("/settings");
  const buffer = Buffer.from('{"formatVersion":1,"places":[');
  await importFile(page, {
    name: "backup.txt",
    mimeType: "text/plain",
    buffer,
  });
  await expect(page.getByRole("alert")).toContainText("cut short");
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("two phones that both changed one trip merge without losing a stop", async ({
  page,
  browser,
  baseURL,
}) => {
  const data = tripOf([named("AB")], {}, [], named("XY", 1));
  const other = await browser.newPage({
    baseURL,
    viewport: page.viewportSize(),
  });
  for (const [phone, name] of [
    [page, "X"],
    [other, "Y"],
  ]) {
    await openTrip(phone, data);
    await button(phone, "Add stops to Day 1").click();
    await button(phone, new RegExp(`^Stop ${name}`)).click();
    await button(phone, "Add 1 stop").click();
    await storedPlan(phone).toBe(`AB${name}|`);
    await phone.goto("/settings");
  }
  const download = other.waitForEvent("download");
  await button(other, /^Export data/).click();
  await importFile(page, await (await download).path());
  await expect(
    page.getByText("The file's plan replaces yours for: A trip."),
  ).toBeVisible();
  await button(page, "Merge").click();
  await storedPlan(page).toBe("ABY|X");
  await other.close();
});
