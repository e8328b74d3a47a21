import { createHash } from "node:crypto";
import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from "jose";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createApp } from "../src/app";
import { readConfig } from "../src/core/config";
import { startIdentityProvider } from "./identityProvider";
import { TOWN_DATA_DIR } from "./townData";

const provider = await startIdentityProvider();
const start = settings =>
  createApp(
    readConfig({
      DATA_DIR: TOWN_DATA_DIR,
      PUBLIC_URL: "http://127.0.0.1",
      ...settings,
    }),
    () => {},
  );
const app = await start(provider.settings);
afterAll(() => Promise.all([app.close(), provider.stop()]));

const nonceSecret = "only the app that asked knows this";
const nonce = createHash("sha256").update(nonceSecret).digest("hex");
const token = claims =>
  provider.tokenWith({ aud: "google-client", nonce, ...claims });
const signIn = (idToken, name = "google", on = app) =>
  on.inject({
    method: "POST",
    url: `/auth/${name}`,
    body: { idToken, nonceSecret },
  });

test("the same person always gets the same id, which hides the provider's", async () => {
  const account = async (claims, name) =>
    (await signIn(await token(claims), name)).json();
  const first = await account({ name: "Tester" });
  expect(first).toEqual({
    userId: expect.stringMatching(/^[0-9a-f]{32}$/),
    displayName: "Tester",
    sessionToken: expect.any(String),
  });
  expect((await account({})).userId).toBe(first.userId);
  expect((await account({ sub: "other" })).userId).not.toBe(first.userId);
  expect(await account({ aud: "apple-client" }, "apple")).toMatchObject({
    displayName: "Apple account",
    userId: expect.not.stringContaining(first.userId),
  });
});

async function forged() {
  const real = await token();
  return new SignJWT(decodeJwt(real))
    .setProtectedHeader(decodeProtectedHeader(real))
    .sign((await generateKeyPair("RS256")).privateKey);
}

test.each([
  ["a wrong signature", forged],
  [
    "no signature",
    async () => new UnsecuredJWT(decodeJwt(await token())).encode(),
  ],
  ["a wrong issuer", () => token({ iss: "https://issuer.example" })],
  ["a wrong audience", () => token({ aud: "apple-client" })],
  ["a wrong nonce", () => token({ nonce: "other" })],
  ["the secret itself as nonce", () => token({ nonce: nonceSecret })],
  ["no nonce", () => token({ nonce: undefined })],
  [
    "an expired token",
    () => token({ exp: Math.floor(Date.now() / 1000) - 120 }),
  ],
  ["no expiry", () => token({ exp: undefined })],
  ["not a token", () => "words"],
])("%s is refused", async (_, make) => {
  const answer = await signIn(await make());
  expect([answer.statusCode, answer.json()]).toEqual([
    401,
    { detail: "The sign-in could not be verified." },
  ]);
});

test("a provider's answer is passed on to the app's own addresses only", async () => {
  const back = state =>
    app.inject({
      url: "/auth/google/return",
      query: {
        state,
        error: "access_denied",
        redirect_uri: "https://other.example",
      },
    });
  const id = "a".repeat(20);
  expect((await back(`${id}.app`)).headers.location).toBe(
    `savedplaces://signed-in#state=${id}.app&error=access_denied`,
  );
  expect((await back(`${id}.web`)).headers.location).toMatch(/^\/signed-in#/);
  expect((await back(`${id}.https://other.example`)).statusCode).toBe(400);
});

test("nothing is set up by default, and half a set-up stops the start", async () => {
  const bare = await start({});
  onTestFinished(() => bare.close());
  const answer = await signIn(await token(), "apple", bare);
  expect([answer.statusCode, answer.json().detail]).toEqual([
    501,
    "Sign-in with Apple is not set up on this server.",
  ]);
  expect(() => readConfig({ APPLE_CLIENT_ID: "id" })).toThrow(/AUTH_SECRET/);
});

const returnWith = async (code, on = app) => {
  const { headers } = await on.inject({
    url: "/auth/google/return",
    query: { state: `${"a".repeat(20)}.app`, code },
  });
  return new URLSearchParams(headers.location.split("#")[1]);
};

test("a code becomes an ID token, and one that the provider rejects a refusal", async () => {
  const idToken = (await returnWith("good")).get("id_token");
  expect(decodeJwt(idToken).aud).toBe("google-client");
  provider.answerNextWith(400, { error: "invalid_grant" });
  expect((await returnWith("used")).get("error")).toBe("invalid_grant");
  provider.answerNextWith(503, {});
  expect((await returnWith("good")).get("error")).toBe(
    "temporarily_unavailable",
  );
});

test.each(["before", "after"])(
  "a provider that goes down %s its page opens is not a refusal",
  async when => {
    const gone = await startIdentityProvider();
    const cut = await start(gone.settings);
    onTestFinished(() => cut.close());
    if (when === "after") await cut.inject("/auth/google");
    await new Promise(done => gone.stop().once("close", done));
    expect((await signIn(await token(), "google", cut)).statusCode).toBe(502);
    expect((await returnWith("good", cut)).get("error")).toBe(
      "temporarily_unavailable",
    );
  },
);
