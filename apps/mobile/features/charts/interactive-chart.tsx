import type { ChartData, Player } from "@potright/domain";
import {
  Button,
  Card,
  CONTENT_MAX_WIDTH,
  FIXED_CONTROL_MAX_FONT_SCALE,
  Row,
  SCREEN_PADDING,
  Text,
} from "@potright/ui";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFormats } from "../../lib/formats";
import { type ChartSize, computeChartGeometry } from "./chart-geometry";
import { ChartLegend } from "./chart-legend";
import { buildChartLines } from "./chart-lines";
import { CursorStepper } from "./cursor-stepper";
import { LineChart } from "./line-chart";

const AXIS_FONT_SIZE = 11;
const MIN_CHART_HEIGHT = 200;
const CHART_HEIGHT_RATIO = 0.36;

/** Derived from the window instead of measured, so the first frame already holds the chart. */
function useChartSize(): ChartSize {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return useMemo(
    () => ({
      width: Math.min(width - left - right, CONTENT_MAX_WIDTH) - 2 * SCREEN_PADDING,
      height: Math.max(Math.round(height * CHART_HEIGHT_RATIO), MIN_CHART_HEIGHT),
      fontSize: AXIS_FONT_SIZE * Math.min(fontScale, FIXED_CONTROL_MAX_FONT_SCALE),
    }),
    [width, height, fontScale, left, right],
  );
}

/** Starts at the latest point, and returns there when `pointCount` changes. */
function useCursorIndex(pointCount: number): [number, (index: number) => void] {
  const [index, setIndex] = useState(pointCount - 1);
  const [previousPointCount, setPreviousPointCount] = useState(pointCount);
  if (pointCount !== previousPointCount) {
    setPreviousPointCount(pointCount);
    setIndex(pointCount - 1);
  }
  return [index, setIndex];
}

interface InteractiveChartProps {
  description: string;
  data: ChartData;
  /** In the order of `data.series`. */
  parties: readonly Player[];
}

export function InteractiveChart({ description, data, parties }: InteractiveChartProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const size = useChartSize();
  const [cursorIndex, setCursorIndex] = useCursorIndex(data.xValues.length);
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>([]);
  const lines = useMemo(() => buildChartLines(parties, data.series), [parties, data]);
  const geometry = useMemo(() => {
    const visibleLines = lines.filter(({ party }) => !hiddenIds.includes(party.id));
    return computeChartGeometry(t, formats, data, visibleLines, size);
  }, [t, formats, data, lines, hiddenIds, size]);

  const hasHiddenLines = geometry.paths.length < lines.length;
  const toggleLine = (partyId: string) =>
    setHiddenIds((ids) =>
      ids.includes(partyId) ? ids.filter((id) => id !== partyId) : [...ids, partyId],
    );

  return (
    <>
      <LineChart
        cursorIndex={cursorIndex}
        geometry={geometry}
        label={t("standings.charts.label", { description })}
        onMoveCursor={setCursorIndex}
      />
      <Card padding={0}>
        <CursorStepper data={data} index={cursorIndex} onChange={setCursorIndex} />
        <ChartLegend
          cursorIndex={cursorIndex}
          hiddenIds={hiddenIds}
          lines={lines}
          onToggle={toggleLine}
          width={size.width}
        />
      </Card>
      <Row flexWrap="wrap" gap={12}>
        <Text color="textMuted" flexBasis={160} flexGrow={1} variant="caption">
          {t("standings.charts.hint")}
        </Text>
        <Button
          isCompact
          label={t(hasHiddenLines ? "standings.charts.showAll" : "standings.charts.hideAll")}
          onPress={() => setHiddenIds(hasHiddenLines ? [] : parties.map(({ id }) => id))}
          variant="neutral"
        />
      </Row>
    </>
  );
}
