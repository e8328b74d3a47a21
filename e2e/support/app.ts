import { test as base, expect, type Page } from "@playwright/test";
import { KEY_PREFIX } from "../../client/src/store/persistence/keys";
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
    await use(context);
    if (!allowsErrors) expect(errors).toEqual([]);
  },
});

/** What a reload would load. The app's lock lets a write under way end first. */
export const storedData = async (page: Page) =>
  loadedForm(
    await page.evaluate(
      lock => navigator.locks.request(lock, () => Object.entries(localStorage)),
      KEY_PREFIX,
    ),
  );

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();

export async function standAt(context, latitude: number, longitude: number) {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude, longitude });
}
