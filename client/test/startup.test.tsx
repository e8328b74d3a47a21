import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import App from "../App";
import { settle, startApp, tap } from "./phoneApp";

test("acceptance check 1: a fresh install opens on the empty Places tab", async () => {
  await startApp();
  expect(await screen.findByText("No places yet")).toBeOnTheScreen();
  expect(screen.getAllByRole("tab")).toHaveLength(4);
  expect(screen.queryByText(/sign in/i)).toBeNull();
});

test("a failing read is shown, writes nothing, and can be tried again", async () => {
  await AsyncStorage.clear();
  AsyncStorage.setItem.mockClear();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
  render(<App />);
  await settle();
  expect(await screen.findByText("Couldn't read your data")).toBeOnTheScreen();
  await tap("Try again");
  expect(await screen.findByText("No places yet")).toBeOnTheScreen();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test("with no address for reports or sign-in, Settings says so", async () => {
  await startApp();
  await tap("Settings", "tab");
  expect(screen.getByText(/no address for error reports/)).toBeOnTheScreen();
  await tap(/^Sign in$/);
  await tap("Sign in with Google");
  expect(await screen.findByText(/Google is not set up/)).toBeOnTheScreen();
});
