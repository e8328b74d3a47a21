import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "./persistence/storage";

export const device: Device = { storage: AsyncStorage };
