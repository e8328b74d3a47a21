import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createPace } from "@saved-places/common/pace";
import { buildSync } from "esbuild";
import { afterAll, beforeAll, expect, it } from "vitest";
import {
  COFFEE,
  fileOf,
  kml,
  longList,
  zipOf,
} from "../../../../test/sampleFiles";
import { readPlacesFile } from ".";

const folder = mkdtempSync(join(tmpdir(), "limits-"));
const program = join(folder, "read.cjs");
afterAll(() => rmSync(folder, { recursive: true }));
beforeAll(() => {
  buildSync({
    stdin: {
      contents: `import { readPlacesFile } from ".";
        import { createPace } from "@saved-places/common/pace";
        import { bytesInMemory } from "./zip";
        readPlacesFile(bytesInMemory(require("fs").readFileSync(process.argv[2])), "", createPace())
          .then(outcome => console.log(outcome.reason));`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    platform: "node",
    outfile: program,
  });
}, 60_000);

/** In a process that dies if it takes much memory, or runs on. */
function refusalOf(content) {
  const path = join(folder, "file");
  writeFileSync(path, content);
  return execFileSync(
    process.execPath,
    ["--max-old-space-size=128", program, path],
    { encoding: "utf8", timeout: 50_000 },
  );
}

const bomb = () =>
  Buffer.from(zipOf({ "doc.kml": kml(" ".repeat(60_000_000)) }, { level: 1 }));

function withFalseSize(zip) {
  zip.writeUInt32LE(200_000, zip.lastIndexOf("PK\x01\x02") + 24);
  return zip;
}

const laughs = Array.from(
  { length: 9 },
  (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
).join("");

it.each([
  ["a zip bomb", bomb, /over 50 MB/],
  ["one that hides its size", () => withFalseSize(bomb()), /damaged/],
  [
    "XML entities",
    () => `<!DOCTYPE kml [<!ENTITY e0 "ha">${laughs}]><kml>&e9;</kml>`,
    /entities/,
  ],
  ["deep XML", () => kml("<Folder>".repeat(2_000_000)), /nested/],
  ["deep JSON", () => `{"features":[${"[0,".repeat(5_000_000)}`, /nested/],
  [
    "an endless row",
    () => `name\n${",".repeat(20_000_000)}`,
    /line far longer/,
  ],
  ["too many rows", () => longList(25_001), /over 25,000 places/],
])("refuses %s", { timeout: 120_000 }, (_, make, cause) => {
  expect(refusalOf(make())).toMatch(cause);
});

it("never reads a zip's photos, nor more than the start of other data", async () => {
  const big = new Uint8Array(3_000_000).fill(0x7b);
  const file = fileOf(
    "takeout.zip",
    zipOf(
      {
        "Takeout/Google Photos/a.jpg": big,
        "Takeout/Timeline/Records.json": big,
        "Takeout/Saved/Coffee.csv": COFFEE,
      },
      { level: 0 },
    ),
  );
  let bytesRead = 0;
  const read = (start, end) => {
    bytesRead += end - start;
    return file.read(start, end);
  };
  const outcome = await readPlacesFile({ ...file, read }, "", createPace());
  expect(outcome.reading.rows).toHaveLength(1);
  expect(bytesRead).toBeLessThan(120_000);
});
