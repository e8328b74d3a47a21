import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import type { Device } from "./persistence/storage";

export const device: Device = {
  storage: AsyncStorage,
  // The cache folder takes no room in the phone's backup.
  cache: {
    async getItem(key) {
      // Release 1.0 kept it in the database.
      await AsyncStorage.removeItem(key);
      const file = new File(Paths.cache, key);
      return file.exists ? file.text() : null;
    },
    setItem: async (key, text) => new File(Paths.cache, key).write(text),
  },
};

// A phone has one store, and finishes its writes when the app goes to the background.
export const guardClosing = () => () => {};
export const recoverEdits = async () => {};
