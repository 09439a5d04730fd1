import { Button, DurationInput, GridField, Notice } from "@potright/ui";
import { minutesInHour } from "date-fns/constants";
import Clock from "lucide-react-native/icons/clock";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";
import { useEntryForm } from "./entry-form-provider";
import { type EntryValues, MAX_PLAUSIBLE_DURATION_MIN } from "./entry-values";

const SUGGESTED_DURATIONS_MIN = [3, 4, 5].map((hours) => hours * minutesInHour);

/** True for a game that was probably left open after play had ended. */
export function needsDurationCheck(
  values: Pick<EntryValues, "durationMin" | "isDurationConfirmed">,
): boolean {
  return !values.isDurationConfirmed && values.durationMin > MAX_PLAUSIBLE_DURATION_MIN;
}

function useDuration() {
  const { control } = useEntryForm().form;
  const { field: duration } = useController({ control, name: "durationMin" });
  const { field: isConfirmed } = useController({ control, name: "isDurationConfirmed" });
  return {
    durationMin: duration.value,
    isDurationConfirmed: isConfirmed.value,
    confirmDuration: (durationMin: number) => {
      duration.onChange(durationMin);
      isConfirmed.onChange(true);
    },
  };
}

export function DurationField() {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { durationMin, confirmDuration } = useDuration();
  return (
    <GridField label={t("entry.duration")}>
      <DurationInput
        doneLabel={t("common.done")}
        formatValue={formatDuration}
        hourUnit={{ label: t("entry.hours"), symbol: t("common.hourSymbol") }}
        label={t("entry.duration")}
        minuteUnit={{ label: t("entry.minutes"), symbol: t("common.minuteSymbol") }}
        onChange={confirmDuration}
        totalMinutes={durationMin}
      />
    </GridField>
  );
}

/** Renders nothing while the duration is plausible. */
export function DurationQuestion() {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { durationMin, isDurationConfirmed, confirmDuration } = useDuration();
  if (!needsDurationCheck({ durationMin, isDurationConfirmed })) return null;

  const actions = [...SUGGESTED_DURATIONS_MIN, durationMin].map((minutes) => (
    <Button
      fillsRow
      isCompact
      key={minutes}
      label={minutes === durationMin ? t("entry.keepDuration") : formatDuration(minutes)}
      onPress={() => confirmDuration(minutes)}
      variant="onTint"
    />
  ));
  return (
    <Notice
      actions={actions}
      icon={Clock}
      message={t("entry.longDurationMessage", { duration: formatDuration(durationMin) })}
      title={t("entry.longDurationTitle")}
      tone="warning"
    />
  );
}
