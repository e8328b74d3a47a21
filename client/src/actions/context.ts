import type { createStore } from "jotai/vanilla";
import type { Data } from "@/domain/data/data";
import type { Services } from "@/services";
import type { DataStore } from "@/store/dataStore";

/** What an action works with, and takes as its first argument. Tests give it local services. */
export interface ActionContext extends DataStore {
  /** The data as it is now. Read it again after each wait. */
  readData(): Data;
  atoms: ReturnType<typeof createStore>;
  services: Services;
}
