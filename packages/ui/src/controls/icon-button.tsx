import { Icon, type IconSource } from "../display/icon";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { useColors } from "../theme/ui-provider";
import { Touchable } from "./touchable";

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, so that a tap can explain why. */
  isDimmed?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  isPrimary,
  isDisabled,
  isDimmed,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        alignItems: "center",
        backgroundColor: isPrimary ? colors.action : undefined,
        borderRadius: MIN_TOUCH_SIZE / 2,
        height: MIN_TOUCH_SIZE,
        justifyContent: "center",
        opacity: isDisabled || isDimmed ? 0.35 : 1,
        width: MIN_TOUCH_SIZE,
      }}
    >
      <Icon color={isPrimary ? "onFill" : "text"} size={22} source={icon} />
    </Touchable>
  );
}
