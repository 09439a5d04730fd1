import { useInputStyle } from "../controls/use-input-style";
import type { DateTimeInputProps } from "./picker-props";

export function DateTimeInput({ label, mode, value, isInvalid, onChange }: DateTimeInputProps) {
  const { boxStyle, textStyle } = useInputStyle({ isInvalid });
  return (
    <input
      aria-invalid={isInvalid}
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      onClick={(event) => event.currentTarget.showPicker()}
      style={{
        ...boxStyle,
        ...textStyle,
        boxSizing: "border-box",
        fontSize: 14,
        padding: "0 0 0 10px",
        width: "100%",
      }}
      type={mode === "date" ? "date" : "time"}
      value={value}
    />
  );
}
