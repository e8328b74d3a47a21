import { File, Paths } from "expo-file-system";
import type { RunRecord } from "./runMonitor";

// A file, since these calls finish before the next line can crash. The cache
// folder is in no backup, so a restored phone does not inherit it.
const file = () => new File(Paths.cache, "run.json");

function clear() {
  if (file().exists) file().delete();
}

export const runRecord: RunRecord = {
  keep: text => file().write(text),
  clear,
  async takeAbandoned() {
    const texts = file().exists ? [file().textSync()] : [];
    clear();
    return texts;
  },
};
