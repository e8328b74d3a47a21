import { copyFileSync, createWriteStream, rmSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { readConfig } from "../core/config";
import { currentBuild, rebuild } from "./builds";

const USAGE = "Usage: npm run data -- add FILE_OR_URL... | list | remove NAME";

async function fetchInto(folder: string, source: string) {
  const isUrl = /^https?:\/\//.test(source);
  const target = join(
    folder,
    basename(isUrl ? new URL(source).pathname : source),
  );
  // A file of this name is a link into the build in use.
  rmSync(target, { force: true });
  if (!isUrl)
    return copyFileSync(resolve(process.env.INIT_CWD ?? ".", source), target);
  console.log(`Downloading ${basename(target)}...`);
  const { ok, status, body } = await fetch(source);
  if (!ok || !body) throw new Error(`The download answered ${status}.`);
  await pipeline(
    body as unknown as AsyncIterable<Uint8Array>,
    createWriteStream(target),
  );
}

async function run([verb, ...names]: string[]) {
  const { DATA_DIR } = readConfig(process.env);
  const added = () => currentBuild(DATA_DIR)?.sources ?? [];
  const [name] = names;
  if (verb === "add" && name)
    await rebuild(DATA_DIR, console.log, async folder => {
      for (const source of names) await fetchInto(folder, source);
    });
  else if (verb === "remove" && name) {
    if (!added().includes(name))
      throw new Error(`"${name}" has not been added.`);
    await rebuild(DATA_DIR, console.log, folder => rmSync(join(folder, name)));
  } else if (verb !== "list") throw new Error(USAGE);
  console.log(added().join("\n") || "No regions have been added.");
}

await run(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\nNothing was changed.`);
  process.exitCode = 1;
});
