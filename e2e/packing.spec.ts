import { aTrip, nextId } from "../client/test/sampleData";
import {
  button,
  expect,
  field,
  openApp,
  storedData,
  test,
} from "./support/app";

const ITEMS = ["Passport", "Charger", "Sun hat", "Shoes", "Water bottle"];

test("acceptance check 12: ticking a trip's items leaves the template unchanged", async ({
  page,
}) => {
  const trip = aTrip();
  await openApp(page, { trips: [trip] }, "/packing");
  await button(page, "New template").click();
  await field(page, "Name").fill("City break");
  await button(page, "Create").click();
  await field(page, "Add an item").fill(ITEMS.join("\n"));
  await expect
    .poll(() => storedData(page))
    .toMatchObject({ packingTemplates: [{ items: ITEMS }] });
  const { packingTemplates } = await storedData(page);

  await page.goto(`/trips/${trip.id}/packing`);
  await button(page, "Apply City break").click();
  await page.getByRole("checkbox", { name: "Passport" }).click();
  await page.getByRole("checkbox", { name: "Shoes" }).click();
  await expect(page.getByText("2 of 5 done")).toBeVisible();

  await button(page, "Remove Charger").click();
  await button(page, "Apply City break").click();
  await expect(page.getByText("2 of 5 done")).toBeVisible();
  expect((await storedData(page)).packingTemplates).toEqual(packingTemplates);
});

test("items are typed key by key, edited, and removed once by a double tap", async ({
  page,
}) => {
  const template = {
    id: nextId(),
    name: "City",
    items: ["Hat", "Map", "rose"],
  };
  const items = () =>
    expect.poll(async () => (await storedData(page)).packingTemplates[0].items);
  await openApp(page, { packingTemplates: [template] }, "/packing");
  await button(page, /^City/).click();
  await field(page, "Add an item").pressSequentially("rosé");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("Enter");
  await items().toEqual(["Hat", "Map", "rose", "rosé"]);

  await button(page, "Remove Hat").dblclick();
  await items().toEqual(["Map", "rose", "rosé"]);
  await button(page, "Edit Map").dblclick();
  await field(page, "Item").fill("ROSE");
  await button(page, "Save").click();
  await expect(page.getByText("This is already on the list.")).toBeVisible();
  await field(page, "Item").fill("Street map");
  await page.keyboard.press("Enter");
  await items().toEqual(["Street map", "rose", "rosé"]);
});

test("a stepper acts on both taps of a double tap", async ({ page }) => {
  await page.goto("/settings");
  await button(page, "Increase daily hour limit").dblclick();
  await expect(page.getByText("12 h")).toBeVisible();
});
