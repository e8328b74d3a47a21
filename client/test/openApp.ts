import type { Page } from "@playwright/test";
import type { Data } from "../src/domain/data/data";
import { spaceOutClicks, storedValues } from "./browserPage";
import { storedForm } from "./memoryStorage";
import { dataWith, LEFT_UNFILLED } from "./sampleData";

/** Opens the app at `path` in a browser that holds this data. */
export async function openApp(
  page: Page,
  parts: Partial<Data> = {},
  path = "/",
) {
  const values = Object.fromEntries(await storedForm(dataWith(parts)));
  await spaceOutClicks(page);
  await page.goto("/health");
  await storedValues(page, { ...values, ...LEFT_UNFILLED });
  await page.goto(path);
}
