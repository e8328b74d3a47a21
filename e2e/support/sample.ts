import { readFileSync } from "node:fs";
import { readExportFile } from "../../client/src/domain/backup/readFile";

const reading = readExportFile(readFileSync("samples/traveler.json", "utf8"));
if (!reading.ok) throw new Error(reading.reason);

export const sample = reading.data;
