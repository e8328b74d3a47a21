import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { writeExportFile } from "../src/domain/backup/exportFile";
import { restartApp, startApp, storedData, tap } from "./phoneApp";
import {
  aTrip,
  dataWith,
  manyPlaces,
  nextId,
  stopsAt,
  THEN,
} from "./sampleData";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const places = manyPlaces(3);
const trip = aTrip({ name: "Kyoto in spring" });
const items = ["Passport", "Charger", "Sun hat", "Shoes", "Water bottle"];
const data = {
  places,
  trips: [trip],
  tripStops: stopsAt(trip, 0, places),
  packingTemplates: [{ id: nextId(), name: "City break", items }],
};

test("acceptance check 10: export, reinstall, import with Replace", async () => {
  await startApp(data);
  await tap("Settings", "tab");
  const shared = new Promise(done => shareAsync.mockImplementation(done));
  await tap(/Export data/);
  const uri = await shared;
  screen.unmount();

  await startApp();
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri, name: "backup.json" }],
  });
  await tap("Settings", "tab");
  await tap(/Import file/);
  await tap("Replace");
  expect(await storedData()).toMatchObject(data);
});

test("acceptance check 12: ticking a trip's items leaves the template unchanged", async () => {
  await startApp(data);
  await tap("Trips", "tab");
  await tap(/Kyoto in spring/);
  await tap("Packing list");
  await tap("Apply City break");
  await tap("Passport", "checkbox");
  await tap("Shoes", "checkbox");
  expect(screen.getByText("2 of 5 done")).toBeOnTheScreen();
  expect((await storedData()).packingTemplates).toEqual(data.packingTemplates);
});

test("a Replace can be taken back after a restart, and erasing also removes the files that passed through", async () => {
  const file = new File(Paths.cache, "other.json");
  file.write(writeExportFile(dataWith({ places: manyPlaces(1, 9) }), THEN));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: "other.json" }],
  });
  await startApp(data);
  await tap("Settings", "tab");
  await tap(/Import file/);
  await tap("Replace");
  await screen.findByText(/Replaced your data/);
  await restartApp();
  await tap("Settings", "tab");
  await tap(/Restore earlier data/);
  await tap(/^Restore$/);
  expect(await storedData()).toMatchObject(data);

  await tap("Erase all data");
  await tap(/^Erase$/);
  expect(await screen.findByText("No places yet")).toBeOnTheScreen();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toMatch(/Kyoto|Passport|\d\.\d/);
  expect(file.exists).toBe(false);
});

test("only a second tap on the same spot, within 300 ms, is passed over", async () => {
  await startApp(data);
  await tap("Packing", "tab");
  await tap(/City break/);
  for (const [pageY, timestamp] of [
    [200, 5_000],
    [205, 5_200],
    [260, 5_250],
    [260, 5_600],
  ])
    fireEvent.press(screen.getAllByRole("button", { name: /^Remove/ })[0], {
      nativeEvent: { pageX: 340, pageY, timestamp },
    });
  expect((await storedData()).packingTemplates[0].items).toEqual(
    items.slice(3),
  );
});
