import type { Cents } from "@potright/domain";
import { Column, Row, Text } from "@potright/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { BalanceText } from "../../components/balance-text";
import { useFormats } from "../../lib/formats";

const CHIP_AND_GAP_WIDTH = 48;
const AVERAGE_CHARACTER_WIDTH = 9;
const BALANCE_WIDTH_RATIO = 0.85;

interface NameAndControlsProps {
  chip: ReactNode;
  name: string;
  isMuted?: boolean;
  /** Shown under the name. */
  balance?: Cents;
  children: ReactNode;
}

/** Puts the controls beside the name, or under it when the name would not fit on two lines. */
export function NameAndControls({ chip, name, isMuted, balance, children }: NameAndControlsProps) {
  const { fontScale } = useWindowDimensions();
  const { formatAmount } = useFormats();
  const balanceLength =
    balance === undefined ? 0 : formatAmount(balance).length * BALANCE_WIDTH_RATIO;
  const lineLength = Math.max(
    balanceLength,
    name.length / 2,
    ...name.split(" ").map((word) => word.length),
  );
  return (
    <Row columnGap={8} flexWrap="wrap" justifyContent="flex-end" rowGap={2}>
      <Row
        flexBasis={CHIP_AND_GAP_WIDTH + lineLength * AVERAGE_CHARACTER_WIDTH * fontScale}
        flexGrow={1}
        gap={8}
        maxWidth="100%"
      >
        {chip}
        <Column flex={1}>
          <Text color={isMuted ? "textMuted" : "text"} variant="strong">
            {name}
          </Text>
          {balance !== undefined && <BalanceText balance={balance} variant="label" />}
        </Column>
      </Row>
      <Row gap={8}>{children}</Row>
    </Row>
  );
}
