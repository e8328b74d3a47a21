import { foldText } from "@saved-places/common/fold";
import { BUILT_IN } from "./builtIn";

/** The first that fits wins: the Castle Hotel is a hotel, and the Museum Café a café. */
const TELLING_WORDS: [keyof typeof BUILT_IN, string][] = [
  [
    "food",
    "restaurante?|ristorante|trattoria|osteria|pizzeria|pizza|taverna?|brasserie|bistrot?|cafe|caffe|coffee|bar|pub|izakaya|ramen|sushi|udon|soba|bakery|boulangerie|patisserie|pastelaria|cervejaria|tasca|cantina|panaderia|backerei|gelateria|gelato|brewery|winery|taqueria|taco|tapa|burger|grill|kitchen|diner|noodle|food|eat|drink|brunch|breakfast|lunch|dinner|cocktail|essen",
  ],
  [
    "stay",
    "hotel(?! de ville| des invalides)|hostel|hostal|motel|inn|ryokan|guesthouse|guest house|resort|lodge|riad|albergo|pousada|camping|campsite|campground|hilton|hyatt|marriott|ibis|airbnb|accommodation|lodging|stay",
  ],
  [
    "transport",
    "station|airport|aeroport|aeropuerto|aeroporto|flughafen|(?:haupt)?bahnhof|gare|stazione|estacion|terminal|parking|transport",
  ],
  [
    "culture",
    "museum|musee|museo|museu|gallery|galleries|theatre|theater|teatro|opera|library|culture",
  ],
  [
    "activity",
    "zoo|aquarium|stadium|onsen|spa|casino|theme park|water park|activity|activities",
  ],
  [
    "shopping",
    "market|mercado|mercato|marche|bazaar|mall|shop|shopping|store|boutique|bookshop|bookstore|outlet|supermarket",
  ],
  [
    "sights",
    "temple|shrine|church|cathedral|basilica|chapel|abbey|monastery|mosque|synagogue|duomo|eglise|iglesia|kirche|wat|castle|chateau|castello|castillo|schloss|palace|palazzo|palais|fort|fortress|tower|bridge|monument|memorial|ruin|lighthouse|viewpoint|lookout|miradouro|mirador|square|piazza|sight|sightseeing|landmark",
  ],
  [
    "nature",
    "park|parc|parque|parco|garden|jardin|beach|beaches|playa|praia|plage|lake|lago|waterfall|falls|mount|mountain|peak|forest|trail|trailhead|canyon|gorge|cave|island|bay|glacier|nature|hike|hiking",
  ],
];
/** Chinese and Japanese names end in what they are. */
const TELLING_ENDINGS: Partial<Record<keyof typeof BUILT_IN, string>> = {
  food: "食堂|珈琲|カフェ|寿司|ラーメン|餐厅",
  stay: "ホテル|旅館|酒店",
  transport: "駅|空港|机场",
  culture: "博物館|美術館|博物馆",
  sights: "寺|神社|大社|神宮|城",
  nature: "公園|庭園|公园|滝",
};

const PATTERNS = TELLING_WORDS.map(([category, words]) => {
  const endings = TELLING_ENDINGS[category];
  return {
    id: BUILT_IN[category].id,
    pattern: new RegExp(
      `\\b(?:${words})s?\\b${endings ? `|(?:${endings})$` : ""}`,
    ),
  };
});

/** The built-in category that a name tells of, if any. */
export function categoryNamedIn(text?: string) {
  const folded = text && foldText(text).replace(/_/g, " ");
  return folded
    ? PATTERNS.find(({ pattern }) => pattern.test(folded))?.id
    : undefined;
}
