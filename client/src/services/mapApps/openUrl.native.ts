import { openURL } from "expo-linking";

export async function openUrl(url: string): Promise<void> {
  await openURL(url);
}
