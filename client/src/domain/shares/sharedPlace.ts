import type { LatLng } from "@saved-places/common/geo";
import type { GeocodeHit } from "@saved-places/common/wire/geocode";
import type {
  RequestFailure,
  UnreadableReason,
} from "@saved-places/common/wire/links";

/** What a share, a file's row or a list's line says of a place. */
export interface Clues {
  name?: string;
  address?: string;
  /** Roughly where to look: the position in one of Google's ids. */
  near?: LatLng;
  /** `near` is only a map's view, or the other places of a list. */
  isNearAView?: boolean;
  /** A well-known namesake far from that view is not meant. */
  mustBeNear?: boolean;
}

/** Where clues lead. With no `point`, the place has to wait for a pin. */
export interface Placement {
  point?: LatLng;
  isApproximate?: boolean;
  /** With no `point`: the view or the address's town, for the user to start from. */
  startingPoint?: LatLng;
  /** The known place that `point` comes from. */
  best?: GeocodeHit;
  /** What else it could be, likeliest first. */
  matches?: GeocodeHit[];
  /** From the match or the address. They outrank a look-up by position. */
  city?: string;
  countryCode?: string;
  /** A request went unanswered, and another try may tell more. */
  requestFailure?: RequestFailure;
}

/** All that could be learned of a shared or pasted text. */
export interface SharedPlace extends Placement {
  /** Set when there is nothing to fill the form with. */
  failure?: UnreadableReason;
  name?: string;
  address?: string;
  note?: string;
  url?: string;
  /** The link is a route, and this is its destination. */
  isRoute?: boolean;
}
