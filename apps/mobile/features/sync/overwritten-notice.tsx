import { useSyncEngine } from "@potright/client";
import { canEditGames, type OverwrittenResult } from "@potright/domain";
import { Button, Notice } from "@potright/ui";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { useFormats } from "../../lib/formats";
import { useAsyncAction } from "../../lib/use-async-action";
import { RankingList } from "../game-result/ranking-list";
import { useCurrentGroup } from "../groups/current-group";

export function OverwrittenNotice({ result }: { result: OverwrittenResult }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const engine = useSyncEngine();
  const group = useCurrentGroup();
  const [keepResult] = useAsyncAction(() => engine.keepOverwrittenResult(group.id, result));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  const actions = canEditGames(group.role) && (
    <>
      <Button
        fillsRow
        isCompact
        label={t("sync.keepSeparate")}
        onPress={keepResult}
        variant="onTint"
      />
      <Button
        fillsRow
        isCompact
        label={t("common.dismiss")}
        onPress={() => setIsDialogOpen(true)}
        variant="onTint"
      />
    </>
  );
  return (
    <Notice
      actions={actions}
      icon={GitCompareArrows}
      message={t("sync.overwrittenMessage", { date: formatDate(result.game.startedAt) })}
      title={t("sync.overwrittenTitle")}
      tone="warning"
    >
      <RankingList game={result.game} players={group.players} />
      {isDialogOpen && (
        <ConfirmationDialog
          confirmLabel={t("common.discard")}
          message={t("sync.dismissMessage")}
          onClose={closeDialog}
          onConfirm={() => engine.dismissOverwrittenResult(group.id, result)}
          title={t("sync.discardTitle")}
        />
      )}
    </Notice>
  );
}
