import { minutesInHour } from "date-fns/constants";

import { useInputStyle } from "../controls/use-input-style";
import type { DurationInputProps } from "./picker-props";

const HOUR_OPTION_COUNT = 24;

interface UnitSelectProps {
  unit: DurationInputProps["hourUnit"];
  optionCount: number;
  value: number;
  onChange: (value: number) => void;
}

function UnitSelect({ unit, optionCount, value, onChange }: UnitSelectProps) {
  const { boxStyle, textStyle } = useInputStyle();
  const options = new Set([...Array.from({ length: optionCount }, (_, index) => index), value]);
  return (
    <select
      aria-label={unit.label}
      onChange={(event) => onChange(Number(event.target.value))}
      style={{
        ...boxStyle,
        ...textStyle,
        appearance: "none",
        borderWidth: 0,
        flex: "auto",
        fontSize: 14,
        minHeight: 0,
        padding: 0,
        textAlign: "center",
      }}
      value={value}
    >
      {Array.from(options, (option) => (
        <option key={option} value={option}>
          {`${option} ${unit.symbol}`}
        </option>
      ))}
    </select>
  );
}

/** Browsers have no duration input, so this uses one native select per unit. */
export function DurationInput({
  label,
  totalMinutes,
  hourUnit,
  minuteUnit,
  onChange,
}: DurationInputProps) {
  const { boxStyle } = useInputStyle();
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return (
    <div
      aria-label={label}
      role="group"
      style={{ ...boxStyle, boxSizing: "border-box", display: "flex", padding: "0 4px" }}
    >
      <UnitSelect
        onChange={(newHours) => onChange(newHours * minutesInHour + minutes)}
        optionCount={HOUR_OPTION_COUNT}
        unit={hourUnit}
        value={hours}
      />
      <UnitSelect
        onChange={(newMinutes) => onChange(hours * minutesInHour + newMinutes)}
        optionCount={minutesInHour}
        unit={minuteUnit}
        value={minutes}
      />
    </div>
  );
}
