import type { Player } from "@potright/domain";
import { Column, FieldError, NumberInput, Toggle } from "@potright/ui";
import { memo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { getInputProps } from "../../lib/input-props";
import { useEntryForm, useLiveResult } from "./entry-form-provider";
import { NameAndControls } from "./name-and-controls";
import { RankedChip } from "./ranked-chip";
import { RebuyRow } from "./rebuy-row";
import { useGainFocus } from "./use-gain-focus";

interface PlayerEntryRowProps {
  player: Player;
  index: number;
  gainFieldWidth: number;
  hasRebuys: boolean;
  autoFocus: boolean;
}

export const PlayerEntryRow = memo(function PlayerEntryRow({
  player,
  index,
  gainFieldWidth,
  hasRebuys,
  autoFocus,
}: PlayerEntryRowProps) {
  const { t } = useTranslation();
  const { form, gainInputs, focusedPlayerStore } = useEntryForm();
  const focusGain = useGainFocus();
  const gain = useController({ control: form.control, name: `entries.${player.id}.gain` });
  const { field: absent } = useController({
    control: form.control,
    name: `entries.${player.id}.absent`,
  });
  const isPresent = !absent.value;
  const error = isPresent ? gain.fieldState.error : undefined;
  const hasGain = isPresent && gain.field.value !== "" && !error;
  const balance = useLiveResult(({ result, isComplete }) =>
    hasGain || (isComplete && isPresent && !error)
      ? result.entries.find(({ playerId }) => playerId === player.id)?.balance
      : undefined,
  );

  return (
    <Column borderTopColor="border" borderTopWidth={1} gap={4} paddingVertical={6}>
      <NameAndControls
        chip={<RankedChip hasGain={hasGain} player={player} />}
        balance={balance}
        isMuted={!isPresent}
        name={player.name}
      >
        <Toggle
          label={t("entry.playerAbsent", { name: player.name })}
          onChange={absent.onChange}
          value={absent.value}
        />
        <Column width={gainFieldWidth}>
          <NumberInput
            {...getInputProps(gain)}
            autoFocus={autoFocus}
            isDisabled={!isPresent}
            isInvalid={error !== undefined}
            label={t("entry.gainFor", { name: player.name })}
            onFocus={() => focusedPlayerStore.setState(player)}
            onNext={() => focusGain(index + 1)}
            placeholder={isPresent ? "0" : "–"}
            ref={(input) => {
              gain.field.ref(input);
              gainInputs.registerInput(index, input);
            }}
            value={isPresent ? gain.field.value : ""}
          />
        </Column>
      </NameAndControls>
      <FieldError message={translateFieldError(t, error)} textAlign="right" />
      {hasRebuys && isPresent && <RebuyRow party={player} />}
    </Column>
  );
});
