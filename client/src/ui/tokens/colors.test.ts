import fc from "fast-check";
import { expect, test } from "vitest";
import { darkColors, lightColors } from "./colors";
import { hueOfColor } from "./customHue";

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

test("a category's own colour is kept, and any colour can be read in both themes", () => {
  expect(hueOfColor("#80d", lightColors).ink).toBe("#8800DD");
  expect(hueOfColor("#ffcc00", darkColors).ink).toBe("#FFCC00");
  expect(hueOfColor("#b84933", darkColors)).toBe(darkColors.hues.coral);
  fc.assert(
    fc.property(
      fc.nat(0xffffff),
      fc.constantFrom(lightColors, darkColors),
      (value, colors) => {
        const { ink, tint } = hueOfColor(
          `#${value.toString(16).padStart(6, "0")}`,
          colors,
        );
        for (const ground of [tint, colors.page, colors.card])
          expect(contrast([ink, ground])).toBeGreaterThanOrEqual(4.5);
      },
    ),
  );
});
