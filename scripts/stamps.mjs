import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";

/**
 * Runs `build` unless `stampFile` says that it last finished on these inputs.
 * @param {string} stampFile
 * @param {(string | Buffer)[]} inputs
 * @param {() => unknown} build
 */
export async function whenStale(stampFile, inputs, build) {
  const hash = createHash("sha256");
  for (const input of inputs) hash.update(input).update("\0");
  const stamp = hash.digest("hex");
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp)
    return;
  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
}
