import { bytesOf, longList, TAKEOUT, zipOf } from "../client/test/sampleFiles";
import {
  box,
  button,
  expect,
  field,
  importFile,
  openApp,
  openTab,
  storedData,
  test,
} from "./support/app";

const upload = (name, content) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(bytesOf(content)),
});
const takeout = upload("takeout.zip", zipOf(TAKEOUT));
const tick = (page, name) => page.getByRole("checkbox", { name });
/** The first import loads the gazetteer. */
const shows = (page, text) =>
  expect(page.getByText(text).last()).toBeVisible({ timeout: 60_000 });

async function addTakeout(page) {
  await openApp(page);
  await importFile(page, takeout);
  await shows(page, "7 places in takeout.zip");
  await button(page, "Add places").click();
  await shows(page, "6 places added, 1 needs a pin");
}

test("a Takeout zip is reviewed, added offline, undone, and adds nothing twice", async ({
  page,
  context,
}) => {
  await openApp(page);
  await importFile(page, takeout);
  for (const count of [
    "4 ready",
    "2 approximate",
    "0 already saved",
    "1 needs a pin",
    "1 repeated",
  ])
    await shows(page, count);
  await button(page, /^2 approximate/).click();
  await expect(page.getByText("Menya Example Ramen")).toHaveCount(2);
  await page.keyboard.press("Escape");
  await tick(page, "Want to go").click();
  await shows(page, "5 on unticked lists");

  await context.setOffline(true);
  await button(page, "Add places").click();
  await shows(page, "3 places added");
  await button(page, "Undo").click();
  await shows(page, "No places yet");

  for (const notice of ["6 places added", "No new places to add"]) {
    await openTab(page, "Settings");
    await importFile(page, takeout);
    await button(page, "Add places").dblclick();
    await shows(page, notice);
  }
  const { places, keptLinks } = await storedData(page);
  expect([places.length, keptLinks.length]).toEqual([6, 1]);
});

test("a refusal names its cause, and long work can be cancelled", async ({
  page,
}) => {
  await openApp(page, {}, "/settings");
  await importFile(page, upload("walk.gpx", "<gpx><trk/></gpx>"));
  await expect(page.getByRole("alert")).toContainText(
    /Nothing was imported.*only 1 track/,
  );
  await importFile(page, upload("Long.csv", longList(24_000)));
  await expect(
    page.getByRole("progressbar", { name: "Reading" }),
  ).toBeVisible();
  await button(page, "Cancel reading").click();
  await importFile(page, takeout);
  await shows(page, "7 places in takeout.zip");
  await button(page, "Cancel").click();
  expect((await storedData(page)).places).toEqual([]);
});

test("the backend improves a guessed pin afterwards, also after a reload", async ({
  page,
}) => {
  let isUp = false;
  const hit = {
    name: "Menya Example Ramen",
    address: "Kyoto",
    kind: "restaurant",
    lat: 35.005,
    lng: 135.77,
  };
  await page.route(/\/geocode\?/, route =>
    isUp ? route.fulfill({ json: [hit] }) : route.abort(),
  );
  await openApp(page);
  await importFile(
    page,
    upload(
      "A.csv",
      TAKEOUT["Takeout/Saved/Want to go.csv"]
        .replace(/^Moss.*\n.*\n/m, "")
        .replace(/^Menya Example Ramen,,.*\n/m, ""),
    ),
  );
  await shows(page, "1 approximate");
  await button(page, "Add places").click();
  await shows(page, "2 places added");
  await page.waitForRequest(/\/geocode\?/);
  await page.reload();
  isUp = true;
  await expect
    .poll(async () => (await storedData(page)).places, { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ lat: hit.lat, note: "=1+1" }));
});

test("a pasted list goes to the review, and can be edited first", async ({
  page,
}) => {
  const list =
    "Kyoto tips:\n1. Fushimi Inari - go before 8\n2. the Golden Pavilion\n3. Zzq's bar";
  await openApp(page, {}, "/places/new");
  await box(page).fill(list);
  await shows(page, "3 places in your list");
  await button(page, "Cancel").last().click();
  await box(page).fill(`${list}\n4. Nishiki Market`);
  await button(page, "Review this list").click();
  await shows(page, "3 ready");
  await button(page, "Add places").click();
  await shows(page, "3 places added, 1 needs a pin");
  await expect(page).toHaveURL("/");
});

test("lists filter, are edited, renamed and removed, and a city starts a trip", async ({
  page,
}) => {
  const listsOf = async name =>
    (await storedData(page)).places.find(place => place.name === name).lists;
  await addTakeout(page);
  await tick(page, "Coffee").click();
  await expect(page.getByText("Eiffel Tower")).toBeHidden();
  await page.getByText("Gesetzte Markierung").click();
  await button(page, /Change lists/).click();
  await button(page, "New list").click();
  await field(page, "List name").fill("want to GO");
  await button(page, "Create").click();
  await expect
    .poll(() => listsOf("Gesetzte Markierung"))
    .toEqual(["Coffee", "Want to go"]);

  await page.goto("/");
  await button(page, "Sort and select").click();
  await button(page, "Select places").click();
  await button(page, "Select all").click();
  await button(page, "Change lists").click();
  await tick(page, /^Coffee, 1 of these/).click();
  await button(page, "Done").last().click();
  await expect
    .poll(() => listsOf("Eiffel Tower"))
    .toEqual(["Want to go", "Coffee"]);

  await page.goto("/");
  await button(page, "Lists").click();
  await button(page, /^Want to go/).click();
  await button(page, "Rename").click();
  await field(page, "List name").fill("Someday");
  await page.keyboard.press("Enter");
  await expect(tick(page, "Someday")).toBeVisible();
  await button(page, "Lists").click();
  await button(page, /^Coffee/).click();
  await button(page, /^Remove list/).click();
  await expect.poll(() => listsOf("Eiffel Tower")).toEqual(["Someday"]);
  expect((await storedData(page)).keptLinks[0].lists).toEqual(["Someday"]);

  await openTab(page, "Trips");
  await button(page, "New trip").first().click();
  await button(page, /change start from$/).click();
  await button(page, /^Kyoto/)
    .last()
    .click();
  await expect(field(page, "Name")).toHaveValue("Kyoto");
  await button(page, "Create trip").click();
  await expect
    .poll(async () => (await storedData(page)).tripStops)
    .toMatchObject(Array(3).fill({ dayIndex: null }));
});
