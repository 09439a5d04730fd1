export interface CrashReporter {
  /** Reports an error caught by the error boundary. Never throws. */
  reportCrash: (error: unknown) => void;
}
