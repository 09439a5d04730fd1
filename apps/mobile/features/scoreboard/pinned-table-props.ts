import type { BalanceRow } from "@potright/domain";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { TableLayout } from "./table-layout";

export interface PinnedTableProps {
  layout: TableLayout;
  header: ReactElement;
  footer: ReactElement;
  rows: readonly BalanceRow[];
  renderRow: (info: { item: BalanceRow }) => ReactElement;
}

export interface PinnedViewProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
