import { Paths } from "expo-file-system";

/** Exports, shared plans and picked files all pass through the app's cache folder. */
export async function removeCopies(): Promise<void> {
  for (const entry of Paths.cache.list())
    try {
      entry.delete();
    } catch (error) {
      // The system keeps folders of its own here, which may be in use.
      if (!entry.uri.endsWith("/")) throw error;
    }
}
