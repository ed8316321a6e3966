import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/constants/spacing';

import { SCENARIOS } from './screens/allScenarios';
import { expect, test } from './support/fixtures';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  ':is(button, input, textarea, select, [role=radio], [role=checkbox], [role=switch], [role=slider], [role=tab])';
/** Screens and tabs behind the current one; the browser build keeps them in the document. */
const HIDDEN_SELECTOR = '[aria-hidden="true"]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(`${CONTROL_SELECTOR}:not(${HIDDEN_SELECTOR} *)`).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return width > 0 && Math.round(Math.min(width, height)) < minSize;
        })
        .map((control) => `target under ${minSize}: ${control.ariaLabel}`),
    MIN_TARGET_SIZE,
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`no accessibility violation in ${name}`, async ({ newApp: app, page }) => {
    test.slow();
    const violations: string[] = [];
    await app.open();
    await scenario(app, async (stateName) => {
      // Contrast is measured once finite animations, such as a sheet's fade, have ended.
      await page.waitForFunction(() =>
        document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
      );
      const found = await findSmallTargets(page);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        found.push(...(await findAxeViolations(page)));
      }
      violations.push(...found.map((violation) => `${stateName}: ${violation}`));
    });
    expect(violations).toEqual([]);
  });
}
