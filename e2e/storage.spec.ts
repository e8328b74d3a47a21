import { readFileSync } from "node:fs";
import { writeExportFile } from "../client/src/domain/backup/exportFile";
import { storedValues } from "../client/test/browserPage";
import { storedForm } from "../client/test/memoryStorage";
import { aPlace, dataWith, manyPlaces, THEN } from "../client/test/sampleData";
import {
  button,
  expect,
  importFile,
  openApp,
  openTab,
  storedData,
  test,
} from "./support/app";

const KEY = "savedPlaces.places";
const places = [aPlace({ name: "Kinkaku-ji" }), aPlace({ name: "Ryōan-ji" })];

async function download(page, name) {
  const started = page.waitForEvent("download");
  await page.getByRole("button", { name }).click();
  return readFileSync(await (await started).path(), "utf8");
}

test("a second tab never overwrites the first one's work", async ({
  page,
  context,
}) => {
  await openApp(page, { places }, "/settings");
  const second = await context.newPage();
  await second.goto("/settings");
  await button(page, "Increase daily hour limit").click();
  await second.getByRole("radio", { name: "Drive" }).click();
  await expect(second.getByText("11 h")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Drive" })).toBeChecked();
  await expect
    .poll(() => storedData(page))
    .toMatchObject({
      places,
      settings: { dailyLimitHours: 11, defaultMode: "drive" },
    });
});

test("a damaged value is reported, and can be saved to a file", async ({
  page,
}) => {
  await openApp(page, { places }, "/health");
  const cut = (await storedValues(page))[KEY].slice(0, -30);
  await storedValues(page, { [KEY]: cut });
  await page.goto("/");
  await expect(
    page.getByText("Some stored data couldn't be read"),
  ).toBeVisible();
  await expect(page.getByText("Kinkaku-ji")).toBeVisible();
  expect(
    JSON.parse(await download(page, "Save to a file")).setAside[0].text,
  ).toBe(cut);
});

test("a newer format is left alone, and its file can be imported elsewhere", async ({
  page,
  browser,
  baseURL,
}) => {
  const newer = (await storedForm(dataWith({ places })))
    .get(KEY)
    .replace(":2,", ":3,");
  await page.goto("/health");
  await storedValues(page, { [KEY]: newer });
  await page.goto("/");
  await expect(page.getByText("Update the app")).toBeVisible();
  const saved = await download(page, "Save stored data");
  expect(await storedValues(page)).toEqual({ [KEY]: newer });

  const other = await browser.newPage({ baseURL });
  await openApp(other, {}, "/settings");
  await importFile(other, {
    name: "raw.json",
    mimeType: "application/json",
    buffer: Buffer.from(saved),
  });
  await button(other, "Merge").click();
  await expect.poll(() => storedData(other)).toMatchObject({ places });
  await other.close();
});

test("a full disk is shown, and the change lands once there is room", async ({
  page,
}) => {
  await openApp(page, { places });
  await openTab(page, "Settings");
  // As with a real quota, the writes succeed and the transaction fails at its end.
  await page.evaluate(() => {
    const { delete: remove } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.delete = function (key) {
      const request = remove.call(this, key);
      if (!sessionStorage.hasRoom)
        request.addEventListener("success", () => this.transaction.abort());
      return request;
    };
  });
  await button(page, "Increase daily hour limit").click();
  const notice = page.getByText("Your latest changes are not saved");
  await expect(notice).toBeVisible();
  expect(await storedData(page)).toMatchObject({
    places,
    settings: { dailyLimitHours: 10 },
  });
  await page.evaluate(() => sessionStorage.setItem("hasRoom", "yes"));
  await expect(notice).toBeHidden();
  expect((await storedData(page)).settings.dailyLimitHours).toBe(11);
});

const toLocalStorage = (page, values) =>
  page.evaluate(entries => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, values);

test("what format 1 kept in localStorage moves over whole, and so does what an old tab adds", async ({
  page,
}) => {
  const fixture = name =>
    JSON.parse(
      readFileSync(`client/test/fixtures/format1/${name}.json`, "utf8"),
    );
  await page.addInitScript(() => {
    navigator.storage.persist = async () =>
      sessionStorage.setItem("asked", "yes");
  });
  await page.goto("/health");
  await toLocalStorage(page, Object.entries(fixture("store")));
  await page.goto("/settings");
  await expect
    .poll(async () => (await storedValues(page))[KEY])
    .toContain('"formatVersion":2');
  const { places: oldPlaces, trips, packingItems } = fixture("export");
  expect(await storedData(page)).toMatchObject({
    places: oldPlaces,
    trips,
    packingItems,
  });
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain("savedPlaces.");
  await expect
    .poll(() => page.evaluate(() => sessionStorage.asked))
    .toBe("yes");

  const added = aPlace({
    id: "aaaaaaaa-0000-4000-8000-000000000001",
    name: "From an old tab",
  });
  await toLocalStorage(page, [
    ...(await storedForm(dataWith({ places: [added] }))),
  ]);
  await page.reload();
  await expect
    .poll(async () => (await storedData(page)).places)
    .toMatchObject([...oldPlaces, added]);
});

test("a browser holds 25,000 places", async ({ page }) => {
  const file = writeExportFile(dataWith({ places: manyPlaces(25_000) }), THEN);
  await page.goto("/settings");
  await importFile(page, {
    name: "big.json",
    mimeType: "application/json",
    buffer: Buffer.from(file),
  });
  await button(page, "Merge").click();
  await page.getByText("Merged the file").waitFor();
  await page.goto("/");
  await expect(page.getByText("25,000 saved")).toBeVisible();
});

test("an edit is kept when the page closes before it is saved", async ({
  page,
}) => {
  await openApp(page, { places }, "/settings");
  await button(page, "Increase daily hour limit").waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error("Too late");
    };
  });
  await button(page, "Increase daily hour limit").click();
  await openTab(page, "Places");
  await page.getByLabel("Favorite: Ryōan-ji").click();
  await page.reload();
  await expect
    .poll(() => storedData(page))
    .toMatchObject({
      places: [places[0], { name: "Ryōan-ji", isFavorite: true }],
      settings: { dailyLimitHours: 11 },
    });
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test("in a wide window the app is a centred column", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  expect(await page.getByRole("main").boundingBox()).toMatchObject({
    x: 400,
    width: 480,
  });
});
