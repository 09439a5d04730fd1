import { useSessionManager, useSyncStatus } from "@potright/client";
import { Button, Column, FormLayout, FooterBar, Section, Text } from "@potright/ui";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationDialog } from "../../components/confirmation";
import { Screen } from "../../components/screen";
import { useAsyncAction } from "../../lib/use-async-action";
import { useServices } from "../../services/app-services";
import { removeUserDrafts } from "../game-entry/entry-draft";
import { useCurrentUser } from "./current-user";
import { DisplayNameForm } from "./display-name-form";

export function AccountScreen() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const user = useCurrentUser();
  const sessionManager = useSessionManager();
  const { pendingWriteCount } = useSyncStatus();
  const [openDialog, setOpenDialog] = useState<"signOut" | "delete" | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const [signOut, isSigningOut] = useAsyncAction(sessionManager.signOut);

  async function deleteAccount() {
    await sessionManager.deleteAccount();
    await removeUserDrafts(storage, user.id);
  }

  const footer = (
    <FooterBar>
      <Button
        icon={LogOut}
        isBusy={isSigningOut}
        label={t("account.signOut")}
        onPress={pendingWriteCount > 0 ? () => setOpenDialog("signOut") : signOut}
        variant="neutral"
      />
    </FooterBar>
  );

  return (
    <Screen parentPath="/" title={t("account.title")}>
      <FormLayout footer={footer}>
        <DisplayNameForm />
        <Section title={t("account.privacyTitle")}>
          <Text color="textMuted">{t("account.privacy")}</Text>
          <Text color="textMuted">{t("account.providerNote")}</Text>
        </Section>
        <Column alignItems="flex-start">
          <Button
            isCompact
            label={t("account.delete")}
            onPress={() => setOpenDialog("delete")}
            variant="dangerSecondary"
          />
        </Column>
      </FormLayout>
      {openDialog === "signOut" && (
        <ConfirmationDialog
          confirmLabel={t("account.signOut")}
          message={t("account.signOutMessage", { count: pendingWriteCount })}
          onClose={closeDialog}
          onConfirm={sessionManager.signOut}
          title={t("account.signOutTitle")}
        />
      )}
      {openDialog === "delete" && (
        <ConfirmationDialog
          confirmLabel={t("account.delete")}
          message={t("account.deleteMessage")}
          onClose={closeDialog}
          onConfirm={deleteAccount}
          title={t("account.deleteTitle")}
        />
      )}
    </Screen>
  );
}
