#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { version } from "../../package.json";
import { DATA_USAGE } from "./cli/usage";
import { readConfig } from "./core/config";

const HELP = `Saved Places ${version}: the backend and the browser app, on one port.

Usage: saved-places
       saved-places ${DATA_USAGE}
       saved-places --help | --version

"data" manages the regions that have road times, addresses and a street map. It
takes OpenStreetMap extracts (.osm.pbf) and unzipped GeoNames dumps. "rebuild"
mends what is damaged or out of date.

Settings come from the environment:
  PORT, HOST   where to listen (8080, 127.0.0.1)
  DATA_DIR     the regions' indexes, roads and maps (./data)
The rest, for proxies, sign-in and engines of your own, are in docs/backend.md.`;

/** In the package, the browser build lies beside this file's folder. */
const WEB_DIR = fileURLToPath(new URL("../web", import.meta.url));

async function main([command, ...words]: string[]) {
  if ([command, ...words].some(word => word === "--help" || word === "-h"))
    return console.log(HELP);
  if (command === "--version") return console.log(version);
  const config = readConfig({ WEB_DIR, ...process.env });
  if (command === "data")
    return (await import("./cli/dataCommand")).runDataCommand(
      config.DATA_DIR,
      words,
    );
  if (command) throw new Error(`There is no command "${command}". Try --help.`);
  await (await import("./serve")).serve(config);
}

await main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
