import { expect, test } from "vitest";
import { actionContext } from "../../../test/actionContext";
import { aTrip, nextId } from "../../../test/sampleData";
import { addPackingItems, editTemplate, removePackingItem } from "./changes";
import { isReturnPress, itemProblem, missingItems, readItems } from "./items";

test("case aside an item is the same, but an accent makes another word", () => {
  expect(missingItems(["rose"], ["Rose", "rosé", "ROSE\u0301"])).toEqual([
    "rosé",
  ]);
  expect(itemProblem("HAT", ["Hat"])).toBe("This is already on the list.");
});

test("pasted lines are items, whatever their line ends", () => {
  expect(readItems(" Hat \r\n\r\nSun cream\rMap\n")).toEqual({
    items: ["Hat", "Sun cream", "Map"],
  });
  expect(readItems(" \n")).toEqual({ error: "Enter an item." });
});

test.each([
  ["Passport", "Pass\nport", true],
  ["Passport", "Passport\n", true],
  ["Passport", "P\nt", true],
  ["", "Hat\nMap", false],
  ["Hat", "Hat\nMap", false],
])("from %j, %j is a press of Return: %s", (before, typed, isReturn) => {
  expect(isReturnPress(before, typed)).toBe(isReturn);
});

test("undoing a template edit keeps an item added since", async () => {
  const id = nextId();
  const { commit, readData } = await actionContext({
    packingTemplates: [{ id, name: "City", items: ["Hat", "Map", "Pen"] }],
  });
  const removal = commit(editTemplate(id, { items: ["Hat", "Pen"] }));
  commit(editTemplate(id, { items: ["Hat", "Pen", "Socks"] }));
  removal.undo();
  expect(readData().packingTemplates[0].items).toEqual([
    "Hat",
    "Map",
    "Pen",
    "Socks",
  ]);
});

test("undoing a removal does not double an item that was added again", async () => {
  const trip = aTrip();
  const { commit, readData } = await actionContext({ trips: [trip] });
  commit(addPackingItems(trip.id, ["Hat", "Map"]));
  const removal = commit(removePackingItem(readData().packingItems[0].id));
  commit(addPackingItems(trip.id, ["hat"]));
  removal.undo();
  expect(readData().packingItems.map(item => item.text)).toEqual([
    "Map",
    "hat",
  ]);
});
