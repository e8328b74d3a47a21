import { expect, test } from "vitest";
import { addressWordsOf, withoutSmallWords } from "./addressWords";

test.each([
  ["26 Av. Princesse Grace", "26 Avenue Princesse Grâce"],
  ["Pl. du Casino", "Place du Casino"],
  ["Pl. Mayor", "Plaza Mayor"],
  ["20 Bd des Moulins", "20 boulevard des Moulins"],
  ["Landstr. 5", "Landstraße 5"],
  ["Feldkircher Str.", "Feldkircherstrasse"],
  ["St. Florinsgasse", "Sankt Florinsgasse"],
  ["W 34th St", "West 34th Street"],
  ["C/ de Mallorca", "Carrer de Mallorca"],
  ["McDonald’s", "McDonalds"],
])("%s is %s", (short, long) => {
  expect(addressWordsOf(short)).toEqual(addressWordsOf(long));
});

test("other streets stay apart", () => {
  expect(addressWordsOf("Av. du Port")).not.toEqual(
    addressWordsOf("Bd du Port"),
  );
});

test("small words go, unless they are the whole name", () => {
  expect(withoutSmallWords(["yacht", "club", "de"])).toEqual(["yacht", "club"]);
  expect(withoutSmallWords(["the", "the"])).toEqual(["the", "the"]);
});
