// A page that is closing cannot wait for IndexedDB. It leaves its unsaved edits
// in localStorage, which writes at once, and the next start makes them again.
import { type Data, LIST_NAMES } from "@/domain/data/data";
import { replayEdits } from "@/domain/data/replay";
import type { DataStore } from "@/store/dataStore";

const PREFIX = "savedPlacesUnsaved.";

/** Both states, cut down to the records that differ and the one before each, which holds its place. */
function editsBetween(from: Data, to: Data) {
  const edits = { from: { ...from }, to: { ...to } };
  for (const name of LIST_NAMES) {
    const [old, next] = [
      new Set<object>(from[name]),
      new Set<object>(to[name]),
    ];
    const ids = new Set<string | undefined>();
    for (const list of [from[name], to[name]])
      list.forEach((record, index) => {
        if (!old.has(record) || !next.has(record))
          ids.add(record.id).add(list[index - 1]?.id);
      });
    for (const side of [edits.from, edits.to])
      Object.assign(side, {
        [name]: side[name].filter(({ id }) => ids.has(id)),
      });
  }
  return edits;
}

export function leaveEditsOnClosing(store: DataStore, newId: () => string) {
  const key = PREFIX + newId();
  function leave() {
    const { from, to } = store.unsavedEdits();
    if (from !== to)
      localStorage.setItem(key, JSON.stringify(editsBetween(from, to)));
  }
  const takeBack = () => localStorage.removeItem(key);
  window.addEventListener("pagehide", leave);
  window.addEventListener("pageshow", takeBack);
  return () => {
    window.removeEventListener("pagehide", leave);
    window.removeEventListener("pageshow", takeBack);
  };
}

/** Otherwise the start after an erase would bring them back. */
export function forgetLeftEdits() {
  for (const key of Object.keys(localStorage))
    if (key.startsWith(PREFIX)) localStorage.removeItem(key);
}

export async function makeLeftEdits(store: DataStore): Promise<void> {
  for (const [key, text] of Object.entries(localStorage)) {
    if (!key.startsWith(PREFIX)) continue;
    const { from, to } = JSON.parse(text);
    store.commit(data => replayEdits(from, to, data), {
      keepsTimestamps: true,
    });
    if (await store.flush()) localStorage.removeItem(key);
  }
}
