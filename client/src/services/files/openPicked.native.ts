import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export const openPicked = (
  asset: DocumentPickerAsset,
): Pick<Blob, "size" | "arrayBuffer"> => new File(asset.uri);
