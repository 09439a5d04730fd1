import { useIsFocused, useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";

/** Asks before the screen is left, by button or by gesture, while it has unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeDialog = () => setBlockedAction(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // A start link can open a group over this screen, after its attempt to close it was blocked.
  if (!useIsFocused() && blockedAction) closeDialog();
  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      confirmLabel={t("common.discard")}
      message={t("groups.editor.discardMessage")}
      onClose={closeDialog}
      onConfirm={async () => navigation.dispatch(blockedAction)}
      title={t("groups.editor.discardTitle")}
    />
  );
}
