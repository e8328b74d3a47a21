import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { startApp, storedData, tap } from "./phoneApp";
import { aTrip, manyPlaces, nextId, stopsAt } from "./sampleData";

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
