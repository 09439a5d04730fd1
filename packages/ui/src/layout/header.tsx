import type { ReactNode } from "react";

import { Text } from "../display/text";
import { CONTENT_MAX_WIDTH, FIXED_CONTROL_MAX_FONT_SCALE, SCREEN_PADDING } from "../theme/metrics";
import { Column, Row } from "./stacks";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Without a back button the header shows a page title. */
  backButton?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, backButton, actions }: HeaderProps) {
  return (
    <Row
      alignSelf="center"
      gap={4}
      maxWidth={CONTENT_MAX_WIDTH}
      minHeight={backButton ? 56 : 72}
      paddingLeft={backButton ? 4 : SCREEN_PADDING}
      paddingRight={SCREEN_PADDING}
      paddingVertical={6}
      width="100%"
    >
      {backButton}
      <Column flex={1} paddingVertical={2}>
        <Text
          aria-level={1}
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          numberOfLines={2}
          role="heading"
          variant={backButton ? "heading" : "pageTitle"}
        >
          {title}
        </Text>
        {subtitle && (
          <Text color="textMuted" variant="caption">
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
