import { aPlace, nextId, THEN } from "../client/test/sampleData";
import {
  box,
  button,
  expect,
  field,
  openApp,
  storedData,
  test,
} from "./support/app";
import { pinLink, share, stored } from "./support/shares";

const SHORT = "https://maps.app.goo.gl/abc";
const THREE = ["One", "Two", "Three"].map(pinLink).join("\n");
const waiting = fields => ({ id: nextId(), createdAt: THEN, ...fields });

test("three pasted links open in turn, a skipped one waits, and then comes the list", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/");
  await page.evaluate(text => navigator.clipboard.writeText(text), THREE);
  await button(page, "Paste link").click();
  await button(page, "Paste").click();
  for (const [name, action] of [
    ["One", "Save"],
    ["Two", "Skip"],
    ["Three", "Save"],
  ]) {
    await expect(field(page, "Name")).toHaveValue(name);
    await button(page, action).click();
  }
  await expect(page.getByText("2 saved")).toBeVisible();
  await expect(page.getByText("Add Place", { exact: true })).toHaveCount(0);
  await button(page, "1 needs a pin").click();
  await expect(button(page, /^Two/)).toBeVisible();
});

test("closing the form leaves every link waiting, and only Remove deletes one", async ({
  page,
}) => {
  await share(page, THREE);
  await expect(field(page, "Name")).toHaveValue("One");
  await button(page, "Close").click();
  await button(page, "3 need a pin").click();
  await button(page, "Remove Two").click();
  await stored(page, "keptLinks").toHaveLength(2);
  await button(page, "Undo").click();
  await stored(page, "keptLinks").toHaveLength(3);
});

test("Open existing adds the notes, and the link is done", async ({ page }) => {
  await openApp(page, { places: [aPlace({ name: "Well", lat: 1, lng: 20 })] });
  await share(page, `${pinLink("Well")}\nhttps://blog.example/well`);
  await expect(field(page, "Note")).toHaveValue("https://blog.example/well");
  await field(page, "Note").fill("https://blog.example/well Go early");
  await button(page, "Save").click();
  await button(page, "Open existing").click();
  await stored(page, "places").toMatchObject([
    { note: "https://blog.example/well Go early" },
  ]);
  await stored(page, "keptLinks").toEqual([]);
});

test("a short link's failures are told apart, and Add manually carries it over", async ({
  page,
}) => {
  // Answered here, since the backend would ask Google.
  const answers = [
    { status: 429 },
    { status: 500 },
    { json: { type: "unreadable", reason: "dead-link" } },
  ];
  await page.route("/links", route => route.fulfill(answers[0]));
  await share(page, `Old Well\n${SHORT}`);
  for (const cause of [/The server is busy/, /answered with an error/]) {
    await expect(page.getByText(cause)).toBeVisible();
    answers.shift();
    await button(page, "Retry").click();
  }
  await expect(page.getByText(/leads nowhere/)).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await expect(button(page, "Keep for later")).toBeVisible();
  await button(page, "Add manually").click();
  await expect(field(page, "Name")).toHaveValue("Old Well");
  await box(page).fill("20.5, 20.5");
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Old Well", note: SHORT, sourceUrl: SHORT },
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
  await box(page).fill(SHORT);
  await expect(page.getByText(/There is no connection/)).toBeVisible();
  await button(page, "Keep for later").click();
  await button(page, "1 needs a pin").click();

  await page.route("/links", route =>
    route.fulfill({ json: { type: "place", lat: 20, lng: 20, name: "Well" } }),
  );
  await context.setOffline(false);
  await button(page, "Well Ready to review").click();
  expect((await storedData(page)).places).toEqual([]);
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Well", sourceUrl: SHORT },
  ]);
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
});

test("among 2,000 waiting places, one is found and keeps its note and lists", async ({
  page,
}) => {
  const keptLinks = Array.from({ length: 2_000 }, (_, at) =>
    waiting({
      text: `Stall ${at}`,
      name: `Stall ${at}`,
      note: `Note ${at}`,
      lists: ["Markets"],
    }),
  );
  await openApp(page, { keptLinks });
  await button(page, "2,000 need a pin").click();
  await expect(button(page, /^Stall 0 /)).toBeVisible();
  expect(await button(page, /^Remove /).count()).toBeLessThan(60);
  await field(page, "Search waiting places").fill("stall 1987");
  await button(page, /^Stall 1987 /).click();
  await expect(page.getByText("This place needs a pin")).toBeVisible();
  await button(page, "Search another address").click();
  await box(page).fill("20.5, 20.5");
  await button(page, "Save").click();
  await stored(page, "places").toMatchObject([
    { name: "Stall 1987", note: "Note 1987", lists: ["Markets"] },
  ]);
  await expect(page.getByText("1,999 places waiting")).toBeVisible();
});
