/** Shorter than the app's 8 s timeout, so that the app receives the reason for a failure. */
export const OUTBOUND_TIMEOUT_MS = 5000;

/** The function through which an adapter sends every HTTP request to Apple or Google. */
export type Fetch = typeof fetch;
