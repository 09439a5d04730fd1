import { type InputProps, Stepper } from "@potright/ui";
import { useTranslation } from "react-i18next";

import { type CountRange, parseCount } from "../lib/count-text";

interface CountStepperProps extends InputProps {
  range: CountRange;
  onChangeText: (text: string) => void;
}

export function CountStepper({ range, ...props }: CountStepperProps) {
  const { t } = useTranslation();
  const count = parseCount(props.value, { min: 0, max: Infinity }) ?? 0;
  const label = props.label.toLowerCase();
  return (
    <Stepper
      canDecrease={count > range.min}
      canIncrease={count < range.max}
      decreaseLabel={t("common.decrease", { label })}
      increaseLabel={t("common.increase", { label })}
      inputMode="numeric"
      onStep={(direction) =>
        props.onChangeText(String(Math.min(Math.max(count + direction, range.min), range.max)))
      }
      {...props}
    />
  );
}
