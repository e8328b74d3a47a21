import type { LatLng } from "@saved-places/common/geo";
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

/** Undefined when denied or unknown. It prompts only when `mayAsk`. */
export async function findPosition(
  mayAsk: boolean,
): Promise<LatLng | undefined> {
  try {
    const permission = await (mayAsk
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!permission.granted) return undefined;
    const { coords } = await getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return undefined;
  }
}
