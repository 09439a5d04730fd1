import {
  Column,
  FieldError,
  Input,
  MIN_TOUCH_SIZE,
  PlayerChip,
  Row,
  Touchable,
} from "@potright/ui";
import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import type { InputList } from "../../lib/input-list";
import { getInputProps } from "../../lib/input-props";
import type { GroupFormValues } from "./group-form";

interface PlayerRowProps {
  control: Control<GroupFormValues>;
  index: number;
  dragHandle: ReactNode;
  onPressColor: () => void;
  nameInputs: InputList;
  isLast: boolean;
}

export function PlayerRow({
  control,
  index,
  dragHandle,
  onPressColor,
  nameInputs,
  isLast,
}: PlayerRowProps) {
  const { t } = useTranslation();
  const position = index + 1;
  // Changing one name can create or resolve a duplicate in any other row.
  const name = useController({
    control,
    name: `players.${index}.name`,
    rules: { deps: "players" },
  });
  const color = useWatch({ control, name: `players.${index}.color` });
  const { error, isTouched } = name.fieldState;
  const visibleError = isTouched || name.field.value !== "" ? error : undefined;

  return (
    <Column gap={2} paddingVertical={4}>
      <Row gap={4}>
        <Touchable
          aria-label={t("groups.editor.playerColor", { position })}
          onPress={onPressColor}
          style={{ padding: 4 }}
        >
          <PlayerChip color={color} name={name.field.value} size={MIN_TOUCH_SIZE - 8} />
        </Touchable>
        <Column flex={1}>
          <Input
            {...getInputProps(name)}
            autoCapitalize="words"
            isInvalid={visibleError !== undefined}
            label={t("groups.editor.playerName", { position })}
            onNext={isLast ? undefined : () => nameInputs.focusInput(index + 1)}
            ref={(input) => nameInputs.registerInput(index, input)}
            placeholder={t("groups.editor.player", { position })}
          />
        </Column>
        {dragHandle}
      </Row>
      {visibleError && (
        <Column paddingLeft={MIN_TOUCH_SIZE + 4}>
          <FieldError message={translateFieldError(t, visibleError)} />
        </Column>
      )}
    </Column>
  );
}
