import { forEachPaced, type Pace } from "@saved-places/common/pace";
import { MAX_SHARED_TEXT_LENGTH } from "@saved-places/common/wire/links";
import { BUILT_IN } from "@/domain/categories/builtIn";
import {
  type Change,
  type ChangeContext,
  editRecords,
} from "@/domain/data/change";
import { MAX_NOTE_LENGTH } from "@/domain/data/fields";
import { entryKey } from "@/domain/data/recordParts";
import { withLists } from "@/domain/lists/lists";
import {
  MAX_LIST_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  type Place,
} from "@/domain/places/schema";
import type { KeptLink } from "@/domain/shares/schema";
import { cutText } from "@/domain/wording";
import type { Entry } from "./entries";
import { guessCategory } from "./guessCategory";
import {
  isUntouchedGuess,
  type PlacedRow,
  rowOfWaiting,
  titleOfRow,
  waitingText,
} from "./placedRow";
import { tickedRows, wholeNote } from "./review";
import type { Row } from "./row";

const MAX_ADDRESS_LENGTH = 1_000;
const MAX_LINK_LENGTH = MAX_SHARED_TEXT_LENGTH - MAX_ADDRESS_LENGTH - 1;
const MAX_LISTS_OF_A_PLACE = 200;
const BATCH_SIZE = 1_000;

const cut = (text: string, length: number) =>
  text.length > length ? cutText(text.slice(0, 2 * length + 8), length) : text;

/** The saved note is never shortened to make room. */
function noteWithRows(own: string | undefined, rows: readonly Row[]) {
  const whole = wholeNote(own, rows);
  const note = whole && cut(whole, MAX_NOTE_LENGTH);
  return own && note !== whole && !note?.includes(own) ? own : note;
}

/** The rows of one place as one, cut to what a place can hold. */
function joinRows(best: PlacedRow, rows: PlacedRow[]): PlacedRow {
  const all = rows[0] === best ? rows : [best, ...rows];
  const first = (field: "name" | "address" | "link" | "kind" | "createdAt") =>
    all.find(row => row[field])?.[field];
  const [fullName, address, link] = [
    first("name"),
    first("address"),
    first("link"),
  ];
  const name = fullName && cut(fullName, MAX_PLACE_NAME_LENGTH);
  const overflow = name === fullName ? [] : [{ note: fullName, lists: [] }];
  return {
    ...best,
    name,
    address: address && cut(address, MAX_ADDRESS_LENGTH),
    link: link?.slice(0, MAX_LINK_LENGTH),
    kind: first("kind"),
    createdAt: first("createdAt"),
    note: noteWithRows(undefined, [...overflow, ...rows]),
    lists: rows
      .flatMap(row => row.lists)
      .slice(0, MAX_LISTS_OF_A_PLACE)
      .map(list => cut(list, MAX_LIST_NAME_LENGTH)),
    isFavorite: rows.some(row => row.isFavorite),
  };
}

/** A row as a new place, or undefined if it has no pin. */
export function toPlace(
  row: PlacedRow,
  id: string,
  now: string,
): Place | undefined {
  const { point, best, createdAt } = row;
  if (!point) return undefined;
  const name = cut(titleOfRow(row), MAX_PLACE_NAME_LENGTH);
  const otherNames =
    best && best.kind !== "address"
      ? [best.name, ...(best.otherNames ?? [])].filter(other => other !== name)
      : [];
  const place: Place = {
    id,
    name,
    lat: point.lat,
    lng: point.lng,
    categoryId: guessCategory(row),
    isFavorite: row.isFavorite ?? false,
    createdAt: createdAt && createdAt < now ? createdAt : now,
    updatedAt: now,
  };
  if (row.address) place.address = row.address;
  if (row.city) place.city = row.city;
  if (row.countryCode) place.countryCode = row.countryCode;
  if (row.note) place.note = row.note;
  if (row.link) place.sourceUrl = row.link;
  if (row.isApproximate) place.isPinApproximate = true;
  if (row.lists.length > 0) place.lists = withLists([], row.lists);
  if (otherNames.length > 0) place.otherNames = otherNames;
  if (best?.stayMinutes) place.stayMinutes = best.stayMinutes;
  if (best?.hours) place.hours = best.hours;
  return place;
}

/** A better pin for a guessed one. What the user has set stays as it is. */
export function improvePin(place: Place, row: PlacedRow): Partial<Place> {
  const found = isUntouchedGuess(place) && toPlace(row, place.id, "");
  if (!found) return {};
  const keeps = (field: string) => place.editedAt?.[field] !== undefined;
  const isKnown = row.best && found.categoryId !== BUILT_IN.other.id;
  return {
    lat: found.lat,
    lng: found.lng,
    isPinApproximate: found.isPinApproximate,
    city: keeps("city") ? place.city : (found.city ?? place.city),
    countryCode: keeps("countryCode")
      ? place.countryCode
      : (found.countryCode ?? place.countryCode),
    categoryId:
      isKnown && !keeps("categoryId") ? found.categoryId : place.categoryId,
    otherNames: place.otherNames ?? found.otherNames,
    stayMinutes: place.stayMinutes ?? found.stayMinutes,
    hours: place.hours ?? found.hours,
  };
}

/** A star or a list that the user has taken off has a stamp, and stays off. */
function addFromRows(own: Place | KeptLink, rows: PlacedRow[]) {
  const isUnedited = (part: string) => own.editedAt?.[part] === undefined;
  const isStarred = rows.some(row => row.isFavorite);
  return {
    ...(isStarred && isUnedited("isFavorite") && { isFavorite: true }),
    note: noteWithRows(own.note, rows),
    lists: withLists(
      own.lists,
      rows
        .flatMap(row => row.lists.map(list => cut(list, MAX_LIST_NAME_LENGTH)))
        .filter(list => isUnedited(`lists:${entryKey(list)}`)),
    ),
  };
}

const inBatches = <Item>(items: Item[], changeFor: (batch: Item[]) => Change) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    changeFor(items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );

export interface Additions {
  places: Place[];
  waiting: KeptLink[];
  /** They add them, and what the rows tell of places that the app already holds, a batch each. */
  changes: Change[];
}

export async function prepareAdditions(
  entries: readonly Entry[],
  unticked: ReadonlySet<string>,
  { now, newId }: ChangeContext,
  pace: Pace,
): Promise<Additions> {
  const places: Place[] = [];
  const waiting: KeptLink[] = [];
  const known = new Map<string, { best: PlacedRow; rows: PlacedRow[] }>();
  const pinnedAtLast = new Set<string>();

  await forEachPaced(entries, pace, entry => {
    const [best] = entry.rows;
    const rows = tickedRows(entry, unticked).map(row =>
      row.lists.some(list => unticked.has(list))
        ? { ...row, lists: row.lists.filter(list => !unticked.has(list)) }
        : row,
    );
    if (!best || rows.length === 0) return;
    const held = entry.saved ?? (best.point ? undefined : entry.waiting);
    if (held) return void known.set(held.id, { best, rows });
    if (entry.waiting) {
      pinnedAtLast.add(entry.waiting.id);
      rows.push(rowOfWaiting(entry.waiting));
    }
    const row = joinRows(best, rows);
    const id = newId();
    const place = toPlace(row, id, now);
    if (place) return void places.push(place);
    waiting.push({
      id,
      text: waitingText(row),
      name: row.name,
      note: row.note,
      lists: withLists(undefined, row.lists),
      isFavorite: row.isFavorite || undefined,
      createdAt: now,
      updatedAt: now,
    });
  });

  const updateKnown =
    (ids: string[]): Change =>
    data => ({
      ...data,
      places: editRecords(data.places, ids, place => {
        const { best, rows = [] } = known.get(place.id) ?? {};
        return {
          ...addFromRows(place, rows),
          ...(best && !best.isApproximate && improvePin(place, best)),
        };
      }),
      keptLinks: editRecords(data.keptLinks, ids, link =>
        addFromRows(link, known.get(link.id)?.rows ?? []),
      ),
    });
  const dropPinned: Change = data => ({
    ...data,
    keptLinks: data.keptLinks.filter(link => !pinnedAtLast.has(link.id)),
  });
  const changes = [
    dropPinned,
    ...inBatches([...known.keys()], updateKnown),
    ...inBatches(places, batch => data => ({
      ...data,
      places: data.places.concat(batch),
    })),
    ...inBatches(waiting, batch => data => ({
      ...data,
      keptLinks: data.keptLinks.concat(batch),
    })),
  ];
  return { places, waiting, changes };
}
