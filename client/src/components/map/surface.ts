import type { LatLng } from "@saved-places/common/geo";
import type { ReactNode } from "react";
import type { Viewport } from "@/domain/map/viewport";

export interface MapMarker extends LatLng {
  /** A new id makes a new marker, so it changes whenever `label` does. */
  id: string;
  label: string;
  view: ReactNode;
  /** A name under the view. */
  caption?: string;
  /** Drawn over the others. */
  isRaised?: boolean;
  onPress?: () => void;
  onDragEnd?: (point: LatLng) => void;
}

/** A dashed line. */
export interface MapLine {
  points: readonly LatLng[];
  color: string;
}

/** What every map in the app takes, on every platform. */
export interface MapProps {
  /** The map moves there each time this is a new object. */
  focus: Viewport;
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  isStill?: boolean;
  /** In a browser, a tap on a well-known sight's label offers to save it. */
  offersSights?: boolean;
  onViewChange?: (view: Viewport) => void;
  onPress?: (point: LatLng) => void;
  onLongPress?: (point: LatLng) => void;
}
