import { useSyncEngine } from "@potright/client";
import type { OpenGame } from "@potright/domain";
import { Button, Column, Dialog, Text } from "@potright/ui";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "../../components/confirmation";
import { getGamePath } from "../../lib/navigation";
import { useDraftStore } from "../game-entry/entry-draft";
import { useCurrentGroup } from "../groups/current-group";

export function CloseGameDialog({ game, onClose }: { game: OpenGame; onClose: () => void }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const group = useCurrentGroup();
  const draftStore = useDraftStore(group.id);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function openEntry() {
    onClose();
    router.navigate(`${getGamePath(group.id, game.id)}/entry`);
  }

  async function discardGame() {
    await engine.removeGame(group.id, game, group.getWriteId(game.id));
    await draftStore.removeDrafts(game.id);
  }

  return (
    <Dialog
      onClose={onClose}
      title={isDiscarding ? t("games.discardTitle") : t("games.closeTitle")}
    >
      {isDiscarding ? (
        <Confirmation
          confirmLabel={t("common.discard")}
          message={t("games.discardMessage")}
          onClose={onClose}
          onConfirm={discardGame}
        />
      ) : (
        <>
          <Text color="textMuted">{t("games.closeMessage")}</Text>
          <Column gap={8}>
            <Button label={t("games.close")} onPress={openEntry} />
            <Button label={t("games.keepPlaying")} onPress={onClose} variant="neutral" />
            <Button
              label={t("games.discard")}
              onPress={() => setIsDiscarding(true)}
              variant="dangerSecondary"
            />
          </Column>
        </>
      )}
    </Dialog>
  );
}
