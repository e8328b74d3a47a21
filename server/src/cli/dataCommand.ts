import { copyFileSync, createWriteStream, rmSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";

import { currentBuild, rebuild } from "../regions/builds";

import { DATA_USAGE } from "./usage";

async function fetchInto(folder: string, source: string, cwd: string) {
  const isUrl = /^https?:\/\//.test(source);
  const target = join(
    folder,
    basename(isUrl ? new URL(source).pathname : source),
  );
  // A file of this name is a link into the build in use.
  rmSync(target, { force: true });
  if (!isUrl) return copyFileSync(resolve(cwd, source), target);
  console.log(`Downloading ${basename(target)}...`);
  const { ok, status, body } = await fetch(source);
  if (!ok || !body) throw new Error(`The download answered ${status}.`);
  await pipeline(
    body as unknown as AsyncIterable<Uint8Array>,
    createWriteStream(target),
  );
}

async function run(dataDir: string, [verb, ...names]: string[], cwd: string) {
  const added = () => currentBuild(dataDir)?.sources ?? [];
  const [name] = names;
  if (verb === "add" && name)
    await rebuild(dataDir, console.log, async folder => {
      for (const source of names) await fetchInto(folder, source, cwd);
    });
  else if (verb === "remove" && name) {
    if (!added().includes(name))
      throw new Error(`"${name}" has not been added.`);
    await rebuild(dataDir, console.log, folder => rmSync(join(folder, name)));
  } else if (verb !== "list") throw new Error(`Usage: ${DATA_USAGE}`);
  console.log(added().join("\n") || "No regions have been added.");
}

/** Files are named from `cwd`. */
export const runDataCommand = (dataDir: string, words: string[], cwd = ".") =>
  run(dataDir, words, cwd).catch((error: Error) => {
    console.error(`${error.message}\nNothing was changed.`);
    process.exitCode = 1;
  });
