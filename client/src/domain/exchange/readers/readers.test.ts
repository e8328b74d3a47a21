import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { createPace } from "@saved-places/common/pace";
import { describe, expect, it } from "vitest";
import {
  COFFEE,
  collection,
  feature,
  fileOf,
  kml,
  placemark,
  STARS,
  TAKEOUT,
  WANT_TO_GO,
  zipOf,
} from "../../../../test/sampleFiles";
import { readPlacesFile } from ".";

const read = (name, content) =>
  readPlacesFile(fileOf(name, content), name, createPace());
const rowsOf = async (name, content) => {
  const outcome = await read(name, content);
  expect(outcome.reason).toBeUndefined();
  return outcome.reading.rows;
};

describe("Google Takeout", () => {
  it("reads the places of a zip, and none of its other tables", async () => {
    const rows = await rowsOf("takeout.zip", zipOf(TAKEOUT));
    expect(rows.map(row => row.lists[0] ?? row.section)).toEqual([
      ...Array(2).fill("Starred places"),
      ...Array(5).fill("Want to go"),
      "Coffee",
    ]);
  });

  it("makes stars favorites, and 0,0 no position", async () => {
    const [named, bare] = await rowsOf("x.txt", STARS);
    expect(named).toMatchObject({
      name: "Moss Tea House",
      point: { lat: 35.0011, lng: 135.7788 },
      createdAt: "2023-04-02T08:15:00.000Z",
      isFavorite: true,
    });
    expect([bare.point, bare.note]).toEqual([undefined, undefined]);
  });

  it("reads the old form, reviews and labels", async () => {
    const one = async properties =>
      (await rowsOf("a.json", collection([feature([2, 1], properties)])))[0];
    expect(
      await one({
        "Google Maps URL": "http://maps.google.com/?cid=5",
        Location: { Address: "1 Road", "Business Name": "Long name" },
        Published: "2017-01-01T00:00:00Z",
        Title: "Old",
      }),
    ).toMatchObject({ name: "Old", address: "1 Road", isFavorite: true });
    const review = await one({
      google_maps_url: "http://maps.google.com/?cid=5",
      five_star_rating_published: 4,
      review_text_published: "Good",
    });
    expect([review.note, review.isFavorite]).toEqual(["Good", undefined]);
    const label = await one({ name: "Home", address: "2 Road" });
    expect([label.name, label.isFavorite]).toEqual(["Home", undefined]);
  });

  it("finds a list's header below its description, in any language", async () => {
    const rows = await rowsOf("Want to go.csv", WANT_TO_GO);
    expect(rows.map(row => row.note).slice(0, 2)).toEqual([
      "Go early,\nbefore the coaches",
      "=1+1",
    ]);
    const russian = COFFEE.replace(/^.*/, "Название,Заметка,URL");
    expect(await rowsOf("お気に入りの場所.csv", russian)).toMatchObject([
      { name: "Gesetzte Markierung", note: "Röstet selbst", isFavorite: true },
    ]);
  });
});

describe("KML and GPX", () => {
  it("takes the nearest folder, plain notes and the user's columns", async () => {
    const { reading } = await read(
      "map.kmz",
      zipOf({
        "images/icon.png": "x",
        "doc.kml": kml(`<Folder><name>Food</name>
          ${placemark(
            "Tasca &amp; Co",
            "-9.14,38.71,0",
            `<description><![CDATA[<img src="a"/>Fish &amp; rice<br>Price: low]]></description>
            <ExtendedData><Data name="Price"><value>low</value></Data>
            <Data name="Open"><value>late</value></Data>
            <Data name="gx_media_links"><value>https://a.example</value></Data></ExtendedData>`,
          )}</Folder>
          <Placemark><name>&lt;i&gt;Inn</name><address>3 Rua, Porto</address></Placemark>
          <Placemark><LineString><coordinates>1,1 2,2</coordinates></LineString></Placemark>`),
      }),
    );
    expect(reading.rows).toMatchObject([
      {
        name: "Tasca & Co",
        point: { lat: 38.71, lng: -9.14 },
        note: "Fish & rice\nPrice: low\nOpen: late",
        lists: ["Food"],
      },
      { name: "<i>Inn", address: "3 Rua, Porto", lists: ["Portugal"] },
    ]);
    expect(reading.skipped.shape).toBe(1);
  });

  it("reads the files that an Organic Maps backup links to", async () => {
    const backup = zipOf({
      "doc.kml": kml(
        "<NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink>",
      ),
      "files/a.kml": kml(placemark("A", "1,2")).replace(
        /<(\/?)(?=\w)/g,
        "<$1k:",
      ),
    });
    expect(await rowsOf("b.zip", zipOf({ "b.kmz": backup }))).toMatchObject([
      { name: "A", point: { lat: 2, lng: 1 } },
    ]);
  });

  it("reads waypoints, with OsmAnd's groups, and counts tracks", async () => {
    const { reading } = await read(
      "favourites.gpx",
      `<gpx><metadata><name>Alps</name><author><name>Me</name></author></metadata>
      <wpt lat="46.5" lon="8"><name>Hut</name><desc>Soup</desc><cmt>Cash</cmt>
        <link><type>text/html</type></link></wpt>
      <wpt lat="46" lon="7"><type>Lakes</type>
        <extensions><osmand:address>Shore 1</osmand:address></extensions></wpt>
      <trk><name>Walk</name><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></gpx>`,
    );
    expect(reading.rows).toMatchObject([
      { name: "Hut", note: "Soup\nCash", lists: ["Alps"] },
      { address: "Shore 1", lists: ["Lakes"] },
    ]);
    expect(reading.skipped.shape).toBe(1);
  });
});

it("joins Mapstr's two files", async () => {
  const table = `date,name,address,icon,userComment,rating,tags,photos
7/25/22 8:15,Chez A,"1 Rue, Lyon",restaurant,Book,,Dinner#Lyon,\n`;
  const rows = await rowsOf(
    "export.zip",
    zipOf({
      "mapstr.csv": table,
      "__MACOSX/._mapstr.csv": table,
      "mapstr.geojson": collection([
        feature([4.83, 45.76], {
          name: "Chez A",
          address: "1 Rue, Lyon",
          userComment: "Book",
          tags: [{ name: "Dinner", color: "#fff" }, { name: "Lyon" }],
        }),
      ]),
    }),
  );
  const expected = {
    note: "Book",
    lists: ["Dinner", "Lyon"],
    createdAt: new Date(2022, 6, 25, 8, 15).toISOString(),
  };
  expect(rows).toMatchObject([{ ...expected, point: { lat: 45.76 } }]);
  expect(await rowsOf("mapstr.csv", table)).toMatchObject([expected]);
});

describe("a spreadsheet", () => {
  const clean =
    "name,lat,lng,note\nCafé de Flore,48.8541,2.3326,the best of the cafes on the way to the station\n";
  const semicolons = clean.replace(/,/g, ";").replace(/\./g, ",");
  it.each([
    ["UTF-8", clean],
    ["a mark and CRLF", `\ufeff${clean.replace(/\n/g, "\r\n")}`],
    ["CR alone", clean.replace(/\n/g, "\r")],
    ["UTF-16", Buffer.from(`\ufeff${clean.replace(/,/g, "\t")}`, "utf16le")],
    ["Windows-1252", createSinglebyteEncoder("windows-1252")(semicolons)],
    ["a title and blank rows", `My trip;;\n\n${semicolons};;;\n`],
    [
      "German titles",
      semicolons.replace(/.*/, "NAME;Breitengrad;Längengrad;Notiz"),
    ],
    ["one cell", clean.replace("lat,lng", "GPS").replace(/48.*26/, '"$&"')],
    ["degree signs", clean.replace("41,", "41° N,").replace("26,", "26° E,")],
  ])("reads the same with %s", async (_, content) => {
    expect(await rowsOf("Paris.csv", content)).toMatchObject([
      {
        name: "Café de Flore",
        point: { lat: 48.8541, lng: 2.3326 },
        note: expect.stringMatching(/^the best/),
        lists: ["Paris"],
      },
    ]);
  });

  it("reads an accountant's minus, and keeps a date that has two meanings", async () => {
    const rows = await rowsOf(
      "a.csv",
      "name,lat,lng,date\nA,38.7,(9.1),14.03.2024\nB,38.7,9.1-,01/02/2024",
    );
    expect(rows).toMatchObject([
      { point: { lng: -9.1 }, createdAt: "2024-03-14T00:00:00.000Z" },
      { point: { lng: -9.1 }, createdAt: undefined, note: "01/02/2024" },
    ]);
  });

  it("gives no position for a blank or impossible one", async () => {
    const rows = await rowsOf("a.csv", "name,lat,lng\nA,,5\nB,95,5\n042,0,0");
    expect(rows.map(({ name, point }) => [name, point])).toEqual(
      ["A", "B", "042"].map(name => [name, undefined]),
    );
  });
});

it("leaves our own export to its reader", async () => {
  const own = JSON.stringify({ places: [{ name: '"type":"Feature"' }] });
  expect(await read("a.json", own)).toEqual({ type: "ownExport" });
});

it.each([
  ["", /empty/],
  ["a,b\n1,2", /Name, and with Latitude and Longitude/],
  ["name,lat,lng\nA,41,9,12,4", /Row 2 has more cells/],
  ['name,note\nA,"open\nB,x', /Row 2 has a quote/],
  [STARS.slice(0, -30), /cut short/],
  [kml(placemark("A", "1,2")).slice(0, -12), /cut short/],
  [zipOf(TAKEOUT).subarray(0, 900), /cut short/],
  ["<gpx><trk/><rte/></gpx>", /only 2 tracks/],
  [
    kml(
      "<NetworkLink><Link><href>https://a.example</href></Link></NetworkLink>",
    ),
    /only a link to the map.*Keep data up to date/,
  ],
  [new Uint8Array([0x1f, 0x8b, 8, 0]), /\.tgz/],
  [zipOf({ "[Content_Types].xml": "<a/>" }), /\.xlsx/],
  [zipOf({ "Takeout/a.html": "<a/>" }), /tick both/],
  ["<html><body>Sign in</body></html>", /not a file of places/],
])("names the cause of refusal %#", async (content, cause) => {
  expect((await read("file", content)).reason).toMatch(cause);
});
