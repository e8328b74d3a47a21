import AxeBuilder from "@axe-core/playwright";
import { expect, openApp, test } from "./support/app";
import { awkward, SCREENS, visit } from "./support/screens";

const smallTargets = nodes =>
  nodes
    .filter(
      node =>
        node.offsetWidth > 0 &&
        Math.min(node.offsetWidth, node.offsetHeight) < 44,
    )
    .map(node => node.ariaLabel ?? node.textContent);

test.use({ viewport: { width: 320, height: 700 }, reducedMotion: "reduce" });

for (const [name, way] of Object.entries(SCREENS))
  test(`${name}: no serious access fault in either theme, and 44-point targets`, async ({
    page,
  }) => {
    await openApp(page, awkward, "/health");
    await visit(page, way);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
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
  });
