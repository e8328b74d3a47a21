import { expect, test } from "vitest";
import { joinNotes } from "./notes";

test.each([
  [["go early", " ", "go early"], "go early"],
  [["go early", "go early, before 8"], "go early, before 8"],
  [["Open at 10", "at 1"], "Open at 10\nat 1"],
  [["noon", "no"], "noon\nno"],
  [["朝早く行く", "早く"], "朝早く行く"],
  [[undefined, ""], undefined],
])("%j join as %j", (notes, joined) => {
  expect(joinNotes(notes)).toBe(joined);
});
