import { getDocumentAsync } from "expo-document-picker";
import type { Bytes } from "@/domain/exchange/readers/zip";
import { openPicked } from "./openPicked";

export type OpenFile = Bytes & { name: string };

/** Any file can be picked: phones report one kind under many types. */
export async function pickFile(): Promise<OpenFile | undefined> {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const [asset] = assets ?? [];
  return asset && { name: asset.name, ...openPicked(asset) };
}
