import { useSyncEngine } from "@potright/client";
import { useToast } from "@potright/ui";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { playHaptic } from "../../platform/haptics";

/** Forwards network and foreground events to the sync engine, and shows the engine's notices. */
export function SyncListeners(): null {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();

  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) =>
        engine.reportNetworkState(isConnected !== false),
      ),
      AppState.addEventListener("change", (state) => {
        if (state === "active") engine.reportForeground();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [engine]);

  useEffect(
    () =>
      engine.addNoticeListener((notice) => {
        playHaptic("error");
        showToast("error", t(`sync.notice.${notice.type}`));
      }),
    [engine, showToast, t],
  );

  return null;
}
