import { copyFileSync, rmSync } from "node:fs";
import { build } from "esbuild";
import { dependencies, optionalDependencies } from "../package.json";

const SERVER_DIR = "dist/server";
export const COMMAND = `${SERVER_DIR}/main.js`;

/** Bundles the command that the package installs. */
export async function buildServer(): Promise<void> {
  rmSync(SERVER_DIR, { recursive: true, force: true });
  await build({
    entryPoints: ["server/src/main.ts"],
    outdir: SERVER_DIR,
    bundle: true,
    // So that --help and the data command do not load the server.
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys({ ...dependencies, ...optionalDependencies }),
  });
  copyFileSync(
    "server/src/route/valhallaWorker.mjs",
    `${SERVER_DIR}/valhallaWorker.mjs`,
  );
}
