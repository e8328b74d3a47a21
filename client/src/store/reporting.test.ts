import { expect, test, vi } from "vitest";
import { diagnostics } from "@/services/diagnostics";
import { memoryStorage, storedForm } from "../../test/memoryStorage";
import { MARKERS, planted } from "../../test/planted";
import { dataWith, nextId } from "../../test/sampleData";
import { placeAt, tripOf } from "../../test/sampleTrips";
import { LIST_NAMES, LIST_SCHEMAS } from "../domain/data/data";
import { DEFAULT_SETTINGS } from "../domain/settings/schema";
import { loadData } from "./persistence/load";
import { followChange, reportFailedLoad } from "./reporting";

vi.mock("@/services/diagnostics", async () => {
  const local = await import("@/services/diagnostics/diagnostics");
  return { diagnostics: local.createLocalDiagnostics() };
});
const migration = vi.hoisted(() => ({ fails: false }));
vi.mock("@/domain/data/migrations", () => ({
  migrate(data) {
    if (migration.fails) throw new RangeError("zqmark");
    return data;
  },
}));

const plain = dataWith({
  ...tripOf([[placeAt(0), placeAt(1)]]),
  settings: { ...DEFAULT_SETTINGS, diagnosticsOn: true },
});
const marked = planted(plain);

async function report() {
  await diagnostics.capture(new Error(JSON.stringify(marked)), "test");
  return diagnostics.captured.at(-1);
}

test("planting reaches nested and optional fields, and leaves valid records", () => {
  for (const name of LIST_NAMES)
    for (const record of marked[name]) LIST_SCHEMAS[name].parse(record);
  const { places, trips, tripStops } = marked;
  const stop = tripStops.at(-1);
  for (const text of [
    places[0].lists[0],
    places.at(-1).hours[0][0][0],
    trips[0].days[0].note,
    stop.arrivalLeg.label,
    stop.bookedTime,
  ])
    expect(text).toMatch(MARKERS);
});

test("the trail names the fields that an edit touched, and none of their values", async () => {
  followChange(plain, plain);
  for (const name of LIST_NAMES)
    followChange(plain, { ...plain, [name]: marked[name] });
  const [stop, ...others] = plain.tripStops;
  const booked = [{ ...stop, bookedTime: "21:47" }, ...others];
  followChange(plain, { ...plain, tripStops: booked });
  const { error, ...fault } = await report();
  expect(fault.trail.at(-1).message).toBe("edit tripStops (bookedTime)");
  expect(error.stack + JSON.stringify(fault)).not.toMatch(MARKERS);
});

test("work that repeats in the background does not push screens off the trail", async () => {
  diagnostics.note({ category: "screen", message: "Review" });
  for (let count = 0; count < 30; count++)
    diagnostics.track("matchNext", () => followChange(plain, marked));
  expect((await report()).trail.at(-3).message).toBe("Review");
});

test("a migration that fails has its own code, and the failure's type", async () => {
  const storage = memoryStorage(await storedForm(plain));
  migration.fails = true;
  await loadData(storage, nextId).catch(error =>
    reportFailedLoad(storage, error),
  );
  expect(diagnostics.captured.at(-1)).toMatchObject({
    code: "migration",
    error: { name: "RangeError", message: "migration" },
  });
});
