import * as z from "zod";

export const providerSchema = z.enum(["google", "apple"]);
export type Provider = z.infer<typeof providerSchema>;
export const PROVIDER_NAMES: Record<Provider, string> = {
  google: "Google",
  apple: "Apple",
};

/** The backend's answer for a provider that its operator has not set up. */
export const NOT_SET_UP = 501;
/** The backend's answer when it cannot reach the provider. */
export const PROVIDER_DOWN = 502;
/** OAuth's error for the same, which is passed on to the app after the provider's page. */
export const PROVIDER_DOWN_ERROR = "temporarily_unavailable";

/** The only two places that a provider's answer is passed on to. */
export const RETURN_ADDRESSES = {
  app: "savedplaces://signed-in",
  web: "/signed-in",
};
/** A sign-in's state ends in the name of its return address. */
export const stateSchema = z.string().regex(/^[\w-]{16,128}\.(app|web)$/);

/** What the app needs to open a provider's page. */
export const signInPageSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/ }),
  clientId: z.string(),
  params: z.record(z.string(), z.string()),
});

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(16_000),
  /** The token's nonce is the SHA-256 of this, so a caught token is useless. */
  nonceSecret: z.string().min(16).max(256),
  /** Apple gives the name once, beside the token. */
  name: z.string().max(200).optional(),
});

export const accountSchema = z.object({
  userId: z.string().min(1),
  displayName: z.string(),
  sessionToken: z.string().min(1),
});
export type Account = z.infer<typeof accountSchema>;
