import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect, useEffectEvent, useRef } from "react";
import type { StackParams } from "@/navigation/routes";
import { justSavedAtom } from "@/store/justSaved";

/** Opens Add Place or a town over the trip, and hands on what is saved there. */
export function useNewPlaceScreens(onSaved: (ids: readonly string[]) => void) {
  const navigation = useNavigation();
  const store = useStore();
  // A share may open over the trip too, and what that saves is not for it.
  const isAsked = useRef(false);
  const take = useEffectEvent(() => {
    const ids = store.get(justSavedAtom);
    if (ids && isAsked.current) onSaved(ids);
  });
  useEffect(() => store.sub(justSavedAtom, () => take()), [store]);
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        isAsked.current = false;
      }),
    [navigation],
  );
  return {
    openForm(params: StackParams["AddPlace"]) {
      isAsked.current = true;
      navigation.navigate("AddPlace", { ...params, isForTrip: true });
    },
    openTown(params: StackParams["Town"]) {
      isAsked.current = true;
      navigation.navigate("Town", { ...params, isForTrip: true });
    },
  };
}
