import androidPicker from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";
import { settle, startApp, storedData, tap, typeInto } from "./phoneApp";
import { aPlace } from "./sampleData";
import { placeAt, tripOf, withStops } from "./sampleTrips";

jest.mock("expo-localization", () => {
  const getCalendars = jest.fn();
  return {
    ...jest.requireActual("expo-localization"),
    getCalendars,
    useCalendars: getCalendars,
  };
});
const setClock = uses24hourClock =>
  getCalendars.mockReturnValue([{ uses24hourClock }]);
beforeEach(() => setClock(true));

const MONDAY = "2031-04-07";
const [a, b, c] = [..."ABC"].map((name, at) =>
  placeAt(at * 1.2, 0, { name: `Stop ${name}` }),
);
const shows = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

async function openTrip(data) {
  await startApp(data);
  await tap("Trips", "tab");
  await tap(/^A trip/);
}

/** Through Android's dialog or the iPhone's wheels. */
async function pickTime(label, hour, minute) {
  const timestamp = new Date(2001, 0, 10, hour, minute).getTime();
  androidPicker.open.mockResolvedValueOnce({
    action: "timeSetAction",
    timestamp,
  });
  await tap(new RegExp(`change ${label}$`));
  if (Platform.OS === "android") return settle();
  fireEvent(screen.getByTestId("time wheels"), "change", {
    nativeEvent: { timestamp },
  });
  await tap("Set time");
}

test.each([
  [true, "13:15"],
  [false, "1:15 PM"],
])(
  "on a phone whose 24-hour clock is %s, a stop shows %s",
  async (is24, at) => {
    setClock(is24);
    await openTrip(tripOf([[a, b]], { days: [{ startTime: "12:00" }] }));
    await shows(at);
  },
);

test("a booking shows its free time, and a later start makes it late", async () => {
  await openTrip(tripOf([[a, b]]));
  await tap(/^Stop B$/);
  await pickTime("booked time", 11, 0);
  await shows("Day 1 · You arrive 10:15, 45 min early");
  await typeInto("Note for this stop", "Ticket at https://example.com/t/7.");
  await tap("Close");
  await shows("Free time · 45 min");
  await tap("https://example.com/t/7", "link");
  expect(openURL).toHaveBeenLastCalledWith("https://example.com/t/7");

  await tap(/^Starts 09:00/);
  await pickTime("start time", 10, 0);
  await tap("Save");
  await shows("15 min late");
  expect(await storedData()).toMatchObject({
    trips: [{ days: [{ startTime: "10:00" }] }],
    tripStops: [{}, { bookedTime: "11:00" }],
  });
});

test("hours are set from the stop, and a closed day warns", async () => {
  await openTrip(tripOf([[a]], { startDate: MONDAY }));
  await tap(/^Stop A$/);
  await tap("Add hours");
  await tap("Closed on Monday", "checkbox");
  await pickTime("opens", 9, 30);
  await pickTime("closes", 17, 0);
  await tap("Save");
  await tap("Close");
  await shows("Closed on Mondays");
  expect((await storedData()).places[0].hours).toEqual([
    [],
    ...Array(6).fill([["09:30", "17:00"]]),
  ]);
});

test("a typed flight arrives in local time, and a move that ends it says so", async () => {
  const [from, to] = [
    { name: "Heathrow", lat: 51.47, lng: -0.45, countryCode: "GB" },
    { name: "Kennedy", lat: 40.64, lng: -73.78, countryCode: "US" },
  ].map(aPlace);
  await openTrip(tripOf([[from, to]], { startDate: MONDAY }));
  await tap(/^Drive ≈/);
  await tap(/^Train or flight/, "radio");
  await typeInto("Minutes", "480");
  await typeInto("Label", "BA 175");
  await pickTime("departure time", 11, 0);
  await tap("Save 8 h");
  await shows("14:00");
  await tap(/^Kennedy$/);
  await tap("Move up");
  await shows("Moved Kennedy to position 1. BA 175 is no longer in the plan.");
  await tap("Undo");
  await shows("BA 175");
});

test("swapping a day with a booking asks first", async () => {
  await openTrip(
    withStops(tripOf([[a], [b, c]], { startDate: MONDAY }), [
      { bookedTime: "10:00" },
    ]),
  );
  await tap("Day 1 menu");
  await tap("Swap with another day");
  await tap(/Tue 8 Apr · 2 stops/);
  await shows(
    "Your 10:00 booking at Stop A moves from Mon 7 Apr to Tue 8 Apr.",
  );
  await tap("Swap");
  const { tripStops } = await storedData();
  expect(tripStops.map(stop => stop.dayIndex)).toEqual([1, 0, 0]);
});
