import { createSessionManager, SessionProvider } from "@potright/client";
import { ToastProvider, UiProvider } from "@potright/ui";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { FormatsProvider } from "../../lib/formats";
import { createI18n } from "../../lib/i18n";
import { type AppServices, ServicesContext } from "../../services/app-services";
import { VoiceProvider } from "../voice/voice-provider";
import { StartupGate } from "./startup-gate";

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const [i18n] = useState(createI18n);
  const [sessionManager] = useState(() => {
    const { backend, storage, tokenStore } = services;
    return createSessionManager({
      backend,
      storage,
      tokenStore,
      getNowMs: () => Date.now(),
      createId: randomUUID,
    });
  });

  useEffect(() => {
    void sessionManager.restoreSession();
    return sessionManager.stopSync;
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionProvider sessionManager={sessionManager}>
        <VoiceProvider>
          <I18nextProvider i18n={i18n}>
            <FormatsProvider>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <UiProvider>
                    <ToastProvider>
                      <StartupGate>{children}</StartupGate>
                    </ToastProvider>
                  </UiProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </FormatsProvider>
          </I18nextProvider>
        </VoiceProvider>
      </SessionProvider>
    </ServicesContext>
  );
}
