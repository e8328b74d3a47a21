import { type Change, editRecords } from "@/domain/data/change";
import { entryKey } from "@/domain/data/recordParts";
import type { Place } from "@/domain/places/schema";

type Names = readonly string[] | undefined;

/** Two files or two phones may spell one list "Food" and "food". */
export const isSameList = (a: string, b: string) =>
  a === b || entryKey(a) === entryKey(b);

/** Tells whether a record is on one of these lists, comparing each spelling only once. */
function isOnAny(names: readonly string[]) {
  const answers = new Map<string, boolean>();
  function isWanted(name: string) {
    if (!answers.has(name))
      answers.set(
        name,
        names.some(other => isSameList(other, name)),
      );
    return answers.get(name);
  }
  return ({ lists }: { lists?: Names }) => lists?.some(isWanted) ?? false;
}

/** These lists too, each once. Undefined for none, as a place stores it. */
export function withLists(own: Names, added: readonly string[]) {
  const names = [...(own ?? [])];
  for (const name of added)
    if (!names.some(other => isSameList(other, name))) names.push(name);
  return names.length > 0 ? names : undefined;
}

export interface List {
  name: string;
  count: number;
}

/** A list exists for as long as a place is on it. */
export function listsOf(places: readonly Place[]): List[] {
  const counts = new Map<string, number>();
  for (const { lists } of places)
    if (lists)
      for (const name of lists) counts.set(name, (counts.get(name) ?? 0) + 1);
  const { compare } = new Intl.Collator();
  const lists = new Map<string, List>();
  for (const [name, count] of counts) {
    const list = lists.get(entryKey(name)) ?? { name, count: 0 };
    lists.set(entryKey(name), { ...list, count: list.count + count });
  }
  return [...lists.values()].sort((a, b) => compare(a.name, b.name));
}

/** The spelling that a typed name already has among the lists. */
export const spelledAsIn = (lists: readonly List[], name: string) =>
  lists.find(list => isSameList(list.name, name))?.name ?? name;

const without = (own: Names, name: string) =>
  own?.filter(other => !isSameList(other, name));

export const setOnList =
  (placeIds: readonly string[], name: string, isOn: boolean): Change =>
  data => ({
    ...data,
    places: editRecords(data.places, placeIds, ({ lists }) => ({
      lists: isOn
        ? withLists(lists, [name])
        : withLists(without(lists, name), []),
    })),
  });

/** Waiting places carry their lists too. */
const replaceList =
  (name: string, replacements: string[]): Change =>
  data => {
    const isOn = isOnList(name);
    const replaceIn = <Item extends { id: string; lists?: string[] }>(
      items: readonly Item[],
    ) =>
      items.map(item =>
        isOn(item)
          ? {
              ...item,
              lists: withLists(without(item.lists, name), replacements),
            }
          : item,
      );
    return {
      ...data,
      places: replaceIn(data.places),
      keptLinks: replaceIn(data.keptLinks),
    };
  };

/** Taking another list's name joins the two. */
export const renameList = (name: string, newName: string) =>
  replaceList(name, [newName]);

/** Its places stay. */
export const removeList = (name: string) => replaceList(name, []);

export const isOnList = (name: string) => isOnAny([name]);

/** The places on any of these lists. A list that is gone has no chip to turn off, so it is ignored. */
export function onAnyList(places: readonly Place[], names: readonly string[]) {
  const found = places.filter(isOnAny(names));
  return found.length > 0 ? found : places;
}
