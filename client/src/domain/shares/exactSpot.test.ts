import { expect, test } from "vitest";
import { mayVisit, pageToOpen } from "./exactSpot";

const SEARCH =
  "https://www.google.com/maps/search/?api=1&query=Deli%20%26%20Co%2C%204%20High%20St";

test.each([
  ["maps.google.com/?cid=123", "https://maps.google.com/?cid=123"],
  ["http://maps.app.goo.gl/abc?g_st=ic", "https://maps.app.goo.gl/abc?g_st=ic"],
  [
    "https://maps.apple.com/place?place-id=I1",
    "https://maps.apple.com/place?place-id=I1",
  ],
  ["https://g.co/kgs/abc", SEARCH],
  ["https://blog.example/deli", SEARCH],
  ["geo:0,0?q=Deli", SEARCH],
  [undefined, SEARCH],
])("for %s, the page is %s", (sourceUrl, page) => {
  expect(
    pageToOpen({ name: "Deli & Co", address: "4 High St", sourceUrl }),
  ).toBe(page);
});

test.each([
  ["https://consent.google.de/ml?continue=x", true],
  ["https://www.google.com/maps/place/Deli", true],
  ["http://www.google.com/maps/place/Deli", false],
  ["https://accounts.google.com/signin", false],
  ["https://www.google.com.example/maps", false],
  ["https://maps.apple.com/", false],
  ["intent://maps.google.com/#Intent;end", false],
  ["comgooglemaps://?q=Deli", false],
])("Google's page may go to %s: %s", (url, isAllowed) => {
  expect(mayVisit(url, "https://maps.app.goo.gl/abc")).toBe(isAllowed);
});
