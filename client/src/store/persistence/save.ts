import {
  COLLECTION_NAMES,
  headKey,
  isPageKey,
  JOURNAL_KEY,
  pageKey,
} from "@/domain/data/storageKeys";
import { journalText, pagedHeadText } from "@/domain/data/storedValue";
import type { Layout } from "./layout";
import type { Saved } from "./load";
import { fitsInHead, type Page, pageText } from "./pages";
import type { KeyValueStorage } from "./storage";

async function finishJournal(storage: KeyValueStorage, saved: Saved) {
  if (!saved.unfinished) return;
  for (const [key, text] of Object.entries(saved.unfinished))
    await storage.setItem(key, text);
  await storage.multiRemove([JOURNAL_KEY]);
  saved.unfinished = undefined;
}

async function removeUnused(
  storage: KeyValueStorage,
  saved: Saved,
  candidates: readonly string[],
) {
  const used = new Set(Object.values(saved.pageKeys).flat());
  const unused = candidates.filter(key => !used.has(key));
  if (unused.length > 0) await storage.multiRemove(unused);
}

/**
 * Brings storage from `saved` to `layout`, whole or not at all, and keeps
 * `saved` true even if a write fails. New pages go to new keys; the one write
 * of the journal then commits the heads that name them. A lone head goes
 * through the journal too, because iOS deletes a long value before it stores
 * a short one in its place.
 */
export async function saveLayout(
  storage: KeyValueStorage,
  saved: Saved,
  layout: Layout,
  newId: () => string,
): Promise<void> {
  await finishJournal(storage, saved);
  if (saved.mayHaveStrays) {
    const keys = await storage.getAllKeys();
    await removeUnused(storage, saved, keys.filter(isPageKey));
  }
  saved.mayHaveStrays = true;

  const heads = { ...saved.heads };
  const pageKeys = { ...saved.pageKeys };
  const journal: Record<string, string> = {};
  const replaced: string[] = [];
  for (const name of COLLECTION_NAMES) {
    const pages = layout.pages[name];
    if (pages === saved.layout.pages[name] && !saved.mended.includes(name))
      continue;
    const inStorage = new Set(saved.pageKeys[name]);
    const store = async (page: Page) => {
      const suffix = newId().replace(/-/g, "").slice(-12);
      await storage.setItem(pageKey(name, suffix), page.text);
      page.suffix = suffix;
      return suffix;
    };
    const suffixes: string[] = [];
    if (!fitsInHead(pages))
      for (const page of pages)
        suffixes.push(
          page.suffix && inStorage.has(pageKey(name, page.suffix))
            ? page.suffix
            : await store(page),
        );
    const head = fitsInHead(pages)
      ? (pages[0]?.text ?? pageText([]))
      : pagedHeadText(suffixes);
    heads[name] = head;
    journal[headKey(name)] = head;
    pageKeys[name] = suffixes.map(suffix => pageKey(name, suffix));
    replaced.push(...inStorage);
  }

  if (Object.keys(journal).length > 0) {
    await storage.setItem(JOURNAL_KEY, journalText(journal));
    saved.unfinished = journal;
  }
  Object.assign(saved, { layout, heads, pageKeys, mended: [] });
  await finishJournal(storage, saved);
  await removeUnused(storage, saved, replaced);
  saved.mayHaveStrays = false;
}
