import { getLocales } from "expo-localization";
import { atom } from "jotai";
import { fitPoints, type Viewport, WORLD } from "@/domain/map/viewport";
import { findTownsIn } from "@/services/locality";

const REGION_TOWNS = 30;

/** What a map last showed. Address searches look there first. */
export const lastViewAtom = atom<Viewport | undefined>(undefined);

/** The device's region, as its largest towns outline it. */
export async function deviceRegion(): Promise<Viewport> {
  const { regionCode } = getLocales()[0] ?? {};
  const area = { countryCode: regionCode ?? "" };
  return fitPoints(await findTownsIn(area, REGION_TOWNS)) ?? WORLD;
}
