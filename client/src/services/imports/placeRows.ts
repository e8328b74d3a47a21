import { findByName, findSureMatch } from "@saved-places/common/gazetteer";
import { readLinkOffline } from "@saved-places/common/links";
import type { LinkReading } from "@saved-places/common/wire/links";
import { hintAt } from "@/domain/exchange/listHints";
import { type Pace, partOf } from "@/domain/exchange/pace";
import type { PlacedRow } from "@/domain/exchange/placedRow";
import type { PastedList } from "@/domain/exchange/readers/pastedList";
import { pointAt, type Row } from "@/domain/exchange/row";
import type { Clues, Placement } from "@/domain/shares/sharedPlace";
import type { Geocoder } from "@/services/geocoder";
import { findLocality } from "@/services/locality";
import { placeReading } from "@/services/shares/placeClues";

const NO_LINK: LinkReading = { type: "unreadable", reason: "not-a-map-link" };
const MOST_SPOTS_OF_A_LINE = 5;
/** A sight of this rank or better may stand alone in a list of another country's. */
const FAMOUS_RANK = 2;

/** What the row's link says, with the row's own coordinates if it has any. */
function readingOf({ link, point }: Row): LinkReading {
  const reading = link ? readLinkOffline(link) : NO_LINK;
  const { name, address, isFromGoogle } = reading;
  if (point) return { type: "place", ...point, name, address, isFromGoogle };
  return reading.type === "place" && !pointAt(reading.lat, reading.lng)
    ? { ...NO_LINK, name, address }
    : reading;
}

interface Options {
  geocoder?: Geocoder;
  /** Given for a pasted line, whose name alone may be matched. In a file, it waits. */
  hint?: Pick<Clues, "near" | "isNearAView">;
}

/** Places one row as a share is placed. With no geocoder, it makes no request. */
export async function placeRow(
  row: Row,
  { geocoder, hint }: Options = {},
): Promise<PlacedRow & Pick<Placement, "requestFailure">> {
  const reading = readingOf(row);
  const name = row.name ?? reading.name;
  // A link's text may be a name that has a comma in it.
  const address =
    row.address ??
    (reading.address && !name?.includes(reading.address)
      ? reading.address
      : undefined);
  const saysWhere = reading.type === "place" || reading.near || address;
  // A short link will tell which place is meant: a "Taj Mahal" may be a restaurant.
  const isShortLink =
    reading.type === "unreadable" && reading.reason === "offline";
  if (isShortLink || (!saysWhere && !hint)) return { ...row, name };

  const given = { name, address, ...hint };
  const placement = await placeReading(reading, geocoder, given);
  const { best, isApproximate, requestFailure } = placement;
  const point =
    placement.point && pointAt(placement.point.lat, placement.point.lng);
  const local =
    point && !(placement.city && placement.countryCode)
      ? await findLocality(point)
      : {};
  return {
    ...row,
    name,
    address: address ?? (best?.rank ? undefined : best?.address || undefined),
    point,
    isApproximate,
    best,
    city: placement.city ?? local.city,
    countryCode: placement.countryCode ?? local.countryCode,
    requestFailure,
  };
}

async function mapPaced<Item, Result>(
  items: readonly Item[],
  pace: Pace,
  map: (item: Item, index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(await map(items[index] as Item, index));
    if (pace.isDue()) await pace.rest(index / items.length);
  }
  return results;
}

export const placeFileRows = (rows: readonly Row[], pace: Pace) =>
  mapPaced(rows, pace, row => placeRow(row));

const namedExactly = async (text = "") =>
  (await findByName(text).catch(() => []))
    .filter(hit => hit.isFullMatch)
    .slice(0, MOST_SPOTS_OF_A_LINE);

/** "Kyoto", "Day 2: Nara" and "My tips for Lisbon" each name a town. */
async function townOfHeading(heading = "") {
  const words = heading.replace(/^day \d+\W*|^.* (?:in|for|to) /i, "");
  const town = words.replace(/ (?:tips|list|trip)$/i, "");
  const hit = await findSureMatch(town).catch(() => undefined);
  return hit?.isTown ? hit : undefined;
}

/** The lines help each other: among Kyoto's sights, a name means Kyoto's. */
export async function placePastedRows(
  { rows, headings }: PastedList,
  pace: Pace,
): Promise<PlacedRow[]> {
  const spots = await mapPaced(rows, partOf(pace, 0, 0.5), async row => {
    const { point } = await placeRow(row);
    return point ? [point] : namedExactly(row.name);
  });
  const lines = await mapPaced(rows, partOf(pace, 0.5, 1), async (row, at) => {
    const near = (await townOfHeading(headings[at])) ?? hintAt(spots, at);
    const hint = { near, isNearAView: true };
    return { row, near, placed: await placeRow(row, { hint }) };
  });
  const countries = lines.flatMap(({ placed }) => placed.countryCode ?? []);
  // A café in Kyoto may be called Paris.
  return lines.map(({ row, near, placed }) => {
    const { best, countryCode } = placed;
    const isAloneAbroad =
      near &&
      best &&
      !row.address &&
      !row.link &&
      countries.length > 2 &&
      countries.filter(code => code === countryCode).length === 1;
    const isFamous = !best?.isTown && (best?.rank ?? Infinity) <= FAMOUS_RANK;
    return isAloneAbroad && !isFamous ? row : placed;
  });
}
