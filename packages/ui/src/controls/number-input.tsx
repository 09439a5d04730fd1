import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { Platform } from "react-native";

import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

const IS_WEB = Platform.OS === "web";
const FULL_SIZE_MAX_LENGTH = 6;

/** Opens the decimal pad, selects its content on focus, and shrinks a long number to fit. */
export function NumberInput({ leading, onFocus, ...props }: InputProps) {
  const isLong = props.value.length > FULL_SIZE_MAX_LENGTH;
  return (
    <Input
      inputMode="decimal"
      leading={leading}
      onFocus={(event) => {
        if (IS_WEB && event.target instanceof HTMLInputElement) event.target.select();
        onFocus?.(event);
      }}
      // react-native-web selects after a timeout, by which time a first digit can have been typed.
      selectTextOnFocus={!IS_WEB}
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
