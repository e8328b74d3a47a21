import { expect, test } from "vitest";
import { distanceMeters } from "../geo";
import { splitShare } from "./findLinks";
import { readLink, readLinkOffline } from "./index";

const MAPS = "https://www.google.com/maps";
const ID = "0x47e66e2964e34e2d:0x8ddca9ee380ef7e0";
const PIN = `@1.5,2.5,17z/data=!4m5!3m4!1s${ID}!8m2!3d3.5!4d4.5`;
const escaped = words => encodeURIComponent(words).replace(/%20/g, "+");
const fromPhone = words =>
  `https://maps.google.com?q=${escaped(words)}&ftid=${ID}`;
const fromBrowser = words => `${MAPS}/place/${escaped(words)}/${PIN}`;
const fromList = words =>
  `${MAPS}/place/${escaped(words)}/data=!4m2!3m1!1s${ID}`;

test.each([
  ["Eat, Drink, Love Café", "12 High St, Bath BA1 5AQ, United Kingdom"],
  [
    "The Ritz-Carlton, Kyoto",
    "Kamogawa Nijo-Ohashi Hotori, Nakagyo Ward, Kyoto, 604-0902, Japan",
  ],
  ["The Peacock, Bath", "4 Low Rd, Bath, UK"],
  [
    "Hotel Imperial, a Luxury Collection Hotel",
    "Kärntner Ring 16, 1015 Wien, Austria",
  ],
  ["Le Louis XV", "Hôtel de Paris, Pl. du Casino, 98000 Monaco"],
  ["Arashiyama Bamboo Forest", "Ukyo Ward, Kyoto, Japan"],
  ["Colosseo", "Roma, Italia"],
  [
    "Burj Khalifa",
    "1 Sheikh Mohammed bin Rashid Blvd - Downtown - Dubai - United Arab Emirates",
  ],
  ["Times Square", "New York, New York"],
  ["Kyoto", "Japan"],
])("a phone's share of %s keeps its name whole and alone", (name, address) => {
  for (const link of [fromPhone, fromList].slice(
    0,
    name === "Times Square" ? 1 : 2,
  ))
    expect(readLinkOffline(link(`${name}, ${address}`))).toMatchObject({
      name,
      address,
    });
});

test.each(["Eat, Drink, Love Café", "The Ritz-Carlton, Kyoto"])(
  "%s with no address is all name",
  name => {
    for (const link of [fromPhone, fromBrowser, fromList]) {
      const reading = readLinkOffline(link(name));
      expect([reading.name, reading.address]).toEqual([name, undefined]);
    }
  },
);

test("a plus code goes to the address, and is never the name", () => {
  expect(
    readLinkOffline(fromPhone("52GR+3V Sunset Café, Agra, India")),
  ).toMatchObject({
    name: "Sunset Café",
    address: "52GR+3V, Agra, India",
  });
  const { name, address } = readLinkOffline(fromBrowser("57WF+VQ Dubai"));
  expect([name, address]).toEqual([undefined, "57WF+VQ Dubai"]);
});

test.each([
  `${MAPS}/search/restaurants/@48.85,2.29,15z`,
  `${MAPS}/search/?api=1&query=best+coffee+near+me`,
  `${MAPS}?q=Hotels+in+Kyoto`,
  "https://maps.apple.com/?q=Restaurants&sll=48.85,2.29",
  "geo:48.85,2.29?q=pharmacies",
])("%s is a search, and names no place", text => {
  const { isSearch, name } = readLinkOffline(text);
  expect([isSearch, name]).toEqual([true, undefined]);
});

test("a listed place may be called Coffee", () => {
  expect(readLinkOffline(fromPhone("Coffee")).name).toBe("Coffee");
});

test.each([
  `${MAPS}/dir/1.5,2.5/3.5,4.5/`,
  `${MAPS}/dir/?api=1&destination=Louvre`,
  "https://maps.apple.com/directions?destination=3.5,4.5",
  "https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B3.5%2C4.5",
])("%s says that it is a route", text => {
  expect(readLinkOffline(text).isRoute).toBe(true);
});

test.each([
  "Gesetzte Markierung",
  "Repère placé",
  "Segnaposto inserito",
  "ドロップされたピン",
  "已放置的图钉",
])("%s is not a name", label => {
  const link = `https://maps.apple.com/?ll=3.5,4.5&q=${escaped(label)}`;
  const { type, name } = readLinkOffline(`${label}\n${link}`);
  expect([type, name]).toEqual(["place", undefined]);
});

test.each([
  [
    "https://www.openstreetmap.org/?mlat=48.8583&mlon=2.2945#map=12/48.9/2.4",
    48.8583,
    2.2945,
  ],
  ["https://osm.org/go/0EEQjE--?m=", 51.511, 0.055],
  [
    "https://waze.com/ul?ll=45.6906304%2C-120.810983&navigate=yes",
    45.69063,
    -120.81098,
  ],
  [
    "https://www.waze.com/live-map/directions?to=ll.45.7812%2C4.8297&from=ll.1.5%2C2.5",
    45.7812,
    4.8297,
  ],
  ["https://waze.com/ul/hu4pruydqq", 57.64911, 10.40744],
  ["https://omaps.app/B4srhdHVVt/Some_Name", 64.5234, 12.1234, "Some Name"],
  ["om://B4srhdHVVt/Tea,_Tea", 64.5234, 12.1234, "Tea, Tea"],
  ["https://omaps.app/map?v=1&ll=3.5,4.5&n=Old%20Well", 3.5, 4.5, "Old Well"],
  [`${MAPS}/embed/v1/place?key=K&q=3.5,4.5`, 3.5, 4.5],
  [
    `${MAPS}/embed?pb=!1m17!1m12!1m3!1d2624!2d4.49!3d3.5!3m3!1m2!1s0x0%3A0x0!2zM8KwMzAnMDAuMCJOIDTCsDMwJzAwLjAiRQ!5e0`,
    3.5,
    4.5,
  ],
])("%s is a place", (text, lat, lng, name = undefined) => {
  const reading = readLinkOffline(text);
  expect([reading.type, reading.name]).toEqual(["place", name]);
  expect(distanceMeters(reading, { lat, lng })).toBeLessThan(
    text.includes("/go/") ? 300 : 10,
  );
});

test("another app's view is only a hint, and its two links are one place", () => {
  expect(
    readLinkOffline(
      "https://www.openstreetmap.org/way/5013364#map=18/48.858/2.294",
    ),
  ).toMatchObject({
    type: "unreadable",
    near: { lat: 48.858, lng: 2.294 },
  });
  expect(
    splitShare("Well\nom://B4srhdHVVt/Well\nhttps://omaps.app/B4srhdHVVt/Well"),
  ).toHaveLength(1);
});

test("an embedded map gives its name, and its camera as the hint", () => {
  const fields = `!1m18!1m12!1m3!1d2624.99!2d2.2919!3d48.8583!2m3!1f0!2f0!3f0!3m2!1i1024!2i768!4f13.1!3m3!1m2!1s${escaped(ID)}!2sEiffel%20Tower!5e0`;
  expect(
    readLinkOffline(
      `<iframe src="${MAPS}/embed?pb=${fields}" width="600"></iframe>`,
    ),
  ).toMatchObject({
    type: "lookup",
    name: "Eiffel Tower",
    near: { lat: 48.8583, lng: 2.2919 },
  });
});

test("other links go to the note of the place that they stand by", () => {
  const [a, b] = ["geo:1.5,2.5", "geo:3.5,4.5"];
  const blog = "Review: https://blog.example/well";
  for (const text of [
    `Well\n${blog}\n${a}`,
    `Well\n${a}\n${blog}`,
    `Well\n${a} ${blog}`,
  ])
    expect(readLinkOffline(text)).toMatchObject({ name: "Well", note: blog });
  const notes = splitShare(`${a} www.one.example\n${blog}\n${b}`).map(
    text => readLinkOffline(text).note,
  );
  expect(notes).toEqual(["www.one.example", blog]);
});

const redirect = () =>
  new Response(null, {
    status: 301,
    headers: { location: "https://maps.apple.com/?ll=3.5,4.5" },
  });
const refusal = status => new Response(null, { status });

test.each([
  ["NV6DASZVMV8GZ.", "NV6DASZVMV8GZ."],
  ["NV6DASZVMV8GZ..", "NV6DASZVMV8GZ."],
  ["NV6DASZVMV8GZq.", "NV6DASZVMV8GZq"],
  ["short.", "short."],
  ["short.", "short"],
])("Apple's id in %s is %s", async (typed, id) => {
  const url = `https://maps.apple/p/${id}`;
  const reading = await readLink(
    `See https://maps.apple/p/${typed}`,
    async asked => (asked === url ? redirect() : refusal(404)),
  );
  expect(reading).toMatchObject({ type: "place", url });
});

test.each([
  [[404], "place"],
  [[404, 404], "place"],
  [[404, 404, 404], "dead-link"],
  [[429], "busy"],
  [[503], "server-error"],
])("a short link that first answers %j is %s", async (statuses, outcome) => {
  const answers = statuses.map(refusal);
  const reading = await readLink(
    "https://maps.app.goo.gl/abc",
    async () => answers.shift() ?? redirect(),
  );
  expect(reading.reason ?? reading.type).toBe(outcome);
});
