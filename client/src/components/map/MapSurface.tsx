import { lazy, Suspense } from "react";
import MapNotice from "./MapNotice";
import type { MapProps } from "./surface";

const UNAVAILABLE =
  "The map couldn't load. Search and typed coordinates still work.";

const BrowserMap = lazy(() =>
  import("./BrowserMap").catch(() => ({
    default: (_: MapProps) => <MapNotice message={UNAVAILABLE} />,
  })),
);

export default function MapSurface(props: MapProps) {
  return (
    <Suspense fallback={<MapNotice message="Loading the map…" />}>
      <BrowserMap {...props} />
    </Suspense>
  );
}
