import { useSessionManager, useSessionState } from "@potright/client";
import { FONT_ASSETS } from "@potright/ui";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { FailureScreen } from "./failure-screen";

/** Keeps the splash screen up until the stored session and the fonts have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A browser lays text out again when its font arrives. A phone does not.
  const canRenderText = Platform.OS === "web" || areFontsLoaded || fontError !== null;
  const isReady = canRenderText && status !== "restoring";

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
