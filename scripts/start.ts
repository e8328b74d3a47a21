import { readConfig } from "../server/src/core/config";
import { serve } from "../server/src/serve";
import { buildWeb, WEB_DIR } from "./webBuild";

const config = readConfig({ WEB_DIR, ...process.env });
await buildWeb();
await serve(config);
