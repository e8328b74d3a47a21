import { Platform, type ViewStyle } from "react-native";

const PROPERTY =
  Platform.OS === "web" ? "backgroundImage" : "experimental_backgroundImage";

export const gradient = (top: string, bottom: string): ViewStyle => ({
  backgroundColor: bottom,
  [PROPERTY]: `linear-gradient(to bottom, ${top}, ${bottom})`,
});
