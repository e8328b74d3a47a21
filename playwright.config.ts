import { defineConfig } from "@playwright/test";
import { browserOptions } from "./scripts/browser";
import { TOWN_DATA_DIR } from "./server/test/townData";

const port = process.env.E2E_PORT ?? "8790";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: browserOptions(),
  },
  webServer: {
    command: "node scripts/run.mjs scripts/start.ts",
    url: `${baseURL}/health`,
    env: { PORT: port, HOST: "127.0.0.1", DATA_DIR: TOWN_DATA_DIR },
    timeout: 900_000,
  },
});
