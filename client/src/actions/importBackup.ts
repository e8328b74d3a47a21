import { mergeData, replaceData } from "@/domain/backup/merge";
import type { Data } from "@/domain/data/data";
import type { CommitResult } from "@/store/dataStore";
import { commitImport } from "./commitImport";
import type { ActionContext } from "./context";
import { queueAllForMatching } from "./queueForMatching";

export type ImportChoice = "merge" | "replace";

/** Brings in one of our own files, and answers once it is stored. */
export async function importBackup(
  context: ActionContext,
  file: Data,
  choice: ImportChoice,
): Promise<CommitResult> {
  const combine = choice === "merge" ? mergeData : replaceData;
  const result = await commitImport(context, [data => combine(data, file)], {
    keepsTimestamps: true,
    keepsRestorePoint: true,
  });
  if (result.ok) queueAllForMatching(context);
  return result;
}
