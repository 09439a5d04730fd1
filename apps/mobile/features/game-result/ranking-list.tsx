import type { ClosedGame, Player } from "@potright/domain";
import { Column, PlayerChip, Row, Text } from "@potright/ui";
import { useTranslation } from "react-i18next";

import { BalanceText } from "../../components/balance-text";
import { joinNames } from "../../lib/bidi";
import { useFormats } from "../../lib/formats";
import { getRankingRows, type RankingRow } from "./ranking-rows";

function RankingItem({ row, guestCount }: { row: RankingRow; guestCount: number }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const details = [
    row.rank === null && t("games.result.guestCount", { count: guestCount }),
    t("games.result.gain", { amount: formatAmount(row.gain) }),
    row.rebuy > 0 && t("games.result.rebuy", { amount: formatAmount(row.rebuy) }),
  ];
  return (
    <Row gap={8} testID="ranking-row">
      <Text color="textMuted" minWidth={18} tabular textAlign="center" variant="label">
        {row.rank}
      </Text>
      <PlayerChip color={row.party.color} name={row.party.name} rank={row.rank} />
      <Row columnGap={8} flex={1} flexWrap="wrap" justifyContent="flex-end">
        <Column flexBasis={100} flexGrow={1}>
          <Text variant="rowTitle">{row.party.name}</Text>
          <Text color="textMuted" variant="caption">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <BalanceText balance={row.balance} variant="figure" />
      </Row>
    </Row>
  );
}

export function RankingList({ players, game }: { players: readonly Player[]; game: ClosedGame }) {
  const { t } = useTranslation();
  const rows = getRankingRows(t, players, game);
  const absentPlayers = players.filter((player) => !rows.some((row) => row.party === player));
  return (
    <Column gap={12}>
      {rows.map((row) => (
        <RankingItem guestCount={game.guestCount} key={row.party.id} row={row} />
      ))}
      {absentPlayers.length > 0 && (
        <Text color="textMuted" variant="caption">
          {t("games.result.absent", { names: joinNames(absentPlayers) })}
        </Text>
      )}
    </Column>
  );
}
