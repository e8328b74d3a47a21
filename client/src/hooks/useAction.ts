import { useAtomValue, useStore } from "jotai";
import { useCallback } from "react";
import type { ActionContext } from "@/actions/context";
import { services } from "@/services";
import { dataAtom } from "@/store/atoms";
import { dataStoreAtom } from "@/store/connection";

type Action<Args extends unknown[], Outcome> = (
  context: ActionContext,
  ...args: Args
) => Outcome;

/**
 * Gives an action its context, and puts each run on the diagnostics trail. Write
 * `useAction({ savePlace })`: a key survives minifying, and a function's name does not.
 * The result keeps its identity between renders.
 */
export function useAction<Args extends unknown[], Outcome>(
  named: Record<string, Action<Args, Outcome>>,
): (...args: Args) => Outcome {
  const [name, action] = Object.entries(named)[0] as [
    string,
    Action<Args, Outcome>,
  ];
  const atoms = useStore();
  const store = useAtomValue(dataStoreAtom);
  return useCallback(
    (...args) =>
      services.diagnostics.track(name, () =>
        action(
          { ...store, readData: () => atoms.get(dataAtom), atoms, services },
          ...args,
        ),
      ),
    [name, action, atoms, store],
  );
}
