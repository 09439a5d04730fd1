import { Row } from "@potright/ui";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useFormats } from "../../lib/formats";
import { estimateAmountsWidth, estimateTextWidth } from "../standings/text-width";
import type { ChartLine } from "./chart-lines";
import {
  LEGEND_ITEM_INSET,
  LEGEND_NAME_FONT_SIZE,
  LEGEND_VALUE_FONT_SIZE,
  LegendItem,
} from "./legend-item";

const LEGEND_PADDING = 12;
const MAX_NAME_WIDTH = 96;

interface ChartLegendProps {
  lines: readonly ChartLine[];
  width: number;
  cursorIndex: number;
  hiddenIds: readonly string[];
  onToggle: (partyId: string) => void;
}

/** Shows each line's value at the cursor, and hides or shows a line on a tap. */
export function ChartLegend({ lines, width, cursorIndex, hiddenIds, onToggle }: ChartLegendProps) {
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  // Sized for all values, so the columns stay put while the cursor moves.
  const textWidth = useMemo(() => {
    const widths = lines.flatMap(({ party, series }) => [
      Math.min(estimateTextWidth(party.name, LEGEND_NAME_FONT_SIZE), MAX_NAME_WIDTH),
      estimateAmountsWidth(formats, series, LEGEND_VALUE_FONT_SIZE),
    ]);
    return Math.max(...widths);
  }, [formats, lines]);
  const itemWidth = textWidth * fontScale + LEGEND_ITEM_INSET;
  const columnCount = Math.max(1, Math.floor((width - LEGEND_PADDING) / itemWidth));
  return (
    <Row flexWrap="wrap" paddingBottom={8} paddingLeft={LEGEND_PADDING}>
      {lines.map((line) => (
        <LegendItem
          columnCount={columnCount}
          isVisible={!hiddenIds.includes(line.party.id)}
          key={line.party.id}
          line={line}
          onToggle={() => onToggle(line.party.id)}
          value={line.series[cursorIndex] ?? null}
        />
      ))}
    </Row>
  );
}
