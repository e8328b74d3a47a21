import { type IDBPDatabase, openDB } from "idb";
import { JOURNAL_KEY } from "@/domain/data/storageKeys";
import type { KeyValueStorage } from "@/store/persistence/storage";
import { DATABASE_NAME, TABLE_NAME } from "./databaseNames";
import { clearLocalStorage, localEntries } from "./localStorageData";

let database: Promise<IDBPDatabase> | undefined;
let channel: BroadcastChannel | undefined;
let hasAskedToPersist = false;

/** Format 1 kept the same keys in localStorage. They move over in one transaction. */
async function moveIn(db: IDBPDatabase) {
  const entries = localEntries();
  if (entries.length === 0) return;
  const { store, done } = db.transaction(TABLE_NAME, "readwrite", {
    durability: "strict",
  });
  if ((await store.count()) > 0) return;
  await Promise.all([
    ...entries.map(([key, value]) => store.put(value, key)),
    done,
  ]);
  clearLocalStorage();
}

async function open() {
  const db = await openDB(DATABASE_NAME, 1, {
    upgrade: created => created.createObjectStore(TABLE_NAME),
  });
  await moveIn(db);
  return db;
}

function openChannel() {
  channel ??= new BroadcastChannel(DATABASE_NAME);
  return channel;
}

function announceSave() {
  openChannel().postMessage(null);
  // Asked once there is something to lose, since Firefox asks the user in turn.
  if (!hasAskedToPersist) void navigator.storage?.persist().catch(() => {});
  hasAskedToPersist = true;
}

/** `work` may wait only for this storage: any other wait ends the transaction. */
export async function transact<Result>(
  work: (storage: KeyValueStorage) => Promise<Result>,
): Promise<Result> {
  try {
    database ??= open();
    const transaction = (await database).transaction(TABLE_NAME, "readwrite");
    const { store } = transaction;
    let hasSaved = false;
    const working = work({
      getItem: async key => (await store.get(key)) ?? null,
      getAllKeys: async () => (await store.getAllKeys()).map(String),
      async setItem(key, value) {
        hasSaved ||= key === JOURNAL_KEY;
        await store.put(value, key);
      },
      async multiRemove(keys) {
        await Promise.all(keys.map(key => store.delete(key)));
      },
    });
    // Aborting throws if the failure has already ended the transaction.
    working.catch(() => transaction.abort()).catch(() => {});
    const [result] = await Promise.all([working, transaction.done]);
    if (hasSaved) announceSave();
    return result;
  } catch (error) {
    // Safari drops the connection of a page in the background, so the next try opens another.
    database = undefined;
    throw error;
  }
}

export function onOutsideWrite(listener: () => void) {
  openChannel().addEventListener("message", listener);
  return () => openChannel().removeEventListener("message", listener);
}

export const indexedStorage: KeyValueStorage = {
  getItem: key => transact(storage => storage.getItem(key)),
  setItem: (key, value) => transact(storage => storage.setItem(key, value)),
  multiRemove: keys => transact(storage => storage.multiRemove(keys)),
  getAllKeys: () => transact(storage => storage.getAllKeys()),
};
