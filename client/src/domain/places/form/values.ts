import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import { BUILT_IN } from "@/domain/categories/builtIn";
import { categoryNamedIn } from "@/domain/categories/categoryNamedIn";
import { foldName } from "@/domain/places/foldName";
import type { Place } from "@/domain/places/schema";
import { checkDraft, type PlaceDraft } from "./draft";
import { type Finding, findingOfHit, isSamePoint } from "./finding";
import { EMPTY_FORM, holdsAt, type PlaceForm } from "./reducer";

type Sources = (Finding | undefined)[];

const first = <Field extends keyof Finding>(field: Field, sources: Sources) =>
  sources.find(source => source?.[field] !== undefined)?.[field];

const findingOfPlace = (place?: Place): Finding | undefined =>
  place && { ...place, point: { lat: place.lat, lng: place.lng } };

const isCalled = ({ name, otherNames = [] }: Finding, called: string) =>
  [name ?? "", ...otherNames].some(each => foldName(each) === foldName(called));

const pointOf = (form: PlaceForm): LatLng | undefined =>
  form.coordinates ??
  form.pin ??
  first("point", [form.result, form.link, findingOfPlace(form.saved)]);

/** The pin, if its city and country are still to be looked up. */
export function pointToLocate(form: PlaceForm) {
  const point = pointOf(form);
  const isKnown =
    isSamePoint(point, form.locality?.point) || isSamePoint(point, form.saved);
  return isKnown ? undefined : point;
}

/** The name that the place has apart from any search result. */
export const ownNameOf = ({ typed, saved, link }: PlaceForm) =>
  (typed.name ?? saved?.name ?? link?.name)?.trim() || undefined;

function otherNamesOf(name: string, result: Finding) {
  const names = result.otherNames && [result.name ?? "", ...result.otherNames];
  const others = [...new Set(names)].filter(other => other && other !== name);
  return others.length > 0 ? others : undefined;
}

/** City and country: the user's, else those of a source at the pin, else the look-up's. */
function localityOf(form: PlaceForm, atPin: Finding[], point?: LatLng) {
  const { typed, locality } = form;
  const lookedUp = isSamePoint(locality?.point, point) ? locality : undefined;
  const abroad = lookedUp?.countryCode;
  // Even a nudge can cross a border.
  const sources = atPin.filter(
    source =>
      isSamePoint(source.point, point) ||
      !abroad ||
      (source.countryCode ?? abroad) === abroad,
  );
  return {
    city: typed.city ?? first("city", sources) ?? lookedUp?.city,
    countryCode:
      "countryCode" in typed
        ? typed.countryCode
        : (first("countryCode", sources) ?? lookedUp?.countryCode),
  };
}

/** The form's values: the user's own first, then those of the sources that still hold. */
export function draftOf(form: PlaceForm): PlaceDraft {
  const { typed, link, result, words } = form;
  const saved = findingOfPlace(form.saved);
  const point = pointOf(form);
  const name = first("name", [typed, saved, link, result, words]) ?? "";
  const isOnlyItsTown = result?.isTown && !isCalled(result, name);
  const itself = isOnlyItsTown ? undefined : result;

  // A street or a town says less of the address than a link or a record does.
  const atPin = (
    itself && !itself.isPinApproximate
      ? [result, link, saved]
      : [link, saved, result]
  ).filter((source): source is Finding => !!source && holdsAt(source, point));
  const described = [itself, link].find(
    source => source && atPin.includes(source),
  );

  const pinSource =
    form.coordinates || form.pin
      ? undefined
      : [result, link, saved].find(source => source?.point);
  const linked = link?.sourceUrl ? link : saved;
  // A match at the very pin of a share only confirms it.
  const confirmsLink =
    link && atPin.includes(link) && isSamePoint(link.point, result?.point);
  // "12 Church Street" is no church.
  const isAnAddress = name === result?.name || name === words?.address;
  return {
    name,
    point,
    address: first("address", [
      typed,
      ...(confirmsLink ? [link] : []),
      ...atPin,
      words,
    ]),
    ...localityOf(form, atPin, point),
    categoryId:
      first("categoryId", [typed, saved, itself, link]) ??
      (isAnAddress ? undefined : categoryNamedIn(name)) ??
      BUILT_IN.other.id,
    note: first("note", [typed, saved, link, result, words]),
    lists: first("lists", [typed, saved, link]),
    otherNames:
      (described && otherNamesOf(name, described)) ?? saved?.otherNames,
    stayMinutes: first("stayMinutes", [saved, described]),
    hours: first("hours", [described, saved]),
    sourceUrl: linked?.sourceUrl,
    isPinApproximate:
      pinSource?.isPinApproximate || (pinSource && isOnlyItsTown) || undefined,
    isPinMoved:
      linked?.isPinMoved ||
      (linked?.sourceUrl && !isSamePoint(linked.point, point)) ||
      undefined,
  };
}

/** The address that a saved place lost when its pin moved away, to offer back. */
export const lostAddressOf = (form: PlaceForm) =>
  draftOf(form).address === undefined ? form.saved?.address : undefined;

/** A search result as a place, exactly as choosing it and tapping Save would give. */
export const fieldsOfHit = (hit: GeocodeHit, typed?: string) =>
  checkDraft(draftOf({ ...EMPTY_FORM, result: findingOfHit(hit, typed) }))
    .fields;
