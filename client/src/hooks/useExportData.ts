import { exportData } from "@/actions/saveDataFile";
import { showToast } from "@/ui/toast";
import { useAction } from "./useAction";

export function announceFileSaved(isSaved: boolean): boolean {
  if (!isSaved)
    showToast("Couldn't write the file. Free some space and try again.");
  return isSaved;
}

export function useExportData() {
  const save = useAction({ exportData });
  return () => save().then(announceFileSaved);
}
