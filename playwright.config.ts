import { defineConfig } from "@playwright/test";
import { browserOptions } from "./scripts/browser";
import { APP_URL as baseURL } from "./scripts/testPorts";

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
    // It would copy the app a few seconds into each test. offline.spec.ts lets it.
    serviceWorkers: "block",
    launchOptions: browserOptions(),
  },
  webServer: {
    command: "node scripts/run.mjs scripts/testServer.ts",
    url: `${baseURL}/health`,
    timeout: 900_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 1_000 },
  },
});
