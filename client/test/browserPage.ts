import type { BrowserContext, Page } from "@playwright/test";
import { DATABASE_NAME, TABLE_NAME } from "../src/store/browser/databaseNames";

/** Writes these keys to the app's IndexedDB, and gives all that it then holds. */
export const storedValues = (page: Page, writes: Record<string, string> = {}) =>
  page.evaluate(
    ([database, table, values]) =>
      new Promise<Record<string, string>>((resolve, reject) => {
        const opening = indexedDB.open(database, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore(table);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const mode =
            Object.keys(values).length > 0 ? "readwrite" : "readonly";
          const transaction = opening.result.transaction(table, mode);
          const store = transaction.objectStore(table);
          for (const [key, value] of Object.entries(values))
            store.put(value, key);
          const [keys, texts] = [store.getAllKeys(), store.getAll()];
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(
              Object.fromEntries(
                keys.result.map((key, at) => [key, texts.result[at]]),
              ),
            );
          };
        };
      }),
    [DATABASE_NAME, TABLE_NAME, writes] as const,
  );

/**
 * A script clicks faster than any finger, and the app takes two quick clicks on
 * one spot for a double tap. This dates each click a second on; `dblclick` stays quick.
 */
export const spaceOutClicks = (target: Page | BrowserContext) =>
  target.addInitScript(() => {
    let addedMs = 0;
    addEventListener(
      "click",
      click => {
        if (click.detail < 2) addedMs += 1_000;
        Object.defineProperty(click, "timeStamp", {
          value: click.timeStamp + addedMs,
          configurable: true,
        });
      },
      true,
    );
  });
