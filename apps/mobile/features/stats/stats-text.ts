import { type AmountFormat, type GameCounts, toCents } from "@potright/domain";
import type { TFunction } from "i18next";

/** Formats a plain number like an amount: grouped, and with two decimals unless it is whole. */
export function formatNumber({ formatAmount }: AmountFormat, value: number): string {
  return formatAmount(toCents(Math.round(value * 100)));
}

/** Undefined unless grouped entries make the two counts differ. */
export function describeEntryCount(
  t: TFunction,
  format: AmountFormat,
  { gameCount, entryCount }: GameCounts,
): string | undefined {
  if (gameCount === entryCount) return undefined;
  return t("standings.inEntries", { count: entryCount, number: formatNumber(format, entryCount) });
}

export function describeAttendance(t: TFunction, format: AmountFormat, counts: GameCounts): string {
  const number = formatNumber(format, counts.gameCount);
  const games = t("standings.stats.attended", { count: counts.gameCount, number });
  return [games, describeEntryCount(t, format, counts)].filter(Boolean).join(" ");
}
