import { useSyncEngine } from "@potright/client";
import { IconButton, useToast } from "@potright/ui";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { getGroupPath } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";
import { playHaptic } from "../../platform/haptics";
import { useCurrentGroup } from "../groups/current-group";
import { useVoice } from "../voice/voice-provider";

export function StartGameButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const group = useCurrentGroup();
  const { shortcutRegistry } = useVoice();

  const [startGame] = useAsyncAction(
    async () => {
      const wasStarted = await engine.startGame(group.id, randomUUID());
      playHaptic(wasStarted ? "success" : "warning");
      if (wasStarted) void shortcutRegistry.registerGroup(group, true);
      else showToast("info", t("games.alreadyInProgress"));
      router.navigate(getGroupPath(group.id));
    },
    { fallbackMessage: t("errors.storage") },
  );

  return (
    <IconButton
      icon={Plus}
      isDimmed={group.openGame !== null}
      isPrimary
      label={t("games.start")}
      onPress={startGame}
    />
  );
}
