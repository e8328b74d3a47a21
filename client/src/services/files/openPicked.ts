import type { DocumentPickerAsset } from "expo-document-picker";

export const openPicked = (
  asset: DocumentPickerAsset,
): Pick<Blob, "size" | "arrayBuffer"> => asset.file ?? new Blob();
