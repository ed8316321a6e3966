import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths';

/** Runs an installed command offline and returns its standard output. Throws when it fails. */
export function runTool(command: string, parameters: string[], cwd = ROOT_DIRECTORY): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', command), parameters, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
