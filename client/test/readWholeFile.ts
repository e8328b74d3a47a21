import { readExportFile } from "../src/domain/backup/readFile";
import { finish } from "../src/domain/data/job";

export const readWholeFile = (
  file: string | Uint8Array,
  onProgress?: (share: number) => void,
) =>
  finish(
    readExportFile(
      typeof file === "string" ? new TextEncoder().encode(file) : file,
      onProgress,
    ),
  );
