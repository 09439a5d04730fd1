import { type AmountFormat, createAmountFormat, getWallClock } from "@potright/domain";
import { minutesInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { type Locale, useCalendars, useLocales } from "expo-localization";
import type { TFunction } from "i18next";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createRequiredContext } from "./required-context";

export interface Formats extends AmountFormat {
  /** The day at the game's location. `pattern` is a date-fns pattern. */
  formatDate: (startedAt: string, pattern?: string) => string;
  /** The same day without its weekday. */
  formatShortDate: (startedAt: string) => string;
  /** The time at the game's location. */
  formatTime: (startedAt: string) => string;
  formatDuration: (durationMin: number) => string;
}

const [FormatsContext, useFormats] = createRequiredContext<Formats>("FormatsContext");

export { useFormats };

function formatDuration(t: TFunction, durationMin: number): string {
  const hours = `${Math.floor(durationMin / minutesInHour)} ${t("common.hourSymbol")}`;
  const minutes = `${durationMin % minutesInHour} ${t("common.minuteSymbol")}`;
  if (durationMin < minutesInHour) return minutes;
  return durationMin % minutesInHour === 0 ? hours : `${hours} ${minutes}`;
}

/** iOS has a Number Format setting that can contradict the language tag. */
function getNumberLocale({ languageTag, decimalSeparator }: Locale): string {
  if (!decimalSeparator || (0.5).toLocaleString(languageTag).includes(decimalSeparator))
    return languageTag;
  return decimalSeparator === "," ? "de-DE" : "en-US";
}

/** Provides formatters that follow the device's number format and clock setting. */
export function FormatsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [locale] = useLocales();
  const [{ uses24hourClock }] = useCalendars();

  const formats = useMemo<Formats>(() => {
    const datePattern = t("common.datePattern");
    const formatDate = (startedAt: string, pattern: string = datePattern) =>
      format(new Date(getWallClock(startedAt)), pattern);
    return {
      ...createAmountFormat(getNumberLocale(locale), locale.digitGroupingSeparator ?? ""),
      formatDate,
      formatShortDate: (startedAt) => formatDate(startedAt, t("common.shortDatePattern")),
      formatTime: (startedAt) =>
        formatDate(startedAt, uses24hourClock === false ? "h:mm a" : "HH:mm"),
      formatDuration: (durationMin) => formatDuration(t, durationMin),
    };
  }, [t, locale, uses24hourClock]);

  return <FormatsContext value={formats}>{children}</FormatsContext>;
}
