import { GUESTS_ID, LIMITS, type Player, toCents } from "@potright/domain";
import { Column, FieldError, PlayerChip, Row, Stepper, Text } from "@potright/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { useFormats } from "../../lib/formats";
import { getInputProps } from "../../lib/input-props";
import { getGuestsParty } from "../../lib/parties";
import { playHaptic } from "../../platform/haptics";
import { useEntryForm, useLiveResult } from "./entry-form-provider";

/** A stepper that adds or removes one bet. `children` is shown before it. */
export function RebuyRow({ party, children }: { party: Player; children: ReactNode }) {
  const { t } = useTranslation();
  const { formatAmountInput, parseAmountInput } = useFormats();
  const controller = useController({
    control: useEntryForm().form.control,
    name: party.id === GUESTS_ID ? "guestRebuy" : `entries.${party.id}.rebuy`,
  });
  const bet = useLiveResult(({ amounts }) => amounts.betPerPlayer);
  const parsedRebuy = parseAmountInput(controller.field.value);
  const rebuy = parsedRebuy.ok ? parsedRebuy.value : 0;
  const canStep = parsedRebuy.ok && bet > 0;

  function stepRebuy(direction: -1 | 1) {
    const newRebuy = rebuy + direction * bet;
    playHaptic("selection");
    controller.field.onChange(newRebuy > 0 ? formatAmountInput(toCents(newRebuy)) : "");
  }

  return (
    <Column gap={4}>
      <Row gap={8}>
        {children}
        <Column width={172}>
          <Stepper
            {...getInputProps(controller)}
            canDecrease={canStep && rebuy > 0}
            canIncrease={canStep && rebuy + bet <= LIMITS.maxAmountCents}
            decreaseLabel={t("entry.removeRebuy", { name: party.name })}
            increaseLabel={t("entry.addRebuy", { name: party.name })}
            label={t("entry.rebuyFor", { name: party.name })}
            onStep={stepRebuy}
            placeholder="0"
          />
        </Column>
      </Row>
      <FieldError message={translateFieldError(t, controller.fieldState.error)} textAlign="right" />
    </Column>
  );
}

export function NamedRebuyRow({ party, label = party.name }: { party: Player; label?: string }) {
  return (
    <RebuyRow party={party}>
      <PlayerChip color={party.color} name={party.name} rank={null} />
      <Text flex={1} variant="strong">
        {label}
      </Text>
    </RebuyRow>
  );
}

/** Renders nothing while the game has no guests. */
export function GuestRebuyRow() {
  const { t } = useTranslation();
  const hasGuests = useLiveResult(({ amounts }) => amounts.guestCount > 0);
  return hasGuests ? (
    <NamedRebuyRow label={t("entry.guestRebuy")} party={getGuestsParty(t)} />
  ) : null;
}
