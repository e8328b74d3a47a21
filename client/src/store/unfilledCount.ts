import { device } from "./device";

const UNFILLED_KEY = "savedPlacesUnfilled";

/** How many places no look-up could give a city or a country, such as those at sea. */
export const readUnfilledCount = () =>
  device.storage.getItem(UNFILLED_KEY).then(Number, () => 0);

export const keepUnfilledCount = (count: number) =>
  device.storage.setItem(UNFILLED_KEY, String(count)).catch(() => {});
