import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { kyotoTrip } from "./kyotoTrip";
import { settle, startApp, tap } from "./phoneApp";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  // Far ahead, so that the trip is never the one under way.
  const startDate = "2071-04-05";
  await startApp(kyotoTrip({}, { name: "Japan 🌸\u0007", startDate }));
  await tap("Trips", "tab");
  await tap(/Japan/);
  await tap("Trip menu");
  await tap(/^Share plan/);
});

async function callOf(mock, choice) {
  mock.mockClear();
  await tap(choice);
  await waitFor(() => expect(mock).toHaveBeenCalledTimes(1));
  await settle();
  return mock.mock.calls[0];
}

test("text and files go to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const [{ message }] = await callOf(share, /^Text/);
  expect(message).toMatch(/^Japan 🌸\n.*Gion Theatre · Booked/s);

  const [calendar, calendarType] = await callOf(shareAsync, /^Calendar file/);
  expect(calendar).toMatch(/\/Japan\.ics$/);
  expect(calendarType.mimeType).toBe("text/calendar");
  expect(await new File(calendar).text()).toContain("DTSTART:20710406T080000Z");

  const [map, mapType] = await callOf(shareAsync, /^Map file/);
  expect(mapType.UTI).toBe("com.google.earth.kml");
  expect(await new File(map).text()).toContain("<name>Japan 🌸</name>");
});

test("closing the print dialog is no failure, and a real one is told", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  const [{ html }] = await callOf(printAsync, /^Print or PDF/);
  expect(html).toContain("541 Nijōjōchō");
  expect(screen.queryByText(/Couldn't share/)).toBeNull();

  printAsync.mockRejectedValueOnce(new Error("No print service"));
  await callOf(printAsync, /^Print or PDF/);
  expect(await screen.findByText(/Couldn't share/)).toBeOnTheScreen();
});
