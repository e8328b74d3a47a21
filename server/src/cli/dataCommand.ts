import { resolve } from "node:path";
import { currentBuild } from "../regions/catalog";
import { DATA_USAGE } from "./usage";

async function run(dataDir: string, [verb, ...names]: string[], cwd: string) {
  const takesNames = verb === "add" || verb === "remove";
  const isKnown = takesNames || verb === "list" || verb === "rebuild";
  if (!isKnown || takesNames !== names.length > 0)
    throw new Error(`Usage: ${DATA_USAGE}`);
  if (verb !== "list") {
    const { changeRegions, isUrl } = await import("../regions/changeRegions");
    const add = names.map(name => (isUrl(name) ? name : resolve(cwd, name)));
    const change = { add: { add }, remove: { remove: names }, rebuild: {} };
    await changeRegions(dataDir, change[verb], { report: console.log });
  }
  console.log(
    currentBuild(dataDir)?.sources.join("\n") || "No regions have been added.",
  );
}

/** Files are named from `cwd`. */
export const runDataCommand = (dataDir: string, words: string[], cwd = ".") =>
  run(dataDir, words, cwd).catch((error: Error) => {
    console.error(`${error.message}\nNothing was changed.`);
    process.exitCode = 1;
  });
