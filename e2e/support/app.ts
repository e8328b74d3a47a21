import { test as base, expect, type Page } from "@playwright/test";
import { spaceOutClicks, storedValues } from "../../client/test/browserPage";
import { loadedForm } from "../../client/test/memoryStorage";

export { openApp } from "../../client/test/openApp";
export { expect };

export const isLoopback = (url: URL) => url.hostname === "127.0.0.1";

/** Nothing may leave this machine, and an uncaught error fails the test. */
export const test = base.extend({
  /** For the tests that cause errors on purpose. */
  allowsErrors: [false, { option: true }],
  context: async ({ context, allowsErrors }, use) => {
    const errors: Error[] = [];
    context.on("weberror", failure => errors.push(failure.error()));
    await context.route(
      url => url.protocol.startsWith("http") && !isLoopback(url),
      route => route.fulfill({ body: "Outside the app" }),
    );
    await spaceOutClicks(context);
    await use(context);
    if (!allowsErrors) expect(errors).toEqual([]);
  },
});

/** What a reload would load. Reading twice lets a save that waits in line go first. */
export async function storedData(page: Page) {
  await storedValues(page);
  return loadedForm(Object.entries(await storedValues(page)));
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

/** The one box of Add Place, Edit Place and a trip's "Add stops". */
export const box = (page: Page) =>
  field(page, "Search, or paste a link or coordinates");

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();

export async function standAt(context, latitude: number, longitude: number) {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude, longitude });
}

export async function importFile(page: Page, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import file" }).click();
  await (await chooser).setFiles(file);
}
