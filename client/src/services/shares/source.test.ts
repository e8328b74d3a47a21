import { expect, test } from "vitest";
import { textToAdd } from "./source";

test.each([
  [{ text: "Café" }, "Café"],
  [
    { title: "Café", text: "1 Rue Haute", url: "geo:1,2" },
    "Café\n1 Rue Haute\ngeo:1,2",
  ],
  [{ title: "Café", text: "Café\ngeo:1,2", url: "geo:1,2" }, "Café\ngeo:1,2"],
  [{ title: "geo:1,2", text: "", url: "geo:1,2" }, "geo:1,2"],
  [{ title: "", text: "" }, undefined],
])("a browser's share of %j is one text", (parts, text) => {
  expect(textToAdd(`/add?${new URLSearchParams(parts)}`)).toBe(text);
});
