import type { Page } from "@playwright/test";
import type { Data } from "../src/domain/data/data";
import { storedForm } from "./memoryStorage";
import { dataWith } from "./sampleData";

/** Opens the app at `path` in a browser that holds this data. */
export async function openApp(
  page: Page,
  parts: Partial<Data> = {},
  path = "/",
) {
  const entries = [...(await storedForm(dataWith(parts)))];
  await page.goto("/health");
  await page.evaluate(pairs => {
    for (const [key, value] of pairs) localStorage.setItem(key, value);
  }, entries);
  await page.goto(path);
}
