import type { createStore } from "jotai/vanilla";
import { MAX_PLACES } from "@/domain/data/limits";
import { device } from "./device";
import { unmatchedIdsAtom } from "./importing";

const KEY = "savedPlacesUnmatched";
/** Saving after each answer would rewrite a long queue every second. */
const ANSWERS_PER_SAVE = 25;

/** Keeps the queue across restarts. Losing it only leaves pins for "Check pins". */
export function rememberUnmatchedIds(atoms: ReturnType<typeof createStore>) {
  let savedCount = 0;
  device.storage.getItem(KEY).then(
    text => {
      if (text) atoms.set(unmatchedIdsAtom, ids => text.split(",").concat(ids));
    },
    () => {},
  );
  return atoms.sub(unmatchedIdsAtom, () => {
    const ids = atoms.get(unmatchedIdsAtom);
    const answered = savedCount - ids.length;
    if (ids.length > 0 && answered >= 0 && answered < ANSWERS_PER_SAVE) return;
    savedCount = ids.length;
    device.storage.setItem(KEY, ids.slice(-MAX_PLACES).join()).catch(() => {});
  });
}
