import type { DocumentPickerAsset } from "expo-document-picker";

export const openPicked = (
  asset: DocumentPickerAsset,
): Pick<Blob, "size" | "text"> => asset.file ?? new Blob();
