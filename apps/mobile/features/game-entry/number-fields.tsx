import { GridField, NumberInput } from "@potright/ui";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CountStepper } from "../../components/count-stepper";
import { translateFieldError } from "../../lib/error-messages";
import { getInputProps } from "../../lib/input-props";
import { useEntryForm } from "./entry-form-provider";
import { GAMES_PLAYED_RANGE, GUEST_COUNT_RANGE } from "./entry-schema";

const COUNT_FIELDS = {
  guestCount: { labelKey: "common.guests", range: GUEST_COUNT_RANGE },
  gamesPlayed: { labelKey: "entry.gamesPlayed", range: GAMES_PLAYED_RANGE },
} as const;

export function CountField({ name }: { name: keyof typeof COUNT_FIELDS }) {
  const { t } = useTranslation();
  const { form, focusedPlayerStore } = useEntryForm();
  const controller = useController({ control: form.control, name });
  const { labelKey, range } = COUNT_FIELDS[name];
  return (
    <GridField error={translateFieldError(t, controller.fieldState.error)} label={t(labelKey)}>
      <CountStepper
        {...getInputProps(controller)}
        onFocus={() => focusedPlayerStore.setState(null)}
        label={t(labelKey)}
        range={range}
      />
    </GridField>
  );
}

export function BetField({ autoFocus, onNext }: { autoFocus?: boolean; onNext?: () => void }) {
  const { t } = useTranslation();
  const { form, focusedPlayerStore } = useEntryForm();
  const controller = useController({ control: form.control, name: "betPerPlayer" });
  return (
    <GridField error={translateFieldError(t, controller.fieldState.error)} label={t("entry.bet")}>
      <NumberInput
        {...getInputProps(controller)}
        onFocus={() => focusedPlayerStore.setState(null)}
        autoFocus={autoFocus}
        label={t("entry.bet")}
        onNext={onNext}
        placeholder="0"
      />
    </GridField>
  );
}
