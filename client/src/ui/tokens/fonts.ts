import poppins from "@fontsource/poppins/files/poppins-latin-600-normal.woff2";
import regularWhole from "pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2";
import semiboldWhole from "pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2";
import regularAccents from "pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Regular.subset.5.woff2";
import regular from "pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Regular.subset.6.woff2";
import semiboldAccents from "pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-SemiBold.subset.5.woff2";
import semibold from "pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-SemiBold.subset.6.woff2";

/** The start waits only for the basic Latin letters. */
export const FONT_FILES = {
  "Pretendard-Regular": regular,
  "Pretendard-SemiBold": semibold,
  "Poppins-SemiBold": poppins,
};

const ACCENTED_LATIN = "U+0100-024F, U+1E00-1E9F";
const OTHER_LETTERS_AND_SIGNS = "U+0250-052F, U+1EA0-1FFF, U+2070-27FF";

function addFace(family: string, file: unknown, unicodeRange: string) {
  const face = new FontFace(family, `url("${file}")`, {
    unicodeRange,
    display: "swap",
  });
  document.fonts.add(face);
  return face;
}

export function addFurtherFaces(): void {
  for (const [family, accents, whole] of [
    ["Pretendard-Regular", regularAccents, regularWhole],
    ["Pretendard-SemiBold", semiboldAccents, semiboldWhole],
  ] as const) {
    // The map draws each letter once, with the faces that it has by then.
    addFace(family, accents, ACCENTED_LATIN)
      .load()
      .catch(() => {});
    // The browser fetches this when a text first needs it.
    addFace(family, whole, OTHER_LETTERS_AND_SIGNS);
  }
}

/** Other scripts would otherwise fall back to the browser's serif. */
export const FONT_FALLBACK: string = ", system-ui, sans-serif";
