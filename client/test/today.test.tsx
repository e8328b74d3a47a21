import { act, fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { inKyoto, kyotoTrip } from "./kyotoTrip";
import { becomeActive, startApp, storedData, tap } from "./phoneApp";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useCalendars: () => [{ uses24hourClock: false }],
}));

// Only the date is moved. The device's own zone is not Japan's.
const TIMERS = ["Timeout", "Interval", "Immediate"];
const doNotFake = [
  ...TIMERS.flatMap(name => [`set${name}`, `clear${name}`]),
  ...["requestAnimationFrame", "cancelAnimationFrame", "performance"],
  ...["nextTick", "queueMicrotask", "hrtime"],
];
afterEach(() => jest.useRealTimers());

async function openTodayAt(time, data) {
  jest.useFakeTimers({ now: inKyoto(time), doNotFake });
  await startApp(data);
  await tap("Trips", "tab");
  await screen.findByText("Under way · Day 2 of 3");
  await tap("Open today");
}
const shows = async text => expect(await screen.findByText(text)).toBeTruthy();
const order = async () =>
  (await storedData()).tripStops.map(stop => [stop.dayIndex, stop.position]);

test("one tap gives directions to the next stop, in the map app last used", async () => {
  const data = kyotoTrip({ "Kinkaku-ji": "11:10", "Nishiki Market": "12:40" });
  const settings = { ...data.settings, lastMapApp: "google" };
  await openTodayAt("12:48", { ...data, settings });
  await shows("Leave by");
  await shows("1:00 PM");
  await tap("Directions");
  expect(openURL).toHaveBeenLastCalledWith(
    "https://www.google.com/maps/dir/?api=1&destination=35.0142%2C135.7481&travelmode=walking",
  );
});

test("a late tick offers a new plan, which is applied and undone", async () => {
  await openTodayAt("13:50", kyotoTrip({ "Kinkaku-ji": "11:10" }));
  const planned = await order();
  expect(screen.queryByText(/behind/)).toBeNull();
  // The row of a stop that is done says "Done" too.
  fireEvent.press(screen.getByLabelText("Done"));
  await shows("You are 50 min behind");
  await shows(/Booking kept/);
  expect(await order()).toEqual(planned);
  await screen.findByRole("button", { name: "Apply", disabled: false });
  await tap("Apply");
  expect(await order()).not.toEqual(planned);
  expect(screen.queryByText(/behind/)).toBeNull();
  await tap("Undo");
  expect(await order()).toEqual(planned);
});

test("coming back the next morning shows the next day", async () => {
  await openTodayAt("22:00", kyotoTrip());
  await shows(/^Day 2 · Tue 6 Apr/);
  jest.setSystemTime(inKyoto("07:00", 7));
  await act(async () => becomeActive());
  await shows(/^Day 3 · Wed 7 Apr/);
  await shows("In 2 h");
});
