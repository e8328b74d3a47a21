import { mergeData, replaceData } from "@/domain/backup/merge";
import type { Data } from "@/domain/data/data";
import type { CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";

export type ImportChoice = "merge" | "replace";

/** Brings in one of our own files, and answers once it is stored. */
export async function importBackup(
  context: ActionContext,
  file: Data,
  choice: ImportChoice,
): Promise<CommitResult> {
  const combine = choice === "merge" ? mergeData : replaceData;
  const result = context.commit(data => combine(data, file), {
    keepsTimestamps: true,
    keepsRestorePoint: true,
  });
  if (!result.ok || (await context.flush())) return result;
  result.undo();
  return {
    ok: false,
    reason:
      "This device is too full for the file. Free some space and try again.",
  };
}
