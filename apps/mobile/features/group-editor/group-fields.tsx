import { Column, Field, Input, Row, Text } from "@potright/ui";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountStepper } from "../../components/count-stepper";
import { parseCount } from "../../lib/count-text";
import { translateFieldError } from "../../lib/error-messages";
import { getInputProps } from "../../lib/input-props";
import { type GroupFormValues, PLAYER_COUNT_RANGE } from "./group-form";

interface GroupFieldsProps {
  form: UseFormReturn<GroupFormValues>;
  isNew: boolean;
  onNext: () => void;
  onChangePlayerCount: (count: number) => void;
}

export function GroupFields({ form, isNew, onNext, onChangePlayerCount }: GroupFieldsProps) {
  const { t } = useTranslation();
  const name = useController({ control: form.control, name: "name" });
  const playerCount = useController({ control: form.control, name: "playerCount" });

  function changePlayerCount(text: string) {
    playerCount.field.onChange(text);
    const count = parseCount(text, PLAYER_COUNT_RANGE);
    if (count !== null) onChangePlayerCount(count);
  }

  return (
    <>
      <Field error={translateFieldError(t, name.fieldState.error)} label={t("groups.editor.name")}>
        <Input
          {...getInputProps(name)}
          autoCapitalize="words"
          autoFocus={isNew}
          label={t("groups.editor.name")}
          onNext={onNext}
          placeholder={t("groups.editor.namePlaceholder")}
        />
      </Field>
      <Field
        error={translateFieldError(t, playerCount.fieldState.error)}
        label={t("groups.editor.playerCount")}
      >
        <Row columnGap={12} flexWrap="wrap" rowGap={4}>
          <Column width={132}>
            <CountStepper
              {...getInputProps(playerCount)}
              isDisabled={!isNew}
              label={t("groups.editor.playerCount")}
              onChangeText={changePlayerCount}
              range={PLAYER_COUNT_RANGE}
            />
          </Column>
          <Text
            color={isNew ? "warning" : "textMuted"}
            flexBasis={180}
            flexGrow={1}
            variant="caption"
          >
            {isNew ? t("groups.editor.playerCountWarning") : t("groups.editor.playerCountLocked")}
          </Text>
        </Row>
      </Field>
    </>
  );
}
