import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './runTool';

const IDENTITY_SOURCES = {
  ios: 'platform/identity/appleIdentity.ts',
  android: 'platform/identity/googleIdentity.ts',
};

/** The project's own source files in the bundle, relative to the repository root. */
function readProjectSources(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(/^\//, ''));
}

export function checkBundles(outputDirectory: string): void {
  runTool('expo', [
    ...['export', '--platform', 'ios', '--platform', 'android'],
    ...['--source-maps', '--output-dir', outputDirectory],
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ]);

  for (const [platform, identitySource] of Object.entries(IDENTITY_SOURCES)) {
    const sources = readProjectSources(outputDirectory, platform);
    assert.deepEqual(
      sources.filter((source) => Object.values(IDENTITY_SOURCES).includes(source)),
      [identitySource],
      `The ${platform} bundle must hold exactly one identity provider, ${identitySource}`,
    );
    const devSources = sources.filter((source) => /^dev\/|__tests__\//.test(source));
    assert.deepEqual(devSources, [], `The ${platform} bundle holds ${devSources.join(', ')}`);
    console.log(`${platform} bundle: ${sources.length} project files, none from dev/`);
  }
}
