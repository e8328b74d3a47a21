import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "./persistence/storage";

export const device: Device = { storage: AsyncStorage };

// A phone has one store, and finishes its writes when the app goes to the background.
export const guardClosing = () => () => {};
export const recoverEdits = async () => {};
