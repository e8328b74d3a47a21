import { aPlace } from "../client/test/sampleData";
import {
  button,
  expect,
  field,
  openApp,
  storedData,
  test,
} from "./support/app";
import { appShare, share, stored } from "./support/shares";

const EXACT =
  "/maps/place/Unknown+Bar/@20.1,20.1,17z/data=!4m5!3m4!1s0x1:0x2!8m2!3d20.0123!4d20.0456";
const sourceUrl = appShare("Unknown Bar, Nowhere 1, Testhaven", 20.01, 20.01);
const rough = name =>
  aPlace({ name, lat: 20.01, lng: 20.01, isPinApproximate: true, sourceUrl });

// A stand-in for Google's page, which rewrites its address once it has loaded.
test.beforeEach(({ context }) =>
  context.route("https://www.google.com/**", route =>
    route.fulfill({
      contentType: "text/html",
      body: `<script>setTimeout(() => history.replaceState(null, "", "${EXACT}"), 200)</script>`,
    }),
  ),
);

async function openMapPage(page) {
  const opened = page.context().waitForEvent("page");
  await button(page, "Get the exact spot").click();
  const tab = await opened;
  await tab.waitForURL(/!3d/);
  await page.bringToFront();
  return tab.url();
}
const pasteBack = (page, address) =>
  field(page, "The page's address").fill(address);

test("a share's exact spot is pasted back, and a wrong address keeps the pin", async ({
  page,
}) => {
  await share(page, sourceUrl);
  await field(page, "Note").fill("Go late");
  const address = await openMapPage(page);
  await pasteBack(page, sourceUrl);
  await expect(page.getByText(/no exact spot, so the pin stays/)).toBeVisible();
  await pasteBack(page, address.replace("!3d20", "!3d40"));
  await expect(page.getByText("This may be another place")).toBeVisible();
  await pasteBack(page, address);
  await expect(page.getByText("Ready to save")).toBeVisible();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    {
      name: "Unknown Bar",
      address: "Nowhere 1, Testhaven",
      note: "Go late",
      lat: 20.0123,
      lng: 20.0456,
      sourceUrl,
    },
  ]);
  const [{ isPinApproximate, isPinMoved }] = (await storedData(page)).places;
  expect([isPinApproximate, isPinMoved]).toEqual([undefined, undefined]);
});

test("Check pins goes through 2,000 places one after another, with Undo", async ({
  page,
}) => {
  const places = Array.from({ length: 1_997 }, (_, at) => rough(`Stall ${at}`));
  places.push(rough("Café Zéphyrine"), rough("Kiosk"), rough("Unknown Bar"));
  await openApp(page, { places });
  await button(page, /^Check pins/).click();
  await pasteBack(page, await openMapPage(page));
  await expect(page.getByText("2 of 2,000")).toBeVisible();
  await button(page, "Confirm pin").click();
  await expect(page.getByText("3 of 2,000")).toBeVisible();
  await button(page, "Undo").click();
  await expect(page.getByText("2 of 2,000")).toBeVisible();
  await button(page, "Skip").click();
  await page.getByRole("radio", { name: /^A Café Zéphyrine/ }).click();
  await expect(page.getByText("4 of 2,000")).toBeVisible();
  await button(page, "Previous").click();
  await expect(page.getByText("2 of 2,000")).toBeVisible();
  const settled = async () =>
    (await storedData(page)).places
      .filter(place => !place.isPinApproximate)
      .map(place => [place.name, place.lat]);
  await expect.poll(settled).toEqual([
    ["Café Zéphyrine", 20.0003],
    ["Unknown Bar", 20.0123],
  ]);
});

test("an approximate place is marked in the list, and Place Detail gets its exact spot", async ({
  page,
}) => {
  await openApp(page, { places: [rough("Unknown Bar")] });
  await button(page, /^Unknown Bar Approximate/).click();
  await pasteBack(page, await openMapPage(page));
  await stored(page, "places").toMatchObject([{ lat: 20.0123, lng: 20.0456 }]);
  await expect(page.getByText(/approximate|Check pins/i)).toHaveCount(0);
});
