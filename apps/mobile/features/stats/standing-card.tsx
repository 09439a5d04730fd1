import { type AmountFormat, GUESTS_ID, type Player, type Standing } from "@potright/domain";
import { Card, type ColorName, Column, PlayerChip, Row, Text } from "@potright/ui";
import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BalanceText, getBalanceColor } from "../../components/balance-text";
import { isolateText } from "../../lib/bidi";
import { useFormats } from "../../lib/formats";
import { describeAttendance, formatNumber } from "./stats-text";

const AMOUNT_KEYS = ["average", "best", "worst"] as const;

interface Figure {
  label: string;
  /** Null when the figure does not apply to the party. */
  value: { text: string; color: ColorName } | null;
}

function listFigures(t: TFunction, format: AmountFormat, standing: Standing): Figure[] {
  const { winCount } = standing;
  const wins: Figure = {
    label: t("standings.stats.wins"),
    value: winCount === null ? null : { text: formatNumber(format, winCount), color: "text" },
  };
  const amounts = AMOUNT_KEYS.map((key) => {
    const amount = standing[key];
    return {
      label: t(`standings.stats.${key}`),
      value:
        amount === null
          ? null
          : { text: format.formatAmount(amount), color: getBalanceColor(amount) },
    };
  });
  return [wins, ...amounts];
}

interface StandingCardProps {
  party: Player;
  standing: Standing;
}

export const StandingCard = memo(function StandingCard({ party, standing }: StandingCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { rank, total } = standing;
  const attendance = describeAttendance(t, formats, standing);
  const figures = listFigures(t, formats, standing);
  const labelParts = [
    isolateText(party.name),
    rank !== null && t("standings.stats.rank", { rank }),
    t("standings.stats.total", { amount: formats.formatAmount(total) }),
    attendance,
    ...figures.map(({ label, value }) => value && `${label} ${value.text}`),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(", ")}
      role="group"
      testID={party.id === GUESTS_ID ? "guest-stats" : "player-stats"}
    >
      <Card gap={10} marginTop={8} padding={12}>
        <Row gap={8}>
          <Text color="textMuted" minWidth={18} tabular textAlign="center" variant="label">
            {rank}
          </Text>
          <PlayerChip color={party.color} name={party.name} rank={rank} />
          <Column flex={1}>
            <Row columnGap={8} flexWrap="wrap" justifyContent="flex-end">
              <Text flexGrow={1} variant="rowTitle">
                {party.name}
              </Text>
              <BalanceText balance={total} variant="figure" />
            </Row>
            <Text color="textMuted" variant="caption">
              {attendance}
            </Text>
          </Column>
        </Row>
        <Row
          borderTopColor="border"
          borderTopWidth={1}
          flexWrap="wrap"
          gap={8}
          paddingLeft={4}
          paddingTop={8}
        >
          {figures.map(({ label, value }) => (
            <Column flexGrow={1} key={label} minWidth="21%">
              <Text color="textMuted" variant="caption">
                {label}
              </Text>
              <Text color={value?.color ?? "textMuted"} tabular variant="strong">
                {value?.text ?? t("standings.noValue")}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </View>
  );
});
