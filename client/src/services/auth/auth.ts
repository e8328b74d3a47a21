import type { Account, Provider } from "@saved-places/common/wire/auth";

export type SignInFailure =
  | "cancelled"
  | "unreachable"
  | "provider-down"
  | "refused"
  | "not-set-up"
  | "blocked";

export interface Auth {
  /** Never rejects. After an abort it opens and sends nothing more, and may never settle. */
  signIn(
    provider: Provider,
    signal: AbortSignal,
  ): Promise<Account | SignInFailure>;
}

const LOCAL_DELAY_MS = 400;
const LOCAL_ACCOUNT: Account = {
  userId: "local-user",
  displayName: "Local test account",
  sessionToken: "local-session-token",
};

/** A stand-in for development and tests. */
export const createLocalAuth = (
  outcome: "succeed" | "fail" | "refuse",
): Auth => ({
  async signIn() {
    await new Promise(done => setTimeout(done, LOCAL_DELAY_MS));
    return (
      {
        succeed: LOCAL_ACCOUNT,
        fail: "unreachable",
        refuse: "refused",
      } as const
    )[outcome];
  },
});
