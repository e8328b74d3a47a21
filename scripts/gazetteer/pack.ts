// Writes the gazetteer's packed files: `npm run gazetteer`.
import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { PACKED_DIR, packGazetteer } from "./packing";

for (const [name, value] of Object.entries(packGazetteer())) {
  // One item a line keeps a change small in version control.
  const text = `${JSON.stringify(value, null, "\t").replaceAll("\t", "")}\n`;
  writeFileSync(`${PACKED_DIR}/${name}.json`, text);
  const kilobytes = Math.round(gzipSync(text).length / 1_000);
  console.log(`${name}.json: ${kilobytes} kB compressed`);
}
