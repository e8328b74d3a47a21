import { copyFileSync, rmSync } from "node:fs";
import { build, type Plugin } from "esbuild";
import { dependencies, optionalDependencies } from "../package.json";
import { packageFile } from "../server/src/core/packageFile";

const SERVER_DIR = "dist/server";
export const COMMAND = `${SERVER_DIR}/main.js`;

/** Node would refuse a package's JSON file that is imported as Metro and tsx allow. */
const inlineJson: Plugin = {
  name: "inline-json",
  setup: ({ onResolve }) =>
    onResolve({ filter: /^[^.].*\.json$/ }, ({ path }) => ({
      path: packageFile(path),
    })),
};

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
    plugins: [inlineJson],
  });
  copyFileSync(
    "server/src/route/valhallaWorker.mjs",
    `${SERVER_DIR}/valhallaWorker.mjs`,
  );
}
