import { useSyncEngine } from "@potright/client";
import type { ClosedGame } from "@potright/domain";
import { IconButton } from "@potright/ui";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { getGroupPath, navigateBack } from "../../lib/navigation";
import { useDraftStore } from "../game-entry/entry-draft";
import { useCurrentGroup } from "../groups/current-group";

function DeleteGameDialog({ game, onClose }: { game: ClosedGame; onClose: () => void }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const group = useCurrentGroup();
  const draftStore = useDraftStore(group.id);
  // A version that arrives behind the open dialog was not seen, so it must not be the base.
  const [baseWriteId] = useState(() => group.getWriteId(game.id));

  async function deleteGame() {
    await engine.removeGame(group.id, game, baseWriteId);
    navigateBack(getGroupPath(group.id));
    await draftStore.removeDrafts(game.id);
  }

  return (
    <ConfirmationDialog
      confirmLabel={t("common.delete")}
      message={t("games.result.deleteMessage")}
      onClose={onClose}
      onConfirm={deleteGame}
      title={t("games.result.deleteTitle")}
    />
  );
}

export function DeleteGameButton({ game }: { game: ClosedGame }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t("games.result.delete")} onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteGameDialog game={game} onClose={() => setIsOpen(false)} />}
    </>
  );
}
