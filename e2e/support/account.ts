import { button, expect, storedData } from "./app";

/** From Settings. The local provider answers for Google without a question. */
export async function signIn(page) {
  await button(page, /^Sign in Optional/).click();
  await button(page, "Sign in with Google").click();
  await expect(button(page, "Sign out")).toBeVisible();
  await expect
    .poll(async () => (await storedData(page)).settings.userId)
    .toBeTruthy();
  return {
    userId: (await storedData(page)).settings.userId,
    token: await page.evaluate(() => localStorage.getItem("savedPlacesToken")),
  };
}
