import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { expect, test } from "vitest";

const HERMES = "Hermes, the phones' engine, lacks";
const IMPORTS = "noRestrictedImports";

function lint(file, code) {
  const root = mkdtempSync(join(tmpdir(), "lint-"));
  for (const path of ["biome.json", "scripts/lint/hermes.grit"])
    cpSync(path, join(root, path));
  mkdirSync(dirname(join(root, file)), { recursive: true });
  writeFileSync(join(root, file), code);
  const { stdout, stderr } = spawnSync(
    resolve("node_modules/.bin/biome"),
    ["lint", "--vcs-enabled=false", file],
    { cwd: root, encoding: "utf8" },
  );
  rmSync(root, { recursive: true });
  return stdout + stderr;
}

test.each([
  ["client/src/domain/a.ts", 'import "react";', IMPORTS],
  ["client/src/domain/a.ts", 'import "@/store/atoms";', IMPORTS],
  ["client/src/actions/a.ts", 'import "react";', IMPORTS],
  ["client/src/actions/a.ts", 'import "@/ui/toast";', IMPORTS],
  ["client/src/store/a.ts", 'import "@/actions/context";', IMPORTS],
  ["client/src/ui/a.ts", 'import "@/domain/data/data";', IMPORTS],
  ["client/src/hooks/a.ts", 'import "../screens/places/filters";', IMPORTS],
  ["server/src/a.ts", 'import "../../client/src/domain/data/data";', IMPORTS],
  ["common/src/a.ts", "[2, 1].toSorted();", HERMES],
  ["client/src/hooks/a.ts", "Map.groupBy([], String);", HERMES],
  ["client/src/hooks/a.ts", "new Map().values().map(String);", HERMES],
  ["client/src/hooks/a.ts", "new Intl.Segmenter();", HERMES],
])("%s may not hold %s", (file, code, complaint) => {
  expect(lint(file, code)).toContain(complaint);
});
