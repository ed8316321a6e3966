import { randomUUID } from 'node:crypto';

import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { AppDriver } from './AppDriver';

interface Fixtures {
  /** A fresh install that has not been opened. */
  newApp: AppDriver;
  /** A fresh install, signed in to a new account and on Today. */
  app: AppDriver;
  /** The account of `app` and `newApp`, over HTTP. */
  account: ApiUser;
  /** Signs a new account in on another phone. */
  openOtherPhone: () => Promise<AppDriver>;
}

function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return errors;
}

export const test = base.extend<Fixtures>({
  newApp: async ({ page }, provide) => {
    const pageErrors = collectPageErrors(page);
    await provide(new AppDriver(page, randomUUID()));
    expect(pageErrors).toEqual([]);
  },
  app: async ({ newApp }, provide) => {
    await newApp.open();
    await newApp.signIn();
    await provide(newApp);
  },
  account: async ({ newApp }, provide) => provide(await ApiUser.signIn(newApp.testLogin)),
  openOtherPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = new AppDriver(await context.newPage(), randomUUID());
      await app.open();
      await app.signIn();
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
