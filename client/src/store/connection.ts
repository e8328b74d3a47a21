import { atom } from "jotai";
import { KEY_PREFIX } from "@/domain/data/storageKeys";
import { NewerFormatError } from "@/domain/data/storedValue";
import { diagnostics } from "@/services/diagnostics";
import { newId } from "@/services/ids";
import { dataAtom } from "./atoms";
import { type DataStore, openDataStore } from "./dataStore";
import { device, recoverEdits } from "./device";
import { legCacheAtom } from "./legCache";
import { followChange, reportFailedLoad } from "./reporting";

export type Connection =
  | { status: "loading" | "unreadable" | "newer" }
  | { status: "ready"; store: DataStore };

export const connectionAtom = atom<Connection>({ status: "loading" });
export const hasUnsavedChangesAtom = atom(false);

/** Loads the stored data into the atoms, and starts writing through. */
export const connectAtom = atom(null, async (get, set) => {
  set(connectionAtom, { status: "loading" });
  try {
    const store = await openDataStore({
      device,
      newId,
      onData: data => {
        followChange(get(dataAtom), data);
        set(dataAtom, data);
        // Another tab may have erased it all, and this one must not store its legs again.
        if (data.places.length === 0 && get(legCacheAtom)?.size)
          set(legCacheAtom, new Map());
      },
      onDamage: () => diagnostics.capture(new Error(), "storage-damage"),
      onSaved: failure => {
        set(hasUnsavedChangesAtom, failure !== undefined);
        if (failure) diagnostics.capture(failure.error, "storage-write");
      },
    });
    await recoverEdits(store, newId).catch(error =>
      diagnostics.capture(error, "storage-read"),
    );
    set(connectionAtom, { status: "ready", store });
  } catch (error) {
    const isNewer = error instanceof NewerFormatError;
    if (!isNewer) void reportFailedLoad(device.storage, error);
    set(connectionAtom, { status: isNewer ? "newer" : "unreadable" });
  }
});

/** The open store. The app is drawn only once there is one. */
export const dataStoreAtom = atom(get => {
  const connection = get(connectionAtom);
  if (connection.status !== "ready") throw new Error("The data is not loaded.");
  return connection.store;
});

/** Every stored value that can be read, as it is, for when loading fails. */
export async function readRawStorage(): Promise<Record<string, string | null>> {
  const { storage } = device;
  const entries = (await storage.getAllKeys())
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(async key => [key, await storage.getItem(key).catch(() => null)]);
  return Object.fromEntries(await Promise.all(entries));
}
