import {
  accountSchema,
  NOT_SET_UP,
  PROVIDER_DOWN,
  PROVIDER_DOWN_ERROR,
  type Provider,
  RETURN_ADDRESSES,
  signInPageSchema,
} from "@saved-places/common/wire/auth";
import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import {
  dismissAuthSession,
  maybeCompleteAuthSession,
  openAuthSessionAsync,
} from "expo-web-browser";
import { Platform } from "react-native";
import { askBackend, type BackendAnswer, backendUrl } from "@/services/backend";
import { diagnostics } from "@/services/diagnostics";
import { newId } from "@/services/ids";
import type { Auth, SignInFailure } from "./auth";

const IS_WEB = Platform.OS === "web";
/** Any other error from a provider is a refusal. */
const PROVIDER_ERRORS = new Map<string | undefined, SignInFailure>([
  ["access_denied", "cancelled"],
  ["user_cancelled_authorize", "cancelled"],
  ["server_error", "provider-down"],
  [PROVIDER_DOWN_ERROR, "provider-down"],
]);

// In a browser, the provider's window ends on this page and hands its answer over.
if (IS_WEB && location.pathname === RETURN_ADDRESSES.web)
  maybeCompleteAuthSession();

function failureOf(answer: BackendAnswer<unknown>): SignInFailure {
  const status = "status" in answer ? answer.status : undefined;
  if (status === NOT_SET_UP) return "not-set-up";
  if (status === PROVIDER_DOWN) return "provider-down";
  return status === 400 || status === 401 ? "refused" : "unreachable";
}

/**
 * Not `AuthRequest.promptAsync`: a browser's dismissed page never settles, so
 * the lock that it takes would refuse every later sign-in.
 */
async function showPage(url: string, returnUrl: string, signal: AbortSignal) {
  // Android cannot dismiss the page, and closes it before Cancel can be reached.
  if (Platform.OS !== "android")
    signal.addEventListener("abort", dismissAuthSession);
  try {
    return await openAuthSessionAsync(url, returnUrl);
  } finally {
    signal.removeEventListener("abort", dismissAuthSession);
  }
}

async function signIn(
  provider: Provider,
  signal: AbortSignal,
): ReturnType<Auth["signIn"]> {
  if (!backendUrl) return "not-set-up";
  const path = `/auth/${provider}`;
  const page = await askBackend(path, signInPageSchema, {});
  if (!page.ok) return failureOf(page);

  const { endpoint, clientId, params } = page.value;
  const state = `${newId()}.${IS_WEB ? "web" : "app"}`;
  const nonceSecret = newId() + newId();
  const nonce = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    nonceSecret,
  );
  // The provider returns to the backend, which passes its answer on to us.
  const redirectUri = IS_WEB
    ? location.origin + RETURN_ADDRESSES.web
    : RETURN_ADDRESSES.app;
  if (signal.aborted) return "cancelled";
  const returned = await showPage(
    `${endpoint}?${new URLSearchParams({ ...params, client_id: clientId, state, nonce })}`,
    redirectUri,
    signal,
  );
  if (signal.aborted || returned.type !== "success") return "cancelled";
  const result = new AuthRequest({
    clientId,
    redirectUri,
    state,
    usePKCE: false,
  }).parseReturnUrl(returned.url);
  if (result.type === "error")
    return PROVIDER_ERRORS.get(result.params.error) ?? "refused";
  if (result.type !== "success") return "cancelled";

  const { id_token: idToken, name } = result.params;
  const account = await askBackend(path, accountSchema, {
    json: { idToken, nonceSecret, name },
  });
  return account.ok ? account.value : failureOf(account);
}

export const backendAuth: Auth = {
  signIn: (provider, signal) =>
    signIn(provider, signal).catch(error => {
      void diagnostics.capture(error, "sign-in");
      return "blocked";
    }),
};
