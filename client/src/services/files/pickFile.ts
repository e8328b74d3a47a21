import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import type { Bytes } from "@/domain/exchange/readers/zip";
import { openPicked } from "./openPicked";
import { openCopy } from "./watchOpenedFiles";

export type OpenFile = Bytes & { name: string };

/** Android's picker would make its copy on the main thread, and a large zip would hang the app. */
const MAKES_OWN_COPY = Platform.OS === "android";

/** Any file can be picked: phones report one kind under many types. */
export async function pickFile(): Promise<OpenFile | undefined> {
  const { assets } = await getDocumentAsync({
    type: "*/*",
    base64: false,
    copyToCacheDirectory: !MAKES_OWN_COPY,
  });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const bytes = MAKES_OWN_COPY ? await openCopy(asset.uri) : openPicked(asset);
  return bytes && { ...bytes, name: asset.name };
}
