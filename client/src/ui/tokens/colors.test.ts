import { expect, test } from "vitest";
import { darkColors, lightColors } from "./colors";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = Number.parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = pair =>
  Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("all %s text passes WCAG AA", (_, colors) => {
  const { page, card, field, track, button } = colors;
  const pairs = [
    ...[page, card, field, track, button].flatMap(ground => [
      [colors.text, ground],
      [colors.textSecondary, ground],
    ]),
    ...Object.values(colors.hues).flatMap(({ ink, tint }) =>
      [tint, page, card].map(ground => [ink, ground]),
    ),
    [colors.onPrimary, colors.primary],
    [colors.onStrong, colors.strongLift],
    [darkColors.hues.accent.ink, colors.toast],
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
