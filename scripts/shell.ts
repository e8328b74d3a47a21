import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, resolve } from "node:path";

/** Runs a command with the workspace's tools on PATH; a failure ends us. */
export async function run(command: string, cwd = ".", settings = {}) {
  const child = spawn(command, {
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
  const [status] = await once(child, "exit");
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
