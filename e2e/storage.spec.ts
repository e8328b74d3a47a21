import { readFileSync } from "node:fs";
import { aPlace } from "../client/test/sampleData";
import {
  button,
  expect,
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
  const cut = await page.evaluate(key => {
    localStorage[key] = localStorage[key].slice(0, -30);
    return localStorage[key];
  }, KEY);
  await page.goto("/");
  await expect(
    page.getByText("Some stored data couldn't be read"),
  ).toBeVisible();
  await expect(page.getByText("Kinkaku-ji")).toBeVisible();
  expect(
    JSON.parse(await download(page, "Save to a file")).setAside[0].text,
  ).toBe(cut);
});

test("a newer format asks for an update and is left alone", async ({
  page,
}) => {
  const newer = '{"formatVersion":2}';
  await page.goto("/health");
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [KEY, newer],
  );
  await page.goto("/");
  await expect(page.getByText("Update the app")).toBeVisible();
  expect(JSON.parse(await download(page, "Save stored data"))).toEqual({
    [KEY]: newer,
  });
});

test("a full disk is shown, and the change lands once there is room", async ({
  page,
}) => {
  await openApp(page, { places });
  await openTab(page, "Settings");
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2)
      try {
        localStorage.ballast = (localStorage.ballast ?? "") + "x".repeat(size);
      } catch {}
  });
  await button(page, "Increase daily hour limit").click();
  await expect(
    page.getByText("Your latest changes are not saved"),
  ).toBeVisible();
  expect((await storedData(page)).places).toEqual(places);
  await page.evaluate(() => localStorage.removeItem("ballast"));
  await expect(
    page.getByText("Your latest changes are not saved"),
  ).toBeHidden();
  expect((await storedData(page)).settings.dailyLimitHours).toBe(11);
});

test("in a wide window the app is a centred column", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  expect(await page.getByRole("main").boundingBox()).toMatchObject({
    x: 400,
    width: 480,
  });
});
