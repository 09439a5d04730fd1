import { FONT_FAMILIES } from "../theme/fonts";
import { CONTROL_HEIGHT, CONTROL_RADIUS } from "../theme/metrics";
import { useColors } from "../theme/ui-provider";

export interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

/** The box and text style that all inputs share. Valid as a React Native style and as CSS. */
export function useInputStyle({ isFocused, isInvalid, isDisabled }: InputState = {}) {
  const colors = useColors();
  const restingBorderColor = isDisabled ? colors.border : colors.fieldBorder;
  const validBorderColor = isFocused ? colors.accent : restingBorderColor;
  return {
    boxStyle: {
      backgroundColor: isDisabled ? colors.surfaceMuted : colors.surface,
      borderColor: isInvalid ? colors.negative : validBorderColor,
      borderRadius: CONTROL_RADIUS,
      borderStyle: "solid",
      borderWidth: 1,
      boxShadow: isFocused ? `0 0 0 1px ${isInvalid ? colors.negative : colors.accent}` : undefined,
      minHeight: CONTROL_HEIGHT,
      minWidth: 0,
    },
    textStyle: {
      color: isDisabled ? colors.textMuted : colors.text,
      fontFamily: FONT_FAMILIES.strong,
      fontSize: 16,
    },
  } as const;
}
