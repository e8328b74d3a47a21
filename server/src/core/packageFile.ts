import { createRequire } from "node:module";

/** Where an installed package's file lies. */
export const packageFile = (path: string) =>
  createRequire(import.meta.url).resolve(path);
