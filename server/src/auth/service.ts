import { createHash, createHmac } from "node:crypto";
import {
  type Account,
  PROVIDER_DOWN_ERROR,
  PROVIDER_NAMES,
  type signInRequestSchema,
} from "@saved-places/common/wire/auth";
import { errors, jwtVerify, SignJWT } from "jose";
import { genericGrantRequest, ResponseBodyError } from "openid-client";
import * as z from "zod";
import { HttpError } from "../core/errors";
import { type IdentityProvider, providerFailure } from "./providers";

const CLOCK_TOLERANCE_SECONDS = 30;
const SESSION_LIFETIME = "90d";
const KEY_FETCH_FAULTS = [
  "ERR_JOSE_GENERIC",
  "ERR_JWKS_TIMEOUT",
  "ERR_JWKS_INVALID",
];

export const providerAnswerSchema = z.object({
  code: z.string().optional(),
  id_token: z.string().optional(),
  error: z.string().optional(),
  /** Apple's, as JSON, on the first sign-in only. */
  user: z.string().optional(),
});
const appleUserSchema = z.object({
  name: z.object({
    firstName: z.string().nullish(),
    lastName: z.string().nullish(),
  }),
});

function nameIn(user = ""): string {
  try {
    const { firstName, lastName } = appleUserSchema.parse(
      JSON.parse(user),
    ).name;
    return [firstName, lastName].filter(Boolean).join(" ");
  } catch {
    return "";
  }
}

/**
 * What the app is told of a provider's answer: an ID token, or an error.
 * Only the app knows the nonce, so the token is verified when the app posts it.
 */
export async function answerForApp(
  findProvider: () => Promise<IdentityProvider>,
  { code, id_token, error, user }: z.infer<typeof providerAnswerSchema>,
): Promise<Record<string, string>> {
  if (error) return { error };
  if (id_token) return { id_token, name: nameIn(user) };
  if (!code) return { error: "invalid_request" };
  try {
    const { client, redirectUri } = await findProvider();
    const tokens = await genericGrantRequest(client, "authorization_code", {
      code,
      redirect_uri: redirectUri,
    });
    return tokens.id_token
      ? { id_token: tokens.id_token }
      : { error: "invalid_grant" };
  } catch (failure) {
    return {
      error:
        failure instanceof ResponseBodyError
          ? failure.error
          : PROVIDER_DOWN_ERROR,
    };
  }
}

export async function signIn(
  provider: IdentityProvider,
  { idToken, nonceSecret, name }: z.infer<typeof signInRequestSchema>,
): Promise<Account> {
  const refusal = new HttpError(401, "The sign-in could not be verified.");
  const { payload } = await jwtVerify(idToken, provider.keys, {
    issuer: provider.issuers,
    audience: provider.clientId,
    algorithms: ["RS256", "ES256"],
    requiredClaims: ["sub", "exp", "nonce"],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch(error => {
    throw error instanceof errors.JOSEError &&
      !KEY_FETCH_FAULTS.includes(error.code)
      ? refusal
      : providerFailure(provider.name);
  });
  if (payload.nonce !== createHash("sha256").update(nonceSecret).digest("hex"))
    throw refusal;

  // The id is derived, so there is no table of accounts to keep or to delete.
  const derive = (label: string) =>
    createHmac("sha256", provider.secret).update(label).digest();
  const userId = derive(`user ${provider.name} ${payload.sub}`).toString(
    "hex",
    0,
    16,
  );
  const sessionToken = await new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime(SESSION_LIFETIME)
    .sign(derive("session key"));
  const claimed = typeof payload.name === "string" ? payload.name : name;
  return {
    userId,
    sessionToken,
    displayName: claimed?.trim() || `${PROVIDER_NAMES[provider.name]} account`,
  };
}
