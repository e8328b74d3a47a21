import { createStore } from "jotai/vanilla";
import { finish } from "../src/domain/data/job";
import { estimateLeg } from "../src/domain/schedule/estimate";
import { createLocalAuth } from "../src/services/auth/auth";
import { createLocalDiagnostics } from "../src/services/diagnostics/diagnostics";
import { findLocality } from "../src/services/locality";
import { systemBackup } from "../src/services/systemBackup";
import { dataAtom } from "../src/store/atoms";
import { openDataStore } from "../src/store/dataStore";
import { memoryStorage, storedForm } from "./memoryStorage";
import { dataWith, nextId } from "./sampleData";

const offlineServices = () => ({
  auth: createLocalAuth("succeed"),
  tokens: { keepToken: async () => {}, forgetToken: async () => {} },
  diagnostics: createLocalDiagnostics(),
  files: { removeCopies: async () => {} },
  systemBackup,
  geocoder: { search: async () => ({ hits: [] }) },
  findLocality,
  findKeptPlace: async () => ({
    failure: "offline",
    requestFailure: "offline",
  }),
  router: {
    route: async (...leg) => ({ ...estimateLeg(...leg), isEstimate: true }),
    matrix: async () => undefined,
  },
  newId: nextId,
  runJob: async job => finish(job),
});

/** An action's context on a device with this data and no connection. `stored` is its storage. */
export async function actionContext(parts = {}, services = {}) {
  const stored = await storedForm(dataWith(parts));
  const atoms = createStore();
  const store = await openDataStore({
    device: { storage: memoryStorage(stored) },
    newId: nextId,
    onData: data => atoms.set(dataAtom, data),
    onSaved: () => {},
  });
  return {
    ...store,
    readData: () => atoms.get(dataAtom),
    atoms,
    services: { ...offlineServices(), ...services },
    stored,
  };
}
