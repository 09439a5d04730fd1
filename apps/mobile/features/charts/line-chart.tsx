import { useCallback } from "react";
import { View } from "react-native";

import { ChartCursor } from "./chart-cursor";
import type { ChartGeometry } from "./chart-geometry";
import { ChartPlot } from "./chart-plot";
import { TouchArea } from "./touch-area";

interface LineChartProps {
  label: string;
  geometry: ChartGeometry;
  cursorIndex: number;
  onMoveCursor: (index: number) => void;
}

export function LineChart({ label, geometry, cursorIndex, onMoveCursor }: LineChartProps) {
  const { xScale } = geometry;
  const moveCursor = useCallback(
    (x: number) => onMoveCursor(xScale.getNearestIndex(x)),
    [xScale, onMoveCursor],
  );

  return (
    <TouchArea onTouch={moveCursor}>
      <View accessible aria-label={label} collapsable={false} role="img" testID="chart">
        <ChartPlot geometry={geometry} />
        <ChartCursor geometry={geometry} index={cursorIndex} />
      </View>
    </TouchArea>
  );
}
