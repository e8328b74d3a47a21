// Invented files in the shapes that other apps write.
import { strToU8, zipSync } from "fflate";

type Content = string | Uint8Array;

export const bytesOf = (content: Content) =>
  typeof content === "string" ? strToU8(content) : content;

export const zipOf = (files: Record<string, Content>, options = {}) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [path, bytesOf(content)]),
    ),
    options,
  );

/** As the picker hands a file over. */
export function fileOf(name: string, content: Content) {
  const bytes = bytesOf(content);
  return {
    name,
    size: bytes.length,
    read: async (start: number, end: number) => bytes.subarray(start, end),
  };
}

export const collection = (features: object[]) =>
  JSON.stringify({ type: "FeatureCollection", features }, null, 2);

export const feature = (coordinates: number[], properties: object) => ({
  geometry: { coordinates, type: "Point" },
  properties,
  type: "Feature",
});

export const listLink = (name: string, id: string) =>
  `https://www.google.com/maps/place/${encodeURIComponent(name).replace(/%20/g, "+")}/data=!4m2!3m1!1s${id}`;

/** Ids whose first half is a cell in Kyoto, and one 2.5 km from the Eiffel Tower. */
export const IDS = {
  teaHouse: "0x600108d3e5a1b2c1:0xfedcba9876543210",
  noodles: "0x6001089c1a2b3c4d:0x1111",
  otherNoodles: "0x600108ae918b02ef:0x2222",
  tower: "0x47e66e2964e34e2d:0x8ddca9ee380ef7e0",
};

export const STARS = collection([
  feature([135.7788, 35.0011], {
    date: "2023-04-02T08:15:00Z",
    google_maps_url: `http://maps.google.com/?cid=${BigInt(IDS.teaHouse.replace(/.*:/, ""))}`,
    location: {
      address: "1 Example-cho, Higashiyama Ward, Kyoto, 605-0000, Japan",
      country_code: "JP",
      name: "Moss Tea House",
    },
  }),
  feature([0, 0], {
    date: "2022-01-05T10:00:00Z",
    google_maps_url: "http://maps.google.com/?q=38.7139,-9.1334",
    Comment: "No location information is available for this saved place",
  }),
]);

export const WANT_TO_GO = `Ideas for spring

Title,Note,URL,Tags,Comment
,,,,
Moss Tea House,"Go early,
before the coaches",${listLink("Moss Tea House", IDS.teaHouse)},,
Menya Example Ramen,=1+1,${listLink("Menya Example Ramen", IDS.noodles)},,
Menya Example Ramen,,${listLink("Menya Example Ramen", IDS.otherNoodles)},,
Eiffel Tower,,${listLink("Eiffel Tower", IDS.tower)},,
Old Bookshop,Ask for maps,https://www.google.com/search?q=Old+Bookshop&ludocid=77,,
`;

export const COFFEE = `Titel,Notiz,URL,Tags,Kommentar
Gesetzte Markierung,Röstet selbst,"https://www.google.com/maps/search/48.1371,11.5754",,
`;

export const TAKEOUT = {
  "Takeout/archive_browser.html": "<html></html>",
  "Takeout/Maps (your places)/Saved Places.json": STARS,
  "Takeout/Saved/Want to go.csv": WANT_TO_GO,
  "Takeout/Saved/Coffee.csv": COFFEE,
  "Takeout/Saved/Empty list.csv": "Title,Note,URL\n",
  "Takeout/Chrome/Passwords.csv":
    "name,url,username,password,note\nbank,https://bank.example,me,secret,\n",
  "Takeout/Contacts/All.csv": "Name,Address\nAunt May,20 Example Street\n",
  "Takeout/Google Photos/IMG_1.jpg": new Uint8Array([0xff, 0xd8, 0, 1]),
  "Takeout/Google Photos/IMG_1.jpg.json": '{"geoData":{"latitude":1}}',
};

export const kml = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Portugal</name>${body}</Document></kml>`;

export const placemark = (name: string, coordinates: string, more = "") =>
  `<Placemark><name>${name}</name>${more}<Point><coordinates>
    ${coordinates}
  </coordinates></Point></Placemark>`;

/** A Takeout list of this many different places around Kyoto. */
export const longList = (count: number, from = 0) =>
  `Title,Note,URL\n${Array.from({ length: count }, (_, at) => {
    const n = from + at + 1;
    const name = `Example ${["Café", "Hall", "Garden", "Store"][n % 4]} ${n}`;
    const cell = (0x600108000000 + ((n * 2654435761) % 0xffffff)).toString(16);
    return `${name},${n % 5 ? "" : "Go early"},${listLink(name, `0x${cell}0001:0x${n.toString(16)}`)}`;
  }).join("\n")}\n`;
