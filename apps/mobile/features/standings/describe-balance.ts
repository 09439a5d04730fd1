import type { AmountFormat, Cents } from "@potright/domain";
import type { TFunction } from "i18next";

import { isolateText } from "../../lib/bidi";

/** What a screen reader says for one balance: "Ann: −5", or "Ann: absent" when it is null. */
export function describeBalance(
  t: TFunction,
  { formatAmount }: AmountFormat,
  name: string,
  balance: Cents | null,
): string {
  return `${isolateText(name)}: ${balance === null ? t("standings.absent") : formatAmount(balance)}`;
}
