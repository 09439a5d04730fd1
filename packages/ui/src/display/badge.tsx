import type { ReactNode } from "react";

import { Row } from "../layout/stacks";
import { type Tone, TONE_COLORS } from "../theme/colors";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: ReactNode;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      backgroundColor={background}
      borderRadius={8}
      gap={4}
      maxWidth="100%"
      paddingHorizontal={8}
      paddingVertical={3}
    >
      {icon}
      <Text color={foreground} flexShrink={1} variant="label">
        {label}
      </Text>
    </Row>
  );
}
