// Installs what is missing, then runs the TypeScript file named first.
// Plain JavaScript, because on a fresh clone only Node itself is there.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";
import { whenStale } from "./stamps.mjs";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const manifests = ["pnpm-lock.yaml", "pnpm-workspace.yaml"];
await whenStale(
  "node_modules/.installed",
  [process.versions.modules, ...manifests.map(file => readFileSync(file))],
  () => {
    console.log("Installing packages...");
    const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"));
    const { status } = spawnSync(
      `npx --yes ${packageManager} install --frozen-lockfile --prod=false --ignore-scripts --config.confirmModulesPurge=false`,
      { stdio: "inherit", shell: true },
    );
    if (status !== 0) process.exit(status ?? 1);
  },
);

const [entry = ""] = process.argv.splice(2, 1);
// The client's files count as CommonJS, and the rest as modules.
(await import("tsx/cjs/api")).register();
(await import("tsx/esm/api")).register();
await import(pathToFileURL(entry).href);
