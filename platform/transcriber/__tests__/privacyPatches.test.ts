import { readFileSync } from 'node:fs';
import path from 'node:path';

function readInstalledSource(relativePath: string): string {
  const packageDirectory = path.dirname(require.resolve('expo-speech-recognition/package.json'));
  return readFileSync(path.join(packageDirectory, relativePath), 'utf8');
}

describe('the installed expo-speech-recognition', () => {
  const swift = readInstalledSource('ios/ExpoSpeechRecognizer.swift');
  const kotlin = readInstalledSource(
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );

  test('fails on iOS when the locale has no on-device model', () => {
    expect(swift).toMatch(
      /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{\s+errorHandler\([^}]+return\s+\}/,
    );
  });

  test('never drops requiresOnDeviceRecognition on iOS', () => {
    expect(swift).not.toContain('if recognizer.supportsOnDeviceRecognition {');
    expect(swift).toContain(
      'request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition',
    );
  });

  test('reports a locale as installed on iOS only when it has an on-device model', () => {
    expect(readInstalledSource('ios/ExpoSpeechRecognitionModule.swift')).toMatch(
      /let installedLocales = supportedLocales\.filter \{[^}]+supportsOnDeviceRecognition == true/,
    );
  });

  test('logs no results on Android', () => {
    expect(kotlin).toContain('private fun log(message: String) = Unit');
    expect(kotlin.match(/\bLog\.\w\(.*/g)).toEqual([
      expect.stringContaining('Found service for package'),
    ]);
  });
});
