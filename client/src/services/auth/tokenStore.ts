// A browser has no secure store. This key is apart from the data and its exports.
const KEY = "savedPlacesToken";

export const readToken = async () => localStorage.getItem(KEY);
export const keepToken = async (token: string) =>
  localStorage.setItem(KEY, token);
export const forgetToken = async () => localStorage.removeItem(KEY);
