import { editSettings } from "@/domain/settings/changes";
import type { ActionContext } from "./context";

/** Forgets the account and its token. Places and trips stay. */
export async function signOut({ commit, services }: ActionContext) {
  commit(editSettings({ userId: undefined, displayName: undefined }));
  await services.tokens
    .forgetToken()
    .catch(error => services.diagnostics.capture(error, "storage-write"));
}
