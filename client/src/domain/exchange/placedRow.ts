import { formatPoint } from "@saved-places/common/geo";
import type { Place } from "@/domain/places/schema";
import { holdsWebAddress } from "@/domain/shares/keptLinks";
import type { KeptLink } from "@/domain/shares/schema";
import type { Placement } from "@/domain/shares/sharedPlace";
import type { Row } from "./row";

/** A row, and where it was found to lie. It has a `point` unless it must wait. */
export type PlacedRow = Row &
  Pick<Placement, "isApproximate" | "best" | "city" | "countryCode"> & {
    /** Where the other lines of its list lie, if it has to wait: "Lisbon, Portugal". */
    town?: string;
  };

export const titleOfRow = ({ name, address, point, link }: Row) =>
  name ?? address ?? (point ? formatPoint(point) : (link ?? ""));

/** A waiting place's `text`: its address or town and its link, or else its name. */
export const waitingText = (row: PlacedRow) =>
  [row.address ?? row.town, row.link].filter(Boolean).join("\n") ||
  titleOfRow(row);

const LINK = /^(?:[a-z.]+:(?:\/\/)?|www\.|maps\.)\S+$/i;

const isLink = (line: string) => LINK.test(line) || holdsWebAddress(line);

/** The reverse of `waitingText`. */
export function rowOfWaiting({
  text,
  name,
  note,
  lists = [],
  isFavorite,
}: KeptLink): Row {
  const lines = text === name ? [] : text.split("\n");
  const address = lines.filter(line => !isLink(line)).join(", ");
  const link = lines.find(isLink);
  return { name, address: address || undefined, link, note, lists, isFavorite };
}

export const rowOfPlace = ({ name, address, sourceUrl }: Place): Row => ({
  name,
  address,
  link: sourceUrl,
  lists: [],
});

/** Only such a pin may be improved without asking. */
export const isUntouchedGuess = (place: Place) =>
  Boolean(place.isPinApproximate) && !place.isPinMoved;
