import {
  Button,
  Column,
  DateTimeInput,
  DurationInput,
  Field,
  FieldError,
  Notice,
  Row,
} from "@potright/ui";
import { minutesInHour } from "date-fns/constants";
import Clock from "lucide-react-native/icons/clock";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { useFormats } from "../../lib/formats";
import { useEntryForm } from "./entry-form-provider";
import type { EntryValues } from "./entry-values";

const MAX_PLAUSIBLE_DURATION_MIN = 16 * minutesInHour;
const SUGGESTED_DURATIONS_MIN = [3, 4, 5].map((hours) => hours * minutesInHour);

/** True for a game that was probably left open after play had ended. */
export function needsDurationCheck(
  values: Pick<EntryValues, "durationMin" | "isDurationConfirmed">,
): boolean {
  return !values.isDurationConfirmed && values.durationMin > MAX_PLAUSIBLE_DURATION_MIN;
}

function DurationQuestion({
  durationMin,
  onAnswer,
}: {
  durationMin: number;
  onAnswer: (durationMin: number) => void;
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const actions = [...SUGGESTED_DURATIONS_MIN, durationMin].map((answerMin) => (
    <Button
      fillsRow
      isCompact
      key={answerMin}
      label={answerMin === durationMin ? t("entry.keepDuration") : formatDuration(answerMin)}
      onPress={() => onAnswer(answerMin)}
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

export function ScheduleFields() {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDuration } = useFormats();
  const { control } = useEntryForm().form;
  const { field: date, fieldState } = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "time", rules: { deps: "date" } });
  const { field: duration } = useController({ control, name: "durationMin" });
  const { field: isConfirmed } = useController({ control, name: "isDurationConfirmed" });
  const pickerProps = { doneLabel: t("common.done"), isInvalid: fieldState.invalid };

  function confirmDuration(durationMin: number) {
    duration.onChange(durationMin);
    isConfirmed.onChange(true);
  }

  return (
    <Column gap={8}>
      <Row flexWrap="wrap" gap={8}>
        <Column flexBasis={118} flexGrow={1}>
          <Field label={t("entry.date")}>
            <DateTimeInput
              {...pickerProps}
              formatValue={(isoTime) => formatDate(isoTime, t("common.shortDatePattern"))}
              label={t("entry.date")}
              mode="date"
              onChange={date.onChange}
              value={date.value}
            />
          </Field>
        </Column>
        <Column flexBasis={100} flexGrow={1}>
          <Field label={t("entry.time")}>
            <DateTimeInput
              {...pickerProps}
              formatValue={formatTime}
              label={t("entry.time")}
              mode="time"
              onChange={time.onChange}
              value={time.value}
            />
          </Field>
        </Column>
        <Column flexBasis={108} flexGrow={1}>
          <Field label={t("entry.duration")}>
            <DurationInput
              doneLabel={t("common.done")}
              formatValue={formatDuration}
              hourUnit={{ label: t("entry.hours"), symbol: t("common.hourSymbol") }}
              label={t("entry.duration")}
              minuteUnit={{ label: t("entry.minutes"), symbol: t("common.minuteSymbol") }}
              onChange={confirmDuration}
              valueMin={duration.value}
            />
          </Field>
        </Column>
      </Row>
      <FieldError message={translateFieldError(t, fieldState.error)} />
      {needsDurationCheck({
        durationMin: duration.value,
        isDurationConfirmed: isConfirmed.value,
      }) && <DurationQuestion durationMin={duration.value} onAnswer={confirmDuration} />}
    </Column>
  );
}
