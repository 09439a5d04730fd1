import type { CrashReporter } from "../services/crash-reporter";
import { type CrashTransport, initializeSentry } from "./sentry";
import type { AppSettings } from "./settings";

/** Also reports uncaught errors. Without `sentryDsn`, Sentry is never initialized. */
export function createCrashReporter(
  { sentryDsn }: AppSettings,
  transport?: CrashTransport,
): CrashReporter {
  if (sentryDsn === undefined) return { reportCrash: () => undefined };
  return initializeSentry(sentryDsn, transport);
}
