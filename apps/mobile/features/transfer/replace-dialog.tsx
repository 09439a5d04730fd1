import { useGroups } from "@potright/client";
import type { GroupImport } from "@potright/domain";
import { Button, Column, Dialog, Text } from "@potright/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "../../components/confirmation";
import { listAllGames } from "./group-games";
import { useImportSelection } from "./import-selection";
import { ReplaceTargetRow } from "./replace-target-row";
import { listReplaceTargets } from "./replace-targets";

interface ReplaceDialogProps {
  content: GroupImport;
  onReplace: (groupId: string) => void;
  onClose: () => void;
}

/** Every step returns a Dialog as its root, so React keeps one modal mounted throughout. */
export function ReplaceDialog({ content, onReplace, onClose }: ReplaceDialogProps) {
  const { t } = useTranslation();
  const [selection] = useImportSelection();
  const [targetId, setTargetId] = useState(selection.groupId);
  const targets = listReplaceTargets(useGroups(), content.group);
  const selectedTarget = targets.find(({ group }) => group.id === targetId);
  const dismissButton = <Button label={t("common.dismiss")} onPress={onClose} variant="neutral" />;

  if (targets.length === 0) {
    return (
      <Dialog onClose={onClose} title={t("transfer.replace.noGroupTitle")}>
        <Text color="textMuted">{t("transfer.replace.noGroupMessage")}</Text>
        {dismissButton}
      </Dialog>
    );
  }

  if (!selectedTarget) {
    return (
      <Dialog onClose={onClose} title={t("transfer.replace.chooseTitle")}>
        <Column gap={8}>
          {targets.map((target) => (
            <ReplaceTargetRow
              key={target.group.id}
              onPress={() => setTargetId(target.group.id)}
              target={target}
            />
          ))}
        </Column>
        <Button label={t("common.cancel")} onPress={onClose} variant="neutral" />
      </Dialog>
    );
  }

  const { group, hasSamePlayerCount } = selectedTarget;
  if (!hasSamePlayerCount) {
    return (
      <Dialog onClose={onClose} title={t("transfer.replace.countDiffers")}>
        <Text color="textMuted">
          {t("transfer.replace.countDiffersMessage", {
            name: group.name,
            fileCount: content.group.players.length,
            groupCount: group.players.length,
          })}
        </Text>
        {dismissButton}
      </Dialog>
    );
  }

  return (
    <Dialog onClose={onClose} title={t("transfer.replace.confirmTitle", { name: group.name })}>
      <Confirmation
        confirmLabel={t("transfer.replace.confirm")}
        message={t("transfer.replace.confirmMessage", {
          gamesRemoved: t("transfer.replace.gamesRemoved", { count: listAllGames(group).length }),
          gamesAdded: t("transfer.replace.gamesAdded", { count: content.games.length }),
        })}
        onClose={onClose}
        onConfirm={async () => onReplace(group.id)}
      />
    </Dialog>
  );
}
