import { createHash } from "node:crypto";
import * as Sentry from "@sentry/react-native";
import { screen, waitFor } from "@testing-library/react-native";
import { deleteItemAsync, setItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { createLocalAuth } from "../src/services/auth/auth";
import { diagnostics } from "../src/services/diagnostics";
import { watchUncaught } from "../src/services/diagnostics/watchUncaught";
import { startApp, storedData, tap } from "./phoneApp";

jest.mock("../src/core/env", () => ({
  env: {
    backendUrl: "http://127.0.0.1:9",
    sentryDsn: "http://key@127.0.0.1:9/1",
  },
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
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

  await signIn((query, returnUrl) => ({
    type: "success",
    url: `${returnUrl}#state=${query.get("state")}&id_token=${query.get("nonce")}`,
  }));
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
  watchUncaught(diagnostics);
  ErrorUtils.getGlobalHandler()(new Error("zqmark"), true);
  await waitFor(() =>
    expect(crash).toHaveBeenCalledWith(expect.any(Error), true),
  );
  expect(reports().map(({ user, tags }) => [user, tags])).toEqual([
    [{ id: "user-1" }, { code: "render", os: Platform.OS }],
    [undefined, { code: "uncaught", os: Platform.OS }],
  ]);
  expect(JSON.stringify(requests)).not.toContain("zqmark");
});

test("the local stand-in succeeds, fails or refuses as it is told", async () => {
  expect(
    await Promise.all(
      ["succeed", "fail", "refuse"].map(outcome =>
        createLocalAuth(outcome).signIn("google"),
      ),
    ),
  ).toMatchObject([{ userId: "local-user" }, "unreachable", "refused"]);
});
