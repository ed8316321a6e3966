import { expect } from '@playwright/test';

import { ApiUser } from '../support/ApiUser';
import { hideThroughReports } from '../support/sharing';
import { holdRequests, inspectSheet, replaceResponses, type Scenario } from './scenario';

const FEED_URL = '**/feed?*';
const SERVER_ERROR = { error: { code: 'unavailable', message: 'Please try again in a moment.' } };

export const showFeed: Scenario = async (app, inspect) => {
  await app.signIn();
  let restoreResponses = await replaceResponses(app, FEED_URL, 503, SERVER_ERROR);
  await app.openTab('Community');
  await expect(app.getButton('Retry')).toBeVisible();
  await inspect('community-error');
  await restoreResponses();

  restoreResponses = await replaceResponses(app, FEED_URL, 200, { items: [], nextCursor: null });
  await app.press('Retry');
  await expect(app.getButton('Check again')).toBeVisible();
  await inspect('community-empty');
  await restoreResponses();

  await app.page.reload();
  const releaseRequests = await holdRequests(app, FEED_URL);
  await app.openTab('Community');
  await inspect('community-loading');
  await releaseRequests();
  // Seeded takes last two minutes. A shorter one belongs to a parallel test, which may hide it.
  const seededSlider = app.page.locator('[role=slider][aria-valuemax="120"]').first();
  const anonHandle = (await seededSlider.getAttribute('aria-label'))!.replace('Position in ', '');
  await seededSlider.click();
  await expect(app.getButton(/^Pause Voice/)).toBeVisible();
  await inspect('community');
  await inspectSheet(app, inspect, /Choose another day$/, 'community-day-sheet');

  await app.press(`Report or block ${anonHandle}`);
  await inspect('community-menu-sheet');
  await app.press('Report this take');
  await app.page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await inspect('community-report-sheet');
  await app.press('Send report');
  await expect(app.getButton('Block voice')).toBeVisible();
  await inspect('community-block-sheet');
  await app.press('Block voice');
  await expect(app.getDialog()).toBeHidden();
  await app.configure({ isOnline: false });
  await inspect('community-offline');
  await app.configure({ isOnline: true });
  await app.openTab('Settings');
  await app.press('Blocked voices');
  await expect(app.getButton(/^Unblock/)).toBeVisible();
  await inspect('blocked-voices');
};

export const showSharing: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.saveTake();
  await app.press('Share anonymously');
  await app.page.getByRole('checkbox').click();
  await inspect('share-sheet');
  const releaseRequests = await holdRequests(app, '**/takes/*/audio');
  await app.press('Share take');
  await expect(app.page.getByRole('progressbar', { name: 'Upload progress' })).toBeVisible();
  await inspect('reflection-uploading');
  await releaseRequests();
  await expect(app.getText('Shared anonymously with the community.')).toBeVisible();
  await inspectSheet(app, inspect, 'Stop sharing', 'unshare-sheet');

  const [share] = await (await ApiUser.signIn(app.testLogin)).getShares();
  await hideThroughReports(share);
  await app.press('Back');
  await app.press(/^Your take today/);
  await expect(app.getText(/^Hidden from the community/)).toBeVisible();
  await inspect('reflection-hidden');
};
