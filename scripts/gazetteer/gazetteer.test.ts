import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { buildSync } from "esbuild";
import { expect, test } from "vitest";
import { loadArticles } from "./articles";
import { PACKED_DIR, packGazetteer } from "./packing";
import { readRows } from "./rowFiles";
import { findRowProblems } from "./rowProblems";

test("the rows are well formed, distinct and in their countries", () => {
  const { rows, problems } = readRows();
  expect([...problems, ...findRowProblems(rows)]).toEqual([]);
  const sights = rows.filter(row => !["town", "village"].includes(row.kind));
  expect(sights.length).toBeGreaterThanOrEqual(5_000);
});

test("the packed files match their sources; if not, npm run gazetteer", () => {
  for (const [name, value] of Object.entries(packGazetteer())) {
    const stored = JSON.parse(
      readFileSync(`${PACKED_DIR}/${name}.json`, "utf8"),
    );
    expect(JSON.stringify(stored) === JSON.stringify(value), name).toBe(true);
  }
});

test("all of it, with its code and the borders, is under 1.5 MB compressed", () => {
  const [bundle] = buildSync({
    entryPoints: ["common/src/gazetteer/index.ts"],
    bundle: true,
    minify: true,
    write: false,
    format: "esm",
  }).outputFiles;
  expect(gzipSync(bundle.contents).length).toBeLessThan(1_500_000);
});

test("an article confirms a row by its name and its position", () => {
  const folder = mkdtempSync(join(tmpdir(), "articles-"));
  const file = join(folder, "articles.tsv.gz");
  const table = "Quill Tower (Testhaven)\t10\t10\nTesthaven\t10.02\t10\n";
  writeFileSync(file, gzipSync(table));
  const row = {
    name: "Quill Tower",
    otherNames: [],
    kind: "tower",
    city: "Testhaven",
    check: "",
    lat: 10.001,
    lng: 10,
  };
  const doubtAbout = loadArticles(file, [row]);
  rmSync(folder, { recursive: true });

  expect(doubtAbout(row)).toBeUndefined();
  expect(doubtAbout({ ...row, lat: 10.003 })).toMatch(/^330 m from "Quill/);
  expect(doubtAbout({ ...row, name: "Ink Hall" })).toBe("no article");
  expect(
    doubtAbout({ ...row, name: "Ink Hall", check: "=Quill Tower" }),
  ).toBeUndefined();
  expect(doubtAbout({ ...row, name: "Testhaven Zoo", lat: 10.02 })).toBe(
    "no article",
  );
});
