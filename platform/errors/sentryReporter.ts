import * as Sentry from '@sentry/react-native';
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { ErrorReporter } from './ErrorReporter';
import { scrubEvent } from './scrubEvent';

/** Sends JavaScript errors to Sentry. Without a `dsn`, the SDK is not started. */
export function createSentryReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) return { reportError() {} };

  Sentry.init({
    dsn,
    release: `${applicationId}@${nativeApplicationVersion}+${nativeBuildVersion}`,
    // The native SDKs send their own events, which bypass `beforeSend` and repeat error messages.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
