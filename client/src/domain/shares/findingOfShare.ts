import { cutName } from "@/domain/places/form/draft";
import { type Finding, findingOfHit } from "@/domain/places/form/finding";
import { joinNotes, PARAGRAPH_GAP } from "@/domain/places/notes";
import { MAX_PLACE_NAME_LENGTH } from "@/domain/places/schema";
import type { Spot } from "./exactSpot";
import { holdsWebAddress } from "./keptLinks";
import type { KeptLink } from "./schema";
import type { SharedPlace } from "./sharedPlace";

/** A share as the form takes it, with the name, note and lists that it waited with. */
export function findingOfShare(shared: SharedPlace, kept?: KeptLink): Finding {
  const { address, url, point, best, isApproximate, city, countryCode } =
    shared;
  const matched = best && findingOfHit(best);
  const fullName = kept?.name ?? shared.name;
  const { name, note: overflow } = fullName
    ? cutName(fullName)
    : (matched ?? {});
  return {
    ...matched,
    name,
    // One that is too long stays whole, for the user to shorten in the form.
    note: joinNotes([overflow, kept?.note, shared.note], PARAGRAPH_GAP),
    lists: kept?.lists,
    address: address ?? matched?.address,
    city: city ?? matched?.city,
    countryCode: countryCode ?? matched?.countryCode,
    point: point && { lat: point.lat, lng: point.lng },
    sourceUrl: url,
    isPinApproximate: isApproximate,
  };
}

/** What "Add manually" carries over from a text that gave no place. The link shows in the note. */
export function salvageShare(
  text: string,
  read: SharedPlace = {},
): SharedPlace {
  const lines = text
    .split("\n")
    .map(line => line.trim())
    .filter(Boolean);
  const isName = (line: string) =>
    line.length <= MAX_PLACE_NAME_LENGTH &&
    line !== read.url &&
    !holdsWebAddress(line) &&
    !line.endsWith(":");
  const name = read.name ?? lines.slice(0, 1).find(isName);
  const rest = lines.filter(
    line => line !== name && !read.address?.includes(line),
  );
  const isOfOnePlace = read.failure !== "list" && read.failure !== "search";
  return {
    name,
    address: read.address,
    note: rest.join("\n"),
    url: isOfOnePlace ? read.url : undefined,
  };
}

export const withSpot = (read: SharedPlace, spot: Spot): SharedPlace => ({
  url: read.url,
  note: read.note,
  point: spot.point,
  name: read.name ?? spot.name,
  address: read.address ?? spot.address,
  city: (read.address && read.city) || spot.city,
  countryCode: (read.address && read.countryCode) || spot.countryCode,
});
