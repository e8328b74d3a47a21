import { act, screen } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { addEventListener, getInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState } from "react-native";
import {
  becomeActive,
  restartApp,
  settle,
  startApp,
  storedData,
  tap,
  typeInto,
} from "./phoneApp";

const SHORT = "https://maps.app.goo.gl/abc?g_st=ic";
const APPLE =
  "https://maps.apple.com/place?coordinate=48.85837,2.29448&name=Eiffel%20Tower";
const TARGET =
  "https://maps.google.com?q=Eiffel+Tower,+Paris&ftid=0x47e6701f8a4f2c55:0x1";
const text = value => ({ shareType: "text", value });
const url = value => ({ shareType: "url", value });
const pinLink = name => `https://maps.apple.com/?ll=1,2&q=${name}`;
const hasName = name => screen.findByDisplayValue(name);

const urlListeners = new Set();
function announceUrl(address) {
  for (const listener of urlListeners) listener({ url: address });
}

let payloads;
beforeEach(() => {
  addEventListener.mockImplementation((_, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  payloads = [];
  getSharedPayloads.mockImplementation(() => payloads);
  clearSharedPayloads.mockImplementation(() => {
    payloads = [];
  });
  fetch.mockImplementation(async () => ({
    status: 302,
    headers: new Map([["location", TARGET]]),
  }));
});

async function openLink(address) {
  await act(async () => announceUrl(address));
  await settle();
}
async function shareWarm(items) {
  payloads = items;
  // The link event and the return to the front both announce one share.
  await act(async () => {
    announceUrl("savedplaces://expo-sharing");
    becomeActive();
  });
  await settle();
}

describe.each([
  ["Google on Android, the link alone", [url(SHORT)]],
  ["Google on Android, name and link", [text(`Eiffel Tower\n${SHORT}`)]],
  [
    "Google on Android, with the address",
    [text(`Eiffel Tower\nParis\n${SHORT}`)],
  ],
  ["Google on iOS, separate items", [url(SHORT), text("Eiffel Tower")]],
  [
    "Apple on iOS",
    [
      url(APPLE),
      text("Eiffel Tower"),
      text(APPLE),
      { shareType: "file", value: "file:///a.loc.vcf" },
    ],
  ],
  [
    "a vCard",
    [
      text(
        "BEGIN:VCARD\r\nFN:Eiffel Tower\r\nitem1.URL:https://maps.apple.com/?ll=48.85837\\,\r\n 2.29448\r\nEND:VCARD",
      ),
    ],
  ],
])("%s", (_, items) => {
  test.each(["cold", "warm"])("%s: one tap saves it, once", async start => {
    if (start === "cold") payloads = items;
    await startApp();
    if (start === "warm") await shareWarm(items);
    await screen.findByText("Ready to save");
    expect(payloads).toEqual([]);
    expect(await storedData()).toMatchObject({
      places: [],
      keptLinks: [{ isNew: true }],
    });
    await tap("Save");
    await screen.findByText("1 saved");
    expect(await storedData()).toMatchObject({
      places: [{ name: "Eiffel Tower", lat: expect.closeTo(48.8584, 3) }],
      keptLinks: [],
    });
    expect(screen.queryByText("Add Place")).toBeNull();
  });
});

test("shares queue up over another form, whose edits survive", async () => {
  await startApp();
  await tap("Trips", "tab");
  await tap("New trip");
  await typeInto("Name", "Half typed");
  await shareWarm([url(pinLink("One"))]);
  await openLink(
    `savedplaces://add?text=${encodeURIComponent(pinLink("Two"))}`,
  );
  expect(screen.queryByDisplayValue("Half typed")).toBeNull();
  for (const name of ["One", "Two"]) {
    await hasName(name);
    await tap("Save");
  }
  expect(await hasName("Half typed")).toBeOnTheScreen();
  expect((await storedData()).places).toMatchObject([
    { name: "One" },
    { name: "Two" },
  ]);
});

test("a share outlives a kill, even one before it was cleared", async () => {
  getInitialURL.mockResolvedValueOnce(
    `savedplaces://add?text=${encodeURIComponent(APPLE)}`,
  );
  await startApp();
  await hasName("Eiffel Tower");
  payloads = [url(APPLE)];
  await restartApp();
  await hasName("Eiffel Tower");
  expect((await storedData()).keptLinks).toHaveLength(1);
});

test("a link kept offline is read when the app is next active", async () => {
  fetch.mockRejectedValueOnce(new Error("Offline"));
  payloads = [url(SHORT)];
  await startApp();
  await tap("Keep for later");
  await act(async () => becomeActive());
  await tap("1 needs a pin");
  await tap(/^Eiffel Tower/);
  await tap("Cancel");
  expect(await storedData()).toMatchObject({
    places: [],
    keptLinks: [{ text: SHORT }],
  });
});

test("acceptance check 3: a pasted link is saved with its coordinates", async () => {
  await startApp();
  await tap("Paste link");
  await typeInto(/^Search, or paste/, APPLE);
  await tap("Save");
  await screen.findByText("1 saved");
  expect((await storedData()).places).toMatchObject([
    { lat: 48.85837, lng: 2.29448, sourceUrl: APPLE },
  ]);
});

test("acceptance check 4: another address is unreadable, and the manual form is offered", async () => {
  await startApp();
  await tap("Paste link");
  await typeInto(/^Search, or paste/, "https://example.com/page");
  await screen.findByText("Couldn't read this link");
  await tap("Add manually");
  expect(screen.getByLabelText("Name")).toBeOnTheScreen();
});

test("a link that arrives in the background opens once the app is in front", async () => {
  await startApp();
  AppState.currentState = "background";
  await openLink(
    `savedplaces://add?text=${encodeURIComponent(pinLink("Well"))}`,
  );
  expect((await storedData()).keptLinks).toHaveLength(1);
  expect(screen.queryByText("Add Place")).toBeNull();
  await act(async () => becomeActive());
  expect(await hasName("Well")).toBeOnTheScreen();
});
