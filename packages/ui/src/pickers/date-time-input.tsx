import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";

import { Button } from "../controls/button";
import { Touchable } from "../controls/touchable";
import { useInputStyle } from "../controls/use-input-style";
import { Text } from "../display/text";
import { Dialog } from "../feedback/dialog";
import type { DateTimeInputProps } from "./picker-props";

/** A field that opens the platform's own date or time picker. */
export function DateTimeInput({
  label,
  mode,
  value,
  formatValue,
  doneLabel,
  isInvalid,
  onChange,
}: DateTimeInputProps) {
  const [isIosPickerOpen, setIsIosPickerOpen] = useState(false);
  const { boxStyle } = useInputStyle({ isInvalid });
  const isDate = mode === "date";

  // The value is a wall-clock time, so the picker runs in UTC, which has no daylight-saving gaps.
  const pickerProps = {
    mode: isDate ? "date" : "time",
    timeZoneName: "UTC",
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  } as const;

  const displayValue = formatValue(pickerProps.value.toISOString());

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setIsIosPickerOpen(true);
    else if (mode === "duration")
      DateTimePickerAndroid.open({ ...pickerProps, display: "spinner", is24Hour: true });
    else DateTimePickerAndroid.open(pickerProps);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={displayValue}
        onPress={openPicker}
        style={[boxStyle, { justifyContent: "center", paddingHorizontal: 10 }]}
      >
        <Text adjustsFontSizeToFit numberOfLines={1} variant="strong">
          {displayValue}
        </Text>
      </Touchable>
      {isIosPickerOpen && (
        <Dialog onClose={() => setIsIosPickerOpen(false)} title={label}>
          {/* The en-GB locale removes the AM/PM wheel. */}
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={mode === "duration" ? "en-GB" : undefined}
            style={{ alignSelf: "center" }}
          />
          <Button label={doneLabel} onPress={() => setIsIosPickerOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
