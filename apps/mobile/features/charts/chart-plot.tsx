import { FONT_FAMILIES, useColors } from "@potright/ui";
import { Fragment, memo } from "react";
import Svg, { Line, Path, Text } from "react-native-svg";

import { AXIS_LABEL_GAP, type ChartGeometry } from "./chart-geometry";

/** The axes and lines. They are an SVG of their own, so moving the cursor does not redraw them. */
export const ChartPlot = memo(function ChartPlot({ geometry }: { geometry: ChartGeometry }) {
  const colors = useColors();
  const { width, height, fontSize, plot, getY } = geometry;
  const labelProps = { fill: colors.textMuted, fontFamily: FONT_FAMILIES.body, fontSize };
  return (
    <Svg height={height} width={width}>
      {geometry.yTicks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line
            stroke={value === 0 ? colors.textMuted : colors.border}
            x1={plot.left}
            x2={width}
            y1={getY(value)}
            y2={getY(value)}
          />
          <Text
            {...labelProps}
            textAnchor="end"
            x={plot.left - AXIS_LABEL_GAP}
            y={getY(value) + fontSize / 3}
          >
            {label}
          </Text>
        </Fragment>
      ))}
      {geometry.xTicks.map(({ x, label }) => (
        <Text
          {...labelProps}
          key={x}
          textAnchor="middle"
          x={x}
          y={plot.bottom + AXIS_LABEL_GAP + fontSize}
        >
          {label}
        </Text>
      ))}
      {geometry.paths.map(({ line, strokePath, dotsPath }) => (
        <Fragment key={line.party.id}>
          <Path
            d={strokePath}
            fill="none"
            stroke={line.party.color}
            strokeDasharray={line.dashPattern}
            strokeLinejoin="round"
            strokeWidth={geometry.strokeWidth}
            testID="chart-line"
          />
          {dotsPath !== "" && <Path d={dotsPath} fill={line.party.color} testID="chart-dots" />}
        </Fragment>
      ))}
    </Svg>
  );
});
