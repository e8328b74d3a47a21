import { admitChange } from "@/domain/data/admitChange";
import { type Change, inOneStep } from "@/domain/data/change";
import type { Data } from "@/domain/data/data";
import { replayEdits } from "@/domain/data/replay";
import { COLLECTION_NAMES, KEY_PREFIX } from "@/domain/data/storageKeys";
import { findExcess, type Layout, layOut } from "./persistence/layout";
import { loadData, readHeads, type Saved } from "./persistence/load";
import {
  loadRestorePoint,
  restorePointTime,
  saveRestorePoint,
} from "./persistence/restorePoint";
import { saveLayout } from "./persistence/save";
import type { Device, KeyValueStorage } from "./persistence/storage";

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

export type CommitResult =
  { ok: true; undo: () => CommitResult } | { ok: false; reason: string };

export interface CommitOptions {
  /** For an import, or a value that the app fills in: it is not the user's edit, so nothing is stamped. */
  keepsTimestamps?: boolean;
  /** For an import: the data before it can be restored until the next one. */
  keepsRestorePoint?: boolean;
  /** For an import: its undo takes the stamps back too, so that what it added does not count as removed by the user. */
  unstampsOnUndo?: boolean;
}

export interface StepOptions extends CommitOptions {
  /** Awaited before each step, with the share that is done. */
  pause?: (share: number) => Promise<void>;
}

export interface DataStore {
  /** The one write path. Data changes at once, and storage follows. */
  commit(change: Change, options?: CommitOptions): CommitResult;
  /** For a change too large for one frame. Nothing shows until the last step, and then all of it does. */
  commitInSteps(
    steps: readonly Change[],
    options: StepOptions,
  ): Promise<CommitResult>;
  /** Saves now, and tells whether every commit so far is in storage. */
  flush(): Promise<boolean>;
  /** What storage holds, and what it will hold after the next save. */
  unsavedEdits(): { from: Data; to: Data };
  restorePointTime(): Promise<string | null>;
  loadRestorePoint(): Promise<Data | undefined>;
  /** Removes all that is stored beside the data, such as caches and the restore point. */
  removeOtherKeys(): Promise<void>;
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
  device,
  newId,
  onData,
  onDamage,
  onSaved,
}: DataStoreOptions): Promise<DataStore> {
  const { sharing } = device;
  const withStorage = <Result>(
    work: (storage: KeyValueStorage) => Promise<Result>,
  ) => (sharing ? sharing.transact(work) : work(device.storage));

  let saved = await withStorage(storage => loadData(storage, newId));
  let current = saved.layout;
  let restorePoint: Layout | undefined;
  let queue = Promise.resolve(true);
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Whether storage needs writing even if the data has not changed. */
  let isBehind = saved.isMigrated;

  /** Takes in what another tab saved, with our unsaved edits on top. */
  async function catchUp(storage: KeyValueStorage) {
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

  async function save(storage: KeyValueStorage): Promise<[Saved, Layout?]> {
    if (sharing) await catchUp(storage);
    if (!isBehind && current === saved.layout) return [saved];
    isBehind = true;
    const [layout, point] = [current, restorePoint];
    if (point) await saveRestorePoint(storage, point, newId);
    // A transaction can still fail at its end, and storage is then as before.
    const progress = sharing ? { ...saved } : saved;
    await saveLayout(storage, progress, layout, newId);
    return [progress, point];
  }

  function flush() {
    queue = queue.then(async () => {
      clearTimeout(retryTimer);
      try {
        const [stored, storedPoint] = await withStorage(save);
        saved = stored;
        if (restorePoint === storedPoint) restorePoint = undefined;
        isBehind = false;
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

  /** The layout after a change, or why it is refused. */
  function prepare(
    base: Layout,
    change: Change,
    { keepsTimestamps }: CommitOptions,
  ): Layout | string {
    const now = new Date().toISOString();
    const result = change(base.data, { now, newId });
    if (result === base.data) return base;
    const admitted = admitChange(
      base.data,
      result,
      keepsTimestamps ? undefined : now,
    );
    if (!admitted.ok) return admitted.reason;
    const next = layOut(base, admitted.data);
    return findExcess(base, next) ?? next;
  }

  function publish(
    next: Layout | string,
    { keepsTimestamps, keepsRestorePoint, unstampsOnUndo }: CommitOptions,
  ): CommitResult {
    if (typeof next === "string") return { ok: false, reason: next };
    const [before, after] = [current.data, next.data];
    if (next !== current) {
      if (keepsRestorePoint) restorePoint = current;
      current = next;
      onData(after);
      void flush();
    }
    const revert: Change = data => replayEdits(after, before, data);
    function undo() {
      // A restore point that found no room must not hold up later saves.
      if (restorePoint?.data === before) restorePoint = undefined;
      return commit(revert, {
        keepsTimestamps: keepsTimestamps || unstampsOnUndo,
      });
    }
    return { ok: true, undo };
  }

  const commit: DataStore["commit"] = (change, options = {}) =>
    publish(prepare(current, change, options), options);

  const commitInSteps: DataStore["commitInSteps"] = async (steps, options) => {
    const start = current;
    let draft: Layout | string = start;
    for (const [index, step] of steps.entries()) {
      if (typeof draft === "string") break;
      await options.pause?.(index / steps.length);
      draft = prepare(draft, step, options);
    }
    // Whatever else was committed meanwhile must stay.
    return current === start
      ? publish(draft, options)
      : commit(inOneStep(...steps), options);
  };

  const afterSaving = <Result>(
    work: (storage: KeyValueStorage) => Promise<Result>,
  ) => queue.then(() => withStorage(work));

  const stopListening = sharing?.onOutsideWrite(flush);
  onData(current.data);
  if (saved.isDamaged) onDamage?.();
  if (isBehind) void flush();
  return {
    commit,
    commitInSteps,
    flush,
    unsavedEdits: () => ({ from: saved.layout.data, to: current.data }),
    restorePointTime: () => afterSaving(restorePointTime),
    loadRestorePoint: () =>
      afterSaving(storage => loadRestorePoint(storage, newId)),
    removeOtherKeys: () =>
      afterSaving(async storage => {
        restorePoint = undefined;
        device.forgetLeftEdits?.();
        const others = (await storage.getAllKeys()).filter(
          key => !key.startsWith(KEY_PREFIX),
        );
        if (others.length > 0) await storage.multiRemove(others);
      }),
    close() {
      stopListening?.();
      void queue.then(() => clearTimeout(retryTimer));
    },
  };
}
