import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// Browsers withhold `randomUUID` from pages on plain http.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
