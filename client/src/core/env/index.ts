import * as z from "zod";

const httpUrl = z.url({ protocol: /^https?$/ }).optional();

/** Expo inlines each variable at build time, so each is named in full. */
export const env = z
  .object({
    backendUrl: httpUrl,
    mapStyleUrl: httpUrl,
    sentryDsn: httpUrl,
    localSignIn: z.enum(["succeed", "fail", "refuse"]).optional(),
  })
  .parse({
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
    localSignIn: process.env.EXPO_PUBLIC_LOCAL_SIGN_IN || undefined,
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL || undefined,
    mapStyleUrl: process.env.EXPO_PUBLIC_MAP_STYLE_URL || undefined,
  });
