import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getDatabaseUrl, SERVER_DATA_DIRECTORY } from './environment';

/** The browser file store's files by path, each decoded one byte to a character. */
export function readStoredFiles(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('saywell-files'));
    const store = database.transaction('files').objectStore('files');
    const [paths, contents] = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll()),
    ]);
    const decoder = new TextDecoder('latin1');
    return Object.fromEntries(paths.map((key, index) => [key, decoder.decode(contents[index])]));
  });
}

/** Everything that the app has stored in the browser, as one string. */
export async function readAllStoredText(page: Page): Promise<string> {
  const rows = await page.evaluate(() => JSON.stringify(localStorage));
  return rows + Object.values(await readStoredFiles(page)).join('');
}

export function queryDatabase(sql: string): string {
  return execFileSync('psql', [getDatabaseUrl(), '-Atc', sql]).toString().trim();
}

export function hasRemoteAudio(storageKey: string): boolean {
  return existsSync(path.join(SERVER_DATA_DIRECTORY, 'audio', storageKey));
}
