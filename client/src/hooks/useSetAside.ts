import { useAtomValue } from "jotai";
import { setAsideAtom } from "@/store/atoms";
import { useCommit } from "./useCommit";
import { saveDatedFile } from "./useExportData";

/** The stored text that could not be loaded, and what can be done with it. */
export function useSetAside() {
  const parts = useAtomValue(setAsideAtom);
  const commit = useCommit();
  return {
    count: parts.length,
    save: () =>
      saveDatedFile("saved-places-set-aside", () =>
        JSON.stringify({ setAside: parts }, null, 2),
      ),
    discard: () =>
      commit(data => ({ ...data, setAside: [] }), {
        notice: "Set-aside data deleted",
      }),
  };
}
