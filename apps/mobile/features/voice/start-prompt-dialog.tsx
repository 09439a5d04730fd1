import { useGroups } from "@potright/client";
import { canEditGames, type Group } from "@potright/domain";
import { Button, Column, Dialog, Text } from "@potright/ui";
import { useTranslation } from "react-i18next";

export interface StartPrompt {
  /** The group to confirm, or null when the user must choose one. */
  group: Group | null;
}

interface StartPromptDialogProps {
  prompt: StartPrompt;
  onStart: (groupId: string) => void;
  onClose: () => void;
}

export function StartPromptDialog({ prompt: { group }, onStart, onClose }: StartPromptDialogProps) {
  const { t } = useTranslation();
  const editableGroups = useGroups().filter(({ role }) => canEditGames(role));
  return (
    <Dialog
      canOverlapDialog
      onClose={onClose}
      title={group ? t("voice.confirmTitle") : t("voice.chooseTitle")}
    >
      {group && <Text color="textMuted">{t("voice.confirmMessage", { name: group.name })}</Text>}
      <Column gap={8}>
        {group ? (
          <Button label={t("voice.confirm")} onPress={() => onStart(group.id)} />
        ) : (
          editableGroups.map(({ id, name }) => (
            <Button key={id} label={name} onPress={() => onStart(id)} variant="secondary" />
          ))
        )}
        <Button label={t("common.cancel")} onPress={onClose} variant="neutral" />
      </Column>
    </Dialog>
  );
}
