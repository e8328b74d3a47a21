// What the browser tests run against: the real build and backend, with the
// made-up town, a local address for reports and a local identity provider.
import { readConfig } from "../server/src/core/config";
import { serve } from "../server/src/serve";
import { startIdentityProvider } from "../server/test/identityProvider";
import { TOWN_DATA_DIR } from "../server/test/townData";
import { APP_PORT, APP_URL, IDENTITY_PORT, REPORTS_PORT } from "./testPorts";
import { buildTownData } from "./townData";
import { buildWeb } from "./webBuild";

const WEB_DIR = "dist/test-web";
const QUICKEST_COMPRESSION = 1;

for (const name of Object.keys(process.env))
  if (name.startsWith("EXPO_PUBLIC_")) delete process.env[name];
process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${REPORTS_PORT}/1`;
await buildWeb(WEB_DIR, QUICKEST_COMPRESSION);
await buildTownData();
const { settings } = await startIdentityProvider(IDENTITY_PORT);
await serve(
  readConfig({
    ...settings,
    WEB_DIR,
    DATA_DIR: TOWN_DATA_DIR,
    PORT: `${APP_PORT}`,
    PUBLIC_URL: APP_URL,
    RATE_LIMIT: "0",
  }),
);
