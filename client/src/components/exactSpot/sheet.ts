import type { LatLng } from "@saved-places/common/geo";
import { mapAppOf } from "@saved-places/common/links/link";
import type { Spot } from "@/domain/shares/exactSpot";

export interface ExactSpotSheetProps {
  page: string;
  /** The approximate pin, if there is one. */
  pin?: LatLng;
  /** With no spot, the pin stays as it is. */
  onDone: (spot?: Spot) => void;
}

export const appNameOf = (page: string) =>
  mapAppOf(page) === "apple" ? "Apple Maps" : "Google Maps";
