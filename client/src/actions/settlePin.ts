import { makePinExact, type Spot } from "@/domain/shares/exactSpot";
import type { CommitResult } from "@/store/dataStore";
import type { ActionContext } from "./context";

/** Gives a saved place its exact pin, with the city and country of that spot. */
export async function settlePin(
  { commit, services }: ActionContext,
  placeId: string,
  spot: Spot,
  options?: { isByHand: boolean },
): Promise<CommitResult> {
  const found = await services.findLocality(spot.point);
  const city = spot.city ?? found.city;
  const countryCode = spot.countryCode ?? found.countryCode;
  return commit(makePinExact(placeId, { ...spot, city, countryCode }, options));
}
