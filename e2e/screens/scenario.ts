import { expect } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';

/** Called while the app shows the state called `stateName`. */
export type InspectState = (stateName: string) => Promise<void>;

/** Takes an opened, signed-out app through a group of states. */
export type Scenario = (app: AppDriver, inspect: InspectState) => Promise<void>;

/** Opens the sheet behind a button, inspects it and closes it. */
export async function inspectSheet(
  app: AppDriver,
  inspect: InspectState,
  buttonName: string | RegExp,
  stateName: string,
): Promise<void> {
  await app.getButton(buttonName).first().click();
  await expect(app.getDialog()).toBeVisible();
  await inspect(stateName);
  await closeSheet(app);
}

export async function closeSheet(app: AppDriver): Promise<void> {
  await app.getDialog().getByRole('button', { name: 'Close' }).click();
  await expect(app.getDialog()).toBeHidden();
}

/** Holds requests to `urlPattern` until the returned function is called. */
export async function holdRequests(
  app: AppDriver,
  urlPattern: string,
): Promise<() => Promise<void>> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await app.page.route(urlPattern, async (route) => {
    await released;
    await route.continue();
  });
  return async () => {
    release();
    await app.page.unrouteAll({ behavior: 'wait' });
  };
}

/** Answers requests to `urlPattern` with `json` until the returned function is called. */
export async function replaceResponses(
  app: AppDriver,
  urlPattern: string,
  status: number,
  json: object,
): Promise<() => Promise<void>> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(urlPattern, (route) => route.fulfill({ status, json, headers }));
  return () => app.page.unroute(urlPattern);
}
