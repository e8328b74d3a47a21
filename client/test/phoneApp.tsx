import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../App";
import { loadedForm, storedForm } from "./memoryStorage";
import { dataWith, LEFT_UNFILLED } from "./sampleData";

/** Lets effects, answers and writes finish. */
export const settle = () => act(() => new Promise(done => setTimeout(done, 0)));

/** Starts the whole app on a phone that holds this data. */
export async function startApp(parts = {}) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ...(await storedForm(dataWith(parts))),
    ...Object.entries(LEFT_UNFILLED),
  ]);
  render(<App />);
  await settle();
}

/** Kills the app and starts it again on what it had stored. */
export async function restartApp() {
  await settle();
  screen.unmount();
  render(<App />);
  await settle();
}

const stateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};
export function becomeActive() {
  AppState.currentState = "active";
  for (const listener of stateListeners) listener("active");
}

export async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** What a restart would load. */
export async function storedData() {
  await settle();
  return loadedForm(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}
