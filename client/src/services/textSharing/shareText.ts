import { setStringAsync } from "expo-clipboard";

/** Opens the share sheet. Where a browser has none, or refuses it, the text is copied. */
export async function shareText(text: string): Promise<"sent" | "copied"> {
  try {
    await navigator.share({ text });
    return "sent";
  } catch (error) {
    // The user closed the sheet.
    if ((error as Error).name === "AbortError") return "sent";
  }
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused");
  return "copied";
}
