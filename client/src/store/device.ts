import AsyncStorage from "@react-native-async-storage/async-storage";
import { KEY_PREFIX } from "./persistence/keys";
import type { Device } from "./persistence/storage";

// Under half of localStorage, since a Replace holds two copies for a moment.
const CAPACITY_CHARS = 2_450_000;
// Other tabs see localStorage a little late, so the lock outlasts the write.
const LOCK_LINGER_MS = 150;

let lease: Promise<() => void> | undefined;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

async function exclusively<Result>(work: () => Promise<Result>) {
  // Plain http has no locks; every write still starts by catching up.
  if (!navigator.locks) return work();
  clearTimeout(releaseTimer);
  lease ??= new Promise((granted, refused) => {
    navigator.locks
      .request(KEY_PREFIX, () => new Promise<void>(granted))
      .catch(refused);
  });
  let release: (() => void) | undefined;
  try {
    release = await lease;
    return await work();
  } finally {
    releaseTimer = setTimeout(() => {
      lease = undefined;
      release?.();
    }, LOCK_LINGER_MS);
  }
}

function onOutsideWrite(listener: () => void) {
  const onStorage = ({ key }: StorageEvent) => {
    if (key?.startsWith(KEY_PREFIX)) listener();
  };
  window.addEventListener("storage", onStorage);
  return () => window.removeEventListener("storage", onStorage);
}

export const device: Device = {
  storage: AsyncStorage,
  capacityChars: CAPACITY_CHARS,
  sharing: { exclusively, onOutsideWrite },
};
