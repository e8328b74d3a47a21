import { atom, useAtom } from "jotai";
import { useEffect, useId } from "react";

const openOverlaysAtom = atom<string[]>([]);

/** For an overlay: whether another has been opened over it. */
export function useIsUnderOverlay(isShown: boolean): boolean {
  const id = useId();
  const [open, setOpen] = useAtom(openOverlaysAtom);
  useEffect(() => {
    if (!isShown) return;
    setOpen(ids => [...ids, id]);
    return () => setOpen(ids => ids.filter(other => other !== id));
  }, [id, isShown, setOpen]);
  return open.slice(0, -1).includes(id);
}
