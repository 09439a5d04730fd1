import { Button, Dialog, Row, Text, useAnnouncement } from "@potright/ui";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";

interface MoveDialogProps {
  playerName: string;
  index: number;
  playerCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

/** Reorders without dragging, for keyboards, screen readers and switch control. */
export function MoveDialog({ playerName, index, playerCount, onMove, onClose }: MoveDialogProps) {
  const { t } = useTranslation();
  const position = t("groups.editor.position", { position: index + 1, total: playerCount });
  useAnnouncement(position);
  return (
    <Dialog onClose={onClose} title={playerName}>
      <Text color="textMuted" role="status">
        {position}
      </Text>
      <Row flexWrap="wrap" gap={8}>
        <Button
          fillsRow
          icon={ArrowUp}
          isDisabled={index === 0}
          label={t("groups.editor.moveUp")}
          onPress={() => onMove(index, index - 1)}
          variant="secondary"
        />
        <Button
          fillsRow
          icon={ArrowDown}
          isDisabled={index === playerCount - 1}
          label={t("groups.editor.moveDown")}
          onPress={() => onMove(index, index + 1)}
          variant="secondary"
        />
      </Row>
      <Button label={t("common.done")} onPress={onClose} />
    </Dialog>
  );
}
