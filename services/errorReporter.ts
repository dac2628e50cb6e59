import * as Sentry from "@sentry/react-native";

export type ErrorReporter = { reportError: (error: unknown) => void };

/** Reports nothing without a `dsn`. */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  if (dsn) {
    // Breadcrumbs hold tapped labels and request URLs, which are the learner's answers.
    Sentry.init({ dsn, maxBreadcrumbs: 0, enableLogs: false, sendDefaultPii: false });
  }
  return { reportError: (error) => Sentry.captureException(error) };
}
