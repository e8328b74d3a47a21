import { env } from "@/core/env";
import { createLocalAuth } from "./auth";
import { backendAuth } from "./backendAuth";

/** A release build never uses the stand-in, whatever its settings. */
export const auth =
  __DEV__ && env.localSignIn ? createLocalAuth(env.localSignIn) : backendAuth;
