import type { ClosedGame, Player } from "@potright/domain";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useCurrentGroup } from "../groups/current-group";
import { useSelectedYear } from "./selected-year";

export interface TabInputs {
  groupId: string;
  players: readonly Player[];
  closedGames: readonly ClosedGame[];
  selectedYear: number | null;
}

function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && lastValue !== value) setLastValue(value);
  return lastValue;
}

/**
 * Tabs stay mounted after a visit. These inputs stop changing while the tab is hidden, so a memoised
 * component that receives them neither recomputes nor re-renders until the tab is shown again.
 */
export function useTabInputs(): TabInputs {
  const { id, players, closedGames } = useLastFocusedValue(useCurrentGroup());
  const { selectedYear } = useLastFocusedValue(useSelectedYear());
  return { groupId: id, players, closedGames, selectedYear };
}
