import { BUILT_IN } from "../client/src/domain/categories/builtIn";
import { button, expect, field, storedData, test } from "./support/app";
import { appShare, share, stored } from "./support/shares";

const CAFE = "Café Zéphyrine, Quillon Street 4, 50667 Testhaven";

test("a share with no coordinates is matched, and saved only by Save", async ({
  page,
}) => {
  const sourceUrl = appShare(CAFE, 20.05, 20.04);
  await share(page, sourceUrl);
  await expect(page.getByText("Ready to save")).toBeVisible();
  await page.reload();
  await expect(field(page, "Name")).toHaveValue("Café Zéphyrine");
  expect(await storedData(page)).toMatchObject({
    places: [],
    keptLinks: [{ text: sourceUrl }],
  });
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { lat: 20.0003, lng: 20.004, categoryId: BUILT_IN.food.id, sourceUrl },
  ]);
  await page.reload();
  await expect(page.getByText("1 saved")).toBeVisible();
  await stored(page, "keptLinks").toEqual([]);

  await share(page, sourceUrl);
  await button(page, "Save").click();
  await expect(page.getByText("You may have saved this already")).toBeVisible();
});

test("with no match, the hint is an approximate pin that saves in one tap", async ({
  page,
}) => {
  await share(
    page,
    appShare("Unknown Bar, Nowhere 1, Testhaven", 20.01, 20.01),
  );
  await expect(page.getByText("This pin is approximate")).toBeVisible();
  await expect(field(page, "Address")).toHaveValue("Nowhere 1, Testhaven");
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Unknown Bar", lat: expect.closeTo(20.01), isPinApproximate: true },
  ]);
});

test("an approximate share, made twice, gets the duplicate warning", async ({
  page,
}) => {
  const link = appShare("Unknown Bar, Nowhere 1, Testhaven", 20.01, 20.01);
  await share(page, link);
  await button(page, "Save").click();
  await stored(page, "places").toHaveLength(1);
  await share(page, `${link}?g_st=ic`);
  await button(page, "Save").click();
  await expect(page.getByText("You may have saved this already")).toBeVisible();
});

test("a likely match is offered, and the choice can be taken back", async ({
  page,
}) => {
  await share(
    page,
    appShare("Café Zéphyrine, Low Road 3, Testhaven", 20.01, 20),
  );
  const match = page.getByRole("radio", { name: /^A Café Zéphyrine/ });
  await match.click();
  await expect(page.getByText("Ready to save")).toBeVisible();
  await page.getByRole("radio", { name: "None of these" }).click();
  await expect(page.getByText("This pin is approximate")).toBeVisible();
  await match.click();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Café Zéphyrine", lat: 20.0003 },
  ]);
  expect((await storedData(page)).places[0].isPinApproximate).toBeUndefined();
});

test("the form says what kind of link it was", async ({ page }) => {
  for (const [text, notice] of [
    ["https://www.google.com/maps/@48.85,2.29,15z", "This pin is approximate"],
    ["48.85, 2.29", "This pin is approximate"],
    [
      "https://www.google.com/maps/search/restaurants/@48.85,2.29,15z",
      "This link is a search, not a place",
    ],
    [
      "https://www.google.com/maps/dir/1.5,2.5/3.5,4.5/",
      "This link is a route",
    ],
    [
      "https://www.google.com/maps/placelists/list/abc",
      "It is a list, not a place",
    ],
  ]) {
    await share(page, text);
    await expect(page.getByText(notice)).toBeVisible();
    await button(page, "Close").click();
    await expect
      .poll(async () =>
        (await storedData(page)).keptLinks.some(link => link.isNew),
      )
      .toBe(false);
  }
});

test("Google's point in mainland China is saved at the true spot", async ({
  page,
}) => {
  await share(page, "https://www.google.com/maps?q=39.918,116.397(Palace)");
  await expect(page.getByText("Ready to save")).toBeVisible();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { lat: expect.closeTo(39.9166, 3), lng: expect.closeTo(116.3908, 3) },
  ]);
});

for (const view of ["", "/@46,2,6z"])
  test(`a short plus code is placed by its town${view && ", not by the view"}`, async ({
    page,
  }) => {
    await share(
      page,
      `https://www.google.com/maps/place/Tower,+V75V%2B8Q+Paris,+France${view}`,
    );
    await button(page, "Save").click();
    await stored(page, "places").toMatchObject([
      {
        name: "Tower",
        lat: expect.closeTo(48.8583, 3),
        lng: expect.closeTo(2.2944, 3),
      },
    ]);
  });

test("a short plus code in a town with namesakes is approximate", async ({
  page,
}) => {
  await share(
    page,
    "https://www.google.com/maps/place/Barn,+V75V%2B8Q+Springfield",
  );
  await expect(page.getByText("This pin is approximate")).toBeVisible();
});

test("an overlong share is refused", async ({ page }) => {
  await share(page, "é".repeat(20_001));
  await expect(page.getByText(/over 20,000 characters/)).toBeVisible();
});
