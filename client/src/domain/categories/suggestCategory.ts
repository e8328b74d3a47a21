import { BUILT_IN } from "./builtIn";

/** The geocoder's kinds: the gazetteer's own and OpenStreetMap's values. */
const KINDS = {
  sights:
    "attraction viewpoint monument memorial castle fort ruins palace tower lighthouse landmark square fountain archaeological_site place_of_worship church cathedral temple shrine mosque monastery city_gate bridge synagogue cemetery street quarter village town region",
  food: "restaurant cafe bar pub biergarten fast_food food_court ice_cream bakery pastry confectionery deli winery brewery foodmarket",
  culture:
    "museum gallery theatre arts_centre artwork library cinema planetarium concert_hall university",
  nature:
    "park garden nature_reserve peak volcano beach bay water waterfall spring wood glacier cave_entrance island valley picnic_site nationalpark forest mountain lake river cave canyon desert coast trail",
  activity:
    "zoo aquarium theme_park water_park stadium sports_centre swimming_pool golf_course casino nightclub public_bath sauna marina playground ice_rink themepark baths cablecar activity",
  shopping:
    "mall marketplace department_store supermarket convenience clothes shoes books gift jewelry boutique antiques bag toys cosmetics market shop",
  stay: "hotel hostel motel guest_house apartment chalet alpine_hut camp_site caravan_site resort",
  transport:
    "airport aerodrome terminal station halt tram_stop subway_entrance bus_station bus_stop ferry_terminal parking car_rental fuel heliport port",
};

const CATEGORY_BY_KIND = new Map(
  Object.entries(KINDS).flatMap(([category, kinds]) =>
    kinds
      .split(" ")
      .map(
        kind => [kind, BUILT_IN[category as keyof typeof KINDS].id] as const,
      ),
  ),
);

export const suggestCategory = (kind: string) =>
  CATEGORY_BY_KIND.get(kind) ?? BUILT_IN.other.id;
