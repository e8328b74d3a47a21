import { expect, test } from "vitest";
import { splitAtLinks } from "./links";

test.each([
  [
    "Tickets: https://example.com/a?b=1&c=2.",
    ["https://example.com/a?b=1&c=2"],
  ],
  ["(see www.example.com/menu), then", ["https://www.example.com/menu"]],
  [
    "https://example.org/wiki/Tower_(Kyoto)",
    ["https://example.org/wiki/Tower_(Kyoto)"],
  ],
  ["予約はHttps://example.jp/予約。必須", ["https://example.jp/予約"]],
  [
    "http://a.example\nhttp://b.example",
    ["http://a.example", "http://b.example"],
  ],
  ["javascript:alert(1) tel:112 awww.so nice www... https://", []],
])("the links of %j", (text, urls) => {
  const pieces = splitAtLinks(text);
  expect(pieces.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(pieces.map(piece => piece.text).join("")).toBe(text);
});
