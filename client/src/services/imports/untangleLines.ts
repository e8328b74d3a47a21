// Only the gazetteer can tell "Day 1 - Tokyo", a heading, from "Day 1 - Louvre".
import { findByName, findSureMatch } from "@saved-places/common/gazetteer";
import type { LatLng } from "@saved-places/common/geo";
import type { PastedList } from "@/domain/exchange/readers/pastedList";
import type { Row } from "@/domain/exchange/row";

const WORDS_BEFORE_TOWN =
  /^(?:arriv\w+|explor\w+|back|day trip|train|fly|drive)(?: in| to)? /i;
const MOST_NAMES_IN_A_LINE = 12;

const sureMatch = (name: string, near?: LatLng) =>
  findSureMatch(name, near).catch(() => undefined);

async function townNamed(name = "") {
  const hit = await sureMatch(name);
  return hit?.isTown ? hit : undefined;
}

/** "Kyoto", "Day 2: Nara" and "My tips for Lisbon" each name a town. */
export const townOfHeading = (heading = "") =>
  townNamed(
    heading
      .replace(/^day \d+\W*|^.* (?:in|for|to) /i, "")
      .replace(/ (?:tips|list|trip)$/i, ""),
  );

/** The last town of "Tokyo", "arrive in Tokyo" or "Kyoto and Nara". */
async function townOfDay(title = "") {
  const parts = title
    .replace(WORDS_BEFORE_TOWN, "")
    .split(/ (?:to|and) | ?[&+/→] ?/);
  const towns = await Promise.all(parts.map(townNamed));
  return towns.every(Boolean) ? parts[parts.length - 1] : undefined;
}

/** The places of "Sintra: Pena Palace, Regaleira", if most are well known there. */
async function placesAfterTown({ name, note, link }: Row): Promise<Row[]> {
  const names = note?.split(/, (?:and )?| [+&] /) ?? [];
  if (link || note?.includes("\n") || names.length > MOST_NAMES_IN_A_LINE)
    return [];
  const town = note && (await townNamed(name));
  if (!town) return [];
  const hits = await Promise.all(names.map(each => sureMatch(each, town)));
  const known = hits.filter(hit => hit?.countryCode === town.countryCode);
  return known.length * 2 >= names.length
    ? names.map(each => ({ name: each, lists: [] }))
    : [];
}

/** "Zócalo + Templo Mayor" is two places. One comma more often says where a place is. */
async function placesInLine(row: Row): Promise<Row[]> {
  const { name = "", link, address, point } = row;
  const names =
    /^[^,]+, [^,]+$/.test(name) && !name.includes(" and ")
      ? []
      : name.split(/,? (?:[+&/]|and) |, /);
  const isList = names.length > 1 && names.length <= MOST_NAMES_IN_A_LINE;
  if (!isList || link || address || point || (await sureMatch(name)))
    return [row];
  const [anchor] = (
    await Promise.all(names.map(each => sureMatch(each)))
  ).filter(Boolean);
  if (!anchor) return [row];
  const found = await Promise.all(names.map(each => findByName(each, anchor)));
  const areNeighbours = found.every(hits =>
    hits.some(
      hit => hit.isFullMatch && !hit.isTown && hit.city === anchor.city,
    ),
  );
  return areNeighbours ? names.map(each => ({ ...row, name: each })) : [row];
}

/** Makes a heading of each line that names a town only to say where other places lie, and a row of each place in a line. */
export async function untangleLines(list: PastedList): Promise<PastedList> {
  const rows: Row[] = [];
  const headings: PastedList["headings"] = [];
  const skipped = { ...list.skipped };
  let dayTown: string | undefined;
  for (const [at, row] of list.rows.entries()) {
    if (list.headings[at] !== list.headings[at - 1]) dayTown = undefined;
    const isDayTitle = list.dayTitles.has(row);
    if (isDayTitle) dayTown = await townOfDay(row.name);
    const listed = await placesAfterTown(row);
    if (listed.length > 0 || (isDayTitle && dayTown)) {
      skipped.heading += 1;
      rows.push(...listed);
      headings.push(...listed.map(() => row.name));
    } else {
      const named = await placesInLine(row);
      rows.push(...named);
      headings.push(...named.map(() => dayTown ?? list.headings[at]));
    }
  }
  return { ...list, rows, headings, skipped };
}
