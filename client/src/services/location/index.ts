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
    const { coords } = await getCurrentPositionAsync({
      // Android would otherwise ask to turn location on, unprompted.
      mayShowUserSettingsDialog: mayAsk,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return undefined;
  }
}
