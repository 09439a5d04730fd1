import { zodResolver } from "@hookform/resolvers/zod";
import { useSessionManager } from "@potright/client";
import { updateAccountRequestSchema } from "@potright/domain";
import { Button, Card, Field, Input, Text, useToast } from "@potright/ui";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { getInputProps } from "../../lib/input-props";
import { useAsyncAction } from "../../lib/use-async-action";
import { useCurrentUser } from "./current-user";

export function DisplayNameForm() {
  const { t } = useTranslation();
  const showToast = useToast();
  const sessionManager = useSessionManager();
  const { control, handleSubmit } = useForm({
    mode: "onChange",
    resolver: zodResolver(updateAccountRequestSchema),
    values: { displayName: useCurrentUser().displayName },
  });
  const controller = useController({ control, name: "displayName" });
  const { error, isDirty } = controller.fieldState;

  const [saveDisplayName, isSaving] = useAsyncAction(
    handleSubmit(async ({ displayName }) => {
      await sessionManager.updateDisplayName(displayName);
      showToast("success", t("account.displayNameSaved"));
    }),
  );

  return (
    <Card gap={12}>
      <Field error={translateFieldError(t, error)} label={t("account.displayName")}>
        <Input
          {...getInputProps(controller)}
          autoCapitalize="words"
          label={t("account.displayName")}
          onSubmitEditing={() => saveDisplayName()}
        />
      </Field>
      <Text color="textMuted" variant="caption">
        {t("account.displayNameHint")}
      </Text>
      <Button
        isBusy={isSaving}
        isDisabled={!isDirty || error !== undefined}
        label={t("common.save")}
        onPress={saveDisplayName}
      />
    </Card>
  );
}
