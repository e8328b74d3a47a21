import { readFileSync } from "node:fs";
import { readExportFile } from "../../client/src/domain/backup/readFile";

export const sample = readExportFile(
  readFileSync("samples/traveler.json", "utf8"),
).data;
