import { newId } from "@/services/ids";
import type { RunRecord } from "./runMonitor";

// Each tab has a key, and holds a lock of that name, which ends with the tab.
const PREFIX = "savedPlacesRun.";
const ownKey = PREFIX + newId();
let release: (() => void) | undefined;

export const runRecord: RunRecord = {
  keep(text) {
    // A page served over plain http has no locks.
    if (!navigator.locks) return;
    if (!release) {
      const held = new Promise<void>(done => {
        release = done;
      });
      void navigator.locks.request(ownKey, () => held);
    }
    localStorage.setItem(ownKey, text);
  },
  clear() {
    localStorage.removeItem(ownKey);
    release?.();
    release = undefined;
  },
  async takeAbandoned() {
    const keys = Object.keys(localStorage).filter(key =>
      key.startsWith(PREFIX),
    );
    const { held = [] } = await navigator.locks.query();
    return keys
      .filter(key => !held.some(({ name }) => name === key))
      .flatMap(key => {
        const text = localStorage.getItem(key);
        localStorage.removeItem(key);
        return text ?? [];
      });
  },
};
