import { canOpenURL } from "expo-linking";
import { Platform } from "react-native";
import type { MapApp } from "@/domain/map/mapLinks";
import { MAX_PART_POINTS } from "@/domain/map/routeParts";

const PHONE_BROWSER_POINTS = 5;

const [major = 0, minor = 0] = String(Platform.Version).split(".").map(Number);
/** Before iOS 18.4, Apple Maps takes one leg at a time. */
export const isOldApple =
  Platform.OS === "ios" && (major < 18 || (major === 18 && minor < 4));

async function opensGoogleInFull(): Promise<boolean> {
  if (Platform.OS === "web") return !/Mobi|Android/.test(navigator.userAgent);
  return canOpenURL(
    Platform.OS === "ios" ? "comgooglemaps://" : "google.navigation:q=0,0",
  ).catch(() => false);
}

/** Without Google's app, a phone's browser drops all but three waypoints. */
export async function maxRoutePoints(app: MapApp): Promise<number> {
  if (app === "apple") return isOldApple ? 2 : MAX_PART_POINTS;
  return (await opensGoogleInFull()) ? MAX_PART_POINTS : PHONE_BROWSER_POINTS;
}
