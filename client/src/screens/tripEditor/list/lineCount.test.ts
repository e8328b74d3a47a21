import { expect, test } from "vitest";
import { lineCount } from "./lineCount";

test.each([
  ["Kinkaku-ji", 1],
  ["Kyoto National Museum", 2],
  ["Fushimi Inari-taisha", 2],
  ["Go\nearly", 2],
  ["国立西洋美術館の常設展示室", 2],
  ["Internationales Kulturzentrum Oberammergau", 3],
  ["x".repeat(5_000), 4],
])("text %# takes the lines that it wraps to", (text, lines) => {
  expect(lineCount(text, 16, 130, 4)).toBe(lines);
});
