import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ChartCursor } from "./chart-cursor";
import type { ChartGeometry } from "./chart-geometry";
import { ChartPlot } from "./chart-plot";

/** A drag moves the cursor if it covers this distance horizontally first, and scrolls otherwise. */
const DRAG_THRESHOLD = 8;

interface LineChartProps {
  label: string;
  geometry: ChartGeometry;
  cursorIndex: number;
  onMoveCursor: (index: number) => void;
}

export function LineChart({ label, geometry, cursorIndex, onMoveCursor }: LineChartProps) {
  const { xScale } = geometry;
  const gesture = useMemo(() => {
    const moveCursor = ({ x }: { x: number }) => onMoveCursor(xScale.getNearestIndex(x));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveCursor)
      .onUpdate(moveCursor);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveCursor);
    const hold = Gesture.LongPress().runOnJS(true).onStart(moveCursor);
    return Gesture.Simultaneous(drag, tap, hold);
  }, [xScale, onMoveCursor]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible aria-label={label} collapsable={false} role="img" testID="chart">
        <ChartPlot geometry={geometry} />
        <ChartCursor geometry={geometry} index={cursorIndex} />
      </View>
    </GestureDetector>
  );
}
