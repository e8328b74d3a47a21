import {
  indexedStorage,
  onOutsideWrite,
  transact,
} from "./browser/indexedStorage";
import { forgetLeftEdits, makeLeftEdits } from "./browser/lastEdits";
import { mergeLeftovers } from "./browser/localStorageData";
import type { DataStore } from "./dataStore";
import type { Device } from "./persistence/storage";

export const device: Device = {
  storage: indexedStorage,
  forgetLeftEdits,
  sharing: { transact, onOutsideWrite },
};

export { leaveEditsOnClosing as guardClosing } from "./browser/lastEdits";

/** Takes in the edits that an earlier page could not put in IndexedDB. */
export async function recoverEdits(store: DataStore, newId: () => string) {
  await makeLeftEdits(store);
  await mergeLeftovers(store, newId);
}
