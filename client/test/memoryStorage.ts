import type { Data } from "../src/domain/data/data";
import { layOut } from "../src/store/persistence/layout";
import { loadData } from "../src/store/persistence/load";
import { memoryStorage } from "../src/store/persistence/memoryStorage";
import { saveLayout } from "../src/store/persistence/save";
import { nextId } from "./sampleData";

export { memoryStorage };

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
