import { useCalendars } from "expo-localization";
import { useMemo } from "react";
import {
  type FormatTime,
  formatTime,
  minutesOf,
  readTime,
} from "@/domain/schedule/clockTime";

export interface DeviceClock {
  uses24Hours: boolean;
  formatTime: FormatTime;
  /** A stored time as the user sees it, and "" for none. */
  writeTime: (time?: string) => string;
  /** A typed time as it is stored. */
  readTime: (text: string) => string | undefined;
}

/** A browser has no such setting, so there it follows from the language. */
const isLanguage24Hours = () =>
  !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
    .hour12;

/** Times in the device's 12 or 24 hours. Call it once for a list, not in each row. */
export function useDeviceClock(): DeviceClock {
  const setting = useCalendars()[0].uses24hourClock;
  return useMemo(() => {
    const uses24Hours = setting ?? isLanguage24Hours();
    return {
      uses24Hours,
      formatTime: minutes => formatTime(minutes, uses24Hours),
      writeTime: time => (time ? formatTime(minutesOf(time), uses24Hours) : ""),
      readTime: text => readTime(text, uses24Hours),
    };
  }, [setting]);
}
