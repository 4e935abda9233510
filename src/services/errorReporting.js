import { redactEvent } from './redactEvent';
import * as Sentry from './sentrySdk';

/** Starts Sentry. Without a `dsn`, or with Sentry unreachable, the app runs unchanged. */
export function initializeErrorReporting(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs record console output, URLs and the labels of tapped elements.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
}

/** Reports an unexpected failure. Firestore's "unavailable" only means that the device is offline. */
export function reportError(error) {
  if (error?.code !== 'unavailable') Sentry.captureException(error);
}
