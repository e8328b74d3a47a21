import { writeExportFile } from "../client/src/domain/backup/exportFile";
import { readWholeFile } from "../client/test/readWholeFile";
import { seededRandom, THEN } from "../client/test/sampleData";
import { expect, openApp, storedData, test } from "./support/app";
import { sample } from "./support/sample";

const STEPS = 1_000;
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
  return { hasFailed, control: reachable[Math.floor(draw * reachable.length)] };
}

test("1,000 random taps, edits, drags and reloads end with no error and a sound store", async ({
  page,
}) => {
  test.setTimeout(900_000);
  const random = seededRandom(SEED);
  const pick = items => items[Math.floor(random() * items.length)];
  page.on("popup", popup => popup.close().catch(() => {}));
  page.on("filechooser", chooser =>
    chooser.setFiles("samples/traveler.json").catch(() => {}),
  );
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page, sample);

  for (let step = 1; step <= STEPS; step++) {
    if (step % 40 === 0)
      await (random() < 0.3 ? page.reload() : page.goto(pick(PATHS)));
    await page.locator(CONTROLS).first().waitFor({ state: "attached" });
    const { hasFailed, control } = await page.evaluate(pickControl, [
      CONTROLS,
      random(),
    ]);
    expect(hasFailed, `step ${step} at ${page.url()}`).toBe(false);
    const [text, dropY] = [pick(TEXTS), 150 + random() * 690];
    if (!control) continue;
    await page.mouse.move(control.x, control.y);
    await page.mouse.down();
    if (control.drags) await page.mouse.move(control.x, dropY, { steps: 3 });
    await page.mouse.up();
    if (control.takesText) await page.keyboard.insertText(text);
    if (step % 7 === 0) await page.mouse.wheel(0, dropY - 400);
  }

  const stored = await storedData(page);
  expect(stored.setAside).toEqual([]);
  expect(stored.tripStops).not.toEqual(sample.tripStops);
  expect(readWholeFile(writeExportFile(stored, THEN))).toMatchObject({
    ok: true,
  });
});
