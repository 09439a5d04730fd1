import { CONTROL_RADIUS, Dialog, Icon, MIN_TOUCH_SIZE, Row, Text, Touchable } from "@potright/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedYear } from "./selected-year";

const PILL_STYLE = {
  borderRadius: CONTROL_RADIUS,
  justifyContent: "center",
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: 12,
} as const;

interface YearOptions {
  years: readonly number[];
  year: number | null;
}

function YearDialog({ years, year, onClose }: YearOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const { setSelectedYear } = useSelectedYear();
  const title = t("standings.yearFilter.title");
  return (
    <Dialog onClose={onClose} title={title}>
      <Row aria-label={title} flexWrap="wrap" margin={-4} role="radiogroup">
        {[null, ...years].map((option) => (
          <Touchable
            aria-checked={option === year}
            key={String(option)}
            onPress={() => {
              setSelectedYear(option);
              onClose();
            }}
            role="radio"
            style={{ minWidth: option === null ? "100%" : "33.3%", padding: 4 }}
          >
            <Row {...PILL_STYLE} backgroundColor={option === year ? "action" : "surfaceMuted"}>
              <Text color={option === year ? "onFill" : "text"} variant="strong">
                {option ?? t("standings.yearFilter.all")}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Row>
    </Dialog>
  );
}

/** A section heading with the year filter beside it. */
export function YearFilterHeading({ title, years, year }: YearOptions & { title: string }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const yearText = year ?? t("standings.yearFilter.all");
  return (
    <Row columnGap={8} flexWrap="wrap" justifyContent="space-between">
      <Text aria-level={2} flexShrink={1} role="heading" variant="rowTitle">
        {title}
      </Text>
      <Touchable
        aria-label={t("standings.yearFilter.label", { year: yearText })}
        onPress={() => setIsDialogOpen(true)}
      >
        <Row {...PILL_STYLE} backgroundColor="accentTint" gap={4}>
          <Text color="accent" variant="label">
            {yearText}
          </Text>
          <Icon color="accent" size={16} source={ChevronDown} />
        </Row>
      </Touchable>
      {isDialogOpen && (
        <YearDialog onClose={() => setIsDialogOpen(false)} year={year} years={years} />
      )}
    </Row>
  );
}
