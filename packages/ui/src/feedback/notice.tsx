import type { ReactNode } from "react";

import { Icon, type IconSource } from "../display/icon";
import { Text } from "../display/text";
import { Column, Row } from "../layout/stacks";
import { type Tone, TONE_COLORS } from "../theme/colors";
import { CARD_RADIUS } from "../theme/metrics";

interface NoticeProps {
  tone: Tone;
  icon: IconSource;
  title?: string;
  message: string;
  /** Shown between the message and the actions. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function Notice({ tone, icon, title, message, children, actions }: NoticeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column backgroundColor={background} borderRadius={CARD_RADIUS} gap={12} padding={14}>
      <Row alignItems="flex-start" gap={10}>
        <Icon color={foreground} size={18} source={icon} />
        <Column flex={1} gap={2}>
          {title && (
            <Text color={foreground} variant="strong">
              {title}
            </Text>
          )}
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {children}
      {actions && (
        <Row flexWrap="wrap" gap={8}>
          {actions}
        </Row>
      )}
    </Column>
  );
}
