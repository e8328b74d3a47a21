import { mergeData } from "@/domain/backup/merge";
import { KEY_PREFIX } from "@/domain/data/storageKeys";
import type { DataStore } from "@/store/dataStore";
import { loadData } from "@/store/persistence/load";
import { memoryStorage } from "@/store/persistence/memoryStorage";

const LEG_CACHE_KEY = "savedPlacesLegs";

/** What format 1 has stored in this browser. */
export const localEntries = (): [string, string][] =>
  Object.entries(localStorage).filter(
    ([key]) => key.startsWith(KEY_PREFIX) || key === LEG_CACHE_KEY,
  );

export function clearLocalStorage(): void {
  for (const [key] of localEntries()) localStorage.removeItem(key);
}

/** A tab that was left open on format 1 goes on writing there after the move. */
export async function mergeLeftovers(store: DataStore, newId: () => string) {
  const entries = localEntries();
  if (entries.length === 0) return;
  const { layout } = await loadData(memoryStorage(new Map(entries)), newId);
  const merged = store.commit(data => mergeData(data, layout.data), {
    keepsTimestamps: true,
  });
  if (merged.ok && (await store.flush())) clearLocalStorage();
}
