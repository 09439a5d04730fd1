import { useSyncEngine } from "@potright/client";
import { Button, Card, Row, Text, useToast } from "@potright/ui";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { useAsyncAction } from "../../lib/use-async-action";
import { copyText } from "../../platform/clipboard";

export function ShareCodeCard({ groupId, shareCode }: { groupId: string; shareCode: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const [copyCode] = useAsyncAction(async () => {
    await copyText(shareCode);
    showToast("success", t("sharing.copied"));
  });

  return (
    <Card backgroundColor="navy" borderWidth={0} gap={8}>
      <Text color="onFillMuted" variant="label">
        {t("sharing.code")}
      </Text>
      <Text color="onFill" letterSpacing={3} testID="share-code" variant="pageTitle">
        {shareCode}
      </Text>
      <Text color="onFillMuted" variant="caption">
        {t("sharing.codeHint")}
      </Text>
      <Row flexWrap="wrap" gap={8} marginTop={8}>
        <Button
          fillsRow
          icon={Copy}
          isCompact
          label={t("sharing.copy")}
          onPress={copyCode}
          variant="onNavy"
        />
        <Button
          fillsRow
          icon={RefreshCw}
          isCompact
          label={t("sharing.renew")}
          onPress={() => setIsDialogOpen(true)}
          variant="onNavy"
        />
      </Row>
      {isDialogOpen && (
        <ConfirmationDialog
          confirmLabel={t("sharing.renew")}
          message={t("sharing.renewMessage")}
          onClose={closeDialog}
          onConfirm={() => engine.renewShareCode(groupId)}
          title={t("sharing.renewTitle")}
        />
      )}
    </Card>
  );
}
