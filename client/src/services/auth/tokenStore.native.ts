import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "sessionToken";

export const readToken = () => getItemAsync(KEY);
export const keepToken = (token: string) => setItemAsync(KEY, token);
export const forgetToken = () => deleteItemAsync(KEY);
