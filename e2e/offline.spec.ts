import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "../bench/support/server";
import { aPlace } from "../client/test/sampleData";
import { TOWN_DATA_DIR } from "../server/test/townData";
import { button, expect, field, openApp, openTab, test } from "./support/app";

const BUILT = "dist/test-web";

// These tests stop the server and change its files, so each has its own.
const withServer = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads the pattern
  site: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), "saved-places-web-"));
    cpSync(BUILT, folder, {
      recursive: true,
      filter: file => !/\.(br|gz)$/.test(file),
    });
    const server = await startServer({
      WEB_DIR: folder,
      DATA_DIR: TOWN_DATA_DIR,
    });
    await use({ ...server, folder });
    server.stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, use) => use(site.url),
});
test.use({ serviceWorkers: "allow" });

const untilKept = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
const entryScript = page =>
  page.locator("script[src]").first().getAttribute("src");
const comeBackTo = page =>
  page.evaluate(() => dispatchEvent(new Event("online")));

/** As a release does: every script gets a new name, and the old ones are gone. */
function release(folder: string, digit: string) {
  const scripts = join(folder, "_expo/static/js/web");
  const renamed = (text: string) =>
    text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, `-${digit.repeat(4)}$1`);
  for (const name of readdirSync(scripts))
    renameSync(join(scripts, name), join(scripts, renamed(name)));
  const files = [
    ...readdirSync(scripts).map(name => join(scripts, name)),
    join(folder, "index.html"),
    join(folder, "serviceWorker.js"),
  ];
  for (const file of files)
    writeFileSync(
      file,
      renamed(readFileSync(file, "utf8")).replaceAll(
        'revision:"',
        `revision:"${digit}`,
      ),
    );
}

withServer(
  "after one visit it opens with no connection, and has its map and gazetteer",
  async ({ page, context, site }) => {
    await openApp(page, {
      places: [aPlace({ name: "Inn", lat: 34.99, lng: 135.78 })],
    });
    await untilKept(page);
    await page.close();
    site.stop();
    await context.setOffline(true);

    const again = await context.newPage();
    await again.goto("/trips");
    await openTab(again, "Places");
    await button(again, "Map").click();
    await expect(again.getByText("No street map here")).toBeVisible();
    await button(again, "Add place").click();
    await again.getByPlaceholder(/an address/).fill("eiffel tow");
    await expect(button(again, /^Eiffel Tower/).first()).toBeVisible();
  },
);

withServer(
  "an open tab outlives two releases, and takes the newest when asked",
  async ({ page, site }) => {
    await openApp(page, { places: [aPlace({ name: "Inn" })] });
    await untilKept(page);
    for (const digit of ["0", "1"]) {
      release(site.folder, digit);
      await page.evaluate(async () => {
        const changed = new Promise(done =>
          navigator.serviceWorker.addEventListener("controllerchange", done),
        );
        dispatchEvent(new Event("online"));
        await changed;
      });
    }
    await button(page, "Map").click();
    await expect(page.locator(".maplibregl-canvas")).toBeVisible();

    await comeBackTo(page);
    await Promise.all([
      page.waitForEvent("load"),
      button(page, "Reload").click(),
    ]);
    expect(await entryScript(page)).toMatch(/-1111/);
    await expect(page.getByText("Inn")).toBeVisible();
  },
);

test("it leaves the backend's own addresses alone", async ({ page }) => {
  await page.goto("/");
  await untilKept(page);
  await page.route("/geocode?*", route =>
    route.fulfill({ json: ["from the network"] }),
  );
  expect(
    await page.evaluate(async () => (await fetch("/geocode?q=a")).json()),
  ).toEqual(["from the network"]);
  expect(await (await page.goto("/health")).json()).toMatchObject({
    status: "ok",
  });
});

test("it can be installed, and takes a share offline", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await untilKept(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send(
    "Page.getInstallabilityErrors",
  );
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
  ).toEqual([]);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);

  const { action, params } = JSON.parse(data).share_target;
  await context.setOffline(true);
  await page.goto(
    `${action}?${new URLSearchParams({
      [params.title]: "Quiet Bench",
      [params.url]:
        "https://www.google.com/maps/search/?api=1&query=35.0116,135.7681",
    })}`,
  );
  await expect(field(page, "Name")).toHaveValue("Quiet Bench");
});
