import { readExportFile } from "../src/domain/backup/readFile";
import { finish } from "../src/domain/job";

export const readWholeFile = (...given: Parameters<typeof readExportFile>) =>
  finish(readExportFile(...given));
