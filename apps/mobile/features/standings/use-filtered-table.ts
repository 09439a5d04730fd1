import { type BalanceTable, buildBalanceTable, filterByYear, listYears } from "@potright/domain";
import { useMemo } from "react";

import type { TabInputs } from "./use-tab-inputs";

interface FilteredTable {
  table: BalanceTable;
  years: number[];
  /** Null for all years, also when the selected year no longer has a game. */
  year: number | null;
}

export function useFilteredTable({ players, closedGames, selectedYear }: TabInputs): FilteredTable {
  return useMemo(() => {
    const years = listYears(closedGames);
    const year = years.find((candidate) => candidate === selectedYear) ?? null;
    return { table: buildBalanceTable(players, filterByYear(closedGames, year)), years, year };
  }, [players, closedGames, selectedYear]);
}
