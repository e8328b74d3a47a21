import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { canOpenURL, openURL } from "expo-linking";
import { Dimensions, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { MONT_BLANC } from "./montBlanc";
import { settle, startApp, storedData, tap } from "./phoneApp";
import { aPlace } from "./sampleData";
import { placeAt, tripOf } from "./sampleTrips";

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

// Nothing is measured here, so rows keep the heights judged for this text size.
Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });

const row = count =>
  Array.from({ length: count }, (_, at) =>
    placeAt(at * 0.4, 0, { name: `Stop ${at + 1}` }),
  );
const spots = async () =>
  (await storedData()).tripStops.map(
    stop => `${stop.dayIndex}:${stop.position}`,
  );

async function openTrip(data) {
  await startApp(data);
  await tap("Trips", "tab");
  await tap(/A trip/);
}

test("acceptance check 6: a stop dragged to the backup list", async () => {
  const data = tripOf([row(3), row(1)]);
  await openTrip(data);
  expect(screen.getByText("≈ 3 h 10 min")).toBeOnTheScreen();
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag ${data.tripStops[0].id}`), [
      { state: State.BEGAN, absoluteY: 250 },
      { state: State.ACTIVE, absoluteY: 255 },
      { absoluteY: 900 },
      // A finger slips as it lifts, which must not move the drop.
      { state: State.END, absoluteY: 400 },
    ]),
  );
  expect(await spots()).toEqual(["null:0", "0:0", "0:1", "1:0"]);
  expect(screen.getByText("≈ 2 h 5 min")).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalled();
});

test("a screen reader makes the same moves", async () => {
  await openTrip(tripOf([row(2), []]));
  for (const [actionName, after] of [
    ["down", ["0:1", "0:0"]],
    ["backup", ["null:0", "0:0"]],
  ]) {
    fireEvent(
      screen.getByRole("button", { name: /^Stop 1$/ }),
      "accessibilityAction",
      { nativeEvent: { actionName } },
    );
    expect(await spots()).toEqual(after);
  }
});

test("acceptance check 7: an over-long day shows its warning", async () => {
  await openTrip(tripOf([row(10)]));
  expect(screen.getByText("45 min over your 10 h limit")).toBeOnTheScreen();
});

test("acceptance check 8: with no backend, a new leg shows ≈ and no dialog", async () => {
  const [first, second] = row(2);
  await openTrip(tripOf([[first]], {}, [], [second]));
  await tap("Add stops to Day 1");
  await tap("Select Stop 2", "checkbox");
  await tap("Add 1 stop");
  await settle();
  expect(screen.getByText("Walk ≈ 5 min")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.queryByLabelText("Close")).toBeNull();
});

test("acceptance check 9: Open route gives the map app 4 waypoints in order", async () => {
  await openTrip(tripOf([[4, 1, 3, 2].map(lat => aPlace({ lat, lng: 5 }))]));
  await tap("Open route");
  await tap("Google Maps");
  expect(decodeURIComponent(openURL.mock.lastCall[0])).toBe(
    "https://www.google.com/maps/dir/?api=1&origin=4,5&waypoints=1,5|3,5&destination=2,5&travelmode=driving",
  );
});

test.each([
  [true, 2],
  [false, 3],
])(
  "Google Maps installed: %s; 12 stops open in %i parts",
  async (isInstalled, parts) => {
    canOpenURL.mockResolvedValueOnce(isInstalled);
    await openTrip(tripOf([row(12)]));
    await tap("Open whole trip");
    await tap("Google Maps");
    expect(screen.getAllByText(/^Part \d/)).toHaveLength(parts);
    expect(canOpenURL.mock.lastCall[0]).toMatch(
      Platform.OS === "ios" ? /^comgooglemaps:/ : /^google.navigation:/,
    );
  },
);

test("a start date is chosen from the calendar, and the map numbers the stops", async () => {
  await openTrip(tripOf([row(2)], { startDate: "2031-04-01" }));
  await tap(/edit trip$/);
  await tap(/change start date$/);
  await tap("Wednesday 30 April 2031", "radio");
  await tap("Save");
  expect((await storedData()).trips[0].startDate).toBe("2031-04-30");
  await tap("Trip map");
  expect(screen.getByLabelText("Day 1, stop 2: Stop 2")).toBeOnTheScreen();
});

test("acceptance check 11: one proposal, and Create makes a draft trip", async () => {
  await startApp({ places: MONT_BLANC });
  await tap("Trips", "tab");
  await tap(/Suggestions/);
  await tap("Create");
  await screen.findByText("Backup list");
  expect(await storedData()).toMatchObject({
    trips: [{ status: "draft" }],
    tripStops: MONT_BLANC.map(() => ({ dayIndex: 0 })),
  });
});
