import poppins from "@fontsource/poppins/files/poppins-latin-600-normal.woff2";
import regular from "pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2";
import semibold from "pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2";

export const FONT_FILES = {
  "Pretendard-Regular": regular,
  "Pretendard-SemiBold": semibold,
  "Poppins-SemiBold": poppins,
};

/** Other scripts would otherwise fall back to the browser's serif. */
export const FONT_FALLBACK: string = ", system-ui, sans-serif";
