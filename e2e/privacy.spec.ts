import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { publishTake, reopenFeed } from './support/sharing';
import {
  hasRemoteAudio,
  queryDatabase,
  readAllStoredText,
  readStoredFiles,
} from './support/storage';

/** A word of the steady sample's transcript that appears nowhere else. */
const MARKER = 'pancakes';

function getAudioKey(takeId: string): string {
  return queryDatabase(`SELECT audio_key FROM takes WHERE id = '${takeId}'`);
}

async function listAudioFiles(app: AppDriver): Promise<string[]> {
  return Object.keys(await readStoredFiles(app.page)).filter((path) => path.endsWith('.audio'));
}

test('check 10: Delete all history empties History, the feed and both audio stores', async ({
  app,
  openOtherPhone,
}) => {
  const { anonHandle, takeId } = await publishTake(app);
  const audioKey = getAudioKey(takeId);
  const listener = await openOtherPhone();
  await reopenFeed(listener);
  await expect(listener.getHeading(anonHandle)).toBeVisible();
  expect(await listAudioFiles(app)).toHaveLength(1);
  expect(hasRemoteAudio(audioKey)).toBe(true);

  await app.deleteAllHistory();

  await app.openTab('History');
  await expect(app.getHeading('Your first take will appear here.')).toBeVisible();
  expect(await readStoredFiles(app.page)).toEqual({});
  await expect.poll(() => hasRemoteAudio(audioKey)).toBe(false);
  await reopenFeed(listener);
  await expect(listener.getHeading(anonHandle)).toBeHidden();
});

test('a deletion started offline finishes after a restart', async ({ app, account, page }) => {
  await publishTake(app);
  await app.configure({ isOnline: false });
  await app.deleteAllHistory();
  await page.reload();
  await expect(app.getButton('Record')).toBeVisible();
  expect(await account.getShares()).toHaveLength(1);

  await app.configure({ isOnline: true });
  await expect.poll(() => account.getShares()).toEqual([]);
});

test('deleting one take removes its cloud reflection, share and audio', async ({ app }) => {
  await app.buyAnnualPlan();
  await app.turnOnCloudMode();
  const { takeId } = await publishTake(app);
  const audioKey = getAudioKey(takeId);
  const countQuery = `SELECT count(*) FROM cloud_reflections WHERE take_id = '${takeId}'`;
  expect(queryDatabase(countQuery)).toBe('1');

  await app.press(/^Your take today/);
  await app.press('Delete this take');
  await app.press('Delete take');

  await expect(app.getText('No takes yet')).toBeVisible();
  await expect.poll(() => hasRemoteAudio(audioKey)).toBe(false);
  expect(queryDatabase(countQuery)).toBe('0');
  expect(await listAudioFiles(app)).toEqual([]);
});

test('a deleted account signs in again as a new one', async ({ app, page }) => {
  await publishTake(app);
  await app.openTab('Settings');
  await app.press('Delete account');
  await page.getByLabel('Type “delete” to confirm').fill('Delete');
  await app.press('Delete my account');

  await app.signIn();
  await app.expectBalance(150);
  expect(await readStoredFiles(page)).toEqual({});
});

test('in device mode the transcript is in no request', async ({ app, account, page }) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url() + request.postData()));
  await app.saveTake();
  await expect(app.getText(MARKER).first()).toBeVisible();
  await expect.poll(() => account.getBalance()).toBe(140);
  expect(requests.join()).not.toContain(MARKER);
});

test('the transcript is in no unencrypted stored byte', async ({ app, page }) => {
  await app.saveTake();
  await expect(app.getText(MARKER).first()).toBeVisible();
  expect(await readAllStoredText(page)).not.toContain(MARKER);
});

test('a second account on the phone sees nothing of the first', async ({ app }) => {
  await app.saveTake();
  await app.press('Back');
  await app.signOut();
  await app.configure({ testLogin: `${app.testLogin}-other` });
  await app.signIn();
  await app.expectBalance(150);
  await expect(app.getText('No takes yet')).toBeVisible();
});

test('signing in again finds the earlier takes', async ({ app }) => {
  await app.saveTake();
  await app.press('Back');
  await app.signOut();
  await app.signIn();
  await app.openTab('History');
  await expect(app.getHistoryRows()).toHaveCount(1);
});

test('the export is a readable file with the reflection and the transcript', async ({
  app,
  page,
}) => {
  await app.saveTake();
  await app.press('Back');
  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.press('Export my takes');
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('What worked');
  expect(text).toContain(MARKER);
});
