import { readLinkOffline } from "@saved-places/common/links";
import { splitShare } from "@saved-places/common/links/findLinks";
import { type Change, editRecords } from "@/domain/data/change";
import { setFavorite } from "@/domain/places/changes";
import type { KeptLink } from "./schema";

/** Stores each link of a text once, to open in turn or to wait on Places. */
export const storeLinks =
  (shared: string, when: "now" | "later"): Change =>
  (data, { now, newId }) => {
    const isNew = when === "now" || undefined;
    const texts = new Set(splitShare(shared).filter(Boolean));
    const known = data.keptLinks
      .filter(link => texts.delete(link.text))
      .map(link => link.id);
    return {
      ...data,
      keptLinks: [
        ...editRecords(data.keptLinks, known, () => ({ isNew })),
        ...[...texts].map(text => ({
          id: newId(),
          text,
          isNew,
          createdAt: now,
          updatedAt: now,
        })),
      ],
    };
  };

/** Moves one new link, or else all of them, to the waiting list. */
export const letWait =
  (id?: string): Change =>
  data => ({
    ...data,
    keptLinks: editRecords(
      data.keptLinks,
      data.keptLinks
        .filter(link => link.isNew && link.id === (id ?? link.id))
        .map(link => link.id),
      () => ({ isNew: undefined }),
    ),
  });

export const removeKeptLink =
  (id?: string): Change =>
  data =>
    data.keptLinks.some(link => link.id === id)
      ? { ...data, keptLinks: data.keptLinks.filter(link => link.id !== id) }
      : data;

/** It waits no longer, and the place that it has become takes its star. */
export const giveWayToPlace =
  (id: string | undefined, placeId: string): Change =>
  (data, context) => {
    const rest = removeKeptLink(id)(data, context);
    return data.keptLinks.some(link => link.id === id && link.isFavorite)
      ? setFavorite(placeId, true)(rest, context)
      : rest;
  };

/** Its text as a map app would have shared it, with the name on the first line. */
export const sharedTextOf = ({ name, text }: KeptLink) =>
  name && text.split("\n", 1)[0] !== name ? `${name}\n${text}` : text;

/** What to call it in a list, with no request. */
export const titleOfKeptLink = ({ name, text }: KeptLink) =>
  name ?? readLinkOffline(text).name ?? text.split("\n", 1).join();

/** Whether only a request can tell where its link leads. */
export function hasShortLink({ text }: KeptLink): boolean {
  const reading = readLinkOffline(text);
  return reading.type === "unreadable" && reading.reason === "offline";
}

export const holdsWebAddress = (line: string) => /:\/\/|\bwww\./i.test(line);
