import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const IDENTIFIER_PATTERN = /^[\w$.-]{1,64}$/;

function keepIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return (
    frames
      // The stack parser can mistake lines of a multi-line message for frames without a position.
      .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
      .map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      }))
  );
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIdentifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames) },
  };
}

/**
 * Rebuilds `event` from an allowlist: the error's class, `code` and stack, and the app and system
 * versions. Messages are dropped, because a parser or a native module may quote its input in one.
 */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    tags: { code: keepIdentifier((error as { code?: unknown } | null)?.code) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}
