import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Holds the exported app and the server's audio store. */
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist', `e2e-${APP_PORT}`);
export const SERVER_DATA_DIRECTORY = path.join(RUN_DIRECTORY, 'server-data');

/** A database of the tests' own, on the server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/saywell_e2e_${APP_PORT}`;
  return url.toString();
}

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(),
  DEV_DATA_DIRECTORY: SERVER_DATA_DIRECTORY,
};

export function findChromium(): string {
  const lookup = 'command -v chromium || command -v chromium-browser';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', lookup]).toString().trim();
}
