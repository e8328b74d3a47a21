import { useAtomValue, useStore } from "jotai";
import { useCallback } from "react";
import type { ActionContext } from "@/actions/context";
import { services } from "@/services";
import { dataAtom } from "@/store/atoms";
import { dataStoreAtom } from "@/store/connection";

/** Gives an action its context. The result keeps its identity between renders. */
export function useAction<Args extends unknown[], Outcome>(
  action: (context: ActionContext, ...args: Args) => Outcome,
): (...args: Args) => Outcome {
  const atoms = useStore();
  const store = useAtomValue(dataStoreAtom);
  return useCallback(
    (...args) =>
      action(
        { ...store, readData: () => atoms.get(dataAtom), atoms, services },
        ...args,
      ),
    [action, atoms, store],
  );
}
