import type { ErrorEvent, Exception } from '@sentry/react-native';
import { z } from 'zod';

const REDACTED_MESSAGE = '[message redacted]';

/** Matches `ENOENT`, `store_unreachable` and `auth/user-disabled`. */
const identifierSchema = z.string().regex(/^([a-z]+\/)?[a-z_-]{1,40}$/i);
const errorCodeSchema = z.union([
  z.object({ code: identifierSchema }).transform(({ code }) => code),
  z.object({ kind: identifierSchema }).transform(({ kind }) => kind),
]);

function redactException(
  { type, mechanism, stacktrace }: Exception,
  value: string,
): Exception {
  // The stack parser turns a line of a multi-line message into a frame without a line number.
  const frames = stacktrace?.frames?.filter(
    frame => frame.lineno !== undefined || frame.instruction_addr !== undefined,
  );
  return { type, value, mechanism, stacktrace: frames && { frames } };
}

/**
 * Copies only the fields that cannot hold user content. A message can quote a transcript,
 * which no pattern recognises, so every message is replaced with the error's code.
 */
export function redactEvent(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown },
): ErrorEvent {
  const message =
    errorCodeSchema.safeParse(originalException).data ?? REDACTED_MESSAGE;
  const { app, device, os } = event.contexts ?? {};

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, device, os },
    exception: {
      values: event.exception?.values?.map(exception =>
        redactException(exception, message),
      ),
    },
  };
}
