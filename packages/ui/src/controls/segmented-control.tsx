import { Text } from "../display/text";
import { Column, Row } from "../layout/stacks";
import { CONTROL_RADIUS, FIXED_CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from "../theme/metrics";
import { Touchable } from "./touchable";

const PILL_INSET = 3;
const PILL_SHADOW = "0 1px 3px rgba(0, 0, 0, 0.18)";
const SEGMENT_STYLE = { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: PILL_INSET };

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Row
      aria-label={label}
      backgroundColor="surfaceMuted"
      borderRadius={CONTROL_RADIUS}
      role="radiogroup"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={SEGMENT_STYLE}
          >
            <Column
              backgroundColor={isSelected ? "surfaceRaised" : "transparent"}
              borderRadius={CONTROL_RADIUS - PILL_INSET}
              boxShadow={isSelected ? PILL_SHADOW : undefined}
              flexGrow={1}
              justifyContent="center"
            >
              <Text
                color={isSelected ? "text" : "textMuted"}
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
                textAlign="center"
                variant="label"
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}
