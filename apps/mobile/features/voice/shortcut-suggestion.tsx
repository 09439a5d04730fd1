import { Button, Column, Notice, Text, useToast } from "@potright/ui";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useStore } from "../../lib/store";
import { useAsyncAction } from "../../lib/use-async-action";
import { copyText } from "../../platform/clipboard";
import { useServices } from "../../services/app-services";
import { useCurrentGroup } from "../groups/current-group";
import { SHORTCUT_ICON, SHORTCUT_PLATFORM } from "./shortcut-platform";
import { createWebStartLink } from "./start-link";
import { useVoice } from "./voice-provider";

const IOS_NEW_SHORTCUT_URL = "shortcuts://create-shortcut";

/** The texts and the action that set up the current group's shortcut on this platform. */
function useShortcutSetup() {
  const { t } = useTranslation();
  const showToast = useToast();
  const group = useCurrentGroup();
  const { voiceShortcuts } = useServices();
  const { shortcutRegistry } = useVoice();

  const [setUpShortcut] = useAsyncAction(
    async () => {
      if (SHORTCUT_PLATFORM === "web") {
        await copyText(createWebStartLink(window.location.origin, group.id));
        showToast("success", t("voice.web.copied"));
        return;
      }
      // The group menu leads here before any game has been started on this device.
      await shortcutRegistry.registerGroup(group, false);
      if (SHORTCUT_PLATFORM === "ios") await openURL(IOS_NEW_SHORTCUT_URL);
      else if (!(await voiceShortcuts.requestPin?.(group.id, group.name)))
        throw new Error("The launcher does not support pinned shortcuts");
    },
    { fallbackMessage: t(`voice.${SHORTCUT_PLATFORM}.failure`) },
  );

  return {
    message: `${t(`voice.${SHORTCUT_PLATFORM}.suggestion`, { name: group.name })} ${t(`voice.${SHORTCUT_PLATFORM}.instructions`)}`,
    actionLabel: t(`voice.${SHORTCUT_PLATFORM}.action`),
    setUpShortcut,
  };
}

/** The card that appears after the first start in a group, until it is dismissed. */
export function ShortcutSuggestion() {
  const { t } = useTranslation();
  const { id } = useCurrentGroup();
  const { shortcutRegistry } = useVoice();
  const { message, actionLabel, setUpShortcut } = useShortcutSetup();
  const registration = useStore(
    shortcutRegistry.registrationStore,
    (registrations) => registrations[id],
  );
  if (!registration || registration.isSuggestionDismissed) return null;

  const actions = (
    <>
      <Button fillsRow isCompact label={actionLabel} onPress={setUpShortcut} variant="onTint" />
      <Button
        fillsRow
        isCompact
        label={t("common.dismiss")}
        onPress={() => void shortcutRegistry.dismissSuggestion(id)}
        variant="onTint"
      />
    </>
  );
  return (
    <Notice
      actions={actions}
      icon={SHORTCUT_ICON}
      message={message}
      title={t(`voice.${SHORTCUT_PLATFORM}.title`)}
      tone="accent"
    />
  );
}

/** The same suggestion as the content of a Dialog. */
export function ShortcutSetup({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { message, actionLabel, setUpShortcut } = useShortcutSetup();
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <Column gap={8}>
        <Button
          label={actionLabel}
          onPress={() => {
            setUpShortcut();
            onClose();
          }}
        />
        <Button label={t("common.cancel")} onPress={onClose} variant="neutral" />
      </Column>
    </>
  );
}
