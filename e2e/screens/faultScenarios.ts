import { expect } from '@playwright/test';

import { ApiUser } from '../support/ApiUser';
import { holdRequests, replaceResponses, type Scenario } from './scenario';

export const showCloudFaults: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.buyAnnualPlan();
  await app.turnOnCloudMode();
  const releaseRequests = await holdRequests(app, '**/reflections/cloud');
  await app.press('Record');
  await app.recordUntil(70);
  await app.press('Save');
  await expect(app.getHeading('Listening back…')).toBeVisible();
  await inspect('reflection-analysing');
  await releaseRequests();
  await expect(app.getButton('Export audio')).toBeVisible();
  await app.press('Back');

  const refusal = { error: { code: 'invalid_audio', message: 'That audio could not be read.' } };
  await replaceResponses(app, '**/takes/*/audio', 422, refusal);
  await replaceResponses(app, '**/reflections/cloud', 502, refusal);
  await app.saveTake();
  await expect(app.getButton('Retry')).toBeVisible();
  await inspect('reflection-cloud-failed');
};

export const showRecorderFaults: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The microphone is busy'));
  });
  await app.configure({ audioSource: 'microphone' });
  await app.press('Record');
  await app.press('Start now');
  await expect(app.getHeading('We couldn’t record.')).toBeVisible();
  await inspect('record-start-failed');
  await app.configure({ audioSource: 'steady' });
  await app.press('Try again');
  await app.recordUntil(20);
  await app.configure({ recorderFault: 'failure' });
  await expect(app.getText(/^The microphone stopped early/)).toBeVisible();
  await inspect('record-stopped-early');
  await app.configure({ recorderFault: 'emptyFile' });
  await app.press('Start over');
  await app.press('Discard and start over');
  await app.recordUntil(61);
  await app.press('Save');
  await expect(app.getText(/empty/)).toBeVisible();
  await inspect('record-empty-file');
};

export const showFailedAnalysis: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.page.evaluate(() => {
    BaseAudioContext.prototype.decodeAudioData = () => Promise.reject(new Error('Decoding failed'));
  });
  await app.press('Record');
  await app.recordUntil(70);
  await app.press('Save');
  await expect(app.getButton('Retry')).toBeVisible();
  await inspect('reflection-failed');
  await app.press('Back');
  await app.openTab('History');
  await inspect('history-failed-take');
};

export const showPurchaseFaults: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.configure({ audioSource: 'rushed', areProductsAvailable: false });
  await app.saveTake();
  await app.press('Try it like this');
  await expect(app.getText(/^The store isn’t answering/)).toBeVisible();
  await inspect('rewrite-prices-failed');
  await app.configure({ areProductsAvailable: true, billingOutcome: 'fail' });
  await app.press('Retry');
  await app.press(/^Buy 600 tokens/);
  await inspect('rewrite-purchase-failed');
  await app.configure({ billingOutcome: 'pending' });
  await app.press(/^Buy 600 tokens/);
  await expect(app.getText(/still confirming/)).toBeVisible();
  await inspect('rewrite-purchase-pending');
  await app.configure({ billingOutcome: 'complete' });
  await app.expectBalance(740);
  await (await ApiUser.signIn(app.testLogin)).spendAllTokens();
  await app.expectBalance(0);
  await inspect('rewrite-unaffordable');
};

export const showDamagedTake: Scenario = async (app, inspect) => {
  await app.signIn();
  await app.saveTake();
  await app.page.evaluate(() => {
    const keyNames = Object.keys(localStorage).filter((name) => /-secure:.*key/i.test(name));
    keyNames.forEach((name) => localStorage.removeItem(name));
  });
  await app.page.reload();
  await app.openTab('History');
  await app.getHistoryRows().click();
  await expect(app.getHeading('This take won’t open.')).toBeVisible();
  await inspect('reflection-unavailable');
};

export const showSessionFaults: Scenario = async (app, inspect) => {
  await app.signIn();
  const expiry = { error: { code: 'invalid_session', message: 'Please sign in again.' } };
  await replaceResponses(app, '**/wallet**', 401, expiry);
  await app.page.reload();
  await expect(app.getButton('Sign in again')).toBeVisible();
  await inspect('today-session-expired');

  await app.page.addInitScript(() => {
    const getItem = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key.includes('-secure:')) throw new Error(`Reading key=${key} failed`);
      return getItem.call(this, key);
    };
  });
  await app.page.reload();
  await expect(app.getButton('Reopen Saywell')).toBeVisible();
  await inspect('recovery');
};
