import {
  type BalanceRow,
  buildBalanceTable,
  type Cents,
  computeImbalance,
  computePartyStats,
  getColumnBalances,
  toCents,
} from "@potright/domain";
import {
  Banner,
  Column,
  CONTENT_MAX_WIDTH,
  EmptyState,
  SCREEN_PADDING,
  ScrollColumn,
} from "@potright/ui";
import Table from "lucide-react-native/icons/table";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo, useCallback, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useFormats } from "../../lib/formats";
import { getParty } from "../../lib/parties";
import { type TabInputs, useTabInputs } from "../standings/use-tab-inputs";
import { NamesRow, TotalsRow } from "./pinned-rows";
import { PinnedTable } from "./pinned-table";
import { ScoreboardRow } from "./scoreboard-row";
import { computeTableLayouts } from "./table-layout";

function ImbalanceBanner({ imbalance }: { imbalance: Cents }) {
  const { t } = useTranslation();
  const amount = useFormats().formatAmount(toCents(Math.abs(imbalance)));
  const messageKey = imbalance > 0 ? "aboveZero" : "belowZero";
  return (
    <Banner icon={TriangleAlert} message={t(`standings.scoreboard.${messageKey}`, { amount })} />
  );
}

const Scoreboard = memo(function Scoreboard({
  groupId,
  players,
  closedGames,
}: Omit<TabInputs, "selectedYear">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const table = useMemo(() => buildBalanceTable(players, closedGames), [players, closedGames]);
  const partyStats = useMemo(() => computePartyStats(table), [table]);
  const layouts = useMemo(() => {
    const contents = partyStats.map(({ partyId, total }, columnIndex) => ({
      party: getParty(t, players, partyId),
      total,
      balances: getColumnBalances(table.rows, columnIndex),
    }));
    return computeTableLayouts(contents, formats, { width, fontScale });
  }, [t, players, table, partyStats, formats, width, fontScale]);
  // The columns beyond the right edge mount after the first frame.
  const layout = useDeferredValue(true, false) ? layouts.complete : layouts.initial;
  const renderRow = useCallback(
    ({ item }: { item: BalanceRow }) => (
      <ScoreboardRow groupId={groupId} layout={layout} row={item} />
    ),
    [groupId, layout],
  );
  const imbalance = computeImbalance(partyStats);

  return (
    <Column
      alignSelf="center"
      flex={1}
      maxWidth={Math.max(CONTENT_MAX_WIDTH, layout.minWidth + 2 * SCREEN_PADDING)}
      width="100%"
    >
      <PinnedTable
        footer={<TotalsRow layout={layout} />}
        header={<NamesRow layout={layout} />}
        layout={layout}
        renderRow={renderRow}
        rows={table.rows}
      />
      {imbalance !== 0 && <ImbalanceBanner imbalance={imbalance} />}
    </Column>
  );
});

export function ScoreboardScreen() {
  const { t } = useTranslation();
  const { groupId, players, closedGames } = useTabInputs();
  if (closedGames.length === 0) {
    return (
      <ScrollColumn>
        <EmptyState
          description={t("standings.scoreboard.emptyDescription")}
          icon={Table}
          title={t("games.none")}
        />
      </ScrollColumn>
    );
  }
  return <Scoreboard closedGames={closedGames} groupId={groupId} players={players} />;
}
