import { aTrip } from "../client/test/sampleData";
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
