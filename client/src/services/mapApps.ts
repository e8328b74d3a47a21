import { Platform } from "react-native";
import { MAX_PART_POINTS, type MapApp } from "@/domain/trips/mapLinks";

const PHONE_BROWSER_POINTS = 5;

const [major = 0, minor = 0] = String(Platform.Version).split(".").map(Number);
/** Before iOS 18.4, Apple Maps takes one leg at a time. */
export const isOldApple =
  Platform.OS === "ios" && (major < 18 || (major === 18 && minor < 4));

/**
 * How many points one route may hold. On a phone, Google's address may open in
 * the browser, which drops all but three waypoints.
 */
export function maxRoutePoints(app: MapApp): number {
  if (app === "apple") return isOldApple ? 2 : MAX_PART_POINTS;
  const isDesktop =
    Platform.OS === "web" && !/Mobi|Android/.test(navigator.userAgent);
  return isDesktop ? MAX_PART_POINTS : PHONE_BROWSER_POINTS;
}
