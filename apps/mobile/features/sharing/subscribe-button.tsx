import { zodResolver } from "@hookform/resolvers/zod";
import { useSyncEngine } from "@potright/client";
import { subscribeRequestSchema } from "@potright/domain";
import { Button, Dialog, Field, Input, Row, Text, useToast } from "@potright/ui";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { getInputProps } from "../../lib/input-props";
import { getGroupPath } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";

function SubscribeDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { shareCode: "" },
    resolver: zodResolver(subscribeRequestSchema),
  });
  const controller = useController({ control, name: "shareCode" });
  const { error } = controller.fieldState;

  const [submitCode, isSubmitting] = useAsyncAction(
    handleSubmit(async ({ shareCode }) => {
      const { groupId, status } = await engine.subscribeToGroup(shareCode);
      onClose();
      showToast(status === "subscribed" ? "success" : "info", t(`sharing.status.${status}`));
      router.navigate(getGroupPath(groupId));
    }),
    { onError: (message) => setError("shareCode", { type: "server", message }) },
  );

  return (
    <Dialog
      onClose={onClose}
      onShow={() => setFocus("shareCode")}
      title={t("sharing.subscribeTitle")}
    >
      <Text color="textMuted">{t("sharing.subscribeHint")}</Text>
      <Field
        error={error?.type === "server" ? error.message : translateFieldError(t, error)}
        label={t("sharing.code")}
      >
        <Input
          {...getInputProps(controller)}
          autoCapitalize="characters"
          label={t("sharing.code")}
          onSubmitEditing={() => submitCode()}
          returnKeyType="go"
        />
      </Field>
      <Row flexWrap="wrap" gap={8}>
        <Button fillsRow label={t("common.cancel")} onPress={onClose} variant="neutral" />
        <Button
          fillsRow
          isBusy={isSubmitting}
          label={t("sharing.subscribe")}
          onPress={submitCode}
        />
      </Row>
    </Dialog>
  );
}

export function SubscribeButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        fillsRow
        icon={KeyRound}
        label={t("sharing.subscribe")}
        onPress={() => setIsOpen(true)}
        variant="secondary"
      />
      {isOpen && <SubscribeDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
