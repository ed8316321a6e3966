import { expect } from '@playwright/test';

import { ApiUser } from '../support/ApiUser';
import { inspectSheet, type Scenario } from './scenario';

const MONTH_SAMPLES = ['rushed', 'rushed', 'rushed', 'rushed', 'pauses', 'steady'] as const;

export const showFirstRun: Scenario = async (app, inspect) => {
  await inspect('sign-in');
  await app.configure({ identityProvider: 'google' });
  await app.page.reload();
  await expect(app.getButton('Sign in with Google')).toBeVisible();
  await inspect('sign-in-google');
  await app.configure({ signInOutcome: 'fail' });
  await app.press(/^Sign in with/);
  await expect(app.getText(/couldn’t sign you in/)).toBeVisible();
  await inspect('sign-in-error');
  await app.press('Terms');
  await inspect('terms');
  await app.press('Back');
  await app.configure({ signInOutcome: 'complete', identityProvider: 'apple' });
  await app.page.reload();
  await app.signIn();
  await inspect('today-first-run');
  await app.configure({ isOnline: false });
  await inspect('today-offline');
  await app.openTab('History');
  await inspect('history-empty');
};

export const showRecording: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.configure({ microphonePermission: 'denied' });
  await app.press('Record');
  await expect(app.getButton('Open settings')).toBeVisible();
  await inspect('record-microphone-denied');
  await app.press('Close');
  await app.configure({ microphonePermission: 'undetermined' });
  await app.press('Record');
  await expect(app.getButton('Continue')).toBeVisible();
  await inspect('record-microphone-explained');

  // The countdown's one-second interval would end it during the inspection.
  await app.page.evaluate(`{
    const original = setInterval;
    window.setInterval = (callback, delayMs) => original(callback, delayMs === 1000 ? 1e6 : delayMs);
  }`);
  await app.press('Continue');
  await inspect('record-countdown');
  await app.recordUntil(40);
  await app.configure({ replaySpeed: 1, replayLimitSec: 55 });
  await expect(app.page.getByRole('timer')).toHaveText(/0:(4[3-9]|5\d)/);
  await inspect('record-recording');
  await inspectSheet(app, inspect, 'Discard', 'record-discard-sheet');
  await inspectSheet(app, inspect, 'Start over', 'record-start-over-sheet');
  await app.configure({ replaySpeed: 10, replayLimitSec: 75 });
  await expect(app.page.getByRole('timer')).toHaveText('1:15');
  await inspect('record-long-enough');
  await app.configure({ recorderFault: 'interruption' });
  await expect(app.getButton('Resume')).toBeVisible();
  await inspect('record-paused');
  await app.configure({ isDiskFull: true });
  await app.press('Save');
  await expect(app.getText(/space/)).toBeVisible();
  await inspect('record-disk-full');
};

export const showReflections: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.configure({ audioSource: 'rushed' });
  await app.saveTake(76);
  await app.page.getByRole('slider').click();
  await app.press('Pause your take');
  await inspect('reflection');
  await inspectSheet(app, inspect, 'Delete this take', 'delete-take-sheet');
  await app.configure({ audioSource: 'pauses' });
  await app.press('Try again');
  await app.recordUntil(90);
  await app.saveRecording();
  await inspect('reflection-second-try');
  await app.press('Back');
  await inspect('today-after-a-take');
  await app.selectHinglish();
  await app.configure({ audioSource: 'hinglish' });
  await app.saveTake();
  await inspect('reflection-hinglish');
};

export const showReflectionFallbacks: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.configure({ audioSource: 'silent' });
  await app.press('Record');
  await app.recordUntil(62);
  await inspect('record-hearing-nothing');
  await app.saveRecording();
  await inspect('reflection-silent');
  await app.press('Back');
  await app.configure({ audioSource: 'pauses', speechModelStatus: 'downloadable' });
  await app.saveTake();
  await inspect('reflection-no-transcript');
  await app.press('Try it like this');
  await expect(app.getButton('Continue with Annual')).toBeVisible();
  await inspect('rewrite-no-line');
  await app.press('Close');
  await app.press('Back');
  await (await ApiUser.signIn(app.testLogin)).spendAllTokens();
  await app.expectBalance(0);
  await app.configure({ audioSource: 'steady', speechModelStatus: 'ready' });
  await app.saveTake();
  await inspect('reflection-no-tokens');
};

export const showHistory: Scenario = async (app, inspect) => {
  await app.signIn();
  const dayOffsets = [-26, -19, -12, -6, -4, -3, -1, 0];
  for (const [index, clockOffsetDays] of dayOffsets.entries()) {
    await app.configure({ clockOffsetDays, audioSource: MONTH_SAMPLES[index] ?? 'steady' });
    await app.page.reload();
    await app.saveTake(64 + 7 * index);
    if (index === 4) {
      await app.getButton('Yes').evaluate((button) => button.scrollIntoView({ block: 'center' }));
      await inspect('reflection-check-in');
    }
    if (clockOffsetDays === 0) await app.shareTake();
    await app.press('Back');
  }
  await app.openTab('History');
  await inspect('history');
  await app.page.getByLabel('Search by prompt').fill('xylophone');
  await expect(app.getButton('Show all takes')).toBeVisible();
  await inspect('history-no-match');
};
