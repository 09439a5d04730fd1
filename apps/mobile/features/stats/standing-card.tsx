import { GUESTS_ID, type Player, type Standing } from "@potright/domain";
import { Card, Column, PlayerChip, Row, Text } from "@potright/ui";
import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BalanceText } from "../../components/balance-text";
import { isolateText } from "../../lib/bidi";
import { useFormats } from "../../lib/formats";

const DETAIL_FIGURES = ["average", "best", "worst"] as const;

function describeCounts(t: TFunction, { gameCount, entryCount, winCount }: Standing): string[] {
  const games = t("standings.stats.attended", { count: gameCount });
  const attendance =
    gameCount === entryCount
      ? games
      : `${games} ${t("standings.inEntries", { count: entryCount })}`;
  return winCount === null
    ? [attendance]
    : [attendance, t("standings.stats.wins", { count: winCount })];
}

interface StandingCardProps {
  party: Player;
  standing: Standing;
}

export const StandingCard = memo(function StandingCard({ party, standing }: StandingCardProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const { rank, total } = standing;
  const counts = describeCounts(t, standing);
  const labelParts = [
    isolateText(party.name),
    rank !== null && t("standings.stats.rank", { rank }),
    ...counts,
    ...(["total", ...DETAIL_FIGURES] as const).map((figure) => {
      const amount = standing[figure];
      return amount !== null && `${t(`standings.stats.${figure}`)} ${formatAmount(amount)}`;
    }),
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
              <Text flexBasis={100} flexGrow={1} minWidth={0} variant="rowTitle">
                {party.name}
              </Text>
              <BalanceText balance={total} variant="figure" />
            </Row>
            <Text color="textMuted" variant="caption">
              {counts.join(" · ")}
            </Text>
          </Column>
        </Row>
        <Row
          borderTopColor="border"
          borderTopWidth={1}
          columnGap={12}
          flexWrap="wrap"
          paddingTop={8}
          rowGap={4}
        >
          {DETAIL_FIGURES.map((figure) => {
            const amount = standing[figure];
            return (
              <Column alignItems="flex-end" flexGrow={1} key={figure} minWidth="28%">
                <Text color="textMuted" variant="caption">
                  {t(`standings.stats.${figure}`)}
                </Text>
                {amount === null ? (
                  <Text color="textMuted" variant="strong">
                    {t("standings.noValue")}
                  </Text>
                ) : (
                  <BalanceText balance={amount} variant="strong" />
                )}
              </Column>
            );
          })}
        </Row>
      </Card>
    </View>
  );
});
