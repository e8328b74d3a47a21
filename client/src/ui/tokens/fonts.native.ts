import poppins from "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf";
import regular from "pretendard-std/dist/public/static/PretendardStd-Regular.otf";
import semibold from "pretendard-std/dist/public/static/PretendardStd-SemiBold.otf";

export const FONT_FILES = {
  "Pretendard-Regular": regular,
  "Pretendard-SemiBold": semibold,
  "Poppins-SemiBold": poppins,
};

export const FONT_FALLBACK: string = "";

/** A phone has the whole fonts from the start. */
export function addFurtherFaces(): void {}
