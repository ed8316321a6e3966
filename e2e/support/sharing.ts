import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Share } from '@/api/types';

import { ApiUser } from './ApiUser';
import type { AppDriver } from './AppDriver';

/** From Today, saves and shares a take, and returns to Today. */
export async function publishTake(app: AppDriver): Promise<Share> {
  await app.saveTake();
  await app.shareTake();
  await app.press('Back');
  const [share] = await (await ApiUser.signIn(app.testLogin)).getShares();
  return share;
}

/** Restarts the app and waits for the Community tab's cards. */
export async function reopenFeed(app: AppDriver): Promise<void> {
  await app.page.reload();
  await app.openTab('Community');
  await expect(app.getHeading(/^Voice \d+$/).first()).toBeVisible();
}

export async function hideThroughReports(share: Share): Promise<void> {
  for (let reportCount = 0; reportCount < 3; reportCount++) {
    await (await ApiUser.signIn(randomUUID())).reportTake(share.id);
  }
}
