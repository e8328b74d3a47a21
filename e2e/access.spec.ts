import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/app";
import { LONG_MARK, openScene, SCENES } from "./support/screens";
import { textFaults } from "./support/textFaults";

const smallTargets = nodes =>
  nodes
    .filter(
      node =>
        node.offsetWidth > 0 &&
        Math.min(node.offsetWidth, node.offsetHeight) < 44,
    )
    .map(node => node.ariaLabel ?? node.textContent);

test.use({ viewport: { width: 320, height: 700 }, reducedMotion: "reduce" });

for (const [name, scene] of Object.entries(SCENES))
  test(`${name}: no serious access fault in either theme, 44-point targets and whole text`, async ({
    page,
  }) => {
    await openScene(page, scene);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const audit = new AxeBuilder({ page });
      // Only colours differ between the themes.
      if (colorScheme === "dark") audit.withRules("color-contrast");
      const { violations } = await audit.analyze();
      expect(
        violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(
            ({ id, nodes }) =>
              `${colorScheme} ${id} ${nodes[0].html.slice(0, 200)}`,
          ),
      ).toEqual([]);
    }
    const controls = page.locator(
      "button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]",
    );
    expect(await controls.evaluateAll(smallTargets)).toEqual([]);
    await expect.poll(() => page.evaluate(textFaults, LONG_MARK)).toEqual([]);
  });
