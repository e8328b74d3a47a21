import { foldText } from "@saved-places/common/fold";

const SEPARATORS = /[ \-'".,·・]/g;
const GAPS = /[ \-".,·・]+/g;

/** Folded, and without spaces, dashes or quotes: "Sensō-ji" is "sensoji". */
export const foldName = (text: string) =>
  foldText(text).replace(SEPARATORS, "");

/** Folded into words with one space between: "St. Mary's" is "st marys". */
export const foldWords = (text: string) =>
  foldText(text).replace(/'/g, "").replace(GAPS, " ").trim();
