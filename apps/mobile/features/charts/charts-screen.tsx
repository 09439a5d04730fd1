import { CHART_TYPES, type ChartType, computeChartData } from "@potright/domain";
import { EmptyState, SCROLL_CONTENT_STYLE, SegmentedControl } from "@potright/ui";
import ChartLine from "lucide-react-native/icons/chart-line";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { getParty } from "../../lib/parties";
import { useFilteredTable } from "../standings/use-filtered-table";
import { type TabInputs, useTabInputs } from "../standings/use-tab-inputs";
import { YearFilterHeading } from "../standings/year-filter-heading";
import { InteractiveChart } from "./interactive-chart";

const Charts = memo(function Charts(inputs: TabInputs) {
  const { t } = useTranslation();
  const { players } = inputs;
  const { table, years, year } = useFilteredTable(inputs);
  const [chartType, setChartType] = useState<ChartType>("evolution");
  const data = useMemo(() => computeChartData(table, chartType), [table, chartType]);
  const parties = useMemo(
    () => table.partyIds.map((partyId) => getParty(t, players, partyId)),
    [t, players, table],
  );
  const description = t(`standings.charts.descriptions.${chartType}`);

  return (
    <ScrollView contentContainerStyle={[SCROLL_CONTENT_STYLE, { gap: 10, paddingTop: 0 }]}>
      <SegmentedControl
        label={t("standings.charts.type")}
        onChange={setChartType}
        options={CHART_TYPES.map((value) => ({
          value,
          label: t(`standings.charts.types.${value}`),
        }))}
        value={chartType}
      />
      {years.length > 0 && <YearFilterHeading title={description} year={year} years={years} />}
      {data ? (
        <InteractiveChart data={data} description={description} parties={parties} />
      ) : (
        <EmptyState
          description={
            year === null
              ? t("standings.charts.notEnoughDescription")
              : t("standings.charts.notEnoughInYear", { year })
          }
          icon={ChartLine}
          title={t("standings.charts.notEnoughGames")}
        />
      )}
    </ScrollView>
  );
});

export function ChartsScreen() {
  const inputs = useTabInputs();
  return <Charts {...inputs} />;
}
