import {
  type Data,
  LIST_NAMES,
  LIST_SCHEMAS,
  type ListName,
} from "@/domain/data/data";
import { isSameValue } from "@/domain/data/recordParts";
import { headKey, JOURNAL_KEY } from "@/domain/data/storageKeys";
import { readCollectionValue, readJournal } from "@/domain/data/storedValue";
import { type Settings, settingsSchema } from "@/domain/settings/schema";
import { diagnostics } from "@/services/diagnostics";
import { MigrationError } from "./persistence/load";
import type { KeyValueStorage } from "./persistence/storage";

function obey({ diagnosticsOn, userId }: Settings) {
  diagnostics.setUser(userId ?? null);
  diagnostics.setEnabled(diagnosticsOn);
}

const STAMPS = ["updatedAt", "editedAt"];

/** Such as "edit tripStops (doneAt)". The fields are those of the first changed record. */
function describeChange(name: ListName, before: Data, after: Data) {
  const olds: readonly Record<string, unknown>[] = before[name];
  const news: readonly Record<string, unknown>[] = after[name];
  if (news.length !== olds.length)
    return `${news.length > olds.length ? "add" : "remove"} ${name}`;
  const at = news.findIndex((record, index) => record !== olds[index]);
  const fields = Object.keys(LIST_SCHEMAS[name].shape).filter(
    field =>
      !STAMPS.includes(field) &&
      !isSameValue(olds[at]?.[field], news[at]?.[field]),
  );
  return `edit ${name} (${fields.join(" ")})`;
}

/** Diagnostics follow the settings at once, and note what a change touched. */
export function followChange(before: Data, after: Data) {
  const touched = LIST_NAMES.filter(name => before[name] !== after[name]).map(
    name => describeChange(name, before, after),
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
  await (error instanceof MigrationError
    ? diagnostics.capture(error.cause, "migration")
    : diagnostics.capture(error, "storage-read"));
}
