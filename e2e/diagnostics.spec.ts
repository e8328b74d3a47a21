import { DEFAULT_SETTINGS } from "../client/src/domain/settings/schema";
import { storedValues } from "../client/test/browserPage";
import { MARKERS as PLANTED, planted } from "../client/test/planted";
import { aPlace } from "../client/test/sampleData";
import { tripOf } from "../client/test/sampleTrips";
import { signIn } from "./support/account";
import {
  box,
  button,
  expect,
  field,
  importFile,
  openApp,
  openTab,
  standAt,
} from "./support/app";
import { test } from "./support/reports";
import { awkward, SCREENS, visit } from "./support/screens";

// They share one port for reports.
test.describe.configure({ mode: "default" });
test.use({ allowsErrors: true });

const MARKERS = /zqmark|20\.0(?:123|141)|47\.6543|8\.7654/i;
/** It even has lines that look like those of a stack. */
const MESSAGE =
  "zqmark 20.0123\n    at zqmark (https://zqmark.example/zqmark.js:1:2)\nzqmark@47.6543,8.7654";
const ON = { ...DEFAULT_SETTINGS, diagnosticsOn: true };
const toggle = page =>
  page.getByRole("switch", { name: "Diagnostics" }).click();
const throwLater = page =>
  page.evaluate(
    message =>
      new Promise(done => {
        setTimeout(() => {
          setTimeout(done);
          throw new TypeError(message);
        });
      }),
    MESSAGE,
  );

/** Makes a built-in throw, until the function that it gives is called. */
async function sabotage(page, owner, method) {
  const mend = await page.evaluateHandle(
    ([path, name, message]) => {
      const target = path
        .split(".")
        .reduce((object, key) => object[key], globalThis);
      const real = target[name];
      target[name] = () => {
        throw new RangeError(message);
      };
      return () => {
        target[name] = real;
      };
    },
    [owner, method, MESSAGE],
  );
  return () => mend.evaluate(run => run());
}

test("every kind of failure is reported with the user id, and nothing that was planted", async ({
  page,
  context,
  sentry,
}) => {
  test.slow();
  const reported = code => expect.poll(sentry.codes).toContain(code);
  const asked = [];
  context.on("request", async request => {
    if (/\/(geocode|route|matrix|links)/.test(request.url()))
      asked.push(
        request.url() +
          request.postData() +
          JSON.stringify(await request.allHeaders().catch(() => "")),
      );
  });
  await standAt(context, 47.6543, 8.7654);
  const places = [20.0123, 20.0141].map(lat =>
    aPlace({
      name: "Zqmark café",
      note: "zqmark",
      address: "Zqmark 1",
      lat,
      lng: 20.005,
    }),
  );
  await openApp(page, tripOf([places], { name: "Zqmark trip" }), "/settings");
  const { userId, token } = await signIn(page);
  await toggle(page);

  await openTab(page, "Places");
  await field(page, "Search places").fill("zqmark");
  await button(page, "Add place").click();
  await box(page).fill("https://maps.apple.com/place?place-id=zqmark");
  await reported("link-apple");
  await page.route("/links", route =>
    route.fulfill({ json: { type: "zqmark" } }),
  );
  await box(page).fill("https://maps.app.goo.gl/zqmark");
  await reported("backend-answer");
  await button(page, "Add manually").click();
  await field(page, "Name").fill("Zqmark bar");
  await box(page).fill("zqmark street");
  await page.getByText(/^No match/).waitFor();
  await box(page).fill("20.0123, 20.0141");
  let mend = await sabotage(page, "IDBObjectStore.prototype", "put");
  await button(page, "Save").click();
  await reported("storage-write");
  await mend();
  await expect(page.getByText("Your latest changes are not saved")).toHaveCount(
    0,
  );

  await openTab(page, "Trips");
  mend = await sabotage(page, "Math", "asin");
  await button(page, /^Zqmark trip/).click();
  await expect(page.getByText("This screen ran into a problem")).toBeVisible();
  await mend();
  const download = page.waitForEvent("download");
  await button(page, "Export data").click();
  await download;
  await button(page, "Try again").click();
  await button(page, "Optimize order").click();
  await button(page, "Day 1 menu").click();
  await button(page, /^Time from you/).click();
  await page.getByText(/from you to Zqmark/).waitFor();
  await throwLater(page);
  await page.evaluate(message => void Promise.reject({ message }), MESSAGE);
  for (const code of ["render", "uncaught", "unhandled-rejection"])
    await reported(code);

  await storedValues(page, { "savedPlaces.keptLinks": '{"zqmark' });
  await page.reload();
  await reported("storage-damage");
  await page.addInitScript(message => {
    const real = IDBObjectStore.prototype.get;
    IDBObjectStore.prototype.get = function (key) {
      if (key === "savedPlaces.places") throw new Error(message);
      return real.call(this, key);
    };
  }, MESSAGE);
  await page.goto("/add?text=zqmark");
  await reported("storage-read");

  expect(sentry.wire).not.toMatch(MARKERS);
  expect(sentry.wire).not.toContain(token);
  for (const { user } of sentry.stored())
    expect(user).toEqual({
      id: userId,
      ip_address: "0.0.0.0",
      geo: { region: "Not collected" },
    });
  const render = sentry.events.find(event => event.tags.code === "render");
  expect(render).toMatchObject({
    release: "saved-places@1.2.0",
    tags: { os: "web" },
    sdk: { settings: { infer_ip: "never" } },
    exception: { values: [{ type: "RangeError" }] },
  });
  const { filename, lineno } =
    render.exception.values[0].stacktrace.frames.at(-1);
  expect(lineno).toBeGreaterThan(0);
  expect(render.debug_meta.images).toContainEqual({
    type: "sourcemap",
    code_file: filename,
    debug_id: expect.any(String),
  });
  expect(render.breadcrumbs.map(step => step.message)).toEqual(
    expect.arrayContaining(["AddPlace", "savePlace", "add places", "Trips"]),
  );
  for (const path of ["geocode", "route", "matrix", "links"])
    expect(asked.join()).toContain(`/${path}`);
  for (const secret of [userId, token, "47.6543", "cookie", "authorization"])
    expect(asked.join()).not.toContain(secret);
});

test("no screen lets a text or a time of any field into a report", async ({
  page,
  sentry,
}) => {
  test.setTimeout(600_000);
  const settings = { ...awkward.settings, diagnosticsOn: true };
  await openApp(page, planted({ ...awkward, settings }), "/settings");
  await importFile(page, {
    name: "zqmark.kml",
    mimeType: "text/xml",
    buffer: Buffer.from("<kml><Placemark><name>zqmark"),
  });
  await expect.poll(sentry.codes).toEqual(["import-kml"]);

  await visit(page, SCREENS.exactSpot);
  await field(page, "The page's address").fill(
    "https://www.google.com/maps/place/zqmark",
  );
  await page.getByText(/no exact spot, so the pin stays/).waitFor();
  await page.keyboard.press("Escape");
  await expect.poll(sentry.codes).toContain("exact-spot");

  const thrown = () => sentry.codes().filter(code => code === "uncaught");
  for (const [name, screen] of Object.entries(SCREENS))
    await test.step(name, async () => {
      const count = thrown().length;
      await visit(page, screen);
      await throwLater(page);
      await expect.poll(thrown).toHaveLength(count + 1);
    });
  expect(sentry.wire).not.toMatch(PLANTED);
  expect(sentry.wire).not.toMatch(/[\u0370-\uffff]/);
  // Leaving a page for another is no unclean exit.
  expect(sentry.codes()).not.toContain("unclean-exit");
});

test("a tab that crashes is reported with its trail; one that is open or was closed is not", async ({
  page,
  context,
  sentry,
}) => {
  async function openAnother() {
    const tab = await context.newPage();
    await tab.goto("/settings/reports");
    const count = sentry.codes().length;
    await button(tab, "Send a test report").click();
    await expect.poll(() => sentry.codes().slice(count)).toContain("test");
    return tab;
  }
  await openApp(page, { settings: ON });
  await openTab(page, "Packing");
  await (await openAnother()).close();
  await (await openAnother()).close();
  expect(sentry.codes()).toEqual(["test", "test"]);

  const crashed = page.waitForEvent("crash");
  const session = await context.newCDPSession(page);
  session.send("Page.crash").catch(() => {});
  await crashed;
  await openAnother();
  await expect.poll(sentry.codes).toContain("unclean-exit");
  const exits = sentry.events.filter(
    ({ tags }) => tags.code === "unclean-exit",
  );
  expect(exits).toHaveLength(1);
  expect(exits[0].breadcrumbs.at(-1).message).toBe("Packing");
});

test("a slow start and a freeze are reported, with the action's own name and a size band", async ({
  page,
  sentry,
}) => {
  // The page's clock jumps, as it would if these calls took that long.
  await page.addInitScript(() => {
    let skippedMs = 0;
    const now = performance.now.bind(performance);
    performance.now = () => now() + skippedMs;
    for (const [owner, name, ms] of [
      [IDBFactory.prototype, "open", 6_000],
      [URL, "createObjectURL", 3_000],
    ]) {
      const real = owner[name];
      owner[name] = function (...args) {
        skippedMs += ms;
        return real.apply(this, args);
      };
    }
  });
  await openApp(page, { settings: ON }, "/settings");
  await button(page, /^Export data/).click();
  const tags = () => sentry.events.map(event => event.tags);
  for (const report of [
    { code: "slow-start" },
    { code: "freeze", action: "exportData" },
  ])
    await expect
      .poll(tags)
      .toContainEqual(
        expect.objectContaining({ ...report, places: "under 100" }),
      );
});

test("nothing is loaded, sent or kept while off; repeats are capped; the id ends at sign-out", async ({
  page,
  sentry,
}) => {
  const loaded = [];
  page.on("request", request => loaded.push(request.url()));
  await page.goto("/trips");
  await openTab(page, "Settings");
  await throwLater(page);
  await signIn(page);
  expect(loaded.join()).not.toContain("sentry");
  await toggle(page);
  for (let count = 0; count < 10; count++) await throwLater(page);
  await expect.poll(sentry.codes).toHaveLength(3);
  await button(page, "Sign out").click();
  await toggle(page);
  await openTab(page, "Packing");
  await throwLater(page);
  await openTab(page, "Settings");
  await toggle(page);
  await button(page, "See what is sent").click();
  await button(page, "Send a test report").click();
  await expect
    .poll(sentry.codes)
    .toEqual(["uncaught", "uncaught", "uncaught", "test"]);
  const sent = sentry.faults().at(-1);
  expect(sent.user.id).toBeUndefined();
  expect(sentry.wire).not.toMatch(/Trips|Packing/);
  expect(JSON.parse(await page.getByText(/"event_id"/).innerText())).toEqual(
    sent,
  );
});

test("reports made offline, or while Sentry hangs or limits, delay nothing and are dropped", async ({
  page,
  context,
  sentry,
}) => {
  const send = async () => button(page, "Send a test report").click();
  await openApp(page, { settings: ON }, "/settings/reports");
  sentry.answer = () => {};
  await send();
  await expect.poll(sentry.codes).toHaveLength(1);
  await context.setOffline(true);
  const failed = page.waitForEvent("requestfailed");
  await send();
  await failed;
  await context.setOffline(false);
  sentry.answer = response => response.writeHead(429).end();
  const limited = page.waitForResponse(/envelope/);
  await send();
  await limited;
  await send();
  await expect(button(page, /^Error: test/)).toHaveCount(4);
  await button(page, "Back").click();
  await expect(page.getByText("No places yet")).toBeVisible();
  await page.reload();
  await page.getByText("No places yet").waitFor();
  expect(sentry.codes()).toHaveLength(2);
});
