import * as Sentry from "@sentry/react-native";

export type ErrorReporter = { reportError: (error: unknown) => void };

/**
 * Keeps the release and each error's type and stack. Messages are dropped: those of JSON.parse,
 * SQLite and schema validation quote their input, which can be an answer or an email address.
 */
function selectAllowedFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    platform,
    level,
    environment,
    release,
    dist,
    sdk,
    debug_meta,
  } = event;
  const values = event.exception?.values?.map(({ type: errorType, stacktrace, mechanism }) => ({
    type: errorType,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    environment,
    release,
    dist,
    sdk,
    debug_meta,
    exception: { values },
  };
}

/** Reports nothing without a `dsn`. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: selectAllowedFields,
      // Native crash reports bypass beforeSend, and their breadcrumbs would hold request URLs.
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      enableLogs: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
