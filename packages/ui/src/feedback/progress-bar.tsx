import { ActivityIndicator, View } from "react-native";

import { Text } from "../display/text";
import { Column, Row } from "../layout/stacks";
import { useColors } from "../theme/ui-provider";
import { useAnnouncement } from "./use-announcement";

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  label: string;
  /** 0 to 1. Without it the work is of unknown length, and only the spinner shows. */
  fraction?: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const colors = useColors();
  useAnnouncement(label);
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  const valueProps = { "aria-valuemin": 0, "aria-valuemax": 100, "aria-valuenow": percent };
  return (
    <View
      accessible
      aria-label={label}
      role="progressbar"
      style={{ gap: 12, paddingVertical: 14 }}
      {...(percent !== undefined && valueProps)}
    >
      <Row gap={10} justifyContent="center">
        {/* The platform animates the spinner, so it moves even while JavaScript is busy. */}
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text flexShrink={1} variant="strong">
          {label}
        </Text>
      </Row>
      {percent !== undefined && (
        <Column backgroundColor="border" borderRadius={BAR_HEIGHT / 2} overflow="hidden">
          <View
            style={{ backgroundColor: colors.accent, height: BAR_HEIGHT, width: `${percent}%` }}
          />
        </Column>
      )}
    </View>
  );
}
