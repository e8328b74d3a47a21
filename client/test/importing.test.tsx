import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import { becomeActive, startApp, storedData, tap, typeInto } from "./phoneApp";
import { manyPlaces } from "./sampleData";
import { bytesOf, kml, placemark, TAKEOUT, zipOf } from "./sampleFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => void getInitialURL.mockResolvedValue(null));

/** The first import loads the gazetteer. */
const shows = text => screen.findByText(text, {}, { timeout: 90_000 });

function onPhone(name, content) {
  const file = new File(Paths.document, name);
  file.create({ overwrite: true });
  file.write(bytesOf(content));
  return file.uri;
}

test("a Takeout zip comes in by three taps, and Undo takes it out", async () => {
  const uri = onPhone("takeout.zip", zipOf(TAKEOUT));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri, name: "takeout.zip" }],
  });
  await startApp();
  await tap("Import file");
  await shows("7 places in takeout.zip");
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(
    Platform.OS === "ios",
  );
  await tap("Add places");
  await shows("6 places added, 1 needs a pin");
  expect((await storedData()).places).toHaveLength(6);
  await tap("Undo");
  expect(await storedData()).toMatchObject({ places: [], keptLinks: [] });
});

test("a shared file is reviewed once, though Android calls it text", async () => {
  await startApp();
  const value = onPhone("Porto.csv", "name,lat,lng\nPier,41.14,-8.61");
  getSharedPayloads.mockReturnValue([{ shareType: "text", value }]);
  clearSharedPayloads.mockImplementation(() =>
    getSharedPayloads.mockReturnValue([]),
  );
  act(becomeActive);
  act(becomeActive);
  await shows("1 place in Porto.csv");
  await tap("Add places");
  await shows("1 place added");
  expect(await storedData()).toMatchObject({
    places: [{ name: "Pier", lists: ["Porto"], countryCode: "PT" }],
    keptLinks: [],
  });
  expect(getSharedPayloads()).toEqual([]);
});

test("a file that the app is opened with is read, or refused by its cause", async () => {
  const map = kml(placemark("Pier", "-8.61,41.14"));
  getInitialURL.mockResolvedValue(onPhone("map.kml", map));
  await startApp();
  await shows("1 place in map.kml");
  screen.unmount();

  getInitialURL.mockResolvedValue(onPhone("cut.kml", map.slice(0, -9)));
  await startApp();
  await shows("Nothing was imported");
  expect(screen.getByText(/cut short/)).toBeOnTheScreen();
});

test("a pasted list goes to the review", async () => {
  await startApp();
  await tap("Paste link");
  await typeInto(/^Search, or paste/, "- Louvre - book ahead\n- Zzq's bar");
  await shows("2 places in your list");
  await tap("Add places");
  await shows("1 place added, 1 needs a pin");
  expect((await storedData()).places).toMatchObject([
    { name: "Louvre", note: "book ahead", city: "Paris" },
  ]);
});

test("a trip starts from a list, with its unvisited places as backup", async () => {
  const [first, second, third] = manyPlaces(3);
  const lists = ["Spring"];
  await startApp({
    places: [
      { ...first, lists, visitedAt: undefined },
      { ...second, lists, visitedAt: second.createdAt },
      third,
    ],
  });
  await tap("Lists");
  await tap(/^Spring/);
  await tap(/^Start a trip/);
  await tap("Create trip");
  expect(await storedData()).toMatchObject({
    trips: [{ name: "Spring" }],
    tripStops: [{ placeId: first.id, dayIndex: null }],
  });
});
