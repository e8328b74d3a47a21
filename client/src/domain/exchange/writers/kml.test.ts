import { createPace } from "@saved-places/common/pace";
import { expect, test } from "vitest";
import { formatTime } from "@/domain/schedule/clockTime";
import { kyotoTrip, zonedPlanOf } from "../../../../test/kyotoTrip";
import { aPlace } from "../../../../test/sampleData";
import { fileOf } from "../../../../test/sampleFiles";
import { readPlacesFile } from "../readers";
import { writePlacesKml, writePlanKml } from ".";

async function rowsOf(kml) {
  const name = "sent.kml";
  const outcome = await readPlacesFile(fileOf(name, kml), name, createPace());
  return outcome.reading.rows;
}

test("our own import reads a plan back, with a list for each day", async () => {
  const rows = await rowsOf(writePlanKml(zonedPlanOf(kyotoTrip()), formatTime));
  expect(rows).toHaveLength(13);
  expect(rows.find(({ name }) => name === "Nijō Castle")).toMatchObject({
    point: { lat: 35.0142, lng: 135.7481 },
    address: "541 Nijōjōchō, Nakagyō Ward",
    note: "Day 2 · 13:23 · Stay 1 h 30 min\nTickets at https://example.com/nijo",
    lists: ["Day 2 · Tue 6 Apr"],
  });
  expect(rows.at(-1).lists).toEqual(["Backup list"]);
});

test.each([
  `<b>Tom</b> & "Jerry's" &amp; &#39; ]]>`,
  "</name></Placemark><NetworkLink>",
  "清水寺 🌸 متحف =1+1 042",
])("%s comes back as typed", async text => {
  const note = `${text}\nsecond line\n\nfourth`;
  const point = { lat: -0.0000004, lng: 100 };
  const place = aPlace({ name: text, address: text, note, ...point });
  expect(await rowsOf(writePlacesKml(text, [place]))).toMatchObject([
    { name: text, address: text, note, point, lists: [text] },
  ]);
});

test("what XML cannot hold is left out", async () => {
  const place = aPlace({ name: "a\u0000b\u001bc\ud800d\uffff" });
  const [{ name }] = await rowsOf(writePlacesKml("Places", [place]));
  expect(name).toBe("abcd");
});
