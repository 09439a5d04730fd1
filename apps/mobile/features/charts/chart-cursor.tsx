import { useColors } from "@potright/ui";
import { StyleSheet } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import type { ChartGeometry } from "./chart-geometry";

/** Marks the x position whose values the legend shows. */
export function ChartCursor({ geometry, index }: { geometry: ChartGeometry; index: number }) {
  const colors = useColors();
  const { width, height, plot, xScale, getY, paths } = geometry;
  const x = xScale.getX(index);
  return (
    <Svg height={height} style={StyleSheet.absoluteFill} width={width}>
      <Line stroke={colors.textMuted} x1={x} x2={x} y1={plot.top} y2={plot.bottom} />
      {paths.map(({ line: { party, series } }) => {
        const value = series[index] ?? null;
        if (value === null) return null;
        return (
          <Circle
            cx={x}
            cy={getY(value)}
            fill={party.color}
            key={party.id}
            r={5}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}
