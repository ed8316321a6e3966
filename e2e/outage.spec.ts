import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { API_PORT, API_URL, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from './support/environment';
import { expect, test } from './support/fixtures';

const OWN_API_URL = `http://127.0.0.1:${API_PORT + 1}`;
/** Longer than the app's retry delay after a few failures. */
const CATCH_UP_TIMEOUT_MS = 90_000;

let apiProcess: ChildProcess;

async function startApi(): Promise<void> {
  apiProcess = spawn('.venv/bin/python', ['-m', 'dev', 'serve', '--port', String(API_PORT + 1)], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    stdio: 'ignore',
  });
  await expect(() => fetch(`${OWN_API_URL}/health`)).toPass({ timeout: 60_000 });
}

async function killApi(): Promise<void> {
  if (apiProcess.kill('SIGKILL')) await once(apiProcess, 'exit');
}

test.beforeEach(startApi);
test.afterEach(killApi);

test('the app practises while its API process is dead, then catches up by itself', async ({
  newApp: app,
  account,
  page,
}) => {
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(API_URL, OWN_API_URL) }),
  );
  await app.open();
  await app.signIn();

  await killApi();
  await app.saveTake();
  await app.expectBalance(140);
  // `account` calls the suite's other API process, like a second phone.
  await account.debitReflection();

  await startApi();
  await expect.poll(() => account.getBalance(), { timeout: CATCH_UP_TIMEOUT_MS }).toBe(130);
  await app.expectBalance(130);
});
