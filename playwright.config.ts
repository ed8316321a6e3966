import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  RUN_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const PYTHON = 'server/.venv/bin/python';
const BUILD_DIRECTORY = JSON.stringify(path.join(RUN_DIRECTORY, 'app'));
const serverOptions = {
  cwd: 'server',
  env: SERVER_ENVIRONMENT,
  stderr: 'ignore',
} as const;

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', String(APP_PORT)),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: `../${PYTHON} -m dev prepare --reset && ../${PYTHON} -m dev serve --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    { ...serverOptions, name: 'worker', command: `../${PYTHON} -m dev worker` },
    {
      name: 'app',
      command: [
        `npx expo export --clear --platform web --output-dir ${BUILD_DIRECTORY} dev`,
        `${PYTHON} -m http.server ${APP_PORT} --bind 127.0.0.1 --directory ${BUILD_DIRECTORY} 2>/dev/null`,
      ].join(' && '),
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
