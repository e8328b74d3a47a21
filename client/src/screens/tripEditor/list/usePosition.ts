import type { LatLng } from "@saved-places/common/geo";
import { useEffect, useState } from "react";
import type { Editor } from "@/screens/tripEditor/editor";
import { onSecondChance } from "@/services/connectivity/onSecondChance";
import { findPosition } from "@/services/location";
import { showToast } from "@/ui/toast";

/** The user's position stays in this state: it is never stored, sent or counted. */
export function usePosition(
  today?: number,
): Pick<Editor, "position" | "locatedDay" | "locate"> {
  const [position, setPosition] = useState<LatLng>();
  const [askedDay, setAskedDay] = useState<number>();
  const locatedDay = askedDay ?? today;

  useEffect(() => {
    if (locatedDay === undefined) return;
    const refresh = () => void findPosition(false).then(setPosition);
    refresh();
    return onSecondChance(refresh);
  }, [locatedDay]);

  async function locate(dayIndex: number) {
    const found = await findPosition(true);
    setPosition(found);
    if (found) setAskedDay(dayIndex);
    else
      showToast(
        "Your position isn't available. Allow location to see the way from you.",
      );
  }

  return { position, locatedDay, locate };
}
