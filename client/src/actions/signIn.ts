import type { Provider } from "@saved-places/common/wire/auth";
import { editSettings } from "@/domain/settings/changes";
import type { SignInFailure } from "@/services/auth/auth";
import type { ActionContext } from "./context";

export type SignInOutcome =
  | { ok: true; displayName: string }
  | { ok: false; failure: SignInFailure | "not-kept" };

const failed = (failure: SignInFailure | "not-kept"): SignInOutcome => ({
  ok: false,
  failure,
});

const whenCancelled = (signal: AbortSignal) =>
  new Promise<"cancelled">(done =>
    signal.addEventListener("abort", () => done("cancelled")),
  );

/** Once `signal` aborts, it ends at once and the device stays as it was. */
export async function signIn(
  context: ActionContext,
  provider: Provider,
  signal: AbortSignal,
): Promise<SignInOutcome> {
  const { auth, tokens, diagnostics } = context.services;
  const account = await Promise.race([
    auth.signIn(provider, signal),
    whenCancelled(signal),
  ]);
  if (typeof account === "string") return failed(account);

  const { sessionToken, userId, displayName } = account;
  try {
    await tokens.keepToken(sessionToken);
    if (
      !signal.aborted &&
      context.commit(editSettings({ userId, displayName })).ok
    )
      return { ok: true, displayName };
    await tokens.forgetToken();
  } catch (error) {
    void diagnostics.capture(error, "storage-write");
  }
  return failed(signal.aborted ? "cancelled" : "not-kept");
}
