import { EMPTY_DATA } from "@/domain/data/data";
import { legCacheAtom } from "@/store/legCache";
import type { ActionContext } from "./context";

/**
 * Leaves the device as a fresh install has it, and tells whether all is gone.
 * The data goes last: an app that is killed halfway still shows that it has some.
 */
export async function eraseEverything(
  context: ActionContext,
): Promise<boolean> {
  const { services } = context;
  try {
    context.atoms.set(legCacheAtom, undefined);
    await context.removeOtherKeys();
    await services.files.removeCopies();
    await services.tokens.forgetToken();
  } catch (error) {
    void services.diagnostics.capture(error, "storage-write");
    return false;
  }
  // Another tab's latest additions must be here to be erased.
  await context.flush();
  return (
    context.commit(() => ({ ...EMPTY_DATA }), { keepsTimestamps: true }).ok &&
    context.flush()
  );
}
