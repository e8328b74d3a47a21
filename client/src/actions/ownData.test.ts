import { createPace } from "@saved-places/common/pace";
import { expect, test, vi } from "vitest";
import { writeExportFile } from "@/domain/backup/exportFile";
import { EMPTY_DATA } from "@/domain/data/data";
import { setFavorite } from "@/domain/places/changes";
import { legCacheAtom, rememberLegsAtom } from "@/store/legCache";
import { actionContext } from "../../test/actionContext";
import { androidStorage, launch } from "../../test/androidStorage";
import { loadedForm, storedForm } from "../../test/memoryStorage";
import {
  aPlace,
  dataWith,
  manyPlaces,
  nextId,
  THEN,
} from "../../test/sampleData";
import { fileOf } from "../../test/sampleFiles";
import { eraseEverything } from "./eraseEverything";
import { importBackup } from "./importBackup";
import { readImport } from "./readImport";
import { restoreData } from "./restoreData";

const own = dataWith({ places: manyPlaces(300) });
const file = dataWith({ places: [aPlace({ name: "Café Müller" })] });
const open = async disk => {
  const app = await launch(disk.storage);
  return { ...app, readData: () => app.data };
};

test.each(["merge", "replace"])(
  "after a %s and a restart, the data before it can be restored",
  async choice => {
    const disk = androidStorage(await storedForm(own));
    const app = await open(disk);
    expect(await app.restorePointTime()).toBeNull();
    await importBackup(app, file, choice);
    app.commit(setFavorite(file.places[0].id, true));
    await app.flush();

    const restarted = await open(disk);
    expect((await restoreData(restarted)).ok).toBe(true);
    await restarted.flush();
    expect(await loadedForm(disk.values)).toEqual(own);
  },
);

test("killed at any write of a Replace, the old data is there or can be restored", async () => {
  const disk = androidStorage(await storedForm(own));
  const snapshots = [];
  disk.afterWrite = () => snapshots.push(new Map(disk.values));
  await importBackup(await open(disk), file, "replace");
  for (const values of snapshots) {
    const app = await open(androidStorage(values));
    const point = await app.loadRestorePoint();
    if (point) expect(point).toEqual(own);
    expect(app.readData()).toEqual(
      point && app.readData().places.length === 1 ? file : own,
    );
  }
});

test("on a full device an import says so and changes nothing, and later edits are saved", async () => {
  const disk = androidStorage(await storedForm(own));
  disk.totalBytes = [...disk.values.values()].join("").length * 1.6;
  const app = await open(disk);
  expect((await importBackup(app, file, "merge")).reason).toContain("too full");
  expect(await app.flush()).toBe(true);
  expect(await loadedForm(disk.values)).toEqual(own);
});

test("after erasing, no name or coordinate is stored anywhere", async () => {
  const removeCopies = vi.fn();
  const forgetToken = vi.fn();
  const context = await actionContext(
    {
      ...own,
      setAside: [{ id: nextId(), source: "a", problem: "b", text: "Kyoto" }],
      settings: { ...own.settings, userId: "u-1", displayName: "Kyoto fan" },
    },
    { files: { removeCopies }, tokens: { forgetToken } },
  );
  context.stored.set(
    "savedPlacesLegs",
    '[["walk 35.01,135.77 35.02,135.78",{}]]',
  );
  context.atoms.set(legCacheAtom, new Map());
  await importBackup(context, file, "merge");

  expect(await eraseEverything(context)).toBe(true);
  context.atoms.set(rememberLegsAtom, [
    ["walk 1,1 2,2", { seconds: 1, meters: 1 }],
  ]);
  expect(context.atoms.get(legCacheAtom)).toBeUndefined();
  expect([...context.stored].join()).not.toMatch(/Kyoto|Müller|\d\.\d|u-1/);
  expect(await loadedForm(context.stored)).toEqual(EMPTY_DATA);
  expect(
    [removeCopies, forgetToken].map(call => call.mock.calls.length),
  ).toEqual([1, 1]);
});

test.each(["latin1", "utf16le"])(
  "an export saved again as %s is refused by its cause",
  async encoding => {
    const mark = encoding === "utf16le" ? "\uFEFF" : "";
    const bytes = Buffer.from(mark + writeExportFile(file, THEN), encoding);
    const outcome = await readImport(
      await actionContext(),
      fileOf("a.json", bytes),
      createPace(),
    );
    expect(outcome.reason).toContain("not UTF-8");
  },
);
