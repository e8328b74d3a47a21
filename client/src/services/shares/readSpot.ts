import type { LinkReading } from "@saved-places/common/wire/links";
import type { Spot } from "@/domain/shares/exactSpot";
import { placeReading } from "./placeReading";

/** The spot that a map page's address gives, once it holds a place's own point. */
export async function readSpot(
  reading: LinkReading,
): Promise<Spot | undefined> {
  if (reading.type !== "place") return undefined;
  const { point, isApproximate, city, countryCode } =
    await placeReading(reading);
  const { name, address } = reading;
  return point && !isApproximate
    ? { point, name, address, city, countryCode }
    : undefined;
}
