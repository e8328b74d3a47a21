// The data as it was before the last import. It is a second store under keys of
// its own, so it is paged and migrated like the first.
import type { Data } from "@/domain/data/data";
import { COLLECTION_NAMES } from "@/domain/data/storageKeys";
import type { Layout } from "./layout";
import { loadData } from "./load";
import { saveLayout } from "./save";
import type { KeyValueStorage } from "./storage";

const PREFIX = "savedPlacesRestore.";
/** Written last and removed first, so a restore point is whole or absent. */
const MADE_AT_KEY = "madeAt";

const restoreKeys = (storage: KeyValueStorage): KeyValueStorage => ({
  getItem: key => storage.getItem(PREFIX + key),
  setItem: (key, value) => storage.setItem(PREFIX + key, value),
  multiRemove: keys => storage.multiRemove(keys.map(key => PREFIX + key)),
  getAllKeys: async () =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length)),
});

async function removeAll(storage: KeyValueStorage) {
  await storage.multiRemove([MADE_AT_KEY]);
  const rest = await storage.getAllKeys();
  if (rest.length > 0) await storage.multiRemove(rest);
}

export async function saveRestorePoint(
  device: KeyValueStorage,
  { data, pages }: Layout,
  newId: () => string,
): Promise<void> {
  const storage = restoreKeys(device);
  await removeAll(storage);
  // Saving names each page's key, which the first store's pages must keep.
  const copies = { ...pages };
  for (const name of COLLECTION_NAMES)
    copies[name] = pages[name].map(({ records, text }) => ({ records, text }));
  try {
    await saveLayout(
      storage,
      await loadData(storage, newId),
      { data, pages: copies },
      newId,
    );
    await storage.setItem(MADE_AT_KEY, new Date().toISOString());
  } catch (error) {
    // Half a restore point would only take up room on a full device.
    await removeAll(storage).catch(() => {});
    throw error;
  }
}

export const restorePointTime = (device: KeyValueStorage) =>
  restoreKeys(device).getItem(MADE_AT_KEY);

export async function loadRestorePoint(
  device: KeyValueStorage,
  newId: () => string,
): Promise<Data | undefined> {
  if (!(await restorePointTime(device))) return undefined;
  return (await loadData(restoreKeys(device), newId)).layout.data;
}
