import { createHash } from "node:crypto";
import * as Sentry from "@sentry/react-native";
import { screen, waitFor } from "@testing-library/react-native";
import { deleteItemAsync, setItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { diagnostics, runMonitor } from "../src/services/diagnostics";
import { watchApp } from "../src/services/diagnostics/watchApp";
import { startApp, storedData, tap } from "./phoneApp";
import { leaksOf, SENDER } from "./relay";

jest.mock("../src/core/env", () => {
  process.env.EXPO_PUBLIC_BACKEND_URL = "http://127.0.0.1:9";
  process.env.EXPO_PUBLIC_SENTRY_DSN = "http://key@127.0.0.1:9/1";
  return jest.requireActual("../src/core/env");
});
jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => "a-session-token",
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

// The SDK is the real one. Only the network is a stand-in.
const requests = [];
global.fetch = async (url, { method, body }) => {
  requests.push({ url, body });
  const json = method
    ? {
        userId: "user-1",
        displayName: "Tester",
        sessionToken: "a-session-token",
      }
    : {
        endpoint: "http://127.0.0.1:9/authorize",
        clientId: "client",
        params: {},
      };
  return { ok: true, status: 200, headers: new Map(), json: async () => json };
};
const reports = () =>
  requests
    .filter(({ url }) => url.includes("envelope"))
    .map(({ body }) => JSON.parse(body.split("\n")[2]));

const accept = (query, returnUrl) => ({
  type: "success",
  url: `${returnUrl}#state=${query.get("state")}&id_token=${query.get("nonce")}`,
});

async function signIn(answer) {
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) =>
    answer(new URL(url).searchParams, returnUrl),
  );
  await tap(/^Sign in$/);
  await tap("Sign in with Apple");
}

test("sign-in proves its nonce, keeps the token in the secure store, and marks reports", async () => {
  await startApp();
  await tap("Settings", "tab");
  await signIn(() => ({ type: "cancel" }));
  await screen.findByText("Sign-in cancelled");
  expect((await storedData()).settings.userId).toBeUndefined();

  let answerLate;
  await signIn(
    (...page) =>
      new Promise(done => {
        answerLate = () => done(accept(...page));
      }),
  );
  await waitFor(() => expect(answerLate).toBeDefined());
  await tap("Cancel");
  answerLate();
  expect((await storedData()).settings.userId).toBeUndefined();
  expect(requests.filter(({ body }) => body)).toEqual([]);

  await signIn(accept);
  await screen.findByText(/Token ••••oken/);
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe("savedplaces://signed-in");
  const { idToken, nonceSecret } = JSON.parse(requests.at(-1).body);
  expect(idToken).toBe(createHash("sha256").update(nonceSecret).digest("hex"));
  expect(setItemAsync).toHaveBeenCalledWith("sessionToken", "a-session-token");
  expect(JSON.stringify(await storedData())).not.toContain("a-session-token");

  expect(Sentry.getClient()).toBeUndefined();
  await tap("Diagnostics", "switch");
  await diagnostics.capture(new TypeError("zqmark"), "render");
  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNative: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    sendClientReports: false,
    integrations: [{ name: "RewriteFrames" }],
  });
  expect(Sentry.getClient().getOptions()).not.toHaveProperty(
    "tracesSampleRate",
  );
  await tap("Sign out");
  expect(deleteItemAsync).toHaveBeenCalled();

  const crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
  watchApp(diagnostics, runMonitor);
  ErrorUtils.getGlobalHandler()(new Error("zqmark"), true);
  await waitFor(() =>
    expect(crash).toHaveBeenCalledWith(expect.any(Error), true),
  );
  // A loaded machine may add a freeze.
  const faults = reports().filter(({ tags }) => tags.code !== "freeze");
  const tags = { os: Platform.OS, places: "under 100" };
  expect(faults.map(({ user, tags }) => [user.id, tags])).toEqual([
    ["user-1", { code: "render", ...tags }],
    [undefined, { code: "uncaught", ...tags }],
  ]);
  expect(JSON.stringify(requests)).not.toContain("zqmark");

  expect(faults.flatMap(leaksOf)).toEqual([]);
  expect(leaksOf({ ...faults[0], user: { id: "user-1" } })).toEqual([
    SENDER.city,
    SENDER.network,
  ]);
});
