import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { createRequiredContext } from "../../lib/required-context";
import { useServices } from "../../services/app-services";
import { createShortcutRegistry, type ShortcutRegistry } from "./shortcut-registry";
import { isStartLink } from "./start-link";
import { createStartLinkInbox, type StartLinkInbox } from "./start-link-inbox";
import { useShortcutReconciliation } from "./use-shortcut-reconciliation";

interface Voice {
  shortcutRegistry: ShortcutRegistry;
  startLinkInbox: StartLinkInbox;
}

const [VoiceContext, useVoice] = createRequiredContext<Voice>("VoiceContext");

export { useVoice };

function subscribeToStartLinks(inbox: StartLinkInbox): () => void {
  function receiveUrl(url: string | null) {
    if (url === null || !isStartLink(url)) return;
    inbox.receiveUrl(url);
    clearInitialURL();
  }

  // A "url" event sent before JavaScript listens is lost, but getLinkingURL() still has its link.
  const subscriptions = [
    addEventListener("url", ({ url }) => receiveUrl(url)),
    AppState.addEventListener("change", (state) => {
      if (state === "active") receiveUrl(getLinkingURL());
    }),
  ];
  receiveUrl(getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Mounted above the router, so that links are received before sign-in. */
export function VoiceProvider({ children }: { children: ReactNode }) {
  const { storage, voiceShortcuts } = useServices();
  const [voice] = useState(() => ({
    shortcutRegistry: createShortcutRegistry(voiceShortcuts, storage),
    startLinkInbox: createStartLinkInbox(storage),
  }));
  useEffect(() => subscribeToStartLinks(voice.startLinkInbox), [voice]);
  useShortcutReconciliation(voice.shortcutRegistry);
  return <VoiceContext value={voice}>{children}</VoiceContext>;
}
