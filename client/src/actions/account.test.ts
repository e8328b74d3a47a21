import { expect, test } from "vitest";
import { actionContext } from "../../test/actionContext";
import { aPlace } from "../../test/sampleData";
import { createLocalAuth } from "../services/auth/auth";
import { signIn } from "./signIn";
import { signOut } from "./signOut";

const ACCOUNT = { userId: "u1", displayName: "Tester", sessionToken: "token" };

async function device({ auth, onKeep = () => {} } = {}) {
  const kept = [];
  const context = await actionContext(
    { places: [aPlace()] },
    {
      auth: auth ?? { signIn: async () => ACCOUNT },
      tokens: {
        keepToken: async token => {
          onKeep();
          kept.push(token);
        },
        forgetToken: async () => void kept.pop(),
      },
    },
  );
  const state = () => [context.readData().settings.userId, ...kept];
  return { context, state };
}
const never = () => new AbortController().signal;

test("signing in keeps the account and its token, and signing out only the places", async () => {
  const { context, state } = await device();
  expect(await signIn(context, "google", never())).toEqual({
    ok: true,
    displayName: "Tester",
  });
  expect(state()).toEqual(["u1", "token"]);
  await signOut(context);
  expect(state()).toEqual([undefined]);
  expect(context.readData().places).toHaveLength(1);
});

test("Cancel ends a sign-in at once, and its late answer changes nothing", async () => {
  let answer;
  const { context, state } = await device({
    auth: { signIn: () => new Promise(done => (answer = done)) },
  });
  const cancel = new AbortController();
  const outcome = signIn(context, "google", cancel.signal);
  cancel.abort();
  expect(await outcome).toEqual({ ok: false, failure: "cancelled" });
  answer(ACCOUNT);
  await new Promise(done => setTimeout(done));
  expect(state()).toEqual([undefined]);
});

test("Cancel while the token is being stored takes the token back", async () => {
  const cancel = new AbortController();
  const { context, state } = await device({ onKeep: () => cancel.abort() });
  expect(await signIn(context, "apple", cancel.signal)).toEqual({
    ok: false,
    failure: "cancelled",
  });
  expect(state()).toEqual([undefined]);
});

test.each([
  ["unreachable", { auth: createLocalAuth("fail") }],
  ["refused", { auth: createLocalAuth("refuse") }],
  [
    "not-kept",
    {
      onKeep() {
        throw new Error("The keychain is locked");
      },
    },
  ],
])("a sign-in that is %s leaves the device as it was", async (failure, how) => {
  const { context, state } = await device(how);
  expect(await signIn(context, "google", never())).toEqual({
    ok: false,
    failure,
  });
  expect(state()).toEqual([undefined]);
});
