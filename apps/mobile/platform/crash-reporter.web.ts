import type { CrashReporter } from "../services/crash-reporter";
import type { CrashTransport } from "./sentry";
import type { AppSettings } from "./settings";

/** Also reports uncaught errors. Sentry is a separate chunk that loads on the first crash. */
export function createCrashReporter(
  { sentryDsn }: AppSettings,
  transport?: CrashTransport,
): CrashReporter {
  if (sentryDsn === undefined) return { reportCrash: () => undefined };

  let sentryReporter: CrashReporter | undefined;
  const reportCrash = (error: unknown) => {
    import("./sentry")
      .then(({ initializeSentry }) => {
        sentryReporter ??= initializeSentry(sentryDsn, transport);
        sentryReporter.reportCrash(error);
      })
      // The chunk cannot load offline. The report is dropped and the app carries on.
      .catch(() => undefined);
  };

  window.addEventListener("error", (event) => {
    // `error` is null for cross-origin scripts and ResizeObserver notices, which are not crashes.
    if (event.error !== null) reportCrash(event.error);
  });
  return { reportCrash };
}
