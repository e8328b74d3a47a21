import * as z from "zod";

const configSchema = z.object({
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
});
export type Config = z.infer<typeof configSchema>;

/** Settings from the environment. An empty variable counts as unset. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value !== "");
  const parsed = configSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(`Bad settings:\n${z.prettifyError(parsed.error)}`);
}
