import { writeExportFile } from "../client/src/domain/backup/exportFile";
import { DATABASE_NAME } from "../client/src/store/browser/databaseNames";
import { readWholeFile } from "../client/test/readWholeFile";
import { seededRandom, THEN } from "../client/test/sampleData";
import { expect, openApp, storedData, test } from "./support/app";
import { sample } from "./support/sample";
import { openScene, SCENES } from "./support/screens";

const STEPS = 500;
const DEEP_STEPS = 24;
const LEAST_STEPS_THERE = 2;
/** A deep walk does not take these in its first half, or it would mostly leave at once. */
const EXITS = /^(Back|Close|Cancel|Done|Keep my plan|Save( .*)?)$/;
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
function pickControl([selector, draw, avoided]) {
  const reachable = [...document.querySelectorAll(selector)].flatMap(node => {
    const box = node.getBoundingClientRect();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const kind = {
      takesText: node.matches("input, textarea"),
      drags: node.matches("[data-testid^=handle]"),
    };
    const isAvoided = avoided?.test(node.ariaLabel);
    return !isAvoided && node.contains(document.elementFromPoint(x, y))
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

  async function move(avoided?) {
    step++;
    await page.locator(CONTROLS).first().waitFor({ state: "attached" });
    const { hasFailed, title, control } = await page.evaluate(pickControl, [
      CONTROLS,
      random(),
      avoided,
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
    // Each walk starts on the screen, so two are enough on any seed.
    for (
      let walk = 0;
      walk < LEAST_STEPS_THERE && stepsThere < LEAST_STEPS_THERE;
      walk++
    ) {
      await forgetData(page);
      await openScene(page, SCENES[name]);
      for (let step = 0; step < DEEP_STEPS; step++)
        if (title.test(await move(step < DEEP_STEPS / 2 ? EXITS : undefined)))
          stepsThere++;
      await soundStore(page);
    }
    expect(stepsThere).toBeGreaterThanOrEqual(LEAST_STEPS_THERE);
  });
