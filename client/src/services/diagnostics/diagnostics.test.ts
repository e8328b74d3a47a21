import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createLocalDiagnostics } from "./diagnostics";
import { sizeBand } from "./faults";
import { monitorRun } from "./runMonitor";

let heldMs;
beforeEach(() => {
  heldMs = 0;
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval", "Date"] });
  vi.spyOn(performance, "now").mockImplementation(() => Date.now() + heldMs);
});
afterEach(() => vi.useRealTimers());

/** Time passes, and no timer runs. */
const holdThread = ms => {
  heldMs += ms;
};
const idle = (ms = 1_000) => vi.advanceTimersByTimeAsync(ms);

/** One run of the app, on a disk that outlives it. */
function launch(disk = [], { isOn = true, startMs = 0 } = {}) {
  vi.clearAllTimers();
  const diagnostics = createLocalDiagnostics();
  const run = monitorRun(diagnostics, {
    keep: text => disk.splice(0, 1, text),
    clear: () => disk.splice(0),
    takeAbandoned: async () => disk.splice(0),
  });
  run.setInFront(true);
  diagnostics.setPlaceCount(4_321);
  diagnostics.setEnabled(isOn);
  holdThread(startMs);
  run.endStart();
  const show = message => diagnostics.note({ category: "screen", message });
  const reports = async () => {
    await idle();
    return diagnostics.captured;
  };
  return { ...diagnostics, ...run, show, reports };
}

test("a run that dies in the foreground is reported once, with its own trail", async () => {
  const disk = [];
  const first = launch(disk);
  first.show("Trips");
  first.setInFront(false);
  first.setInFront(true);
  first.track("fillTrip", () => {});

  const second = launch(disk);
  second.show("Places");
  expect(await second.reports()).toMatchObject([
    {
      code: "unclean-exit",
      places: "under 10000",
      trail: [{ message: "Trips" }, { message: "fillTrip" }],
    },
  ]);
  second.setInFront(false);
  second.show("Trips");
  expect(await launch(disk).reports()).toEqual([]);
});

test("nothing is stored or timed while diagnostics are off", async () => {
  const disk = [];
  const app = launch(disk, { isOn: false, startMs: 9_000 });
  app.show("Trips");
  expect([disk, vi.getTimerCount()]).toEqual([[], 0]);
  app.setEnabled(true);
  expect(disk).toEqual(["[]"]);
  app.setEnabled(false);
  expect([disk, vi.getTimerCount()]).toEqual([[], 0]);
  expect(await app.reports()).toEqual([]);
});

test("a record that was cut short is dropped", async () => {
  const disk = ['[{"category":"scr'];
  expect(await launch(disk).reports()).toEqual([]);
  expect(disk).toEqual(["[]"]);
});

test("a freeze of over 2 s names the action that was running, and no earlier one", async () => {
  const app = launch();
  app.track("savePlace", () => holdThread(1_900));
  await idle();
  app.track("optimizeOrder", () => holdThread(2_100));
  await idle();

  let finish;
  const importing = app.track(
    "importFile",
    () => new Promise(done => (finish = done)),
  );
  app.track("fillLocalities", () => {});
  await idle();
  holdThread(7_000);
  finish("done");
  expect(await importing).toBe("done");
  await idle();

  holdThread(3_000);
  expect(
    (await app.reports()).map(each => [each.code, each.action, each.seconds]),
  ).toEqual([
    ["freeze", "optimizeOrder", 2],
    ["freeze", "importFile", 7],
    ["freeze", undefined, 3],
  ]);
});

test("time in the background or asleep is no freeze", async () => {
  const app = launch();
  app.setInFront(false);
  holdThread(10_000);
  app.setInFront(true);
  await idle();
  holdThread(3_600_000);
  expect(await app.reports()).toEqual([]);
});

test("a start of over 5 s is reported as that, and not as a freeze too", async () => {
  expect(await launch([], { startMs: 4_900 }).reports()).toEqual([]);
  expect(await launch([], { startMs: 6_200 }).reports()).toMatchObject([
    { code: "slow-start", seconds: 6, places: "under 10000" },
  ]);
});

test("an action that fails still fails for its caller, and has ended", async () => {
  const app = launch();
  await expect(
    app.track("signIn", () => Promise.reject(new Error("no"))),
  ).rejects.toThrow("no");
  expect(() => app.track("savePlace", () => JSON.parse(""))).toThrow();
  expect(app.actionSince(performance.now() + 1)).toBeUndefined();
});

test("a collection's size is only a band", () => {
  expect([0, 99, 100, 9_999, 10_000].map(sizeBand)).toEqual([
    "under 100",
    "under 100",
    "under 1000",
    "under 10000",
    "10000 or more",
  ]);
});
