/** What persistence needs of AsyncStorage. Only single writes are atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Device {
  storage: KeyValueStorage;
  /** Set where what can be fetched again has a place of its own. */
  cache?: Pick<KeyValueStorage, "getItem" | "setItem">;
  /** Set where a closing page leaves its unsaved edits outside `storage`. */
  forgetLeftEdits?(): void;
  /** Set where another tab can write to the same storage. */
  sharing?: {
    /** No other tab reads or writes meanwhile. If it rejects, none of its writes landed. */
    transact<Result>(
      work: (storage: KeyValueStorage) => Promise<Result>,
    ): Promise<Result>;
    onOutsideWrite(listener: () => void): () => void;
  };
}
