import { computeGroupStats, computePartyStats, rankByTotal } from "@potright/domain";
import { Column, COLUMN_STYLE, EmptyState, ScrollColumn, Text } from "@potright/ui";
import Trophy from "lucide-react-native/icons/trophy";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { getParty } from "../../lib/parties";
import { useFilteredTable } from "../standings/use-filtered-table";
import { type TabInputs, useTabInputs } from "../standings/use-tab-inputs";
import { YearFilterHeading } from "../standings/year-filter-heading";
import { GroupStatsCard } from "./group-stats-card";
import { StandingCard } from "./standing-card";

/** Fills a phone's screen. The other cards mount after the first frame. */
const INITIAL_CARD_COUNT = 5;

const Stats = memo(function Stats(inputs: TabInputs) {
  const { t } = useTranslation();
  const { table, years, year } = useFilteredTable(inputs);
  const cards = rankByTotal(computePartyStats(table)).map((standing) => ({
    party: getParty(t, inputs.players, standing.partyId),
    standing,
  }));
  return (
    <FlatList
      contentContainerStyle={[COLUMN_STYLE, { paddingBottom: 16 }]}
      data={cards}
      initialNumToRender={INITIAL_CARD_COUNT}
      keyExtractor={({ party }) => party.id}
      ListHeaderComponent={
        <Column gap={8}>
          <YearFilterHeading title={t("standings.stats.group")} year={year} years={years} />
          <GroupStatsCard stats={computeGroupStats(table)} />
          <Text aria-level={2} marginTop={12} role="heading" variant="rowTitle">
            {t("standings.stats.standings")}
          </Text>
        </Column>
      }
      renderItem={({ item }) => <StandingCard party={item.party} standing={item.standing} />}
    />
  );
});

export function StatsScreen() {
  const { t } = useTranslation();
  const inputs = useTabInputs();
  if (inputs.closedGames.length > 0) return <Stats {...inputs} />;
  return (
    <ScrollColumn>
      <EmptyState
        description={t("standings.stats.emptyDescription")}
        icon={Trophy}
        title={t("games.none")}
      />
    </ScrollColumn>
  );
}
