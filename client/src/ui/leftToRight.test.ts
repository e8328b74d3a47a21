import { expect, test } from "vitest";
import { leftToRight } from "./leftToRight";

test.each([
  ["Kyoto · 45 min", "Kyoto · 45 min"],
  ["متحف الفن الإسلامي", "متحف الفن الإسلامي"],
  ["רחוב דיזנגוף 50", "רחוב דיזנגוף 50"],
  ["Removed متحف", "Removed متحف"],
  ["الدوحة · 45 min", "^الدوحة^ · 45 min"],
  ["متحف is closed on Mondays.", "^متحف is closed on Mondays."],
])("%s is drawn as %s", (line, marked) => {
  expect(leftToRight(line)).toBe(marked.replaceAll("^", "\u200e"));
});
