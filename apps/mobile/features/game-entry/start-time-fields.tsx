import { DateTimeInput, GridField } from "@potright/ui";
import { millisecondsInDay } from "date-fns/constants";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { translateFieldError } from "../../lib/error-messages";
import { useFormats } from "../../lib/formats";
import { useEntryForm } from "./entry-form-provider";

export function StartTimeFields() {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormats();
  const { control } = useEntryForm().form;
  const { field: date, fieldState } = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "time", rules: { deps: "date" } });
  // The margin of two days covers every time zone. The warning does not block the save.
  const [latestPlausibleMs] = useState(() => Date.now() + 2 * millisecondsInDay);
  const futureWarning =
    Date.parse(date.value) > latestPlausibleMs ? t("entry.futureDate") : undefined;
  const pickerProps = { doneLabel: t("common.done"), isInvalid: fieldState.invalid };
  return (
    <>
      <GridField
        error={translateFieldError(t, fieldState.error) ?? futureWarning}
        label={t("entry.date")}
      >
        <DateTimeInput
          {...pickerProps}
          formatValue={formatShortDate}
          label={t("entry.date")}
          mode="date"
          onChange={date.onChange}
          value={date.value}
        />
      </GridField>
      <GridField label={t("entry.time")}>
        <DateTimeInput
          {...pickerProps}
          formatValue={formatTime}
          label={t("entry.time")}
          mode="time"
          onChange={time.onChange}
          value={time.value}
        />
      </GridField>
    </>
  );
}
