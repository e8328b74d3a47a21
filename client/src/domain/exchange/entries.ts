import { distanceMeters } from "@saved-places/common/geo";
import { forEachPaced, type Pace, partOf } from "@saved-places/common/pace";
import type { Data } from "@/domain/data/data";
import { type Comparable, indexDuplicates } from "@/domain/places/duplicates";
import { foldName } from "@/domain/places/foldName";
import { identifyLink } from "@/domain/places/linkIdentity";
import type { Place } from "@/domain/places/schema";
import type { KeptLink } from "@/domain/shares/schema";
import {
  isUntouchedGuess,
  type PlacedRow,
  rowOfWaiting,
  titleOfRow,
} from "./placedRow";
import type { Row } from "./row";

/** The rows that mean one place, the best pin first, and what the app has of it. */
export interface Entry {
  rows: PlacedRow[];
  saved?: Place;
  waiting?: KeptLink;
}

/** Waiting rows are the same by their map link, or else by name and address. */
function waitingKey({ name = "", address = "", link }: Row) {
  const identity = link ? identifyLink(link) : undefined;
  if (identity) return identity.id ? `#${identity.id.number}` : identity.link;
  // A blog's page may name many places.
  const where = foldName(address) || link || "";
  return `${foldName(name) || name}\n${where}`;
}

/** A row with no position can still share an id or an address with a place. */
const comparable = (row: PlacedRow): Comparable => ({
  name: titleOfRow(row),
  lat: row.point?.lat ?? Number.NaN,
  lng: row.point?.lng ?? Number.NaN,
  address: row.address ?? row.town,
  sourceUrl: row.link,
  isPinApproximate: row.isApproximate || !row.point,
});

/** A pin moved by hand is still near the file's. Farther off, a namesake is another branch. */
const MOVED_PIN_METERS = 1_000;

const spotOf = ({ lat, lng }: Comparable) => `${lat},${lng}`;
/** How a row with no name is known again, once its repeat has named its place. */
const namelessKey = (pin: Comparable, address = "", link = "") =>
  `${spotOf(pin)}\n${address}\n${link}`;
/** How a name that once waited is known again after the user has pinned it. */
const namesakeKeys = (name: string, { lists = [], note }: Partial<Row>) =>
  [...lists, note].flatMap(mark => (mark ? `${name}\n${mark}` : []));

/** Finds the rows that repeat each other or what the app already holds. */
export async function gatherEntries(
  rows: readonly PlacedRow[],
  { places, keptLinks }: Pick<Data, "places" | "keptLinks">,
  pace: Pace,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  const pinned = indexDuplicates<Comparable>();
  const entryOf = new Map<Comparable, Entry>();
  const bySpot = new Map<string, Comparable>();
  const byNamesake = new Map<string, Comparable>();
  const byNameless = new Map<string, Comparable>();
  const anyIsNameless = rows.some(row => row.point && !row.name);
  const renamedAt = new Map<string, Place>();
  const movedByNamesake = new Map<string, Place>();
  /** Saved guesses whose exact pin a row has brought. */
  const outdated = new Set<Comparable>();
  const byWaitingKey = new Map<string, Entry>();
  const anyWaits = keptLinks.length > 0 || rows.some(row => !row.point);

  function addPin(pin: Comparable, entry: Entry) {
    pinned.add(pin);
    entryOf.set(pin, entry);
    bySpot.set(spotOf(pin), pin);
  }

  /** The place that this row made in an earlier import, renamed or moved since. */
  function findEdited(row: PlacedRow, pin: Comparable) {
    if (renamedAt.size + movedByNamesake.size === 0) return undefined;
    return [
      renamedAt.get(spotOf(pin)),
      ...namesakeKeys(pin.name, row).map(key => movedByNamesake.get(key)),
    ].find(
      saved =>
        saved &&
        saved.sourceUrl === row.link &&
        distanceMeters(saved, pin) <= MOVED_PIN_METERS &&
        entryOf.get(saved)?.rows.length === 0,
    );
  }

  function findPin(row: PlacedRow, pin: Comparable) {
    const duplicate = pinned.find(pin, other => !outdated.has(other));
    if (duplicate) return duplicate;
    if (!row.point && !row.address && !row.link)
      return namesakeKeys(pin.name, row)
        .map(key => byNamesake.get(key))
        .find(Boolean);
    if (!row.name)
      return byNameless.get(namelessKey(pin, row.address, row.link));
    // Two names of one well-known sight lead to the very same point.
    const other = row.best?.rank ? bySpot.get(spotOf(pin)) : undefined;
    return other?.sourceUrl && row.link ? undefined : other;
  }

  function take(row: PlacedRow) {
    const pin = comparable(row);
    const found = findPin(row, pin) ?? findEdited(row, pin);
    const key = anyWaits ? waitingKey(row) : "";
    const waiter =
      byWaitingKey.get(key) ??
      (row.town
        ? byWaitingKey.get(waitingKey({ ...row, address: row.town }))
        : undefined);
    const isFree = !row.point || waiter?.rows.length === 0;
    const entry = (found && entryOf.get(found)) ??
      (isFree ? waiter : undefined) ?? { rows: [] };
    if (entry.rows.push(row) === 1) entries.push(entry);
    if (anyWaits && !waiter) byWaitingKey.set(key, entry);
    if (!row.point) return;
    // A repeat too may bring the name or link by which a later row is known.
    addPin(pin, entry);
    const { saved } = entry;
    if (!saved || row.isApproximate || entry.rows.length > 1) return;
    if (!isUntouchedGuess(saved)) return;
    outdated.add(saved);
    addPin({ ...saved, ...row.point, isPinApproximate: false }, entry);
  }

  await forEachPaced(places, partOf(pace, 0, 0.3), saved => {
    addPin(saved, { rows: [], saved });
    if (anyIsNameless)
      for (const address of [saved.address, undefined])
        for (const link of [saved.sourceUrl, undefined])
          byNameless.set(namelessKey(saved, address, link), saved);
    if (saved.editedAt?.name) renamedAt.set(spotOf(saved), saved);
    for (const key of namesakeKeys(saved.name, saved)) {
      byNamesake.set(key, saved);
      if (saved.editedAt?.lat) movedByNamesake.set(key, saved);
    }
  });
  await forEachPaced(keptLinks, partOf(pace, 0.3, 0.3), waiting =>
    byWaitingKey.set(waitingKey(rowOfWaiting(waiting)), { rows: [], waiting }),
  );
  const bestFirst = rows
    .filter(row => row.point && !row.isApproximate)
    .concat(
      rows.filter(row => row.point && row.isApproximate),
      rows.filter(row => !row.point),
    );
  await forEachPaced(bestFirst, partOf(pace, 0.3, 1), take);
  return entries;
}
