import { storedValues } from "../client/test/browserPage";
import { aPlace, dataWith } from "../client/test/sampleData";
import { tripOf } from "../client/test/sampleTrips";
import {
  button,
  expect,
  importFile,
  openApp,
  openTab,
  storedData,
  test,
} from "./support/app";
import { named, openTrip, storedPlan } from "./support/trips";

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
  expect(await storedValues(page)).toEqual({});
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

test("the data before an import can be restored after a restart, and erasing leaves nothing", async ({
  page,
}) => {
  const places = [aPlace({ name: "Only mine" })];
  await openApp(page, { places }, "/settings");
  await storedValues(page, {
    savedPlacesLegs: '[["walk 35.1,135.7 35.2,135.8",{}]]',
  });
  await importFile(page, "samples/traveler.json");
  await expect(page.getByText("Removes 1 place.")).toBeVisible();
  await button(page, "Replace").click();
  await page.getByText("Replaced your data").waitFor();
  await page.reload();
  await button(page, /^Restore earlier data/).click();
  await button(page, "Restore").click();
  await expect
    .poll(() => storedData(page))
    .toMatchObject({ places, trips: [] });

  // What a tab that closed on a full device could not save.
  await page.evaluate(
    edits => localStorage.setItem("savedPlacesUnsaved.tab", edits),
    JSON.stringify({ from: dataWith({}), to: dataWith({ places }) }),
  );
  await button(page, "Erase all data").click();
  const download = page.waitForEvent("download");
  await button(page, "Export first").click();
  await download;
  await button(page, "Erase").click();
  await page.getByText("All data erased").waitFor();
  await expect(button(page, /^Restore earlier data/)).toBeHidden();
  await openTab(page, "Places");
  await expect(page.getByText("No places yet")).toBeVisible();
  expect(JSON.stringify(await storedValues(page))).not.toMatch(
    /Only mine|Kyoto|\d\.\d/,
  );
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
