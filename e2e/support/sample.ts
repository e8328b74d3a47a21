import { readFileSync } from "node:fs";
import { readWholeFile } from "../../client/test/readWholeFile";

const reading = readWholeFile(readFileSync("samples/traveler.json", "utf8"));
if (!reading.ok) throw new Error(reading.reason);

export const sample = reading.data;
