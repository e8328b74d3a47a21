import { format } from "date-fns/format";
import { writeExportFile, writeSetAsideFile } from "@/domain/backup/exportFile";
import type { ActionContext } from "./context";

/** Hands the user a dated JSON file, and tells whether it could. */
export async function saveDataFile(
  { services }: Pick<ActionContext, "services">,
  stem: string,
  write: (now: string) => string | Promise<string>,
): Promise<boolean> {
  const now = new Date();
  try {
    const text = await write(now.toISOString());
    await services.files.saveFile(
      `${stem}-${format(now, "yyyy-MM-dd")}.json`,
      text,
    );
    return true;
  } catch (error) {
    void services.diagnostics.capture(error, "file-save");
    return false;
  }
}

export async function exportData(context: ActionContext) {
  const isSaved = await saveDataFile(context, "saved-places", now =>
    writeExportFile(context.readData(), now),
  );
  if (isSaved) context.services.systemBackup.noteExport();
  return isSaved;
}

export const exportSetAside = (context: ActionContext) =>
  saveDataFile(context, "saved-places-set-aside", now =>
    writeSetAsideFile(context.readData(), now),
  );
