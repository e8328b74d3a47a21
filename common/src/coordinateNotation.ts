export const LATITUDE = "Φ";
export const LONGITUDE = "Λ";

const word = (words: string) => `(?:${words})(?![A-ZÀ-ÝА-Я])`;
const GERMAN_LAT = String.raw`(?:\.|[A-ZÖÜ]*LICHER?) ?${word("BREITE|BR|B")}\.?`;
const GERMAN_LNG = String.raw`(?:\.|[A-ZÖÜ]*LICHER?) ?${word("LÄNGE|L")}\.?`;
const RUSSIAN_LAT = String.raw`(?:[А-Я]*\.? ?Ш[А-Я]*)?\.?(?![А-Я])`;
const RUSSIAN_LNG = String.raw`(?:[А-Я]*\.? ?Д[А-Я]*)?\.?(?![А-Я])`;

/** Applied in order to upper-case text. */
const REWRITES = [
  // What stands before and after a point.
  [
    `^ ?(?:COORD[A-ZÉ]*|KOORDINATEN|КООРДИНАТЫ|座標|GPS|GEO|LAT[A-Z]* ?[,/] ?L[ON][A-Z]*) ?:?`,
    "",
  ],
  [String.raw`^ ?@|,\d+(?:\.\d+)?[ZM]/?$|[.,;。] ?$`, ""],
  [`"?${word("LATITUDE|LATITUD|LAT|ШИРОТА(?= ?:)")}"?|緯度`, ` ${LATITUDE}`],
  [
    `"?${word("LONGITUDE|LONGITUD|LONG|LON|LNG|ДОЛГОТА(?= ?:)")}"?|経度`,
    ` ${LONGITUDE}`,
  ],
  [`N${GERMAN_LAT}|${word("NORTH|NORTE|NORD|СЕВЕР")}|北[緯纬]`, " N "],
  [`S${GERMAN_LAT}|${word("SOUTH|SÜD|SUD|SUR|SUL|ЮГ")}|南[緯纬]`, " S "],
  [`W${GERMAN_LNG}|${word("WEST|OESTE|OUEST|OVEST|ЗАПАД")}|西[経经經]`, " W "],
  [
    `Ö${GERMAN_LNG}|${word("EAST|OOST|OST|LESTE|ESTE|EST|ВОСТОК")}|[東东][経经經]`,
    " E ",
  ],
  [`(^|[^А-Я])С${RUSSIAN_LAT}`, "$1 N "],
  [`(^|[^А-Я])Ю${RUSSIAN_LAT}`, "$1 S "],
  [`(^|[^А-Я])З${RUSSIAN_LNG}`, "$1 W "],
  [`(^|[^А-Я])В${RUSSIAN_LNG}`, "$1 E "],
  [`${word("BREITENGRAD|BREITE")}`, ` ${LATITUDE}`],
  [`${word("LÄNGENGRAD|LÄNGE")}`, ` ${LONGITUDE}`],
  [`([${LATITUDE}${LONGITUDE}])[.:= ]*`, "$1 "],
  [String.raw`(\d) ?(?:DEGREES|DEG|GRAD|D|度)`, "$1°"],
  // After minutes marked M, an S marks the seconds.
  [String.raw`(\d) ?M ?([\d.,]+) ?S(?!EC)`, `$1'$2"`],
  [String.raw`(\d) ?(?:MINUTES|MIN|M|分)`, "$1'"],
  [String.raw`(\d) ?(?:SECONDS|SEC|秒)`, '$1"'],
  [`[&|、]`, ","],
  [" +", " "],
].map(([from = "", to = ""]) => [new RegExp(from, "g"), to] as const);

/**
 * Rewrites the ways that people write a point into one: upper case, the marks
 * ° ' ", the sides N S E W, a decimal point, and Φ and Λ for labels.
 */
export function toPlainNotation(typed: string): string {
  let text = typed
    .replace(/[º˚*]/g, "°")
    .replace(/[″“”]|['′’´]{2}/g, '"')
    .replace(/[′‘’´`ʹ]/g, "'")
    .normalize("NFKC")
    .replace(/[−–]/g, "-")
    .replace(/[\s()[\]{}<>\u200b-\u200f\u202a-\u202e]+/g, " ")
    .trim()
    .replace(/^"([^"]*)"$/, "$1")
    .toUpperCase();
  for (const [from, to] of REWRITES) text = text.replace(from, to);
  const hasDecimalComma = !/\d\.\d|^ ?[-+]?\d+,[-+]?\d+ ?$/.test(text);
  return (
    hasDecimalComma ? text.replace(/(\d+),(\d+)/g, "$1.$2") : text
  ).trim();
}
