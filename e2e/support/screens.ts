import { inKyoto, kyotoTrip } from "../../client/test/kyotoTrip";
import { aPlace, nextId, THEN } from "../../client/test/sampleData";
import { button, field, importFile, openApp } from "./app";
import { sample } from "./sample";
import { appShare } from "./shares";

/** Every long name of the data holds this. */
export const LONG_MARK = "Το πολύ";
const LONG = `${LONG_MARK} μακρύ όνομα 清水寺の舞台 متحف الفن الإسلامي Llanfairpwllgwyngyllgogerychwyrndrobwll`;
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
const shown = text => page => page.getByText(text).first().waitFor();
const share = text => `/add?text=${encodeURIComponent(text)}`;

/** The screens and the main sheets: an address, and the buttons that lead on from there. */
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
  results: [
    "/places/new?text=fushimi",
    shown(/^(Well-known|Addresses and more) places$/),
  ],
  town: ["/places/new?text=kyoto", /^Kyoto Town/, shown(/^Best-known sights/)],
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
    share(appShare("Café Zéphyrine, Low Road 3, Testhaven", 20.01, 20)),
  ],
  unreadable: [share("https://example.com/page")],
};

const tick = name => page =>
  page.getByRole("checkbox", { name }).first().click();
const selecting = ["/", "Sort and select", "Select places", tick(/^Select /)];
const detail = `/places/${firstStop.placeId}`;
const empty = (...way) => ({ way, data: {} });
const inParis = (...way) => ({
  way: ["/", "Map", ...way],
  data: { places: [aPlace({ name: "Inn", lat: 48.8575, lng: 2.2965 })] },
});
const kyoto = kyotoTrip({ "Kinkaku-ji": "10:50" });
const onTheClock = (time, path, ...way) => ({
  way: [`/trips/${kyoto.trips[0].id}${path}`, ...way],
  data: {
    ...kyoto,
    places: kyoto.places.map(place => ({
      ...place,
      isPinApproximate: /^(Nijō|Gion|Tea)/.test(place.name),
    })),
    tripStops: kyoto.tripStops.map(stop =>
      stop.bookedTime ? { ...stop, bookedTime: "15:00" } : stop,
    ),
  },
  now: inKyoto(time),
});

/** All of `SCREENS`, then the lesser sheets and dialogs, and the states that need other data. */
export const SCENES = {
  ...Object.fromEntries(
    Object.entries({
      ...SCREENS,
      matches: [...SCREENS.matches, shown("Is it one of these?")],
      sort: ["/", "Sort and select"],
      cities: ["/", "City"],
      noMatch: ["/", page => field(page, "Search places").fill("qqqq")],
      selection: selecting,
      sharePlaces: [...selecting, "Share selected"],
      deletePlaces: [detail, "Delete"],
      editPlace: [`${detail}/edit`],
      country: [`${detail}/edit`, /change country$/],
      newCategory: [`${detail}/edit`, "New category"],
      reviewCounts: [pasted, shown("1 ready")],
      editTrip: [editor, /edit trip$/],
      typedLeg: [
        editor,
        /^Walk/,
        page => page.getByRole("radio").last().click(),
      ],
      sleep: [editor, /Stay \d/, "Sleep here"],
      dayPicker: [editor, "Day 1 menu", "Move this day"],
      newTemplate: ["/packing", "New template"],
      erase: ["/settings", "Erase all data"],
      importPreview: [
        "/settings",
        page => importFile(page, "samples/traveler.json"),
        shown("Keeping both"),
      ],
    }).map(([name, way]) => [name, { way, data: awkward }]),
  ),
  firstRun: empty("/"),
  noTrips: empty("/trips"),
  noSuggestions: empty("/suggestions"),
  noTemplates: empty("/packing"),
  noneWaiting: empty("/places/waiting"),
  pinCard: inParis("Inn"),
  sight: inParis("Eiffel Tower, not saved"),
  townTicked: empty(...SCREENS.town, "Select all"),
  timedDay: onTheClock("11:00", ""),
  travelDay: onTheClock("11:00", "", /Day 3$/),
  leftOut: onTheClock("11:00", "", "Trip menu", /^Fill days/, page =>
    button(page, "OK").waitFor(),
  ),
  todayOnTheClock: onTheClock("11:00", "/today"),
};

/** A step is a button's name, or a function of the page. */
export async function visit(page, [path, ...steps]) {
  await page.goto(path);
  for (const step of steps)
    await (typeof step === "function"
      ? step(page)
      : button(page, step).first().click());
  await page
    .getByRole("heading")
    .or(field(page, "Search places"))
    .last()
    .waitFor();
  // This only lets late parts arrive, and on a busy machine it sometimes never comes.
  await page
    .waitForLoadState("networkidle", { timeout: 10_000 })
    .catch(() => {});
}

export async function openScene(page, { way, data, now }) {
  if (now) await page.clock.setFixedTime(now);
  await openApp(page, data, "/health");
  await visit(page, way);
}
