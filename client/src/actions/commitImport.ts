import type { Change } from "@/domain/data/change";
import type { CommitOptions, CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";

/** Answers once the change is stored. One that the device has no room for is taken back. */
export async function commitImport(
  context: ActionContext,
  change: Change,
  options: CommitOptions,
): Promise<CommitResult> {
  const result = context.commit(change, options);
  if (!result.ok || (await context.flush())) return result;
  result.undo();
  return {
    ok: false,
    reason:
      "This device is too full for the file. Free some space and try again.",
  };
}
