import { type ColorName, useColors } from "@potright/ui";
import type { ReactNode } from "react";

import { PinnedView } from "./pinned-table";
import { tableStyles } from "./table-layout";

interface PinnedCellProps {
  width: number;
  /** Covers the cells that scroll underneath. */
  background: ColorName;
  children: ReactNode;
}

export function PinnedCell({ width, background, children }: PinnedCellProps) {
  const colors = useColors();
  const style = { backgroundColor: colors[background], borderRightColor: colors.border, width };
  return <PinnedView style={[tableStyles.pinnedCell, style]}>{children}</PinnedView>;
}
