import { readExportFile } from "../src/domain/backup/readFile";
import { finish } from "../src/domain/data/job";

export const readWholeFile = (
  file: string | Uint8Array,
  onProgress?: (reached: string) => void,
) =>
  finish(
    readExportFile(
      typeof file === "string" ? new TextEncoder().encode(file) : file,
      onProgress,
    ),
  );
