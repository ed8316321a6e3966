import { expect } from '@playwright/test';

import { closeSheet, inspectSheet, type Scenario } from './scenario';

const LONG_PROMPT =
  'Tell the interview panel about the most complicated project you have ever coordinated across three time zones, what went wrong halfway through it, and what you would do differently another time.';

export const showRewrites: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.configure({ audioSource: 'rushed' });
  await app.saveTake();
  await app.press('Try it like this');
  await expect(app.getButton('Continue with Annual')).toBeVisible();
  await inspect('rewrite-locked');
  await app.configure({ isOnline: false });
  await inspect('rewrite-offline');
  await app.configure({ isOnline: true });
  await app.press(/^Buy 600 tokens/);
  await expect(app.getHeading('Reflection')).toBeVisible();
  await app.press('Try it like this');
  await inspect('rewrite-revealable');
  await app.press('Reveal for 20 tokens');
  await expect(app.getText(/^Say each one aloud/)).toBeVisible();
  await inspect('rewrite-revealed');
  await app.press(/^[\d,]+ tokens$/);
  await expect(app.getText('Token pack').last()).toBeVisible();
  await inspect('wallet');
};

export const showPaidPlan: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.buyAnnualPlan();
  await app.press(/^[\d,]+ tokens$/);
  await expect(app.getButton('Continue with Lifetime')).toBeVisible();
  await inspect('wallet-subscriber');
  await app.press('Back');
  await app.openTab('Settings');
  await app.page.getByRole('switch').click();
  await inspect('cloud-consent-sheet');
  await closeSheet(app);
  await app.turnOnCloudMode();
  await inspect('today-pro');
  await app.saveTake();
  await inspect('reflection-cloud');
  await inspectSheet(app, inspect, 'Report this cloud reflection', 'report-reflection-sheet');
  await app.press('Back');

  await app.press(/^Custom prompt/);
  await app.page.getByLabel('What do you want to practise?').fill('Hello');
  await app.press('Record this prompt');
  await inspect('custom-prompt-too-short');
  await inspectSheet(app, inspect, 'Back', 'custom-prompt-leave-sheet');
  await app.page.getByLabel('What do you want to practise?').fill(LONG_PROMPT);
  await app.configure({ isOnline: false });
  await app.press('Record this prompt');
  await app.recordUntil(65);
  await inspect('record-long-prompt');
  await app.saveRecording();
  await inspect('reflection-cloud-offline');
  await inspectSheet(app, inspect, 'Share anonymously', 'share-custom-prompt-sheet');
  await app.press('Back');
  await app.press(/^Custom prompt/);
  await inspect('custom-prompt');
  await inspectSheet(app, inspect, /^Remove prompt/, 'custom-prompt-remove-sheet');
  await app.press('Back');
  await app.openTab('Settings');
  await inspect('settings-pro');
  await app.press('Tokens');
  await inspect('wallet-offline');
};

export const showSettings: Scenario = async (app, inspect) => {
  await app.configure({ speechModelStatus: 'downloadable' });
  await app.signIn();
  await app.openTab('Settings');
  await inspect('settings');
  await inspectSheet(app, inspect, /^Language/, 'language-sheet');
  await inspectSheet(app, inspect, /^Daily reminder/, 'reminder-sheet');
  await inspectSheet(app, inspect, /^On-device speech/, 'speech-model-sheet');
  await inspectSheet(app, inspect, 'Unshare all public takes', 'unshare-all-sheet');
  await inspectSheet(app, inspect, 'Delete all history', 'delete-history-sheet');
  await inspectSheet(app, inspect, 'Delete account', 'delete-account-sheet');
  for (const [buttonName, stateName] of [
    ['What leaves your phone', 'privacy'],
    ['Community rules', 'community-rules'],
    ['Blocked voices', 'blocked-voices-empty'],
  ]) {
    await app.press(buttonName);
    await inspect(stateName);
    await app.press('Back');
  }
  await app.configure({ isOnline: false });
  await app.deleteAllHistory();
  await inspectSheet(app, inspect, 'Sign out', 'sign-out-deletion-pending-sheet');
};
