import { admitChange } from "@/domain/data/admitChange";
import type { Change } from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { replayEdits } from "@/domain/data/replay";
import { COLLECTION_NAMES } from "./persistence/keys";
import { findExcess, layOut } from "./persistence/layout";
import { loadData, readHeads } from "./persistence/load";
import { saveLayout } from "./persistence/save";
import type { Device } from "./persistence/storage";

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export type CommitResult =
  { ok: true; undo: () => CommitResult } | { ok: false; reason: string };

export interface CommitOptions {
  /** For an import, or a value that the app fills in: it is not the user's edit, so nothing is stamped. */
  keepsTimestamps?: boolean;
}

export interface DataStore {
  /** The one write path. Data changes at once, and storage follows. */
  commit(change: Change, options?: CommitOptions): CommitResult;
  /** Saves now, and tells whether every commit so far is in storage. */
  flush(): Promise<boolean>;
  close(): void;
}

export interface DataStoreOptions {
  device: Device;
  newId: () => string;
  onData: (data: Data) => void;
  /** Called if loading had to set stored text aside. */
  onDamage?: () => void;
  /** Called after each attempt to save, with the error if it failed. */
  onSaved: (failure?: { error: unknown }) => void;
}

/** Loads the data. It rejects if that fails, so nothing can be written. */
export async function openDataStore({
  device: { storage, capacityChars, sharing },
  newId,
  onData,
  onDamage,
  onSaved,
}: DataStoreOptions): Promise<DataStore> {
  let saved = await loadData(storage, newId);
  let current = saved.layout;
  let queue = Promise.resolve(true);
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClean = true;

  /** Takes in what another tab saved, with our unsaved edits on top. */
  async function catchUp() {
    const { heads, unfinished } = await readHeads(storage);
    saved.unfinished = unfinished;
    if (COLLECTION_NAMES.every(name => heads[name] === saved.heads[name]))
      return;
    const theirs = await loadData(storage, newId);
    const base = saved.layout.data;
    current =
      current === saved.layout
        ? theirs.layout
        : layOut(
            theirs.layout,
            replayEdits(base, current.data, theirs.layout.data),
          );
    saved = theirs;
    onData(current.data);
  }

  async function synchronise() {
    if (sharing) await catchUp();
    if (isClean && current === saved.layout) return;
    isClean = false;
    await saveLayout(storage, saved, current, newId);
    isClean = true;
  }

  function flush() {
    queue = queue.then(async () => {
      clearTimeout(retryTimer);
      try {
        await (sharing ? sharing.exclusively(synchronise) : synchronise());
        retryMs = FIRST_RETRY_MS;
        onSaved();
        return true;
      } catch (error) {
        retryTimer = setTimeout(flush, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        onSaved({ error });
        return false;
      }
    });
    return queue;
  }

  function commit(change: Change, options: CommitOptions = {}): CommitResult {
    const before = current.data;
    const now = new Date().toISOString();
    const result = change(before, { now, newId });
    let after = before;
    if (result !== before) {
      const admitted = admitChange(
        before,
        result,
        options.keepsTimestamps ? undefined : now,
      );
      if (!admitted.ok) return admitted;
      after = admitted.data;
      const next = layOut(current, after);
      const reason = findExcess(current, next, capacityChars);
      if (reason) return { ok: false, reason };
      current = next;
      onData(after);
      void flush();
    }
    const revert: Change = data => replayEdits(after, before, data);
    return { ok: true, undo: () => commit(revert, options) };
  }

  const stopListening = sharing?.onOutsideWrite(flush);
  onData(current.data);
  if (saved.mended.includes("setAside")) onDamage?.();
  return {
    commit,
    flush,
    close() {
      stopListening?.();
      void queue.then(() => clearTimeout(retryTimer));
    },
  };
}
