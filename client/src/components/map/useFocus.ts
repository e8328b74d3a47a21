import { useEffect, useState } from "react";
import { type Viewport, WORLD } from "@/domain/map/viewport";
import { deviceRegion } from "./lastView";

/** Where a map looks: at first `initial`, or else the device's region. */
export function useFocus(initial: () => Viewport | undefined) {
  const [focus, setFocus] = useState(initial);
  useEffect(() => {
    if (!focus)
      void deviceRegion().then(region => setFocus(now => now ?? region));
  }, [focus]);
  return [focus ?? WORLD, setFocus] as const;
}
