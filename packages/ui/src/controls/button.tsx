import { ActivityIndicator } from "react-native";

import { Icon, type IconSource } from "../display/icon";
import { Text } from "../display/text";
import { Row } from "../layout/stacks";
import { TONE_COLORS } from "../theme/colors";
import { CONTROL_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE } from "../theme/metrics";
import { useColors } from "../theme/ui-provider";
import { Touchable } from "./touchable";

const VARIANT_COLORS = {
  primary: { foreground: "onFill", background: "action" },
  secondary: TONE_COLORS.accent,
  neutral: { foreground: "text", background: "surfaceMuted" },
  danger: { foreground: "onFill", background: "danger" },
  dangerSecondary: TONE_COLORS.negative,
  onTint: { foreground: "text", background: "surfaceRaised" },
  onNavy: { foreground: "onFill", background: "navyRaised" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconSource;
  /** A smaller button whose label stays on one line. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the free width of a row with its siblings. */
  fillsRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isDisabled,
  isBusy,
  fillsRow,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = isDisabled ? TONE_COLORS.neutral : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={{ borderRadius: CONTROL_RADIUS, flexGrow: fillsRow ? 1 : 0, maxWidth: "100%" }}
    >
      <Row
        backgroundColor={background}
        borderRadius={CONTROL_RADIUS}
        gap={isCompact ? 6 : 8}
        justifyContent="center"
        minHeight={isCompact ? MIN_TOUCH_SIZE : CONTROL_HEIGHT}
        paddingHorizontal={isCompact ? 12 : 16}
        paddingVertical={6}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon color={foreground} size={isCompact ? 16 : 20} source={icon} />}
        <Text
          color={foreground}
          flexShrink={1}
          numberOfLines={isCompact ? 1 : undefined}
          textAlign="center"
          variant={isCompact ? "label" : "strong"}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
