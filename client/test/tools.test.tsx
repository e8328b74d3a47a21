import { screen } from "@testing-library/react-native";
import { startApp, storedData, tap } from "./phoneApp";
import { placeAt, planOf, tripOf, withStops } from "./sampleTrips";

const MONDAY = { startDate: "2031-04-07" };
const CLOSED_MONDAYS = { hours: [[], ...Array(6).fill([["09:30", "17:00"]])] };
const stop = (name, km, fields = {}) => placeAt(km, 0, { name, ...fields });

async function openTrip(data) {
  await startApp(data);
  await tap("Trips", "tab");
  await tap(/A trip/);
}

async function storedPlan() {
  const { days, backup } = planOf(await storedData());
  return [...days.map(day => day.stops), backup]
    .map(list => list.map(({ place }) => place.name).join(""))
    .join("|");
}

test("a late booking and a closed place are mended by their remedies", async () => {
  const places = [stop("A", 0), stop("B", 0.4), stop("M", 0.8, CLOSED_MONDAYS)];
  await openTrip(
    withStops(tripOf([places, []], MONDAY), [{}, { bookedTime: "09:50" }]),
  );
  await tap("Stay 15 min less at A");
  await tap("Move to Day 2");
  expect(await storedPlan()).toBe("AB|M|");
  expect(screen.queryByText(/late$|^Closed on/)).toBeNull();
});

test("Optimize order keeps a booking", async () => {
  const places = [stop("A", 0), stop("B", 1), stop("C", 2)];
  await openTrip(
    withStops(tripOf([places]), [{}, {}, { bookedTime: "10:30" }]),
  );
  await tap("Optimize order");
  await screen.findByText(/^The new order clears 1 warning/);
  expect(await storedPlan()).toBe("ACB|");
});

test("Fill days says why an idea is left out", async () => {
  await openTrip(
    tripOf([[]], MONDAY, [stop("A", 0), stop("M", 1, CLOSED_MONDAYS)]),
  );
  await tap("Fill days");
  await screen.findByText("1 idea left out");
  expect(screen.getByText(/^Closed, or not open/)).toBeOnTheScreen();
  expect(await storedPlan()).toBe("A|M");
});

test("a trip of empty days offers to fill them", async () => {
  await openTrip(tripOf([[], [], []], {}, [stop("A", 0), stop("B", 1)]));
  await tap("Fill the days");
  await screen.findByText("Scheduled 2 stops");
  expect(screen.queryByText("Fill the days")).toBeNull();
  expect(await storedPlan()).toMatch(/\|$/);
});

test("a new trip from a list that is too spread out to walk starts as Walk + transit", async () => {
  const places = [0, 8].map(km => placeAt(km, 0, { lists: ["Far apart"] }));
  await startApp({ places });
  await tap("Trips", "tab");
  await tap("New trip");
  await tap(/change start from$/);
  await tap(/^Far apart/);
  await tap("Create trip");
  expect((await storedData()).trips).toMatchObject([
    { travelMode: "walk", longLegMode: "transit" },
  ]);
});
