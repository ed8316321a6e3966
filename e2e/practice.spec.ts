import type { AppDriver } from './support/AppDriver';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function expectWholeReflection(app: AppDriver): Promise<void> {
  for (const title of ['What worked', 'A pattern to notice', 'Try next time']) {
    await expect(app.getHeading(title)).toBeVisible();
  }
  await expect(app.getText('What surprised the coach')).toBeVisible();
}

async function getPlaybackPositionSec(app: AppDriver): Promise<number> {
  return Number(await app.page.getByRole('slider').getAttribute('aria-valuenow'));
}

test('check 1: a fresh install shows one prompt, 150 tokens and an empty History', async ({
  newApp: app,
  page,
}) => {
  await app.open();
  const promptResponse = page.waitForResponse(
    (response) =>
      response.url().includes('/prompts/today') && response.request().method() === 'GET',
  );
  await app.signIn();
  await expect(app.getText((await (await promptResponse).json()).text)).toHaveCount(1);
  await app.expectBalance(150);
  await expect(app.getText('Your first take will appear here.')).toBeVisible();
  await app.openTab('History');
  await expect(app.getHeading('Your first take will appear here.')).toBeVisible();
});

test('check 2: Save is disabled at 45 s and recording stops by itself at 120 s', async ({
  app,
  page,
}) => {
  await app.press('Record');
  await app.recordUntil(45);
  await expect(app.getButton('Save')).toBeDisabled();
  await expect(app.getButton('Stop')).toBeDisabled();

  await app.configure({ replayLimitSec: 600 });
  await expect(app.getText('Stopped')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('2:00');
  await expect(app.getButton('Save')).toBeEnabled();
});

test('check 3: offline with no tokens, a take gets a rule reflection for free', async ({
  app,
  account,
  context,
}) => {
  await account.spendAllTokens();
  await app.expectBalance(0);
  await app.configure({ isOnline: false });
  await context.route(`${API_URL}/**`, (route) => route.abort());

  await app.saveTake(70);
  await expectWholeReflection(app);
  await expect(app.getText(/^This is a free, shorter reflection/)).toBeVisible();
  await app.expectBalance(0);
});

test('check 4: a device reflection costs 10 tokens and uploads nothing', async ({
  app,
  account,
  page,
}) => {
  const writes: string[] = [];
  page.on('request', (request) => {
    if (!request.url().startsWith(API_URL) || request.method() === 'GET') return;
    writes.push(`${new URL(request.url()).pathname} ${Object.keys(request.postDataJSON()).sort()}`);
  });

  await app.saveTake();
  await expectWholeReflection(app);
  await app.expectBalance(140);
  await expect.poll(() => account.getBalance()).toBe(140);
  expect(writes).toEqual(['/wallet/debits item,refId']);
});

test('check 5: a Hinglish take lists matlab ×4 and the 140–185 band', async ({ app }) => {
  await app.selectHinglish();
  await app.configure({ audioSource: 'hinglish' });
  await app.saveTake();
  await expect(app.getText('matlab ×4')).toBeVisible();
  await expect(app.getText('140–185')).toBeVisible();
});

test('check 6: only the fifth take asks whether the reflection helped', async ({ app }) => {
  const checkInCounts: number[] = [];
  for (let ordinal = 1; ordinal <= 6; ordinal++) {
    await app.saveTake(60);
    checkInCounts.push(await app.getHeading('Was this reflection helpful?').count());
    await app.press('Back');
  }
  expect(checkInCounts).toEqual([0, 0, 0, 0, 1, 0]);
});

test('check 7: dragging to the middle of the waveform plays from halfway', async ({
  app,
  page,
}) => {
  await app.saveTake(80);
  const box = (await page.getByRole('slider').boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 4, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, y, { steps: 12 });
  await page.mouse.up();

  await expect(app.getButton('Pause your take')).toBeVisible();
  const resumedSec = await getPlaybackPositionSec(app);
  expect(resumedSec).toBeGreaterThanOrEqual(38);
  expect(resumedSec).toBeLessThanOrEqual(44);
  await expect.poll(() => getPlaybackPositionSec(app)).toBeGreaterThan(resumedSec);
});

test('tapping a transcript line plays and highlights it', async ({ app, page }) => {
  await app.saveTake();
  await app.getText('and breakfast took two hours.').click();
  await expect(page.getByTestId('active-phrase')).toContainText('breakfast');
  await expect(app.getButton('Pause your take')).toBeVisible();
});

test('a saved take reopens from History after a restart in airplane mode', async ({
  app,
  page,
}) => {
  await app.saveTake();
  await app.configure({ isOnline: false });
  await page.reload();
  await app.openTab('History');
  await app.getHistoryRows().click();
  await expectWholeReflection(app);
});

test('an offline debit survives a restart and reaches the server once', async ({
  app,
  account,
  page,
}) => {
  await app.configure({ isOnline: false });
  await app.saveTake();
  await page.reload();
  await app.expectBalance(140);
  expect(await account.getBalance()).toBe(150);

  await app.configure({ isOnline: true });
  await expect.poll(() => account.getBalance()).toBe(140);
  await app.expectBalance(140);
});

test('the chip follows a debit made on another phone', async ({ app, account }) => {
  await account.debitReflection();
  await app.expectBalance(140);
});

test('Try again says what changed', async ({ app }) => {
  await app.configure({ audioSource: 'rushed' });
  await app.saveTake();
  await app.configure({ audioSource: 'steady' });
  await app.press('Try again');
  await app.recordUntil(70);
  await app.saveRecording();
  await expect(app.getHeading('Since your last try')).toBeVisible();
});

test('Discard asks first, returns to Today and stores nothing', async ({ app }) => {
  await app.press('Record');
  await app.recordUntil(65);
  await app.press('Discard');
  await app.press('Discard take');
  await expect(app.getText('No takes yet')).toBeVisible();
});
