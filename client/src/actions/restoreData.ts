import { replaceData } from "@/domain/backup/merge";
import type { CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";
import { queueAllForMatching } from "./queueForMatching";

/** Brings back the data as it was before the last import. */
export async function restoreData(
  context: ActionContext,
): Promise<CommitResult> {
  const earlier = await context.loadRestorePoint().catch(error => {
    void context.services.diagnostics.capture(error, "storage-read");
  });
  if (!earlier)
    return {
      ok: false,
      reason: "The earlier data couldn't be read. Nothing was changed.",
    };
  const result = context.commit(data => replaceData(data, earlier), {
    keepsTimestamps: true,
  });
  if (result.ok) queueAllForMatching(context);
  return result;
}
