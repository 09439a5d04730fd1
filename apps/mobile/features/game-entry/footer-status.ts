import type { AmountFormat } from "@potright/domain";
import type { TFunction } from "i18next";

import type { LiveResult } from "./live-result";

export interface FooterStatus {
  kind: "invalid" | "error" | "guests" | "pending" | "balanced";
  message: string;
  detail?: string;
}

export function getFooterStatus(
  t: TFunction,
  { formatAmount }: AmountFormat,
  { result, hasInvalidField }: LiveResult,
): FooterStatus {
  if (result.presentCount === 0)
    return { kind: "invalid", message: t("validation.noPlayerPresent") };
  if (hasInvalidField) return { kind: "invalid", message: t("entry.checkFields") };

  const amount = formatAmount(result.remainder);
  if (result.remainder < 0)
    return { kind: "error", message: t("entry.distributionError", { amount }) };
  if (result.guestBalance !== null) {
    const detail = t("entry.guestBalance", { amount: formatAmount(result.guestBalance) });
    return { kind: "guests", message: t("entry.guestGain", { amount }), detail };
  }
  return {
    kind: result.hasError ? "pending" : "balanced",
    message: t("entry.toDistribute", { amount }),
  };
}
