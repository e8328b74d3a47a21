import type { Locality } from "@saved-places/common/gazetteer";
import { distanceMeters, type LatLng } from "@saved-places/common/geo";
import type { Place } from "@/domain/places/schema";
import type { PlaceDraft } from "./draft";
import type { Finding } from "./finding";

export type TypedFields = Partial<
  Pick<
    PlaceDraft,
    | "name"
    | "categoryId"
    | "city"
    | "countryCode"
    | "address"
    | "note"
    | "lists"
  >
>;

/**
 * The place form, as what each source has said. No source overwrites another:
 * `draftOf` works out the values, so they do not depend on the order of events.
 */
export interface PlaceForm {
  /** What the user typed or picked in a field. */
  typed: TypedFields;
  /** The place being edited, as it was when the form opened. */
  saved?: Place;
  link?: Finding;
  result?: Finding;
  /** The search that the user gave up on to set the pin by hand. */
  words?: Finding;
  /** Where the user put or confirmed the pin. */
  pin?: LatLng;
  /** In the box now. They lie over the pin, and may still be half typed. */
  coordinates?: LatLng;
  /** The last look-up of a city and country. */
  locality?: Locality & { point: LatLng };
}

export type FormEvent =
  | { type: "type"; fields: TypedFields }
  | { type: "pin"; point: LatLng; words?: Finding }
  | { type: "coordinates"; point?: LatLng }
  /** With no result, the choice is taken back. `isMatch` says it is the link's place. */
  | { type: "choose"; result?: Finding; isMatch?: boolean }
  | { type: "link"; link?: Finding }
  | { type: "locality"; locality: PlaceForm["locality"] };

export const EMPTY_FORM: PlaceForm = { typed: {} };

const NUDGE_METERS = 300;
/** A link's hint can lie across a large city from its place. */
const HINT_REACH_METERS = 30_000;

/** Whether what a source says of its place still holds at this point. */
export function holdsAt(finding: Finding, point?: LatLng) {
  if (!finding.point || !point) return true;
  const reach =
    finding.reachMeters ?? (finding.isPinApproximate ? HINT_REACH_METERS : 0);
  return distanceMeters(finding.point, point) <= Math.max(reach, NUDGE_METERS);
}

/** A field that the user emptied is free to be filled again. */
const withoutBlanks = (typed: TypedFields): TypedFields =>
  Object.fromEntries(
    Object.entries(typed).filter(
      ([, value]) => typeof value !== "string" || value.trim(),
    ),
  );

const unpinned = (form: PlaceForm): PlaceForm => ({
  ...form,
  typed: withoutBlanks(form.typed),
  pin: undefined,
  coordinates: undefined,
  words: undefined,
});

export function reduceForm(form: PlaceForm, event: FormEvent): PlaceForm {
  switch (event.type) {
    case "type":
      return { ...form, typed: { ...form.typed, ...event.fields } };
    case "pin":
      return {
        ...form,
        pin: { lat: event.point.lat, lng: event.point.lng },
        coordinates: undefined,
        words: event.words ?? form.words,
      };
    case "coordinates":
      return form.coordinates === event.point
        ? form
        : { ...form, coordinates: event.point };
    case "choose": {
      const { result, isMatch } = event;
      // A result far from the link's place means that the user has moved on.
      const keepsLink =
        isMatch || (form.link && holdsAt(form.link, result?.point));
      return {
        ...unpinned(form),
        result,
        link: keepsLink ? form.link : undefined,
      };
    }
    case "link":
      return event.link?.point
        ? { ...unpinned(form), result: undefined, link: event.link }
        : { ...form, link: event.link };
    case "locality":
      return { ...form, locality: event.locality };
  }
}

/** Whether the user has done anything in the form. */
export const isEdited = ({ typed, result, pin, coordinates }: PlaceForm) =>
  Object.keys(typed).length > 0 || Boolean(result ?? pin ?? coordinates);

/** Whether closing the form would lose more than a tap on a result or the map. */
export const holdsTyping = (form: PlaceForm) =>
  form.saved
    ? isEdited(form)
    : Object.keys(form.typed).length > 0 || form.coordinates !== undefined;
