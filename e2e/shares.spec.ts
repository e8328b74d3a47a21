import { S2CellId, S2LatLng } from "nodes2ts";
import { BUILT_IN } from "../client/src/domain/categories/builtIn";
import { box, button, expect, field, storedData, test } from "./support/app";

const share = (page, text) =>
  page.goto(`/add?text=${encodeURIComponent(text)}`);
const stored = (page, list) =>
  expect.poll(async () => (await storedData(page))[list]);
const pinLink = (name, lat) => `https://maps.apple.com/?ll=${lat},20&q=${name}`;

/** As Google's Android app shares: a name, an address and a feature id. */
function appShare(words, lat, lng) {
  const cell = S2CellId.fromPoint(S2LatLng.fromDegrees(lat, lng).toPoint());
  return `https://www.google.com/maps/place/${encodeURIComponent(words)}/data=!4m2!3m1!1s0x${cell.id.toString(16)}:0x1`;
}
const CAFE = "Café Zéphyrine, Quillon Street 4, 50667 Testhaven";

test("a share with no coordinates is matched, and saved only by Save", async ({
  page,
}) => {
  const sourceUrl = appShare(CAFE, 20.003, 20.004);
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

test("a match far from the hint is offered, not taken", async ({ page }) => {
  await share(page, appShare(CAFE, 20.1, 20));
  await expect(page.getByText("This pin is approximate")).toBeVisible();
  await page.getByRole("radio", { name: /^A Café Zéphyrine/ }).click();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([{ lat: 20.0003 }]);
  expect((await storedData(page)).places[0].isPinApproximate).toBeUndefined();
});

test("Google's points in mainland China, and bare views, are approximate until confirmed", async ({
  page,
}) => {
  for (const [text, isApproximate] of [
    ["https://www.google.com/maps?q=39.9163,116.3972", true],
    ["https://www.google.com/maps?q=22.2783,114.1747", false],
    ["https://maps.apple.com/?ll=39.9163,116.3972", false],
    ["https://www.google.com/maps/@48.85,2.29,15z", true],
    ["48.85, 2.29", true],
  ]) {
    await share(page, text);
    await field(page, "Name").waitFor();
    await expect(button(page, "Confirm pin")).toHaveCount(
      Number(isApproximate),
    );
    await button(page, "Cancel").click();
    await stored(page, "keptLinks").toEqual([]);
  }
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

test("Paste reads the clipboard, and goes through several links in turn", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/");
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    ["One", "Two", "Three"].map(pinLink).join("\n"),
  );
  await button(page, "Paste link").click();
  await expect(box(page)).toHaveValue("");
  await button(page, "Paste").click();
  for (const [name, action] of [
    ["One", "Save"],
    ["Two", "Skip"],
    ["Three", "Save"],
  ]) {
    await expect(field(page, "Name")).toHaveValue(name);
    await button(page, action).click();
  }
  await stored(page, "places").toMatchObject([
    { name: "One" },
    { name: "Three" },
  ]);
  await stored(page, "keptLinks").toEqual([]);
});

test("offline, a short link is kept, retried on reconnecting, and waits for review", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await button(page, "Paste link").click();
  await context.setOffline(true);
  await box(page).fill("https://maps.app.goo.gl/abc");
  await expect(page.getByText(/There is no connection/)).toBeVisible();
  await button(page, "Retry").click();
  await button(page, "Keep for later").click();
  await expect(button(page, /^1 kept link/)).toBeVisible();

  // Answered here, since the backend would ask Google.
  await page.route("/links", route =>
    route.fulfill({ json: { type: "place", lat: 20, lng: 20, name: "Well" } }),
  );
  await context.setOffline(false);
  await button(page, /1 ready to review/).click();
  expect((await storedData(page)).places).toEqual([]);
  await button(page, /^Well/).click();
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Well", sourceUrl: "https://maps.app.goo.gl/abc" },
  ]);
  await stored(page, "keptLinks").toEqual([]);
});

test("a list says so, and an overlong share is refused", async ({ page }) => {
  await share(page, "https://www.google.com/maps/placelists/list/abc");
  await expect(page.getByText(/It is a list, not a place/)).toBeVisible();
  await button(page, "Close").click();
  await stored(page, "keptLinks").toEqual([]);
  await share(page, "é".repeat(20_001));
  await expect(page.getByText(/over 20,000 characters/)).toBeVisible();
});
