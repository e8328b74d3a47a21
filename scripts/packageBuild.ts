import { buildServer } from "./serverBuild";
import { buildWeb } from "./webBuild";

await buildWeb();
await buildServer();
