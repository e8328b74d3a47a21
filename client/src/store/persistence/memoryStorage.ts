import type { KeyValueStorage } from "./storage";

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
