import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { CrashReporter } from "../services/crash-reporter";
import { scrubCrashEvent } from "./crash-event";

export type CrashTransport = Sentry.ReactNativeOptions["transport"];

/** Initializes Sentry for JavaScript crashes only. `transport` defaults to HTTP. */
export function initializeSentry(dsn: string, transport?: CrashTransport): CrashReporter {
  Sentry.init({
    dsn,
    transport,
    release: `potright@${Constants.expoConfig?.version}`,
    dist: Platform.OS,
    // Events of the native SDKs bypass `beforeSend`, and carry a message and an installation id.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // The defaults record requests, console output, touches and device details.
    defaultIntegrations: false,
    integrations:
      Platform.OS === "web"
        ? []
        : [Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false })],
    beforeSend: scrubCrashEvent,
  });

  return {
    reportCrash(error) {
      Sentry.captureException(error);
    },
  };
}
