// The fixtures were written by the code of format 1, at commit 2514bc1.
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { FILE_LISTS } from "@/domain/backup/exportFile";
import { androidStorage, launch } from "../../test/androidStorage";
import { loadedForm } from "../../test/memoryStorage";
import { readWholeFile } from "../../test/readWholeFile";

const fixture = name =>
  readFileSync(`client/test/fixtures/format1/${name}.json`, "utf8");
const oldStore = () => new Map(Object.entries(JSON.parse(fixture("store"))));
const oldFile = JSON.parse(fixture("export"));

/** Only the first stop's place was visited during the trip: at 08:30 on its first day, Kyoto time. */
const expected = Object.fromEntries(
  FILE_LISTS.map(name => [name, oldFile[name]]),
);
expected.tripStops = oldFile.tripStops.map((stop, at) =>
  at === 0 ? { ...stop, doneAt: "2026-11-20T23:30:00.000Z" } : stop,
);
const listsOf = data =>
  Object.fromEntries(FILE_LISTS.map(name => [name, data[name]]));
const formatsIn = values =>
  new Set([...values.values()].map(text => JSON.parse(text).formatVersion));

test("a format 1 export opens whole, with its visited stops done and no time raised", () => {
  const { data } = readWholeFile(fixture("export"));
  expect(listsOf(data)).toEqual(expected);
  expect(data.settings).toEqual(oldFile.settings[0]);
});

test("a format 1 store opens whole, and is written again in format 2", async () => {
  const disk = androidStorage(oldStore());
  const app = await launch(disk.storage);
  expect(await app.flush()).toBe(true);
  expect(listsOf(app.data)).toEqual(expected);
  expect(app.data.setAside).toHaveLength(1);
  expect(app.data.settings).toEqual({
    defaultMode: "drive",
    dailyLimitHours: 8,
    diagnosticsOn: true,
    userId: "u-1",
    displayName: "Local test account",
    lastMapApp: "apple",
  });
  expect(formatsIn(disk.values)).toEqual(new Set([2]));
  expect(await loadedForm(disk.values)).toEqual(app.data);
});

test("killed at any write of the migration, the next start has everything and finishes it", async () => {
  const disk = androidStorage(oldStore());
  const snapshots = [];
  disk.afterWrite = () => snapshots.push(new Map(disk.values));
  const migrated = await launch(disk.storage);
  await migrated.flush();
  expect(snapshots.length).toBeGreaterThan(15);
  for (const values of snapshots) {
    const restarted = await launch(androidStorage(values).storage);
    expect(restarted.data).toEqual(migrated.data);
    restarted.commit(data => ({ ...data }));
    await restarted.flush();
    expect(formatsIn(values)).toEqual(new Set([2]));
    expect(await loadedForm(values)).toEqual(migrated.data);
  }
});

test("a stop that is unticked after the migration stays unticked", async () => {
  const disk = androidStorage(oldStore());
  const app = await launch(disk.storage);
  app.commit(data => ({
    ...data,
    tripStops: data.tripStops.map(({ doneAt, ...stop }) => stop),
  }));
  await app.flush();
  expect((await loadedForm(disk.values)).tripStops[0].doneAt).toBeUndefined();
});
