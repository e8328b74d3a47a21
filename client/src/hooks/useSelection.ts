import { useCallback, useState } from "react";

export const toggled = <Id>(ids: readonly Id[], id: Id) =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];

/** Ids in the order they were picked, or undefined when none is being picked. */
export function useSelection() {
  const [selected, setSelected] = useState<readonly string[]>();
  const toggle = useCallback(
    (id: string) => setSelected(ids => toggled(ids ?? [], id)),
    [],
  );
  return { selected, setSelected, toggle };
}
