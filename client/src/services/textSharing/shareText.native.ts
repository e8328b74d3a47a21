import { Share } from "react-native";

export async function shareText(text: string): Promise<"sent" | "copied"> {
  await Share.share({ message: text });
  return "sent";
}
