import { type Data, LIST_NAMES } from "@/domain/data/data";
import { headKey, JOURNAL_KEY } from "@/domain/data/storageKeys";
import { readCollectionValue, readJournal } from "@/domain/data/storedValue";
import { type Settings, settingsSchema } from "@/domain/settings/schema";
import { diagnostics } from "@/services/diagnostics";
import type { KeyValueStorage } from "./persistence/storage";

function obey({ diagnosticsOn, userId }: Settings) {
  diagnostics.setUser(userId ?? null);
  diagnostics.setEnabled(diagnosticsOn);
}

/** Diagnostics follow the settings at once, and note which lists a change touched. */
export function followChange(before: Data, after: Data) {
  const touched = LIST_NAMES.filter(name => before[name] !== after[name]).map(
    name => {
      const growth = after[name].length - before[name].length;
      return `${growth > 0 ? "add" : growth < 0 ? "remove" : "edit"} ${name}`;
    },
  );
  diagnostics.note({
    category: "action",
    message: touched.join(", ") || "edit settings",
  });
  diagnostics.setPlaceCount(after.places.length);
  obey(after.settings);
}

/** When the data will not load, the settings alone may still say whether to report it. */
export async function reportFailedLoad(
  storage: KeyValueStorage,
  error: unknown,
) {
  try {
    const key = headKey("settings");
    const text =
      readJournal((await storage.getItem(JOURNAL_KEY)) ?? "")?.[key] ??
      (await storage.getItem(key));
    obey(settingsSchema.parse(readCollectionValue(text ?? "")?.records[0]));
  } catch {
    return;
  }
  await diagnostics.capture(error, "storage-read");
}
