import { Button, Dialog, FieldError, Row, Text } from "@potright/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../lib/use-async-action";

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  /** Called on cancel, and after `onConfirm` has succeeded. */
  onClose: () => void;
}

/** The content of a Dialog that asks before a destructive action. It stays open if the action fails. */
export function Confirmation({ message, confirmLabel, onConfirm, onClose }: ConfirmationProps) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [confirmAction, isConfirming] = useAsyncAction(() => onConfirm().then(onClose), {
    onError: setErrorMessage,
  });
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <FieldError message={errorMessage} />
      <Row flexWrap="wrap" gap={8}>
        <Button fillsRow label={t("common.cancel")} onPress={onClose} variant="neutral" />
        <Button
          fillsRow
          isBusy={isConfirming}
          label={confirmLabel}
          onPress={confirmAction}
          variant="danger"
        />
      </Row>
    </>
  );
}

export function ConfirmationDialog({ title, ...props }: ConfirmationProps & { title: string }) {
  return (
    <Dialog onClose={props.onClose} title={title}>
      <Confirmation {...props} />
    </Dialog>
  );
}
