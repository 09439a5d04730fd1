import { type SyncEngine, useSyncEngine } from "@potright/client";
import { useToast } from "@potright/ui";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { resetToGroup } from "../../lib/navigation";
import { playHaptic } from "../../platform/haptics";
import { decideStartLink, type StartDecision } from "./decide-start-link";
import type { StartLink } from "./start-link";
import { StartPromptDialog, type StartPrompt } from "./start-prompt-dialog";
import { useVoice } from "./voice-provider";

const REFRESH_TIMEOUT_MS = 2000;

const REFUSAL_MESSAGE_KEYS = {
  reportExpired: "voice.expired",
  reportGroupNotFound: "groups.notFound",
  reportNoEditableGroup: "voice.noEditableGroup",
  reportViewer: "voice.viewer",
  reportAlreadyOpen: "voice.alreadyInProgress",
} as const;

/**
 * Asks the server briefly first, because the cache can be a week old: its open game may have been
 * closed, or its group deleted, on another phone.
 */
async function resolveStartLink(engine: SyncEngine, link: StartLink): Promise<StartDecision> {
  const receivedAtMs = Date.now();
  const refresh = engine.refreshGroups();
  const timeout = new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS));
  // Right after sign-in there is no cache to fall back on, so that refresh has no timeout.
  await (engine.getSnapshot().status.hasLoadedGroups ? Promise.race([refresh, timeout]) : refresh);
  return decideStartLink(link, engine.getSnapshot().groups, receivedAtMs);
}

/** Carries out start links. It is mounted only once the session, the cache and the navigator are ready. */
export function StartLinkHandler() {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const { shortcutRegistry, startLinkInbox } = useVoice();
  const [prompt, setPrompt] = useState<StartPrompt | null>(null);

  function reportRefusal(action: keyof typeof REFUSAL_MESSAGE_KEYS) {
    playHaptic("warning");
    showToast("info", t(REFUSAL_MESSAGE_KEYS[action]));
  }

  async function applyDecision(decision: StartDecision) {
    if ("group" in decision) resetToGroup(decision.group.id);
    switch (decision.action) {
      case "ignore":
        return;
      case "chooseGroup":
        return setPrompt({ group: null });
      case "confirm":
        return setPrompt({ group: decision.group });
      case "start":
        if (!(await engine.startGame(decision.group.id, decision.gameId)))
          return reportRefusal("reportAlreadyOpen");
        void shortcutRegistry.registerGroup(decision.group, false);
        playHaptic("success");
        return showToast("success", t("voice.started"));
      default:
        return reportRefusal(decision.action);
    }
  }

  function handleLink(link: StartLink): Promise<void> {
    setPrompt(null);
    return resolveStartLink(engine, link)
      .then(applyDecision)
      .catch(() => showToast("error", t("errors.storage")));
  }

  const handleInboxLink = useEffectEvent(handleLink);
  useEffect(() => startLinkInbox.setHandler((link) => handleInboxLink(link)), [startLinkInbox]);

  if (!prompt) return null;
  return (
    <StartPromptDialog
      onClose={() => setPrompt(null)}
      onStart={(groupId) =>
        void handleLink({
          kind: "start",
          groupId,
          invocation: { nonce: randomUUID(), issuedAtMs: Date.now() },
        })
      }
      prompt={prompt}
    />
  );
}
