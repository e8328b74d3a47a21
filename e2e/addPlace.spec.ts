import { aPlace } from "../client/test/sampleData";
import {
  box,
  button,
  expect,
  field,
  openApp,
  storedData,
  test,
} from "./support/app";

const savedPlaces = page =>
  expect.poll(async () => (await storedData(page)).places);

test("acceptance check 2: a name and a pin appear in the list and on the map", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Add manually").click();
  await field(page, "Name").fill("Miradouro");
  await button(page, "Drop a pin").click();
  await field(page, "Go to a town or a sight").fill("lisbon");
  await button(page, /^Lisbon Portugal/).click();
  await page.getByRole("img", { name: "Dropped pin" }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 350, { steps: 6 });
  // Holding the pin is not a long press on the map.
  await page.waitForTimeout(800);
  await page.mouse.up();
  await button(page, "Use this pin").click();
  await button(page, "Save").dblclick();

  await expect(page.getByText("Lisbon · Sights")).toBeVisible();
  const { places } = await storedData(page);
  expect(places).toHaveLength(1);
  expect(places[0].lat).toBeGreaterThan(38.725);
  await button(page, "Map").click();
  await button(page, "Miradouro").click();
  await button(page, "Details").click();
  await expect(page.getByText("Lisbon, Portugal")).toBeVisible();
});

test("acceptance check 3: a link's place is saved with its coordinates", async ({
  page,
}) => {
  const sourceUrl =
    "https://maps.apple.com/place?coordinate=-33.856784,151.215297&name=Opera%20House";
  await page.goto("/");
  await button(page, "Paste link").click();
  await box(page).fill(sourceUrl);
  await button(page, "Save").click();
  await savedPlaces(page).toMatchObject([
    {
      name: "Opera House",
      lat: -33.856784,
      lng: 151.215297,
      countryCode: "AU",
      sourceUrl,
    },
  ]);
});

test("acceptance check 4: another address is unreadable, and the manual form is offered", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Paste link").click();
  await box(page).fill("https://example.com/page");
  await expect(page.getByText("Couldn't read this link")).toBeVisible();
  await expect(box(page)).toHaveValue("https://example.com/page");
  await button(page, "Add manually").click();
  await expect(field(page, "Name")).toBeVisible();
});

test("errors, the question on leaving and the duplicate warning", async ({
  page,
}) => {
  await openApp(
    page,
    { places: [aPlace({ name: "Café Nero" })] },
    "/places/new?mode=manual",
  );
  await button(page, "Save").click();
  await expect(page.getByText("Enter a name.")).toBeVisible();
  await field(page, "Name").fill("cafe nero");
  await button(page, "Cancel").click();
  await button(page, "Keep editing").click();
  await box(page).fill("35,00018 135,76");
  await button(page, "Save").click();
  await expect(
    page.getByText("Café Nero is 20 m from this pin."),
  ).toBeVisible();
  await button(page, "Save anyway").click();
  await savedPlaces(page).toHaveLength(2);
});

test("editing uses the same form, with the user's own category", async ({
  page,
}) => {
  const place = aPlace({
    sourceUrl: "https://maps.apple/p/abc",
    isFavorite: true,
  });
  await openApp(page, { places: [place] }, `/places/${place.id}`);
  await button(page, "Edit").click();
  await button(page, "New category").click();
  await field(page, "Category name").fill("Bars");
  await button(page, "Save category").click();
  await box(page).fill("48.8584, 2.2945");
  await button(page, "Save").click();
  await expect(page.getByText("Paris · Bars")).toBeAttached();
  await savedPlaces(page).toMatchObject([
    { isPinMoved: true, isFavorite: true },
  ]);
});

test("a long press on the map starts a place there", async ({ page }) => {
  await openApp(page, { places: [aPlace({ name: "Kyoto Tower" })] });
  await button(page, "Map").click();
  await button(page, "Kyoto Tower").waitFor();
  await page.mouse.move(120, 600);
  await page.mouse.down();
  await expect(field(page, "City")).toHaveValue("Kyoto");
});

test("the manual form for an unreadable link has nothing of the link before it", async ({
  page,
}) => {
  await page.goto("/places/new");
  await box(page).fill("https://maps.apple.com/?ll=1,2&q=Well");
  await expect(field(page, "Name")).toHaveValue("Well");
  await box(page).fill("https://example.com/page");
  await button(page, "Add manually").click();
  await expect(field(page, "Name")).toHaveValue("");
  await expect(button(page, "Drop a pin")).toBeVisible();
});

test("after an edit too, it loses that link's pin and keeps what was typed", async ({
  page,
}) => {
  await page.goto("/places/new");
  await box(page).fill("https://maps.apple.com/?ll=1,2&q=Well");
  await field(page, "Note").fill("Go early");
  await box(page).fill("https://example.com/page");
  await button(page, "Add manually").click();
  await expect(field(page, "Note")).toHaveValue("Go early");
  await expect(button(page, "Drop a pin")).toBeVisible();
});
