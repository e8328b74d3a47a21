import * as z from "zod";

const configSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    WEB_DIR: z.string().optional(),
    DATA_DIR: z.string().default("data"),
    VALHALLA_URL: z.url().optional(),
    PHOTON_URL: z.url().optional(),
    /** Requests a minute from one caller; 0 lifts the limit. */
    RATE_LIMIT: z.coerce.number().int().min(0).default(3_000),
    /** The addresses or ranges of proxies whose X-Forwarded-For is believed. */
    TRUST_PROXY: z.string().optional(),
    /** Where users reach this server. The providers return there. */
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    /** User ids are derived from it, so changing it changes them all. */
    AUTH_SECRET: z.string().min(32).optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    /** To try sign-in against a local OIDC provider. */
    GOOGLE_ISSUER: z.url().default("https://accounts.google.com"),
    APPLE_ISSUER: z.url().default("https://appleid.apple.com"),
  })
  .refine(
    c =>
      !(c.GOOGLE_CLIENT_ID || c.APPLE_CLIENT_ID) ||
      (c.PUBLIC_URL && c.AUTH_SECRET),
    "Sign-in also needs PUBLIC_URL and AUTH_SECRET.",
  )
  .refine(
    c => !c.GOOGLE_CLIENT_ID || c.GOOGLE_CLIENT_SECRET,
    "Sign-in with Google also needs GOOGLE_CLIENT_SECRET.",
  );
export type Config = z.infer<typeof configSchema>;

/** Settings from the environment. An empty variable counts as unset. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value !== "");
  const parsed = configSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(`Bad settings:\n${z.prettifyError(parsed.error)}`);
}
