import type { AppDriver } from './support/AppDriver';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { hideThroughReports, publishTake, reopenFeed } from './support/sharing';

async function reportVoice(app: AppDriver, anonHandle: string): Promise<void> {
  await app.press(`Report or block ${anonHandle}`);
  await app.press('Report this take');
  await app.page.getByRole('radio', { name: 'Abusive or hateful' }).click();
  await app.press('Send report');
  await app.press('Done');
}

test('check 8: a stranger hears a shared take, and three reports hide it', async ({
  app,
  openOtherPhone,
}) => {
  const { anonHandle } = await publishTake(app);
  expect(anonHandle).toMatch(/^Voice \d{4}$/);

  const listener = await openOtherPhone();
  await reopenFeed(listener);
  await listener.press(`Play ${anonHandle}`);
  await expect(
    listener.page.getByRole('slider', { name: `Position in ${anonHandle}` }),
  ).not.toHaveAttribute('aria-valuenow', '0');

  for (let reportCount = 0; reportCount < 3; reportCount++) {
    const reporter = await openOtherPhone();
    await reopenFeed(reporter);
    await reportVoice(reporter, anonHandle);
    await expect(reporter.getHeading(anonHandle)).toBeHidden();
  }
  await reopenFeed(listener);
  await expect(listener.getHeading(anonHandle)).toBeHidden();
  await app.openTab('History');
  await expect(app.getButton(/ Hidden$/)).toBeVisible();
});

test('a moderator restores a hidden take from the console', async ({
  app,
  context,
  openOtherPhone,
}) => {
  const share = await publishTake(app);
  await hideThroughReports(share);

  const consolePage = await context.newPage();
  await consolePage.goto(`${API_URL}/console/`);
  await consolePage.getByLabel('Email').fill('moderator@saywell.test');
  await consolePage.getByLabel('Password').fill('saywell-dev-moderator');
  await consolePage.getByRole('button', { name: 'Sign in' }).click();
  const card = consolePage.getByRole('article', { name: share.anonHandle });
  await card.getByRole('button', { name: 'Restore' }).click();
  await expect(consolePage.getByText(`${share.anonHandle} is back in the feed.`)).toBeVisible();

  const listener = await openOtherPhone();
  await reopenFeed(listener);
  await expect(listener.getHeading(share.anonHandle)).toBeVisible();
});

test('a blocked voice returns once it is unblocked in Settings', async ({
  app,
  openOtherPhone,
}) => {
  const { anonHandle } = await publishTake(app);
  const listener = await openOtherPhone();
  await reopenFeed(listener);
  await listener.press(`Report or block ${anonHandle}`);
  await listener.press('Block this voice');
  await listener.press('Block voice');
  await expect(listener.getDialog()).toBeHidden();
  await expect(listener.getHeading(anonHandle)).toBeHidden();

  await listener.openTab('Settings');
  await listener.press('Blocked voices');
  await listener.press(`Unblock ${anonHandle}`);
  await expect(listener.getHeading('No blocked voices.')).toBeVisible();
  await listener.press('Back');
  await listener.openTab('Community');
  await expect(listener.getHeading(anonHandle)).toBeVisible();
});

test('Unshare all removes the shares from the server', async ({ app, account }) => {
  await publishTake(app);
  await app.openTab('Settings');
  await app.press('Unshare all public takes');
  await app.press('Unshare all');
  await expect.poll(() => account.getShares()).toEqual([]);
});
