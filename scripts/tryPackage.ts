// Installs the last commit as an operator would, in both ways, and uses it.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";
import { TOWN_EXTRACT } from "../server/test/townData";

const scratch = mkdtempSync(join(tmpdir(), "saved-places-"));
const env = {
  ...process.env,
  HOST: "127.0.0.1",
  PORT: "0",
  DATA_DIR: join(scratch, "data"),
};
const call = (cwd: string, command: string, ...words: string[]) =>
  execFileSync(command, words, {
    cwd,
    env,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

function install(name: string, source: string) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  call(folder, "npm", "install", "--no-audit", source);
  const files = readdirSync(join(folder, "node_modules/saved-places"), {
    recursive: true,
  }).sort();
  return { files, bin: join(folder, "node_modules/.bin/saved-places") };
}

try {
  call(scratch, "git", "clone", "--quiet", resolve("."), "clone");
  call(
    join(scratch, "clone"),
    "npm",
    "pack",
    "--loglevel=error",
    "--pack-destination",
    scratch,
  );
  const packed = install(
    "packed",
    join(
      scratch,
      readdirSync(scratch).find(name => name.endsWith(".tgz")) ?? "",
    ),
  );
  const { files, bin } = install(
    "from-git",
    `git+${pathToFileURL(join(scratch, "clone"))}`,
  );
  const unhashed = (names: typeof files) =>
    names.map(name => String(name).replace(/[0-9a-f]{32}/, "")).sort();
  assert.deepEqual(unhashed(files), unhashed(packed.files));

  assert.match(call(scratch, packed.bin, "--help"), /DATA_DIR/);
  assert.match(
    call(scratch, bin, "data", "add", resolve(TOWN_EXTRACT)),
    /testhaven/,
  );
  const server = spawn(bin, {
    cwd: scratch,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  try {
    const [line] = await once(createInterface(server.stdout), "line");
    const get = async (path: string) =>
      (
        await fetch(/http\S+/.exec(line) + path, {
          headers: { accept: "text/html" },
        })
      ).text();
    assert.match(await get("/trips"), /<title>Saved Places/);
    assert.match(await get("/geocode?q=quillon"), /Quillon Street/);
    assert.match(
      await get("/route?mode=walk&points=20,20;20.01,20.01"),
      /"seconds"/,
    );
  } finally {
    server.kill();
  }
  assert.deepEqual(await once(server, "exit"), [0, null]);
  assert.match(
    call(scratch, bin, "data", "remove", "testhaven.osm.pbf"),
    /No regions/,
  );
  console.log(
    `Both installs hold the same ${files.length} files, and the command works.`,
  );
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
