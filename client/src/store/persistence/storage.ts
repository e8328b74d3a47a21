/** What persistence needs of AsyncStorage. Only single writes are atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Device {
  storage: KeyValueStorage;
  /** Set where storage holds less than the app's own limit, in characters. */
  capacityChars?: number;
  /** Set where another tab can write to the same storage. */
  sharing?: {
    exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
    onOutsideWrite(listener: () => void): () => void;
  };
}
