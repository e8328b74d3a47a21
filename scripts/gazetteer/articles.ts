import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { wordsOf } from "../../common/src/fold";
import { KIND_RADIUS_METERS } from "../../common/src/gazetteer/kinds";
import { distanceMeters, type LatLng } from "../../common/src/geo";
import type { Row } from "./rowFiles";

const NEIGHBOUR_METERS = 200;
const SEARCH_METERS = 40_000;
const CELLS_PER_DEGREE = 2;
/** Words that many titles share, so that they alone prove nothing. */
const COMMON_WORDS = new Set(
  `the of and de del della di da do dos das du des la le les el il al los las
  der von van en a d l s y e i st saint san santa santo sao sankt old new great
  grand national royal museum museo musee gallery art arts temple shrine church
  cathedral basilica chapel abbey monastery mosque palace palazzo castle fort
  fortress tower bridge square plaza piazza place street road avenue park garden
  gardens station railway train central centre center market beach island
  islands lake mount mountain falls waterfall cave caves bay valley river town
  city village district quarter house hall memorial monument ji dera jinja wat
  praia playa`.split(/\s+/),
);

interface Article extends LatLng {
  title: string;
  name?: Name;
}
type Name = ReturnType<typeof toName>;

function toName(text: string) {
  const words = wordsOf(text);
  const telling = words.filter(word => !COMMON_WORDS.has(word));
  return { joined: words.join(""), words, telling };
}

/** Equal, or long and alike but for the ending, as in "Pergamonmuseum". */
const isAlike = (a: string, b: string) =>
  a === b ||
  (Math.min(a.length, b.length) >= 5 &&
    (a.startsWith(b.slice(0, Math.max(5, b.length - 1))) ||
      b.startsWith(a.slice(0, Math.max(5, a.length - 1)))));

const isWithin = (part: Name, whole: Name) =>
  part.telling.length > 0
    ? part.telling.every(word => whole.words.some(it => isAlike(word, it)))
    : part.words.length > 1 && part.words.every(it => whole.words.includes(it));

/** "same" for one name, "part" where one name holds the other. */
function compare(name: Name, title: Name, city: string) {
  if (name.joined === title.joined) return "same";
  // The town's own article says nothing of a sight that is named after it.
  if (title.joined === city) return undefined;
  const [isInTitle, holdsTitle] = [
    isWithin(name, title),
    isWithin(title, name),
  ];
  if (isInTitle && holdsTitle) return "same";
  return isInTitle || holdsTitle ? "part" : undefined;
}

const cellOf = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellKey = (row: number, column: number) => row * 1_000 + column;
const cellsAround = ({ lat, lng }: LatLng) =>
  [-1, 0, 1].flatMap(north =>
    [-1, 0, 1].map(east => cellKey(cellOf(lat) + north, cellOf(lng) + east)),
  );

/**
 * Reads a gzipped table of articles (title, lat, lng, parted by tabs). The
 * function returned gives the reason why no article confirms a row, if any.
 */
export function loadArticles(file: string, rows: Row[]) {
  const cells = new Map<number, Article[]>(
    rows.flatMap(cellsAround).map(key => [key, []]),
  );
  for (const line of gunzipSync(readFileSync(file)).toString().split("\n")) {
    const [title = "", ...point] = line.split("\t", 3);
    const [lat, lng] = [Number(point[0]), Number(point[1])];
    cells.get(cellKey(cellOf(lat), cellOf(lng)))?.push({ title, lat, lng });
  }

  return function doubtAbout(row: Row): string | undefined {
    const radius = KIND_RADIUS_METERS[row.kind];
    const names = [row.name, ...row.otherNames]
      .map(toName)
      .filter(name => name.joined);
    const neighbour = row.check.startsWith("=") && toName(row.check);
    const city = toName(row.city).joined;
    const near = cellsAround(row)
      .flatMap(key => cells.get(key) ?? [])
      .map(article => ({ article, meters: distanceMeters(row, article) }))
      .filter(({ meters }) => meters <= SEARCH_METERS)
      .sort((a, b) => a.meters - b.meters);
    const doubts: { same?: string; part?: string } = {};
    for (const { article, meters } of near) {
      article.name ??= toName(article.title.replace(/ \(.*\)$|, .*$/, ""));
      const title = article.name;
      const fits = names.map(name => compare(name, title, city));
      const isNeighbour = neighbour && compare(neighbour, title, city);
      if (isNeighbour && meters <= Math.max(NEIGHBOUR_METERS, radius / 4))
        return undefined;
      const fit = fits.includes("same") ? "same" : fits.find(Boolean);
      if (fit && meters <= radius) return undefined;
      const doubt = `${Math.round(meters / 10) * 10} m from "${article.title}"`;
      if (fit === "same") doubts.same ??= doubt;
      else if ((fit || isNeighbour) && meters <= 5 * radius)
        doubts.part ??= doubt;
    }
    return doubts.same ?? doubts.part ?? "no article";
  };
}
