import { aPlace } from "../client/test/sampleData";
import { signIn } from "./support/account";
import { button, expect, openApp, storedData, test } from "./support/app";

async function openApple(page) {
  await page.goto("/settings");
  await button(page, /^Sign in Optional/).click();
  const opened = page.waitForEvent("popup");
  await button(page, "Sign in with Apple").click();
  const popup = await opened;
  await button(popup, "Continue").waitFor();
  return popup;
}

async function expectUnchanged(page, toast) {
  await expect(page.getByText(toast)).toBeVisible();
  await expect(button(page, /^Sign in Optional/)).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
}

test("Google: Settings shows the account after a restart, and signing out keeps the data", async ({
  page,
}) => {
  await openApp(page, { places: [aPlace()] }, "/settings");
  const { userId, token } = await signIn(page);
  await page.reload();
  await expect(page.getByText("Google Tester")).toBeVisible();
  await expect(
    page.getByText(`User id ${userId} Token ••••${token.slice(-4)}`),
  ).toBeVisible();
  await button(page, "Sign out").click();
  await expect
    .poll(async () => (await storedData(page)).settings.userId)
    .toBeUndefined();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    token,
  );
  expect((await storedData(page)).places).toHaveLength(1);
});

test("Apple: the form post is passed on, with the name beside the token", async ({
  page,
}) => {
  await button(await openApple(page), "Continue").click();
  await expect(page.getByText("Signed in as Apple Tester")).toBeVisible();
});

test("closing the provider's window is a cancel", async ({ page }) => {
  await (await openApple(page)).close();
  await expectUnchanged(page, "Sign-in cancelled");
});

test("Cancel closes the provider's window, and a later sign-in works", async ({
  page,
}) => {
  const popup = await openApple(page);
  await button(page, "Cancel").click();
  await expectUnchanged(page, "Sign-in cancelled");
  await expect.poll(() => popup.isClosed()).toBe(true);
  await signIn(page);
});

test("a provider that is down is not called a refusal", async ({ page }) => {
  const popup = await openApple(page);
  await popup.locator("[name=id_token]").evaluate(input => {
    Object.assign(input, { name: "error", value: "temporarily_unavailable" });
  });
  await button(popup, "Continue").click();
  await expectUnchanged(page, "Couldn't reach Apple. Try again later.");
});

for (const name of ["id_token", "state"])
  test(`an answer with a wrong ${name} is refused`, async ({ page }) => {
    const popup = await openApple(page);
    await popup.locator(`[name=${name}]`).evaluate(input => {
      input.value = `x${input.value}`;
    });
    await button(popup, "Continue").click();
    await expectUnchanged(page, "The sign-in with Apple was refused.");
  });

test("with no connection, it says so", async ({ page, context }) => {
  await page.goto("/settings/sign-in");
  await button(page, "Cancel").waitFor();
  await context.setOffline(true);
  await button(page, "Sign in with Google").click();
  await expectUnchanged(page, /no connection/);
});
