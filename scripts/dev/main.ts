/** Prepares the dev database, then runs the API, the worker and Expo until one of them exits. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../paths';

/** Loopback by default, because the dev API accepts any test login. */
const API_HOST = process.env.DEV_API_HOST ?? '127.0.0.1';
const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '5050';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

function prepareServer(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      'server/.venv is missing. Install the server packages with `poetry -C server install`, then run `npm run dev` again.',
    );
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function startProcesses(): void {
  const python = JSON.stringify(PYTHON_PATH);
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `${python} -m dev serve --host ${API_HOST} --port ${API_PORT}`,
        cwd: SERVER_DIRECTORY,
      },
      { name: 'worker', command: `${python} -m dev worker`, cwd: SERVER_DIRECTORY },
      {
        name: 'app',
        command: `expo start dev --dev-client --port ${EXPO_PORT}`,
        cwd: ROOT_DIRECTORY,
        // Offline mode skips Expo's account and version lookups, which the dev project does not need.
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
  );
  console.log(`App: http://localhost:${EXPO_PORT}\nAPI: http://localhost:${API_PORT}`);
  result.catch(() => (process.exitCode = 1));
}

prepareServer();
startProcesses();
