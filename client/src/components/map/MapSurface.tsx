import { type ComponentType, useEffect, useState } from "react";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import MapNotice from "./MapNotice";
import type { MapProps } from "./surface";

let loaded: { default: ComponentType<MapProps> } | undefined;

/** The engine is large, so it loads on first use, and again if that failed. */
export default function MapSurface(props: MapProps) {
  const [engine, setEngine] = useState<typeof loaded | "failed">(loaded);
  useEffect(() => {
    if (loaded) return setEngine(loaded);
    const load = () =>
      import("./BrowserMap").then(
        module => {
          loaded = module;
          setEngine(module);
        },
        () => setEngine("failed"),
      );
    void load();
    return onSecondChance(load);
  }, []);
  if (engine === "failed")
    return (
      <MapNotice message="The map couldn't load. Search and typed coordinates still work." />
    );
  return engine ? (
    <engine.default {...props} />
  ) : (
    <MapNotice message="Loading the map…" />
  );
}
