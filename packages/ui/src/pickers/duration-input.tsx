import { millisecondsInMinute, minutesInDay } from "date-fns/constants";

import { DateTimeInput } from "./date-time-input";
import type { DurationInputProps } from "./picker-props";

/** The platform's pickers end at 23:59, so a longer duration opens at that value. */
export function DurationInput({
  label,
  totalMinutes,
  formatValue,
  doneLabel,
  onChange,
}: DurationInputProps) {
  const pickerDate = new Date(Math.min(totalMinutes, minutesInDay - 1) * millisecondsInMinute);
  return (
    <DateTimeInput
      formatValue={() => formatValue(totalMinutes)}
      doneLabel={doneLabel}
      label={label}
      mode="duration"
      onChange={(time) => onChange(Date.parse(`1970-01-01T${time}:00Z`) / millisecondsInMinute)}
      value={pickerDate.toISOString().slice(11, 16)}
    />
  );
}
