import { readExportFile } from "../src/domain/backup/readFile";
import { finish } from "../src/domain/data/job";

export const readWholeFile = (...given: Parameters<typeof readExportFile>) =>
  finish(readExportFile(...given));
