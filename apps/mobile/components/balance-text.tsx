import type { Cents } from "@potright/domain";
import { type ColorName, Text } from "@potright/ui";

import { useFormats } from "../lib/formats";

export function getBalanceColor(balance: Cents): ColorName {
  if (balance === 0) return "textMuted";
  return balance > 0 ? "positive" : "negative";
}

interface BalanceTextProps {
  balance: Cents;
  variant: "figure" | "rowTitle" | "strong" | "label";
}

export function BalanceText({ balance, variant }: BalanceTextProps) {
  const { formatAmount } = useFormats();
  return (
    <Text color={getBalanceColor(balance)} flexShrink={0} tabular variant={variant}>
      {formatAmount(balance)}
    </Text>
  );
}
