/** Receives the name of the current step and its completed fraction, from 0 to 1. */
export type ProgressListener = (step: string, fraction: number) => void;
