import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { BUILT_IN } from "../src/domain/categories/builtIn";
import { startApp, storedData, tap, typeInto } from "./phoneApp";
import { aPlace } from "./sampleData";

test("acceptance check 2: a name and a pin appear in the list and on the map", async () => {
  await startApp();
  await tap("Add manually");
  await typeInto("Name", "Belém Tower");
  await tap("Drop a pin");
  const coordinate = { latitude: 38.6916, longitude: -9.216 };
  fireEvent(screen.getByTestId("native-map"), "press", {
    nativeEvent: { coordinate },
  });
  await tap("Use this pin");
  await tap("Save");
  expect(await screen.findByText("1 saved")).toBeOnTheScreen();
  expect((await storedData()).places).toMatchObject([
    { lat: 38.6916, lng: -9.216, countryCode: "PT" },
  ]);
  await tap("Map");
  expect(screen.getByLabelText("Belém Tower")).toHaveProp(
    "coordinate",
    coordinate,
  );
});

test("acceptance check 5: a category and a search leave only the matches", async () => {
  const places = [
    "Nishiki Market",
    "Ramen Alley",
    "Tea House",
    "Market Gate",
    "Castle",
  ].map((name, index) =>
    aPlace({
      name,
      categoryId: (index < 3 ? BUILT_IN.food : BUILT_IN.sights).id,
    }),
  );
  await startApp({ places });
  await tap("Food & drink", "checkbox");
  await typeInto("Search places", "mark");
  expect(screen.getAllByLabelText(/^Favorite: /)).toHaveLength(1);
  expect(screen.getByText("Nishiki Market")).toBeOnTheScreen();
});

test("a search shows its pin even if the map never reports its move", async () => {
  await startApp({
    places: [aPlace(), aPlace({ name: "Far", lat: -30, lng: -70 })],
  });
  await tap("Map");
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", {
    latitude: 35,
    longitude: 135.76,
    latitudeDelta: 0.1,
    longitudeDelta: 0.1,
  });
  expect(screen.queryByLabelText("Far")).toBeNull();
  await typeInto("Search places", "far");
  expect(screen.getByLabelText("Far")).toBeOnTheScreen();
});

test("with no Google key, only Android leaves the map out, and says why", async () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  await startApp({ places: [aPlace()] });
  await tap("Map");
  const isAndroid = Platform.OS === "android";
  expect(screen.queryByTestId("native-map") === null).toBe(isAndroid);
  expect(screen.queryByText(/no Google Maps key/) !== null).toBe(isAndroid);
});

test("with no connection, a town's ticked sights become a planned trip", async () => {
  await startApp();
  await tap("Add manually");
  await typeInto(/^Search, or paste/, "Kyoto");
  await screen.findByText(/^Town · /, {}, { timeout: 60_000 });
  await tap(/^Town · /);
  for (const sight of (await screen.findAllByRole("checkbox")).slice(0, 8))
    fireEvent.press(sight);
  await tap("Save 8 places");
  await tap("Plan a trip");
  await screen.findByLabelText("Trip menu", {}, { timeout: 60_000 });
  const { tripStops } = await storedData();
  expect(tripStops.filter(stop => stop.dayIndex !== null)).toHaveLength(8);
});

test("Place Detail opens as a sheet, and shows an edit on coming back", async () => {
  await startApp({ places: [aPlace({ name: "Tea House" })] });
  await tap(/^Tea House/);
  await tap("Edit");
  await typeInto("Note", "Go early");
  await tap("Save");
  expect(await screen.findByText("Go early")).toBeOnTheScreen();
  await tap("Close");
  expect(screen.queryByText("Go early")).toBeNull();
});
