import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// `*.test.ts` runs here, on Node; `*.test.tsx` runs in jest, on both presets.
export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("client/src", import.meta.url)) },
  },
  test: {
    include: ["{client,common,server,scripts}/**/*.test.ts"],
    setupFiles: ["client/test/seedProperties.ts"],
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
