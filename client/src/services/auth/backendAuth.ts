import {
  accountSchema,
  NOT_SET_UP,
  type Provider,
  RETURN_ADDRESSES,
  signInPageSchema,
} from "@saved-places/common/wire/auth";
import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import { askBackend, type BackendAnswer, backendUrl } from "@/services/backend";
import { diagnostics } from "@/services/diagnostics";
import { newId } from "@/services/ids";
import type { Auth, SignInFailure } from "./auth";

const IS_WEB = Platform.OS === "web";
/** Google's and Apple's words for it. */
const CANCELLED = ["access_denied", "user_cancelled_authorize"];

// In a browser, the provider's window ends on this page and hands its answer over.
if (IS_WEB && location.pathname === RETURN_ADDRESSES.web)
  maybeCompleteAuthSession();

function failureOf(answer: BackendAnswer<unknown>): SignInFailure {
  const status = "status" in answer ? answer.status : undefined;
  if (status === NOT_SET_UP) return "not-set-up";
  return status === 400 || status === 401 ? "refused" : "unreachable";
}

async function signIn(provider: Provider): ReturnType<Auth["signIn"]> {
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
  const result = await new AuthRequest({
    clientId,
    redirectUri,
    state,
    usePKCE: false,
  }).promptAsync(
    { authorizationEndpoint: endpoint },
    {
      url: `${endpoint}?${new URLSearchParams({ ...params, client_id: clientId, state, nonce })}`,
    },
  );
  if (result.type === "error")
    return CANCELLED.includes(result.params.error ?? "")
      ? "cancelled"
      : "refused";
  if (result.type !== "success") return "cancelled";

  const { id_token: idToken, name } = result.params;
  const account = await askBackend(path, accountSchema, {
    json: { idToken, nonceSecret, name },
  });
  return account.ok ? account.value : failureOf(account);
}

export const backendAuth: Auth = {
  signIn: provider =>
    signIn(provider).catch(error => {
      void diagnostics.capture(error, "sign-in");
      return "blocked";
    }),
};
