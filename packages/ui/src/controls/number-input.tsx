import { useComposedRefs } from "@tamagui/core";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useRef } from "react";
import { Platform, type TextInput } from "react-native";

import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

const FULL_SIZE_MAX_LENGTH = 6;

/** Opens the decimal pad, selects its content on focus, and shrinks a long number to fit. */
export function NumberInput({ leading, onFocus, ref, ...props }: InputProps) {
  const isLong = props.value.length > FULL_SIZE_MAX_LENGTH;
  const inputRef = useRef<TextInput>(null);

  // selectTextOnFocus acts at the next layout on Android and after a timeout on the web. It would
  // select digits typed in the meantime, and the following digit would replace them.
  function selectText() {
    const input = inputRef.current;
    if (Platform.OS === "android") input?.setSelection(0, props.value.length);
    if (Platform.OS === "web" && input instanceof HTMLInputElement) input.select();
  }

  return (
    <Input
      inputMode="decimal"
      leading={leading}
      onFocus={(event) => {
        selectText();
        onFocus?.(event);
      }}
      ref={useComposedRefs(inputRef, ref)}
      selectTextOnFocus={Platform.OS === "ios"}
      style={[
        { fontSize: 17, fontVariant: ["tabular-nums"], textAlign: leading ? "center" : "right" },
        isLong && { fontSize: 12, paddingHorizontal: leading ? 0 : 4 },
      ]}
      {...props}
    />
  );
}

interface StepperProps extends InputProps {
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  decreaseLabel,
  increaseLabel,
  canDecrease,
  canIncrease,
  onStep,
  ...props
}: StepperProps) {
  return (
    <NumberInput
      leading={
        <IconButton
          icon={Minus}
          isDisabled={props.isDisabled || !canDecrease}
          label={decreaseLabel}
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          isDisabled={props.isDisabled || !canIncrease}
          label={increaseLabel}
          onPress={() => onStep(1)}
        />
      }
      {...props}
    />
  );
}
