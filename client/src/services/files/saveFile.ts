import { type FileName, fileTypeOf } from "./fileTypes";

const REVOKE_AFTER_MS = 60_000;

/** Downloads the text as a file. */
export async function saveFile(name: FileName, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(
    new Blob([text], { type: fileTypeOf(name).mimeType }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_AFTER_MS);
}
