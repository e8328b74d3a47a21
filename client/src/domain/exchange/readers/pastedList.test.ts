import { expect, it } from "vitest";
import { isPastedList, readPastedList } from "./pastedList";

const LINK = "https://maps.apple.com/?ll=35.01,135.77";
const SHORT = "https://maps.app.goo.gl/AbCdEf123";

it.each([
  ["- Nishiki Market - come hungry", "Nishiki Market", "come hungry"],
  ["12) **Tō-ji**: flea market", "Tō-ji", "flea market"],
  ["• ⛩️ Fushimi Inari (go early!)", "Fushimi Inari", "go early!"],
  ["[x] St. Paul's Cathedral is big", "St. Paul's Cathedral is big", undefined],
  ["3. Gion, best at dusk", "Gion", "best at dusk"],
  ["Louvre, Paris", "Louvre, Paris", undefined],
  ["Don't miss the Golden Pavilion! 😍", "the Golden Pavilion", undefined],
  ["Morning: Nijo Castle—quiet at 9", "Nijo Castle", "Morning\nquiet at 9"],
  ["[10/01/2027, 18:02] Anna: Park Güell - book", "Park Güell", "book"],
  ["1/10/27, 6:02 PM - Anna B: Casa Batlló", "Casa Batlló", undefined],
  ["Louvre\tgo early", "Louvre", "go early"],
  ["1.\tLouvre\t", "Louvre", undefined],
  ["Prague Castle -great views", "Prague Castle", "great views"],
  ["Charles Bridge- at dawn", "Charles Bridge", "at dawn"],
  ["Petřín => funicular", "Petřín", "funicular"],
  ["Trevi Fountain at night", "Trevi Fountain", "at night"],
  ["Museum at Eldridge Street", "Museum at Eldridge Street", undefined],
  ["Xochimilco on Saturday", "Xochimilco", "on Saturday"],
  ["Condesa for walking", "Condesa", "for walking"],
  ["7-Eleven", "7-Eleven", undefined],
  ["360 Chicago. The view is worth it", "360 Chicago", "The view is worth it"],
  [
    "* [Kissa](https://blog.example/a) – jazz",
    "Kissa",
    "jazz\nhttps://blog.example/a",
  ],
])("reads %s", (line, name, note) => {
  const [row] = readPastedList(line).rows;
  expect([row.name, row.note]).toEqual([name, note]);
});

it("keeps headings apart, and joins what belongs to one place", () => {
  const list = readPastedList(`Hi! Here are my tips

Kyoto:
1. Ramen shop ${LINK}
2. Tea room
   ask for the garden seat
   ${SHORT}
---
Day 2
Moss Inn
12 Example-dori, Kyoto
Pier - 35.1, 135.9`);
  expect(list.rows).toMatchObject([
    { name: "Ramen shop", link: LINK },
    { name: "Tea room", note: "ask for the garden seat", link: SHORT },
    { name: "Moss Inn", address: "12 Example-dori, Kyoto" },
    { name: "Pier", point: { lat: 35.1, lng: 135.9 } },
  ]);
  expect(list.headings).toEqual(["Kyoto", "Kyoto", "Day 2", "Day 2"]);
  expect(list.skipped.heading).toBe(3);
});

it("takes bullets of advice as the note of the name above them", () => {
  const list = readPastedList(`Fushimi Inari
- go early
- Bring water

Tō-ji:
* Free on the 21st

Nara
- Great Buddha
- Isuien`);
  expect(list.rows.map(({ name, note }) => [name, note])).toEqual([
    ["Fushimi Inari", "go early\nBring water"],
    ["Tō-ji", "Free on the 21st"],
    ["Great Buddha", undefined],
    ["Isuien", undefined],
  ]);
});

it("keeps a blog's paragraphs as notes", () => {
  const { rows, skipped } = readPastedList(`## 1. Edinburgh Castle

It has stood over the town since 1103, so allow three hours.

2. Arthur's Seat:
An easy hike

3. Katz's, 205 E Houston St

Touristy, but you have to go once.`);
  expect(rows).toMatchObject([
    {
      name: "Edinburgh Castle",
      note: expect.stringMatching(/^It has.*hours\.$/),
    },
    { name: "Arthur's Seat", note: "An easy hike" },
    {
      name: "Katz's",
      address: "205 E Houston St",
      note: "Touristy, but you have to go once.",
    },
  ]);
  expect(skipped.heading).toBe(0);
});

it.each([
  ["Louvre\nOrsay", true],
  [`Louvre\n${LINK}\nOrsay`, true],
  [`- Louvre ${LINK}\n- Orsay ${SHORT}`, true],
  ["Louvre", false],
  ["Café Example\n12 Rue Grimaldi, 98000 Monaco", false],
  ["12 Rue Grimaldi\n98000 Monaco", false],
  ["Lat: 35.01\nLon: 135.77", false],
  [`Eiffel Tower\nParis, France\n${SHORT}`, false],
  [`Louvre\n${LINK}\n\nOrsay\n${SHORT}`, false],
  [`${LINK}\n${SHORT}`, false],
])("tells whether %j is a list", (text, isList) => {
  expect(isPastedList(text)).toBe(isList);
});
