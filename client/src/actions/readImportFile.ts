import type { FileReading } from "@/domain/backup/readFile";
import { TOO_LARGE } from "@/domain/backup/refusals";
import { MAX_DATA_BYTES } from "@/domain/data/limits";
import type { ActionContext } from "./context";

export type PickedFile = FileReading & { name?: string };

/** Lets the user pick a file, and checks it. Nothing changes yet. Undefined if they cancel. */
export async function readImportFile(
  { services }: ActionContext,
  onProgress: (reached: string) => void,
): Promise<PickedFile | undefined> {
  try {
    const file = await services.files.pickFile();
    if (!file) return undefined;
    if (file.content.size > MAX_DATA_BYTES)
      return { ok: false, reason: TOO_LARGE };
    onProgress(file.name);
    const { readExportFile } = await import("@/domain/backup/readFile");
    const bytes = new Uint8Array(await file.content.arrayBuffer());
    const reading = await services.runJob(readExportFile(bytes, onProgress));
    return { name: file.name, ...reading };
  } catch {
    return {
      ok: false,
      reason: "This file couldn't be opened. Try picking it again.",
    };
  }
}
