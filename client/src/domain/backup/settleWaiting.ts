import type { Data } from "@/domain/data/data";
import { indexById } from "@/domain/data/grouping";
import { entryKey } from "@/domain/data/recordParts";
import { rowOfWaiting } from "@/domain/exchange/placedRow";
import { withLists } from "@/domain/lists/lists";
import { identifyLink } from "@/domain/places/linkIdentity";
import { isNoteTooLong } from "@/domain/places/notes";
import type { Place } from "@/domain/places/schema";
import type { KeptLink } from "@/domain/shares/schema";
import { notesOfBoth } from "./mergeRecords";

/** A place keeps these from its time of waiting. A name alone could be any branch of a chain. */
function marksOf(
  { name, address, note, lists = [] }: Partial<Place>,
  url?: string,
): string[] {
  const identity = url ? identifyLink(url) : undefined;
  if (identity) return [identity.id ? `#${identity.id.number}` : identity.link];
  return (address ? [address] : [note, ...lists]).flatMap(mark =>
    name && mark ? entryKey(`${name}\n${mark}`) : [],
  );
}

/** Each place that waits only on one side, with the place that it has become on the other. */
function findPinned(waits: Data, pinned: Data): [KeptLink, string][] {
  const stillWaiting = indexById(pinned.keptLinks);
  const links = waits.keptLinks.filter(({ id }) => !stillWaiting.has(id));
  if (links.length === 0) return [];
  const known = indexById(waits.places);
  const placeIds = new Map<string, string>();
  for (const place of pinned.places.filter(({ id }) => !known.has(id)))
    for (const mark of [
      place.id,
      ...marksOf(place, place.sourceUrl),
      ...marksOf(place),
      ...marksOf({ ...place, address: undefined }),
    ])
      placeIds.set(mark, place.id);
  const taken = new Set<string>();
  return links.flatMap(link => {
    const { name, address, link: url } = rowOfWaiting(link);
    const placeId = [link.id, ...marksOf({ ...link, name, address }, url)]
      .map(mark => placeIds.get(mark))
      .find(id => id && !taken.has(id));
    if (!placeId) return [];
    taken.add(placeId);
    return [[link, placeId]];
  });
}

/** What has got its pin on either phone waits no longer. Its note, lists and star go to the place, unless edited there. */
export function settleWaiting(merged: Data, device: Data, file: Data): Data {
  const linkOf = new Map(
    [...findPinned(device, file), ...findPinned(file, device)].map(
      ([link, placeId]) => [placeId, link],
    ),
  );
  if (linkOf.size === 0) return merged;
  const settled = new Set<string>();
  const places = merged.places.map(place => {
    const link = linkOf.get(place.id);
    if (!link) return place;
    const isNews = (part: string) =>
      !place.editedAt?.[part] || link.editedAt?.[part];
    const note = isNews("note")
      ? notesOfBoth(place.note, link.note)
      : place.note;
    if (isNoteTooLong(note)) return place;
    settled.add(link.id);
    const lists = withLists(
      place.lists,
      (link.lists ?? []).filter(name => isNews(`lists:${entryKey(name)}`)),
    );
    const isFavorite =
      place.isFavorite || Boolean(link.isFavorite && isNews("isFavorite"));
    return { ...place, note, lists, isFavorite };
  });
  const keptLinks = merged.keptLinks.filter(({ id }) => !settled.has(id));
  return { ...merged, places, keptLinks };
}
