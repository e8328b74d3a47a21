import { writeExportFile } from "../client/src/domain/backup/exportFile";
import { DATABASE_NAME } from "../client/src/store/browser/databaseNames";
import { readWholeFile } from "../client/test/readWholeFile";
import { seededRandom, THEN } from "../client/test/sampleData";
import { expect, openApp, storedData, test } from "./support/app";
import { sample } from "./support/sample";
import { openScene, SCENES } from "./support/screens";

const STEPS = 500;
const STEPS_ON_A_SCREEN = 12;
/** What a tap began is followed this far onto other screens. */
const STEPS_AWAY = 8;
const SEED = Number(process.env.RANDOM_SEED ?? 9);
const TEXTS = [
  "Café 寺",
  "48.86, 2.29",
  "0, 0",
  "3",
  "45",
  "-1",
  " ",
  "<b>x",
  "x".repeat(130),
  "https://maps.apple.com/?ll=35,135.7&q=Tea",
  "geo:1,2 geo:3,4",
];
const CONTROLS =
  "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [data-testid^=handle]";
const PATHS = [
  "/",
  ...sample.trips.map(trip => `/trips/${trip.id}`),
  "/trips",
  "/settings",
];

/** Too deep for a walk to find, so each gets walks of its own. The title tells it from the others. */
const DEEP_SCREENS = {
  town: /^Kyoto$/,
  reviewCounts: /^Review/,
  lists: /^Someday/,
  placeLists: /^Lists$/,
  checkPins: /^Check pins/,
  waiting: /^Need a pin/,
  hours: /^Opening hours$/,
  editDay: /^Day 1$/,
  today: /^Today/,
  replan: /Replan the rest of today/,
  sharePlan: /^Share plan$/,
};

/** Picks one of the controls that a finger could reach. */
function pickControl([selector, draw]) {
  const reachable = [...document.querySelectorAll(selector)].flatMap(node => {
    const box = node.getBoundingClientRect();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const kind = {
      takesText: node.matches("input, textarea"),
      drags: node.matches("[data-testid^=handle]"),
    };
    return node.contains(document.elementFromPoint(x, y))
      ? { x, y, ...kind }
      : [];
  });
  const hasFailed = /ran into a problem|couldn't be read/.test(
    document.body.textContent,
  );
  const sheet = [...document.querySelectorAll("[role=dialog]")].at(-1);
  const headings = [...document.querySelectorAll("[role=heading]")]
    .filter(node => !node.closest("[inert]"))
    .map(node => node.textContent);
  return {
    hasFailed,
    title: sheet?.ariaLabel ?? headings.join(" "),
    control: reachable[Math.floor(draw * reachable.length)],
  };
}

/** Gives a function that makes one random move, and says on which screen. */
async function randomUser(page) {
  const random = seededRandom(SEED);
  const pick = items => items[Math.floor(random() * items.length)];
  page.on("popup", popup => popup.close().catch(() => {}));
  page.on("filechooser", chooser =>
    chooser.setFiles("samples/traveler.json").catch(() => {}),
  );
  await page.emulateMedia({ reducedMotion: "reduce" });
  let step = 0;

  async function move() {
    step++;
    await page.locator(CONTROLS).first().waitFor({ state: "attached" });
    const { hasFailed, title, control } = await page.evaluate(pickControl, [
      CONTROLS,
      random(),
    ]);
    expect(hasFailed, `step ${step} at ${page.url()}`).toBe(false);
    const [text, dropY] = [pick(TEXTS), 150 + random() * 690];
    if (!control) return "";
    await page.mouse.move(control.x, control.y);
    await page.mouse.down();
    if (control.drags) await page.mouse.move(control.x, dropY, { steps: 3 });
    await page.mouse.up();
    if (control.takesText) await page.keyboard.insertText(text);
    if (step % 7 === 0) await page.mouse.wheel(0, dropY - 400);
    return title;
  }
  return { random, pick, move };
}

async function forgetData(page) {
  await page.goto("/health");
  await page.evaluate(
    name =>
      new Promise(done => {
        localStorage.clear();
        indexedDB.deleteDatabase(name).onsuccess = done;
      }),
    DATABASE_NAME,
  );
}

async function soundStore(page) {
  const stored = await storedData(page);
  expect(stored.setAside).toEqual([]);
  expect(readWholeFile(writeExportFile(stored, THEN))).toMatchObject({
    ok: true,
  });
  return stored;
}

test("random taps, edits, drags and reloads end with no error and a sound store", async ({
  page,
}) => {
  test.setTimeout(900_000);
  const { random, pick, move } = await randomUser(page);
  await openApp(page, sample);
  for (let step = 1; step <= STEPS; step++) {
    if (step % 40 === 0)
      await (random() < 0.3 ? page.reload() : page.goto(pick(PATHS)));
    await move();
  }
  expect((await soundStore(page)).tripStops).not.toEqual(sample.tripStops);
});

for (const [name, title] of Object.entries(DEEP_SCREENS))
  test(`random use of ${name} ends with no error and a sound store`, async ({
    page,
  }) => {
    test.setTimeout(300_000);
    const { move } = await randomUser(page);
    let stepsThere = 0;
    while (stepsThere < STEPS_ON_A_SCREEN) {
      await openScene(page, SCENES[name]);
      const before = stepsThere;
      for (
        let away = 0;
        away < STEPS_AWAY && stepsThere < 2 * STEPS_ON_A_SCREEN;
      )
        if (title.test(await move())) stepsThere++;
        else away++;
      expect(stepsThere, "steps on the screen").toBeGreaterThan(before);
      await soundStore(page);
      await forgetData(page);
    }
  });
