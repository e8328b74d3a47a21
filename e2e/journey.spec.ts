import { box, button, expect, field, openTab, test } from "./support/app";

const EIFFEL_TOWER =
  "https://www.google.com/maps/place/Eiffel+Tower/@48.8766701,2.2713813,14z/data=!3m1!4b1!4m6!3m5!1s0x47e66ffb3e3a95d5:0x19965c4c2a1e772!8m2!3d48.8583701!4d2.2944813";

test("acceptance check 1: a fresh install opens on the empty Places tab", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByText("No places yet")).toBeVisible();
  await expect(button(page, "Paste link")).toBeEnabled();
  await expect(button(page, "Add manually")).toBeEnabled();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test("from a pasted link to a planned day that survives a reload", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await button(page, "Paste link").click();
  await box(page).fill(EIFFEL_TOWER);
  await expect(field(page, "Name")).toHaveValue("Eiffel Tower");
  await button(page, "Save").click();

  await button(page, "Add place").click();
  await box(page).fill("48.8606, 2.3376");
  await field(page, "Name").fill("Louvre");
  await button(page, "Save").click();

  await expect(page.getByText("2 saved")).toBeVisible();
  await openTab(page, "Trips");
  await button(page, "New trip").click();
  await field(page, "Name").fill("Paris");
  await button(page, "Create trip").click();
  await button(page, "Add stops to Day 1").click();
  for (const name of ["Eiffel Tower", "Louvre"])
    await button(page, new RegExp(`^${name}`)).click();
  await button(page, "Add 2 stops").click();
  await page.reload();
  await expect(page.getByText("Walk ≈ 40 min · 3.2 km")).toBeVisible();
  await expect(page.getByText("≈ 2 h 40 min")).toBeVisible();

  const opened = context.waitForEvent("page");
  await button(page, "Open route").click();
  await button(page, "Google Maps").click();
  await expect(await opened).toHaveURL(/48\.85837.*48\.8606/);
});
