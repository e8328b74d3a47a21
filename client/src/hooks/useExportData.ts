import { format } from "date-fns/format";
import { useStore } from "jotai";
import { writeExportFile } from "@/domain/backup/exportFile";
import { diagnostics } from "@/services/diagnostics";
import { saveFile } from "@/services/files/saveFile";
import { dataAtom } from "@/store/atoms";
import { showToast } from "@/ui/toast";

/** Hands the user a dated JSON file, or says that it could not. */
export async function saveDatedFile(
  stem: string,
  write: () => string | Promise<string>,
): Promise<boolean> {
  try {
    await saveFile(
      `${stem}-${format(new Date(), "yyyy-MM-dd")}.json`,
      await write(),
    );
    return true;
  } catch (error) {
    diagnostics.capture(error, "file-save");
    showToast("Couldn't write the file. Free some space and try again.");
    return false;
  }
}

export function useExportData() {
  const store = useStore();
  return () =>
    saveDatedFile("saved-places", () =>
      writeExportFile(store.get(dataAtom), new Date().toISOString()),
    );
}
