import { openDataStore } from "../src/store/dataStore";
import { memoryStorage } from "./memoryStorage";
import { nextId } from "./sampleData";

const ANDROID_READ_BYTES = 2 * 1024 * 1024;
const OUR_VALUE_BYTES = 1_000_000;

/** Storage with Android's limits, which reports every single write. */
export function androidStorage(values = new Map<string, string>()) {
  const disk = {
    values,
    totalBytes: 150 * 1024 * 1024,
    afterWrite: () => {},
    storage: {
      ...memoryStorage(values),
      async getItem(key) {
        const value = values.get(key) ?? null;
        if (Buffer.byteLength(value ?? "") > ANDROID_READ_BYTES)
          throw new Error("Row too big to fit into CursorWindow");
        return value;
      },
      async setItem(key, value) {
        if (Buffer.byteLength(value) > OUR_VALUE_BYTES)
          throw new Error("A value is over 1 MB");
        let used = value.length - (values.get(key)?.length ?? 0);
        for (const stored of values.values()) used += stored.length;
        if (used > disk.totalBytes) throw new Error("database or disk is full");
        values.set(key, value);
        disk.afterWrite();
      },
      async multiRemove(keys) {
        for (const key of keys) {
          values.delete(key);
          disk.afterWrite();
        }
      },
    },
  };
  return disk;
}

/** Opens a store, and keeps what it last told the app. */
export async function launch(storage, device = {}) {
  const app = { data: undefined, failure: undefined };
  const store = await openDataStore({
    device: { storage, ...device },
    newId: nextId,
    onData: data => Object.assign(app, { data }),
    onSaved: failure => Object.assign(app, { failure }),
  });
  return Object.assign(app, store);
}
