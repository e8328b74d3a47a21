import {
  NOT_SET_UP,
  PROVIDER_DOWN,
  PROVIDER_NAMES,
  type Provider,
} from "@saved-places/common/wire/auth";
import { createRemoteJWKSet } from "jose";
import { allowInsecureRequests, discovery } from "openid-client";
import type { Config } from "../core/config";
import { HttpError } from "../core/errors";

/** Under the app's own 8 s, so that it hears why. */
const TIMEOUT_SECONDS = 6;

export const providerFailure = (name: Provider) =>
  new HttpError(PROVIDER_DOWN, `${PROVIDER_NAMES[name]} did not answer.`);

function settingsOf(config: Config, name: Provider) {
  if (name === "apple")
    return {
      clientId: config.APPLE_CLIENT_ID,
      issuer: config.APPLE_ISSUER,
      // Asking for the name makes Apple answer with a form post.
      params: {
        response_type: "code id_token",
        response_mode: "form_post",
        scope: "name",
      } as Record<string, string>,
    };
  return {
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: config.GOOGLE_CLIENT_SECRET,
    issuer: config.GOOGLE_ISSUER,
    params: {
      response_type: "code",
      scope: "openid profile",
      prompt: "select_account",
    },
  };
}

async function discover(config: Config, name: Provider) {
  const { clientId, clientSecret, issuer, params } = settingsOf(config, name);
  const { AUTH_SECRET, PUBLIC_URL } = config;
  if (!clientId || !AUTH_SECRET || !PUBLIC_URL)
    throw new HttpError(
      NOT_SET_UP,
      `Sign-in with ${PROVIDER_NAMES[name]} is not set up on this server.`,
    );
  const client = await discovery(
    new URL(issuer),
    clientId,
    clientSecret,
    undefined,
    {
      timeout: TIMEOUT_SECONDS,
      execute: issuer.startsWith("http:") ? [allowInsecureRequests] : [],
    },
  ).catch(() => undefined);
  const { authorization_endpoint: endpoint, jwks_uri: keysUrl } =
    client?.serverMetadata() ?? {};
  if (!client || !endpoint || !keysUrl) throw providerFailure(name);
  return {
    name,
    client,
    clientId,
    params,
    // Google writes its own name with or without the scheme.
    issuers:
      name === "google"
        ? [issuer, issuer.replace(/^https:\/\//, "")]
        : [issuer],
    secret: AUTH_SECRET,
    redirectUri: new URL(`/auth/${name}/return`, PUBLIC_URL).href,
    endpoint,
    keys: createRemoteJWKSet(new URL(keysUrl)),
  };
}
export type IdentityProvider = Awaited<ReturnType<typeof discover>>;

/** Each provider's addresses and keys are fetched on first use, and then kept. */
export function openProviders(config: Config) {
  const known = new Map<Provider, IdentityProvider>();
  return async (name: Provider) => {
    const provider = known.get(name) ?? (await discover(config, name));
    known.set(name, provider);
    return provider;
  };
}
