/** Checks what can be checked of a phone build without a native compiler. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

async function checkPhoneBuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'saywell-check-phone-'));
  try {
    checkAutolinking();
    await checkNativeProjects(path.join(temporaryDirectory, 'project'));
    checkBundles(path.join(temporaryDirectory, 'bundles'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkPhoneBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
