import { useEffect } from "react";
import { fillLocalities } from "@/actions/fillLocalities";
import { useAction } from "@/hooks/useAction";
import { onSecondChance } from "@/services/connectivity/onSecondChance";

/** Not at the start, which would wait on loading the gazetteer for a place at sea. */
export function useLocalityFill() {
  const fill = useAction({ fillLocalities });
  useEffect(() => onSecondChance(() => void fill()), [fill]);
}
