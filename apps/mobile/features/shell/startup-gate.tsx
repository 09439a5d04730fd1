import { useSessionManager, useSessionState } from "@potright/client";
import { useFontsReady } from "@potright/ui";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "./failure-screen";

/** Keeps the splash screen up until the stored session and the fonts have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  const isReady = useFontsReady() && status !== "restoring";

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (status !== "storageError") return children;
  return (
    <FailureScreen
      description={t("errors.unreadableDescription")}
      onRetry={sessionManager.restoreSession}
      title={t("errors.unreadableTitle")}
    />
  );
}
