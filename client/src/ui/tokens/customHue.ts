import Color from "color";
import { type Colors, type Hue, type HueName, lightColors } from "./colors";

const TEXT_CONTRAST = 4.5;
const TINT_STRENGTH = 0.12;
const STEP = 0.04;

const TOKEN_BY_COLOR = new Map(
  Object.entries(lightColors.hues).map(([name, { ink }]) => [
    ink,
    name as HueName,
  ]),
);
const made = new Map<string, Hue>();

function readableHue(hex: string, { card, text }: Colors): Hue {
  const own = Color(hex);
  const tint = Color(Color(card).mix(own, TINT_STRENGTH).hex());
  const extreme = Color(Color(text).isDark() ? "black" : "white");
  let ink = own;
  for (let share = STEP; ink.contrast(tint) < TEXT_CONTRAST; share += STEP)
    ink = Color(own.mix(extreme, share).hex());
  return { ink: ink.hex(), tint: tint.hex() };
}

/** Any colour as a hue of this theme, darkened or lightened only until it can be read. */
export function hueOfColor(hex: string, colors: Colors): Hue {
  const token = TOKEN_BY_COLOR.get(hex.toUpperCase());
  if (token) return colors.hues[token];
  const key = hex + colors.card;
  const hue = made.get(key) ?? readableHue(hex, colors);
  made.set(key, hue);
  return hue;
}
