import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { FONT_FAMILIES } from "../theme/fonts";
import { FIXED_CONTROL_MAX_FONT_SCALE } from "../theme/metrics";
import { useColors } from "../theme/ui-provider";
import { useInputStyle } from "./use-input-style";

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  isDisabled?: boolean;
  /** Labels the return key "Next" and keeps the keyboard open when it is pressed. */
  onNext?: () => void;
  /** Rendered inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  isInvalid,
  isDisabled,
  leading,
  trailing,
  onNext,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { boxStyle, textStyle } = useInputStyle({ isFocused, isInvalid, isDisabled });
  return (
    <View style={[boxStyle, { alignItems: "center", flexDirection: "row" }]}>
      {leading && <View style={{ zIndex: 1 }}>{leading}</View>}
      <TextInput
        aria-disabled={isDisabled}
        aria-invalid={isInvalid}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={useColors().textMuted}
        readOnly={isDisabled}
        onSubmitEditing={onNext}
        returnKeyType={onNext ? "next" : "done"}
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={!onNext}
        style={[
          textStyle,
          {
            alignSelf: "stretch",
            flex: 1,
            minWidth: 0,
            outlineStyle: "solid",
            outlineWidth: 0,
          },
          // The text may extend over the empty margins of the buttons beside it.
          leading ? { marginHorizontal: -10, paddingHorizontal: 0 } : { paddingHorizontal: 12 },
          props.value === "" && { fontFamily: FONT_FAMILIES.body },
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}
