import { getDocumentAsync } from "expo-document-picker";
import { openPicked } from "./openPicked";

/** Any file can be picked: phones report JSON under many types. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const [asset] = assets ?? [];
  return asset && { name: asset.name, content: openPicked(asset) };
}
