import type { ChartData } from "@potright/domain";
import { IconButton, Row, Text, useAnnouncement } from "@potright/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../lib/formats";

interface CursorStepperProps {
  data: ChartData;
  index: number;
  onChange: (index: number) => void;
}

/** Names the cursor's position and moves it by one point, also by keyboard or screen reader. */
export function CursorStepper({ data: { xUnit, xValues }, index, onChange }: CursorStepperProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const lastIndex = xValues.length - 1;
  const xValue = xValues[index] ?? "";
  const title = xUnit === "year" ? xValue : formatDate(xValue);
  useAnnouncement(title);

  // The buttons are dimmed at the ends, because a disabled button would lose the keyboard focus.
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        isDimmed={index === 0}
        label={t(`standings.charts.previous.${xUnit}`)}
        onPress={() => onChange(Math.max(index - 1, 0))}
      />
      <Text flex={1} role="status" testID="chart-cursor-title" textAlign="center" variant="strong">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        isDimmed={index === lastIndex}
        label={t(`standings.charts.next.${xUnit}`)}
        onPress={() => onChange(Math.min(index + 1, lastIndex))}
      />
    </Row>
  );
}
