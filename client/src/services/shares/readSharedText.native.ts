import { readLink } from "@saved-places/common/links";
import { fetch } from "expo/fetch";

/** React Native's own fetch ignores `redirect: "manual"`. */
export const readSharedText = (text: string) => readLink(text, fetch);
