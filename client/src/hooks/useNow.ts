import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const MS_PER_MINUTE = 60_000;

const readMinute = () => Math.floor(Date.now() / MS_PER_MINUTE);

/** Timers stand still while the app is away, so coming back reads the clock too. */
function watchClock(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    onChange();
  }
  tick();
  const listener = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}

/** The present minute. The screen is drawn again when it changes. */
export function useNow(): Date {
  const minute = useSyncExternalStore(watchClock, readMinute);
  return useMemo(() => new Date(minute * MS_PER_MINUTE), [minute]);
}
