import { useSyncEngine } from "@potright/client";
import { canEditGames, createStartTime, type Member } from "@potright/domain";
import { Card, Column, IconButton, Row, Text, Toggle } from "@potright/ui";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { useFormats } from "../../lib/formats";
import { useAsyncAction } from "../../lib/use-async-action";

export function MemberCard({ groupId, member }: { groupId: string; member: Member }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const engine = useSyncEngine();
  const name = member.displayName || t("sharing.unnamedMember");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  // The switch shows the requested value until the server has answered.
  const [requestedCanEdit, setRequestedCanEdit] = useState(false);
  const [updateCanEdit, isUpdating] = useAsyncAction((canEdit: boolean) => {
    setRequestedCanEdit(canEdit);
    return engine.setMemberCanEdit(groupId, member.userId, canEdit);
  });

  return (
    <Card paddingRight={4} paddingVertical={10}>
      <Row columnGap={8} flexWrap="wrap">
        <Column flexBasis={90} flexGrow={1}>
          <Text variant="rowTitle">{name}</Text>
          <Text color="textMuted" variant="caption">
            {t("sharing.joined", {
              date: formatShortDate(createStartTime(Date.parse(member.joinedAt))),
            })}
          </Text>
        </Column>
        <Row gap={4}>
          <Toggle
            caption={t("sharing.canEdit")}
            label={t("sharing.memberCanEdit", { name })}
            onChange={updateCanEdit}
            value={isUpdating ? requestedCanEdit : canEditGames(member.role)}
          />
          <IconButton
            icon={UserMinus}
            label={t("sharing.removeMember", { name })}
            onPress={() => setIsDialogOpen(true)}
          />
        </Row>
      </Row>
      {isDialogOpen && (
        <ConfirmationDialog
          confirmLabel={t("sharing.remove")}
          message={t("sharing.removeMessage")}
          onClose={closeDialog}
          onConfirm={() => engine.removeMember(groupId, member.userId)}
          title={t("sharing.removeTitle", { name })}
        />
      )}
    </Card>
  );
}
