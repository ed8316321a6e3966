import assert from 'node:assert/strict';

import { runTool } from './runTool';

const GOOGLE_SIGN_IN = '@react-native-google-signin/google-signin';

function getLinkedPackages(platform: 'ios' | 'android'): string[] {
  const resolveLinks = (command: string, platformName: string): string =>
    runTool('expo-modules-autolinking', [command, '--platform', platformName, '--json']);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    resolveLinks('resolve', platform === 'ios' ? 'apple' : platform),
  );
  const { dependencies } = JSON.parse(resolveLinks('react-native-config', platform));
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function checkAutolinking(): void {
  for (const platform of ['ios', 'android'] as const) {
    const packages = getLinkedPackages(platform);
    assert.ok(packages.includes('store-billing'), `store-billing is not linked on ${platform}`);
    assert.equal(
      packages.includes(GOOGLE_SIGN_IN),
      platform === 'android',
      `${GOOGLE_SIGN_IN} must be linked on Android only; platform=${platform}`,
    );
    console.log(`${platform} autolinking: store-billing and the platform's sign-in`);
  }
}
