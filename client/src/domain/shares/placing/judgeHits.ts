import { distanceMeters } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type { Placement } from "@/domain/shares/sharedPlace";
import { isSightConfirmed } from "./confirmSight";
import {
  isAddressFarFrom,
  isAddressOfOtherKind,
  mayBeSister,
} from "./elsewhere";
import { isNickname, NAME_FIT } from "./fitName";
import {
  isBusiness,
  isFixture,
  isSettlement,
  isWellKnown,
  mayHaveBranches,
  namesKind,
  ON_THE_SPOT_METERS,
  radiusMeters,
} from "./placeKinds";
import type { Sought } from "./sought";
import { type Candidate, weighHit } from "./weighHit";

/** A street's one point can be this far from a house on it. */
const ALONG_STREET_METERS = 1_200;
const BESIDE_STREET_METERS = 400;
const MAX_MATCHES = 4;

/** Whether a place that has the name is the one meant, and not a namesake. */
function isTheNamesake(
  candidate: Candidate,
  all: Candidate[],
  sought: Sought,
): boolean {
  const { hit, name, street, isOnTheSpot } = candidate;
  const isListed = sought.near !== undefined && !sought.isNearAView;
  const isArea =
    isSettlement(hit) || (hit.kind === "street" && !isWellKnown(hit));
  // A café named after its town or street has a house number; they have none.
  if (isArea && sought.address?.hasHouseNumber) return false;
  if (isFixture(hit) && !sought.name.whole.some(word => namesKind(word, hit)))
    return false;
  if (!isOnTheSpot && (isWellKnown(hit) || !isBusiness(hit))) {
    const inTown = all.filter(each => each.isInTown).map(each => each.hit);
    if (isAddressFarFrom(hit, inTown, sought)) return false;
    if (isWellKnown(hit) && isAddressOfOtherKind(hit, sought)) return false;
  }
  if (isWellKnown(hit) && !isBusiness(hit)) {
    if (isListed && !isSettlement(hit) && isNickname(sought.name, hit))
      return false;
    // A sight's postal town is often not the city that travelers name.
    const countryCode =
      sought.town?.countryCode ??
      sought.address?.countryCode ??
      hit.countryCode;
    const hasOwnName = sought.name.whole.some(word => !word.senses);
    return (
      candidate.isInTown ||
      (hasOwnName &&
        countryCode === hit.countryCode &&
        (name === NAME_FIT.same || isListed))
    );
  }
  if (isOnTheSpot || street === "door") return true;
  // With nothing to say where, only a well-known name can stand alone.
  if (!sought.near && !sought.address) return isSettlement(hit);
  if (!candidate.isInTown) return street === "street" && !mayHaveBranches(hit);
  if (!isBusiness(hit)) return true;
  const metersTo = (isWanted: (each: Candidate) => boolean) =>
    Math.min(
      ...all
        .filter(each => each.isInTown && isWanted(each))
        .map(each => distanceMeters(each.hit, hit)),
    );
  const toDoor = metersTo(each => each.street === "door");
  if (toDoor < Infinity) return toDoor <= ON_THE_SPOT_METERS;
  if (street === "street") return true;
  const toStreet = metersTo(
    each => each.street === "street" || each.street === "other-door",
  );
  if (mayHaveBranches(hit))
    return (
      street === undefined &&
      (toStreet <= BESIDE_STREET_METERS || !(isListed || sought.address))
    );
  // A corner house has two addresses.
  if (street === "other-street") return toStreet <= ON_THE_SPOT_METERS;
  if (toStreet < Infinity) return toStreet <= ALONG_STREET_METERS;
  return name === NAME_FIT.same || !mayBeSister(hit, sought);
}

/** 0 if it cannot be taken without asking. The highest wins. */
function certainty(
  candidate: Candidate,
  all: Candidate[],
  sought: Sought,
): number {
  const { hit, name, street, isInTown } = candidate;
  if (name >= NAME_FIT.alike && isTheNamesake(candidate, all, sought)) {
    const agreement =
      street === "door"
        ? 4
        : street === "street" && hit.kind !== "street"
          ? 2
          : 0;
    // A village is often named after its sight.
    const doubt = isSettlement(hit) ? 0.25 : 0;
    return 2 + name + agreement - doubt - (hit.isApproximate ? 1.5 : 0);
  }
  // A street and number that agree are a match without the name.
  return street === "door" && isInTown && !hit.isApproximate
    ? 1 + name / 10
    : 0;
}

function findSureOne(all: Candidate[], sought: Sought): Candidate | undefined {
  const scores = all.map(each => certainty(each, all, sought));
  const top = Math.max(0.5, ...scores);
  const best = all.filter((_, at) => scores[at] === top);
  const [first] = best;
  if (!first) return undefined;
  const isApart = (other: Candidate) =>
    distanceMeters(other.hit, first.hit) > radiusMeters(first.hit);
  // The hint settles it only for a namesake that lies right under it.
  const rivals = all.filter(
    (each, at) =>
      isApart(each) &&
      (scores[at] === top ||
        (each.isOnTheSpot &&
          each.name >= NAME_FIT.alike &&
          !isFixture(each.hit) &&
          top < 6)),
  );
  if (
    rivals.length === 0 ||
    (first.isOnTheSpot && !rivals.some(each => each.isOnTheSpot))
  )
    return first;
  const [only, ...others] = rivals.filter(each => each.isOnTheSpot);
  return !first.isOnTheSpot &&
    others.length === 0 &&
    only &&
    certainty(only, all, sought) > 0
    ? only
    : undefined;
}

/** Another business at the same door says where the place is, not what it is. */
const asDoor = ({
  name,
  address,
  lat,
  lng,
  city,
  countryCode,
}: GeocodeHit): GeocodeHit => ({
  name,
  address,
  lat,
  lng,
  city,
  countryCode,
  kind: "address",
});

/** Beside a sure match only its namesakes are worth offering, and never a mere street. */
function listMatches(all: Candidate[], best?: GeocodeHit): GeocodeHit[] {
  const listed = best ? [best] : [];
  for (const { hit, name, isInTown } of [...all].sort(
    (a, b) => b.name - a.name,
  )) {
    const least =
      best || isFixture(hit) || hit.kind === "street"
        ? NAME_FIT.alike
        : NAME_FIT.related;
    const isListed = listed.some(
      other =>
        distanceMeters(other, hit) <= ON_THE_SPOT_METERS &&
        (other === best || other.name === hit.name),
    );
    if (isInTown && name >= least && !isListed && !(best && isFixture(hit)))
      listed.push(hit);
  }
  return listed.filter(hit => hit !== best).slice(0, MAX_MATCHES);
}

/** The sure match among these hits; or else the best evidence, and what to offer. */
export function judgeHits(
  hits: readonly GeocodeHit[],
  sought: Sought,
): Placement {
  const all = hits
    .flatMap(hit => weighHit(hit, sought))
    .sort((a, b) => a.metersFromHint - b.metersFromHint);
  const sure = findSureOne(all, sought);
  const best = sure && (sure.name ? sure.hit : asDoor(sure.hit));
  const matches = listMatches(all, best);
  const { town, address, near, isNearAView } = sought;
  const locality = {
    city: (best && isWellKnown(best) ? best.city : town?.city) ?? best?.city,
    countryCode: town?.countryCode ?? address?.countryCode ?? best?.countryCode,
  };
  if (sure && best) {
    const mapped = all.flatMap(({ hit, isInTown }) =>
      isInTown && !isWellKnown(hit) ? hit : [],
    );
    if (isWellKnown(best) && !isSightConfirmed(best, mapped, sought))
      return {
        ...locality,
        matches: [best, ...matches],
        point: best,
        isApproximate: true,
      };
    // An id that lies on an unconfirmed row confirms it, and a street or a town
    // that was itself shared is as exact as it can be.
    const isApproximate =
      best.isApproximate &&
      (isWellKnown(best)
        ? !sure.isOnTheSpot
        : !(isSettlement(best) || best.kind === "street"));
    return {
      ...locality,
      best,
      matches,
      point: best,
      ...(isApproximate && { isApproximate }),
    };
  }
  const onStreet = all.filter(
    each =>
      each.isInTown && (each.street === "street" || each.street === "door"),
  );
  const street = (
    onStreet.find(each => each.name >= NAME_FIT.alike) ?? onStreet[0]
  )?.hit;
  const point = street ?? (isNearAView ? undefined : near);
  return point
    ? { ...locality, matches, point, isApproximate: true }
    : { ...locality, matches, startingPoint: town ?? near };
}
