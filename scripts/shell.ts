import { spawnSync } from "node:child_process";
import { delimiter, resolve } from "node:path";

/** Runs a command with the workspace's tools on PATH; a failure ends us. */
export function run(command: string, cwd = ".", settings = {}): void {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: "inherit",
    env: {
      ...settings,
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      PATH: resolve("node_modules/.bin") + delimiter + process.env.PATH,
    },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
