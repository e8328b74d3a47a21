import type { Change } from "@/domain/data/change";
import type { CommitResult, StepOptions } from "@/store/dataStore";
import type { ActionContext } from "./context";

/** Answers once the changes are stored. If the device has no room, they are taken back. */
export async function commitImport(
  context: ActionContext,
  changes: readonly Change[],
  options: StepOptions,
): Promise<CommitResult> {
  const result = await context.commitInSteps(changes, options);
  if (!result.ok || (await context.flush())) return result;
  result.undo();
  return {
    ok: false,
    reason:
      "This device is too full for the file. Free some space and try again.",
  };
}
