import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { SCENARIOS } from './screens/allScenarios';
import { ROOT_DIRECTORY } from './support/environment';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ENTRY_ANIMATION_MS = 700;
const RELAYOUT_MS = 250;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

type Phone = typeof LARGE_PHONE;

async function emulatePhone(page: Page, devtools: CDPSession, phone: Phone): Promise<void> {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize(phone);
  await page.waitForTimeout(RELAYOUT_MS);
}

/** The height that the current screen scrolls through beyond the viewport. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

async function captureState(page: Page, devtools: CDPSession, stateName: string): Promise<void> {
  async function capture(directoryName: string): Promise<void> {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`) });
  }

  await page.mouse.move(0, 0);
  await page.waitForTimeout(ENTRY_ANIMATION_MS);
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, devtools, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RELAYOUT_MS / 2);
      await capture(`${colorScheme}-${phone.width}x${phone.height}`);
    }
  }
  await emulatePhone(page, devtools, LARGE_PHONE);
  const overflow = await measureOverflow(page);
  if (overflow > 0 && (await page.getByRole('dialog').isHidden())) {
    await emulatePhone(page, devtools, { ...LARGE_PHONE, height: LARGE_PHONE.height + overflow });
    await capture('full-length');
    await emulatePhone(page, devtools, LARGE_PHONE);
  }
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ newApp: app, page, context }) => {
    test.slow();
    const devtools = await context.newCDPSession(page);
    await app.open();
    await scenario(app, (stateName) => captureState(page, devtools, stateName));
  });
}
