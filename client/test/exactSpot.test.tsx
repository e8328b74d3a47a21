import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "../src/domain/settings/schema";
import { diagnostics } from "../src/services/diagnostics";
import { settle, startApp, storedData, tap, typeInto } from "./phoneApp";
import { aPlace } from "./sampleData";

const LINK = "https://maps.google.com?q=Deli&ftid=0x47e66e2964e34e2d:0x1";
const placeAt = (lat, lng) =>
  `https://www.google.com/maps/place/Deli/@1.5,2.5,17z/data=!4m5!3m4!1s0x1:0x2!8m2!3d${lat}!4d${lng}`;
const rough = name =>
  aPlace({
    name,
    lat: 48.87,
    lng: 2.32,
    isPinApproximate: true,
    sourceUrl: LINK,
  });
const page = () => screen.getByTestId("web-view").props;

async function goTo(url) {
  await act(async () => page().onNavigationStateChange({ url }));
  await settle();
}
const untilClosed = () =>
  waitFor(() => expect(screen.queryByTestId("web-view")).toBeNull(), {
    timeout: 30_000,
  });

test("the page is private, stays on Google, and closes on an address near the pin", async () => {
  await startApp({ places: [rough("Bakery"), rough("Deli")] });
  await tap(/^Check pins/);
  await tap("Get the exact spot");
  expect(page()).toMatchObject({
    source: { uri: LINK },
    incognito: true,
    geolocationEnabled: false,
    userAgent: expect.stringContaining("Macintosh"),
  });
  expect(
    Object.keys(page()).filter(name => /inject|onMessage/i.test(name)),
  ).toEqual([]);
  const mayLoad = url => page().onShouldStartLoadWithRequest({ url });
  expect(
    ["https://consent.google.com/ml", "https://example.com/"].map(mayLoad),
  ).toEqual([true, false]);

  await goTo("https://www.google.com/maps/place/Deli/@48.86,2.3,17z");
  await goTo(placeAt(45.76, 4.83));
  await screen.findByText("This may be another place");
  await goTo(placeAt(48.8601, 2.3002));
  await untilClosed();
  await screen.findByText("2 of 2");
  const [bakery, deli] = (await storedData()).places;
  expect([
    deli.lat,
    deli.lng,
    deli.isPinApproximate,
    bakery.isPinApproximate,
  ]).toEqual([48.8601, 2.3002, undefined, true]);
});

test("if the page fails, the app says so, keeps the pin and clears the cookies", async () => {
  await startApp({ places: [rough("Deli")] });
  await tap(/^Check pins/);
  await tap("Get the exact spot");
  await act(async () => page().onError());
  await screen.findByText("The page didn't load");
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  fireEvent.press(
    screen.getByRole("button", { name: "Keep the pin as it is" }),
  );
  expect(page()).toMatchObject({
    source: { uri: "about:blank" },
    incognito: true,
  });
  await act(async () => jest.advanceTimersByTime(1_000));
  jest.useRealTimers();
  expect(screen.queryByTestId("web-view")).toBeNull();
  expect((await storedData()).places).toMatchObject([
    { lat: 48.87, isPinApproximate: true },
  ]);
});

test("a page that never gives a point is reported without its address, and a killed one is not", async () => {
  const settings = { ...DEFAULT_SETTINGS, diagnosticsOn: true };
  await startApp({ places: [rough("Deli")], settings });
  await tap(/^Check pins/);
  for (const isKilled of [false, true]) {
    jest.useFakeTimers({
      doNotFake: ["nextTick", "setImmediate", "setInterval", "performance"],
    });
    const press = name => fireEvent.press(screen.getByRole("button", { name }));
    const wait = ms => act(async () => jest.advanceTimersByTime(ms));
    press("Get the exact spot");
    const url = "https://www.google.com/maps/place/Zqmark";
    await act(async () => page().onNavigationStateChange({ url }));
    if (isKilled) await act(async () => page().onRenderProcessGone());
    await wait(16_000);
    press("Keep the pin as it is");
    await wait(1_000);
    jest.useRealTimers();
  }
  const reports = diagnostics.captured.filter(({ seconds }) => !seconds);
  expect(reports.map(({ code }) => code)).toEqual(["exact-spot"]);
  expect(reports[0].trail.at(-1).message).toBe("getExactSpot");
  expect(JSON.stringify(reports)).not.toMatch(/zqmark|google|deli/i);
});

test("a link with only a cid gets its name and spot from the page", async () => {
  const sourceUrl = "https://maps.google.com/?cid=1234567";
  await startApp();
  await tap("Paste link");
  await typeInto(/^Search, or paste/, sourceUrl);
  await tap("Get the exact spot");
  await goTo(placeAt(48.8601, 2.3002));
  await untilClosed();
  await tap("Save");
  await screen.findByText("1 saved");
  expect((await storedData()).places).toMatchObject([
    { name: "Deli", lat: 48.8601, city: "Paris", sourceUrl },
  ]);
});
