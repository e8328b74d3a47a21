import {
  NOT_SET_UP,
  PROVIDER_NAMES,
  type Provider,
} from "@saved-places/common/wire/auth";
import { createRemoteJWKSet } from "jose";
import * as z from "zod";
import type { Config } from "../core/config";
import { HttpError } from "../core/errors";
import { askUpstream } from "../core/upstream";

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});

export const providerFailure = (name: Provider) =>
  new HttpError(502, `${PROVIDER_NAMES[name]} did not answer.`);

function describe(config: Config, name: Provider) {
  if (name === "apple")
    return {
      clientId: config.APPLE_CLIENT_ID,
      issuers: [config.APPLE_ISSUER],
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
    // Google writes its own name with or without the scheme.
    issuers: [
      config.GOOGLE_ISSUER,
      config.GOOGLE_ISSUER.replace(/^https:\/\//, ""),
    ],
    params: {
      response_type: "code",
      scope: "openid profile",
      prompt: "select_account",
    },
  };
}

async function discover(config: Config, name: Provider) {
  const { clientId, ...provider } = describe(config, name);
  const { AUTH_SECRET, PUBLIC_URL } = config;
  if (!clientId || !AUTH_SECRET || !PUBLIC_URL)
    throw new HttpError(
      NOT_SET_UP,
      `Sign-in with ${PROVIDER_NAMES[name]} is not set up on this server.`,
    );
  const answer = await askUpstream(
    `${provider.issuers[0]}/.well-known/openid-configuration`,
  ).catch(() => undefined);
  const found = discoverySchema.safeParse(answer?.body).data;
  if (!found) throw providerFailure(name);
  return {
    ...provider,
    name,
    clientId,
    secret: AUTH_SECRET,
    redirectUri: new URL(`/auth/${name}/return`, PUBLIC_URL).href,
    endpoint: found.authorization_endpoint,
    tokenEndpoint: found.token_endpoint,
    keys: createRemoteJWKSet(new URL(found.jwks_uri)),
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
