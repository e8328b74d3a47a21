import { BUILT_IN } from "../src/domain/categories/builtIn";
import { indexById } from "../src/domain/data/grouping";
import { planTrip } from "../src/domain/schedule/plan";
import { zoneOf } from "../src/domain/schedule/zoneLookup";
import { aPlace } from "./sampleData";
import { tripOf } from "./sampleTrips";

/** A time in Japan on the trip's second day, or on another day of April. */
export const inKyoto = (time, date = 6) =>
  new Date(`2027-04-0${date}T${time}:00+09:00`);

const place = (name, lat, lng, category, fields = {}) =>
  aPlace({
    name,
    lat,
    lng,
    city: "Kyoto",
    countryCode: "JP",
    categoryId: BUILT_IN[category].id,
    ...fields,
  });
const everyDay = (opens, closes) => Array(7).fill([[opens, closes]]);

/**
 * Three days from 5 April 2027. The second runs: Kinkaku-ji, Nishiki Market
 * (left at 13:00), Nijō Castle, Nanzen-ji, the theatre booked for 17:00, and the
 * hotel. `ticks` gives the local time at which a place was ticked that day.
 */
export function kyotoTrip(ticks = {}, tripFields = {}) {
  const hotel = place("Hotel Gojō", 34.9962, 135.7595, "stay", {
    address: "12 Gojō-dōri, Shimogyō Ward",
  });
  const data = tripOf(
    [
      [place("Fushimi Inari", 34.9671, 135.7727, "sights"), hotel],
      [
        place("Kinkaku-ji", 35.0394, 135.7292, "sights"),
        place("Nishiki Market", 35.005, 135.7649, "food"),
        place("Nijō Castle", 35.0142, 135.7481, "sights", {
          address: "541 Nijōjōchō, Nakagyō Ward",
          note: "Tickets at https://example.com/nijo",
        }),
        place("Nanzen-ji", 35.0114, 135.7944, "sights"),
        place("Gion Theatre", 35.0012, 135.7755, "activity"),
        hotel,
      ],
      [
        place("Kyoto Station", 34.9858, 135.7588, "transport"),
        place("Tokyo Station", 35.6812, 139.7671, "transport", {
          city: "Tokyo",
        }),
      ],
    ],
    {
      name: "Japan in spring",
      startDate: "2027-04-05",
      longLegMode: "transit",
      days: [{}, { startTime: "09:33" }, { title: "To Tokyo" }],
      ...tripFields,
    },
    [
      place("Museum of Kyoto", 35.0094, 135.7622, "culture", {
        hours: everyDay("10:00", "19:30"),
      }),
      place("Tea ceremony", 35.0052, 135.7708, "activity", {
        hours: everyDay("09:00", "11:00"),
      }),
      place("Tōdai-ji", 34.689, 135.8398, "sights", { city: "Nara" }),
    ],
  );
  const named = name => data.places.find(each => each.name === name);
  const stopFields = {
    "Hotel Gojō": { dwellMinutes: 0, isOvernight: true },
    "Kinkaku-ji": { dwellMinutes: 75 },
    "Nishiki Market": { dwellMinutes: 80 },
    "Nijō Castle": { dwellMinutes: 90 },
    "Gion Theatre": { bookedTime: "17:00", note: "Row F, seats 3 and 4" },
    "Kyoto Station": { dwellMinutes: 0 },
    "Tokyo Station": {
      dwellMinutes: 0,
      arrivalLeg: {
        fromPlaceId: named("Kyoto Station").id,
        minutes: 140,
        label: "Nozomi 21",
        departureTime: "10:30",
      },
    },
    "Museum of Kyoto": { dwellMinutes: 20 },
  };
  const tripStops = data.tripStops.map(stop => {
    const { name } = data.places.find(({ id }) => id === stop.placeId);
    const tick = stop.dayIndex === 1 && ticks[name];
    return {
      ...stop,
      ...stopFields[name],
      ...(tick && { doneAt: inKyoto(tick).toISOString() }),
    };
  });
  return { ...data, tripStops };
}

export const zonedPlanOf = ({ trips, tripStops, places }) =>
  planTrip(trips[0], tripStops, indexById(places), { zoneOf });
