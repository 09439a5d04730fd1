import { useSyncEngine, useSyncStatus } from "@potright/client";
import type { GroupImport } from "@potright/domain";
import { Button, Column, FieldError, FooterBar, ProgressBar, Text, useToast } from "@potright/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { resetToGroup } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";
import { playHaptic } from "../../platform/haptics";
import { waitForPaint } from "./progress-reporter";
import { ReplaceDialog } from "./replace-dialog";
import { useMountedRef } from "./use-mounted-ref";

export function ImportFooter({ content }: { content: GroupImport }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const { isOffline } = useSyncStatus();
  const mountedRef = useMountedRef();
  const [isReplaceDialogOpen, setIsReplaceDialogOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function finishImport(groupId: string, message: string) {
    playHaptic("success");
    showToast("success", message);
    if (mountedRef.current) resetToGroup(groupId);
  }

  function showError(message: string) {
    if (mountedRef.current) setErrorMessage(message);
    else showToast("error", message);
  }

  const [importContent, isImporting] = useAsyncAction(
    async (replacedGroupId: string | null) => {
      setErrorMessage(undefined);
      await waitForPaint();
      if (replacedGroupId === null) {
        finishImport(await engine.importAsNewGroup(content), t("transfer.import.imported"));
      } else {
        await engine.replaceGroup(replacedGroupId, content);
        finishImport(replacedGroupId, t("transfer.replace.replaced"));
      }
    },
    { onError: showError },
  );

  return (
    <FooterBar>
      {isImporting ? (
        <ProgressBar label={t("transfer.import.progress")} />
      ) : (
        <Column gap={8}>
          <FieldError message={errorMessage} />
          {isOffline && !errorMessage && (
            <Text color="warning" variant="caption">
              {t("transfer.import.offline")}
            </Text>
          )}
          <Button label={t("transfer.import.asNew")} onPress={() => importContent(null)} />
          <Button
            label={t("transfer.replace.action")}
            onPress={() => setIsReplaceDialogOpen(true)}
            variant="secondary"
          />
        </Column>
      )}
      {isReplaceDialogOpen && (
        <ReplaceDialog
          content={content}
          onClose={() => setIsReplaceDialogOpen(false)}
          onReplace={importContent}
        />
      )}
    </FooterBar>
  );
}
