import * as Sentry from '@sentry/react-native';
import { scrubBreadcrumb, scrubEvent } from './event-scrubber';

/** Starts crash reporting. Does nothing without `dsn`. */
export function initializeMonitoring(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // The native SDKs send their own events and breadcrumbs, which bypass beforeSend.
    enableNative: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
