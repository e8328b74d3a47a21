import { readConfig } from "../server/src/core/config";
import { buildWeb, WEB_DIR } from "./webBuild";

const config = readConfig({ WEB_DIR, ...process.env });
// The server's code takes seconds to load, and does so during the build.
const [, { serve }] = await Promise.all([
  buildWeb(),
  import("../server/src/serve"),
]);
await serve(config);
