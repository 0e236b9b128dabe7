import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './CrashReporter';
import { redactEvent } from './redactEvent';

/** Also reports uncaught exceptions, unhandled rejections and native crashes. */
export function createCrashReporter({ dsn }: { dsn: string }): CrashReporter {
  // No sample rate is set: even 0 installs the tracing, profiling or replay integration.
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    // A native crash bypasses `beforeSend`, so the native SDKs must not collect these at all.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    enableMemoryIntrospection: false,
    enableNetworkBreadcrumbs: false,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
