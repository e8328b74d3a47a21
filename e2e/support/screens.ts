import { nextId, THEN } from "../../client/test/sampleData";
import { button, field } from "./app";
import { sample } from "./sample";

const LONG =
  "Το πολύ μακρύ όνομα 清水寺の舞台 متحف الفن الإسلامي Llanfairpwllgwyngyllgogerychwyrndrobwll";
const [trip, roundTrip] = sample.trips;
const firstStop = sample.tripStops.find(
  stop => stop.tripId === trip.id && stop.dayIndex === 0 && stop.position === 0,
);

const underWay = {
  ...trip,
  id: nextId(),
  name: `Now ${LONG}`.slice(0, 80),
  startDate: new Date(Date.now() - 15 * 3_600_000).toISOString().slice(0, 10),
};

/** The sample, with a trip under way, long and non-Latin names, warnings, a kept link and an account. */
export const awkward = {
  ...sample,
  places: sample.places.map((place, at) =>
    at % 3 === 0 || place.id === firstStop.placeId
      ? {
          ...place,
          name: `${place.name} ${LONG}`.slice(0, 120),
          lists: [`Someday ${LONG}`],
          isPinApproximate: at % 2 === 0,
        }
      : place,
  ),
  trips: [
    ...sample.trips.map(each =>
      each === trip ? { ...trip, name: LONG.slice(0, 80) } : each,
    ),
    underWay,
  ],
  tripStops: sample.tripStops.flatMap(stop =>
    stop.tripId === trip.id
      ? [stop, { ...stop, id: nextId(), tripId: underWay.id }]
      : stop,
  ),
  keptLinks: [
    {
      id: nextId(),
      text: "https://maps.apple.com/?ll=1,2&q=Well",
      createdAt: THEN,
    },
  ],
  settings: {
    ...sample.settings,
    dailyLimitHours: 6,
    userId: "0123456789abcdef0123456789abcdef",
    displayName: LONG,
  },
};

const editor = `/trips/${trip.id}`;
const today = `/trips/${underWay.id}/today`;
const pasted = `/places/new?text=${encodeURIComponent(`- Louvre\n- ${LONG}`)}`;
const share = text => `/add?text=${encodeURIComponent(text)}`;

/** Every screen and sheet: its address, and the buttons that lead on from there. */
export const SCREENS = {
  places: ["/"],
  waiting: ["/", "1 needs a pin"],
  checkPins: ["/", /^Check pins/],
  exactSpot: ["/", /^Check pins/, "Get the exact spot"],
  placesMap: ["/", "Map"],
  placeDetail: [`/places/${firstStop.placeId}`],
  addToTrip: [`/places/${firstStop.placeId}`, "Add to trip"],
  pasteLink: ["/places/new"],
  manual: ["/places/new?mode=manual", "Save"],
  results: ["/places/new?text=fushimi"],
  town: ["/places/new?text=kyoto", /^Kyoto Town/],
  review: [pasted, /^1 ready/],
  lists: ["/", "Lists", /^Someday/],
  placeLists: [`/places/${firstStop.placeId}`, /Change lists$/],
  tripSource: ["/trips", "New trip", /change start from$/],
  dropPin: ["/places/new?mode=manual", "Drop a pin"],
  trips: ["/trips"],
  newTrip: ["/trips", "New trip", /change start date$/],
  suggestions: ["/suggestions"],
  editor: [editor],
  roundTrip: [`/trips/${roundTrip.id}`],
  backupList: [editor, /Backup$/],
  tripMenu: [editor, "Trip menu"],
  stop: [editor, /Stay \d/],
  hours: [editor, /Stay \d/, /^(Add|Edit) hours$/],
  leg: [editor, /^Walk/],
  dayMenu: [editor, "Day 1 menu"],
  editDay: [editor, /^Starts /],
  picker: [editor, "Add stops to Day 1"],
  route: [editor, "Open whole trip"],
  sharePlan: [editor, "Trip menu", /^Share plan/],
  today: [today],
  todayStop: [today, /Next$/],
  replan: [today, "Today's menu", /^Replan the rest/],
  tripMap: [editor, "Trip map"],
  tripPacking: [`${editor}/packing`],
  packing: ["/packing"],
  template: [`/packing/${sample.packingTemplates[0].id}`],
  settings: ["/settings"],
  signIn: ["/settings/sign-in"],
  reports: ["/settings/reports"],
  sharedIn: [share("https://maps.apple.com/?ll=38.7,-9.1&q=Arco")],
  matches: [
    share("https://www.google.com/maps/search/Quillon/@20.001,20.009,15z"),
  ],
  unreadable: [share("https://example.com/page")],
};

export async function visit(page, [path, ...buttons]) {
  await page.goto(path);
  for (const name of buttons) await button(page, name).first().click();
  await page
    .getByRole("heading")
    .or(field(page, "Search places"))
    .last()
    .waitFor();
  await page.waitForLoadState("networkidle");
}
