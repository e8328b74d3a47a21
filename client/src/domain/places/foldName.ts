import { foldText } from "@saved-places/common/fold";

const SEPARATORS = /[ \-'".,·・]/g;

/** Folded, and without spaces, dashes or quotes: "Sensō-ji" is "sensoji". */
export const foldName = (text: string) =>
  foldText(text).replace(SEPARATORS, "");
