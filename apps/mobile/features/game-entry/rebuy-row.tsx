import { GUESTS_ID, LIMITS, type Player, toCents } from "@potright/domain";
import { Column, FieldError, PlayerChip, Row, Stepper, Text } from "@potright/ui";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { useFormats } from "../../lib/formats";
import { getInputProps } from "../../lib/input-props";
import { getGuestsParty } from "../../lib/parties";
import { playHaptic } from "../../platform/haptics";
import { useEntryForm, useLiveResult } from "./entry-form-provider";
import { NameAndControls } from "./name-and-controls";

/** A stepper that adds or removes one bet. Without `title` it is a second line of the player's row. */
export function RebuyRow({ party, title }: { party: Player; title?: string }) {
  const { t } = useTranslation();
  const { formatAmountInput, parseAmountInput } = useFormats();
  const { form, focusedPlayerStore } = useEntryForm();
  const controller = useController({
    control: form.control,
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

  const stepper = (
    <Column width={152}>
      <Stepper
        {...getInputProps(controller)}
        onFocus={() => focusedPlayerStore.setState(null)}
        canDecrease={canStep && rebuy > 0}
        canIncrease={canStep && rebuy + bet <= LIMITS.maxAmountCents}
        decreaseLabel={t("entry.removeRebuy", { name: party.name })}
        increaseLabel={t("entry.addRebuy", { name: party.name })}
        label={t("entry.rebuyFor", { name: party.name })}
        onStep={stepRebuy}
        placeholder="0"
      />
    </Column>
  );

  return (
    <Column gap={4}>
      {title ? (
        <NameAndControls
          chip={<PlayerChip color={party.color} name={party.name} rank={null} />}
          name={title}
        >
          {stepper}
        </NameAndControls>
      ) : (
        <Row gap={8} justifyContent="flex-end">
          <Text aria-hidden color="textMuted" variant="label">
            {t("entry.rebuy")}
          </Text>
          {stepper}
        </Row>
      )}
      <FieldError message={translateFieldError(t, controller.fieldState.error)} textAlign="right" />
    </Column>
  );
}

/** Renders nothing while the game has no guests. */
export function GuestRebuyRow() {
  const { t } = useTranslation();
  const hasGuests = useLiveResult(({ amounts }) => amounts.guestCount > 0);
  return hasGuests ? <RebuyRow title={t("entry.guestRebuy")} party={getGuestsParty(t)} /> : null;
}
