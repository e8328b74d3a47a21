import type { EntryKind } from "../kinds";
import { spell, splitWords } from "./spelling";

/** A word that many names share. Words of one sense stand for each other. */
export interface Sense {
  /** It may be typed or left out at will. */
  isFiller: boolean;
  /** It may be added to the name of a place of these kinds. */
  kinds: readonly EntryKind[];
}

const FILLERS = `the of and a an at in on near de del della delle dei degli di da
  do dos das du des la le les el il lo los las l d der die am im an von van het
  e y et und al s visit tickets`;

const BUILT: EntryKind[] = ["landmark", "monument"];
const GRAND: EntryKind[] = ["castle", "palace", "ruins", "landmark"];
const HOLY: EntryKind[] = ["temple", "shrine", "ruins"];
const SHOWS: EntryKind[] = ["museum", "gallery"];
const GREEN: EntryKind[] = ["park", "garden", "nationalpark", "forest"];
const WILD: EntryKind[] = [
  "mountain",
  "canyon",
  "waterfall",
  "glacier",
  "cave",
];
const TOWNS: EntryKind[] = ["town", "village"];

const SENSES: [words: string, kinds: EntryKind[]][] = [
  ["saint st sainte ste san santa santo sant sao sankt sint", []],
  ["national nacional nazionale nationale natl", [...GREEN, ...WILD, ...SHOWS]],
  ["np", ["nationalpark"]],
  ["international intl", ["airport"]],
  ["old historic", TOWNS],
  ["central centrale centraal main", ["station"]],
  ["museum museums museo musee museu muzeum musei", [...SHOWS, ...GRAND]],
  ["gallery galleries galleria galerie galeria", SHOWS],
  ["art arts", SHOWS],
  ["temple temples templo tempio tempel wat pura ji dera mandir", HOLY],
  ["shrine jinja jingu taisha", HOLY],
  ["pagoda", HOLY],
  ["church iglesia chiesa eglise igreja kirche kerk", ["church"]],
  ["cathedral catedral cathedrale cattedrale duomo dom", ["church"]],
  ["basilica basilique", ["church"]],
  ["chapel chapelle cappella capilla", ["church"]],
  ["abbey abbaye abbazia", ["church", "ruins"]],
  ["monastery monasterio mosteiro kloster", ["church", "temple"]],
  ["mosque masjid camii mezquita", ["mosque"]],
  ["synagogue", ["synagogue"]],
  ["castle castillo castello castelo castel chateau schloss burg", GRAND],
  ["palace palacio palazzo palais palau", GRAND],
  ["fort fortress citadel fortaleza", GRAND],
  ["ruins ruin archaeological site", ["ruins", "temple"]],
  ["tower towers torre tour turm", ["tower", "landmark"]],
  ["building bldg skyscraper", ["tower", ...BUILT]],
  ["monument memorial", [...BUILT, "cemetery"]],
  ["statue", [...BUILT, "temple"]],
  ["fountain fontana fuente fontaine", BUILT],
  ["gate", BUILT],
  ["bridge ponte pont puente brucke", ["bridge"]],
  ["square sq plaza piazza place praca platz placa", ["square"]],
  ["street st road rd", ["street"]],
  ["avenue ave av", ["street"]],
  ["boulevard blvd", ["street"]],
  ["district quarter neighborhood neighbourhood area", ["quarter", "street"]],
  ["park parc parque parco", [...GREEN, ...WILD, "themepark", "zoo", "ruins"]],
  ["garden gardens jardin jardins jardim giardino giardini garten", GREEN],
  ["botanic botanical botanico botanique", ["garden"]],
  ["forest grove woods", ["forest", "park", "nationalpark"]],
  ["mount mt mountain mountains monte mont", ["mountain", "nationalpark"]],
  ["volcano peak hill", ["mountain", "viewpoint"]],
  ["lake lakes lago lac loch", ["lake", "nationalpark"]],
  ["river", ["river"]],
  ["falls waterfall waterfalls", ["waterfall"]],
  ["cave caves grotto", ["cave"]],
  ["canyon gorge", ["canyon"]],
  ["desert dunes", ["desert"]],
  ["glacier", ["glacier"]],
  ["beach playa praia plage spiaggia", ["beach", "coast"]],
  ["island islands isle isla isola ile ko koh", ["island", ...TOWNS]],
  ["zoo", ["zoo"]],
  ["aquarium", ["aquarium"]],
  ["stadium estadio stade stadio arena", ["stadium"]],
  ["theatre theater teatro", ["theatre"]],
  ["library", ["library"]],
  ["university", ["university"]],
  ["cemetery", ["cemetery"]],
  ["viewpoint lookout observatory miradouro mirador", ["viewpoint", "tower"]],
  ["baths spa thermal onsen", ["baths"]],
  ["trail hike trek", ["trail", "mountain"]],
  [
    "market markets mercado mercato marche mercat markt",
    ["market", "foodmarket"],
  ],
  ["restaurant", ["restaurant", "cafe"]],
  ["cafe caffe", ["cafe", "restaurant"]],
  ["shop store mall bookshop bookstore", ["shop"]],
  ["hotel resort", ["hotel"]],
  [
    "station stn gare stazione estacion estacao bahnhof hauptbahnhof hbf",
    ["station"],
  ],
  ["train railway rail", ["station"]],
  ["airport aeroport aeropuerto aeroporto flughafen", ["airport"]],
  ["port harbour harbor", ["port"]],
  ["centre center centro", []],
  ["city town village", [...TOWNS, "ruins"]],
];

/** A part of a famous sight, or a way to see it: "Louvre pyramid", "Alcatraz ferry". */
export const PART_WORDS = new Set(
  spell(`entrance pyramid pyramids clock prison tomb mausoleum dome steps stairs
  walls crossing fountains cable car gondola funicular summit top observation
  deck view sunrise sunset complex grounds amphitheatre amphitheater ferry boat
  cruise tour tours walk experience exhibition visitor opening hours`),
);

const senses = new Map<string, Sense[]>();
for (const [words, kinds] of SENSES) {
  const sense = { isFiller: false, kinds };
  for (const word of spell(words))
    senses.set(word, [...(senses.get(word) ?? []), sense]);
}
for (const word of spell(FILLERS))
  senses.set(word, [{ isFiller: true, kinds: [] }]);

export const COMMON_WORDS = splitWords(
  SENSES.map(([words]) => words).join(" "),
);

export interface Word {
  text: string;
  /** None for a telling word: one that picks out a place. */
  senses: Sense[] | undefined;
  isFiller: boolean;
}

export function toWord(text: string): Word {
  const found = senses.get(text);
  return { text, senses: found, isFiller: found?.[0]?.isFiller ?? false };
}
