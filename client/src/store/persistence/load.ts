import {
  type Data,
  EMPTY_DATA,
  FORMAT_VERSION,
  LIST_NAMES,
  recordSchema,
  type SetAside,
} from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { migrate } from "@/domain/data/migrations";
import { mendReferences } from "@/domain/data/references";
import {
  COLLECTION_NAMES,
  type CollectionName,
  headKey,
  JOURNAL_KEY,
  recordsOf,
} from "@/domain/data/storageKeys";
import { readJournal } from "@/domain/data/storedValue";
import { settingsSchema } from "@/domain/settings/schema";
import type { Layout } from "./layout";
import { PAGE_CHARS, type Page, repage } from "./pages";
import { readCollection, type SetAsideText } from "./readCollection";
import type { KeyValueStorage } from "./storage";

const schemaOf = (name: CollectionName) =>
  name === "settings" ? settingsSchema : recordSchema(name);

/** Its cause is what the migration threw. */
export class MigrationError extends Error {}

function migrated(data: Data, formatVersion: number) {
  try {
    return migrate(data, formatVersion);
  } catch (cause) {
    throw new MigrationError("The migration failed.", { cause });
  }
}

/** What this process knows to be in storage. */
export interface Saved {
  /** The data as last loaded or saved. */
  layout: Layout;
  /** Whether it was loaded from an older format, which is still what storage holds. */
  isMigrated: boolean;
  /** Whether loading had to set stored text aside. */
  isDamaged: boolean;
  /** Collections that were mended or migrated on loading, so storage is behind them. */
  mended: CollectionName[];
  /** The head of each collection, the journal's if it has one. */
  heads: Heads;
  /** The page keys that the heads name. */
  pageKeys: Record<CollectionName, readonly string[]>;
  /** Heads that are committed in the journal, but not yet in their keys. */
  unfinished?: Record<string, string>;
  /** Whether an interrupted write may have left pages behind. */
  mayHaveStrays: boolean;
}
export type Heads = Record<CollectionName, string | null>;

const byName = <Value>(pick: (name: CollectionName, index: number) => Value) =>
  Object.fromEntries(
    COLLECTION_NAMES.map((name, index) => [name, pick(name, index)]),
  ) as Record<CollectionName, Value>;

export async function readHeads(storage: KeyValueStorage) {
  const keys = [JOURNAL_KEY, ...COLLECTION_NAMES.map(headKey)];
  const [journal, ...texts] = await Promise.all(
    keys.map(key => storage.getItem(key)),
  );
  const unfinished = journal ? readJournal(journal) : undefined;
  const heads: Heads = byName(
    (name, index) => unfinished?.[headKey(name)] ?? texts[index] ?? null,
  );
  return { heads, unfinished, damagedJournal: unfinished ? null : journal };
}

/** Keeps the first record of each id; only damage can repeat one. */
function withoutRepeats(records: readonly { id: string }[]) {
  const first = indexById([...records].reverse());
  return records.filter(record => first.get(record.id) === record);
}

/** Reads everything and writes nothing. Rejects if any read fails. */
export async function loadData(
  storage: KeyValueStorage,
  newId: () => string,
): Promise<Saved> {
  const rejects: SetAside[] = [];
  const setAside: SetAsideText = (source, problem, text) => {
    for (let at = 0; at === 0 || at < text.length; at += PAGE_CHARS) {
      const part = text.slice(at, at + PAGE_CHARS);
      rejects.push({ id: newId(), source, problem, text: part });
    }
  };

  const { heads, unfinished, damagedJournal } = await readHeads(storage);
  if (damagedJournal)
    setAside(JOURNAL_KEY, "The stored text is damaged.", damagedJournal);
  const collections = await Promise.all(
    COLLECTION_NAMES.map(name =>
      readCollection(storage, name, heads[name], schemaOf(name), setAside),
    ),
  );
  const stored = byName(
    (_, index) => collections[index] as (typeof collections)[0],
  );

  // Each record has just passed its collection's schema.
  const read = byName(name => {
    const { records, isExact } = stored[name];
    if (name === "settings") return records[0] ?? EMPTY_DATA.settings;
    return isExact ? records : withoutRepeats(records as { id: string }[]);
  }) as unknown as Data;

  const sound = mendReferences(read);
  for (const name of LIST_NAMES) {
    if (sound[name] === read[name] && stored[name].isExact) continue;
    const kept = new Set<object>(sound[name]);
    // A stop that was only renumbered has lost nothing.
    const renumbered = indexById(name === "tripStops" ? sound.tripStops : []);
    for (const record of stored[name].records as { id: string }[])
      if (!kept.has(record) && !renumbered.has(record.id))
        setAside(
          headKey(name),
          "It repeats an id, or refers to a record that is missing.",
          JSON.stringify(record),
        );
  }
  const formatVersion = Math.min(
    ...collections.map(each => each.formatVersion),
  );
  const isMigrated = formatVersion < FORMAT_VERSION;
  const isDamaged = rejects.length > 0;
  const data = migrated(
    isDamaged ? { ...sound, setAside: [...sound.setAside, ...rejects] } : sound,
    formatVersion,
  );

  // An older store is written again whole, so that it never mixes formats.
  const mended = COLLECTION_NAMES.filter(
    name => isMigrated || !stored[name].isExact || data[name] !== read[name],
  );
  const pages = byName((name): readonly Page[] =>
    mended.includes(name)
      ? repage(isMigrated ? [] : stored[name].pages, recordsOf(data, name))
      : stored[name].pages,
  );
  return {
    layout: { data, pages },
    isMigrated,
    isDamaged,
    mended,
    heads,
    pageKeys: byName(name => stored[name].keys),
    unfinished,
    mayHaveStrays: true,
  };
}
