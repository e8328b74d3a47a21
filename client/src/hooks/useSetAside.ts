import { useAtomValue } from "jotai";
import { exportSetAside } from "@/actions/saveDataFile";
import { setAsideAtom } from "@/store/atoms";
import { useAction } from "./useAction";
import { useCommit } from "./useCommit";
import { announceFileSaved } from "./useExportData";

/** The stored text that could not be loaded, and what can be done with it. */
export function useSetAside() {
  const parts = useAtomValue(setAsideAtom);
  const commit = useCommit();
  const save = useAction({ exportSetAside });
  return {
    count: parts.length,
    save: () => save().then(announceFileSaved),
    discard: () =>
      commit(data => ({ ...data, setAside: [] }), {
        notice: "Set-aside data deleted",
      }),
  };
}
