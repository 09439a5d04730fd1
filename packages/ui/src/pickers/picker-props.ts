export interface DateTimeInputProps {
  label: string;
  /** "duration" is a time of day shown on a 24-hour dial. */
  mode: "date" | "time" | "duration";
  /** "YYYY-MM-DD" for a date, otherwise "HH:mm". */
  value: string;
  /** Formats an ISO time whose wall-clock part is the value. */
  formatValue: (isoTime: string) => string;
  doneLabel: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

export interface DurationInputProps extends Pick<DateTimeInputProps, "label" | "doneLabel"> {
  totalMinutes: number;
  formatValue: (totalMinutes: number) => string;
  hourUnit: { label: string; symbol: string };
  minuteUnit: { label: string; symbol: string };
  onChange: (totalMinutes: number) => void;
}
