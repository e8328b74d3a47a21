import type { Data } from "../src/domain/data/data";
import { layOut } from "../src/store/persistence/layout";
import { loadData } from "../src/store/persistence/load";
import { saveLayout } from "../src/store/persistence/save";
import type { KeyValueStorage } from "../src/store/persistence/storage";
import { nextId } from "./sampleData";

export const memoryStorage = (
  values: Map<string, string>,
): KeyValueStorage => ({
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  getAllKeys: async () => [...values.keys()],
  async multiRemove(keys) {
    for (const key of keys) values.delete(key);
  },
});

/** The keys and values that the app would store for this data. */
export async function storedForm(data: Data): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  const storage = memoryStorage(values);
  const saved = await loadData(storage, nextId);
  await saveLayout(storage, saved, layOut(saved.layout, data), nextId);
  return values;
}

/** The data that the app would load from these keys and values. */
export async function loadedForm(
  values: Iterable<readonly [string, string]>,
): Promise<Data> {
  return (await loadData(memoryStorage(new Map(values)), nextId)).layout.data;
}
