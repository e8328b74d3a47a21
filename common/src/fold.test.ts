import { expect, test } from "vitest";
import { foldText } from "./fold";

test.each([
  ["Straße", "strasse"],
  ["Vendœuvres", "vendoeuvres"],
  ["Tōkyō", "tokyo"],
  ["Bélâbre", "belabre"],
  ["İstanbul  Łódź", "istanbul lodz"],
  ["ＴＯＫＹＯ", "tokyo"],
  ["L’Été – “Bar”", `l'ete - "bar"`],
  ["ﾊﾞｽ", "バス"],
])("%s folds to %s", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test("marks that make another word are kept", () => {
  expect(foldText("バス")).not.toContain(foldText("ハ"));
  expect(foldText("мой")).not.toBe(foldText("мои"));
});
