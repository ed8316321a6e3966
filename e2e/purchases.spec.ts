import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openPaywall(app: AppDriver): Promise<void> {
  await app.saveTake();
  await app.press('Try it like this');
  await expect(app.getButton('Continue with Annual')).toBeVisible();
}

test('check 9: a free user sees blurred rewrites, and a pack adds 600 tokens', async ({
  app,
  account,
  page,
}) => {
  await openPaywall(app);
  await expect(page.getByTestId('blurred-text')).toHaveCount(3);
  await app.expectBalance(140);

  await app.press(/^Buy 600 tokens/);
  await expect(app.getHeading('Reflection')).toBeVisible();
  await app.expectBalance(740);
  expect(await account.getBalance()).toBe(740);
});

test('check 11: a free user has cloud mode locked and no Custom prompt', async ({ app, page }) => {
  await expect(app.getButton(/^Custom prompt/)).toBeHidden();
  await app.openTab('Settings');
  await expect(app.getButton('Cloud reflections, Pro, locked')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
});

test('a failed purchase leaves the paywall open and the balance unchanged', async ({ app }) => {
  await openPaywall(app);
  await app.configure({ billingOutcome: 'fail' });
  await app.press(/^Buy 600 tokens/);
  await expect(app.getText(/try again/i)).toBeVisible();
  await expect(app.getButton('Continue with Annual')).toBeEnabled();
  await app.expectBalance(140);
});

test('a purchase that the server missed is credited at the next launch', async ({ app, page }) => {
  await app.press('150 tokens');
  await page.route('**/entitlements/verify', (route) => route.abort());
  const failedVerification = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/entitlements/verify'),
  );
  await app.press(/^Buy 600 tokens/);
  await failedVerification;
  await page.unroute('**/entitlements/verify');

  await page.reload();
  await app.expectBalance(750);
});

test('revealing rewrites costs 20 tokens once', async ({ app, account, page }) => {
  await openPaywall(app);
  await app.press(/^Buy 600 tokens/);
  await app.press('Try it like this');
  await app.press('Reveal for 20 tokens');
  await app.press('Close');
  await app.press('Try it like this');

  await expect(app.getText(/^Say each one aloud/)).toBeVisible();
  await expect(page.getByTestId('blurred-text')).toHaveCount(0);
  await expect.poll(() => account.getBalance()).toBe(720);
});

test('a cloud reflection costs 30 tokens', async ({ app, account }) => {
  await app.buyAnnualPlan();
  await app.turnOnCloudMode();
  await app.saveTake();
  await expect(app.getButton('Report this cloud reflection')).toBeVisible();
  await app.expectBalance(1170);
  expect(await account.getBalance()).toBe(1170);
});

test('a lost cloud response ends in a device reflection and a net charge of 10', async ({
  app,
  account,
  page,
}) => {
  await app.buyAnnualPlan();
  await app.turnOnCloudMode();
  await page.route('**/reflections/cloud', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.saveTake();
  await expect(app.getText(/made on your phone/)).toBeVisible();
  await expect.poll(() => account.getBalance()).toBe(1190);
  await app.expectBalance(1190);
});

test('a custom prompt is recorded offline and offered again', async ({ app, page }) => {
  await app.buyAnnualPlan();
  await app.configure({ isOnline: false });
  await app.press(/^Custom prompt/);
  await page.getByLabel('What do you want to practise?').fill('  Why do I want this job?  ');
  await app.press('Record this prompt');
  await app.recordUntil(60);
  await app.saveRecording();
  await app.press('Back');
  await app.press(/^Custom prompt/);
  await expect(app.getButton('Why do I want this job? Pitch')).toBeVisible();
});
