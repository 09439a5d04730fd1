import { Platform, Pressable, Switch } from "react-native";

import { Text } from "../display/text";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { useColors } from "../theme/ui-provider";

// react-native-web draws a 20 px switch with a teal thumb unless told otherwise.
const PLATFORM_PROPS = Platform.select({
  web: { activeThumbColor: "#FFFFFF", style: { height: 24, width: 48 } },
});

interface ToggleProps {
  label: string;
  /** Visible text before the switch. */
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, caption, value, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    // Enlarges the touch target. Screen readers and the keyboard use the switch itself.
    <Pressable
      accessible={false}
      onPress={() => onChange(!value)}
      style={{ alignItems: "center", flexDirection: "row", gap: 8, minHeight: MIN_TOUCH_SIZE }}
      tabIndex={-1}
    >
      {caption && (
        <Text aria-hidden color="textMuted" variant="label">
          {caption}
        </Text>
      )}
      <Switch
        // Switch does not map aria-label to its native view.
        accessibilityLabel={label}
        ios_backgroundColor={colors.fieldBorder}
        onValueChange={onChange}
        style={{ alignSelf: "center" }}
        thumbColor={colors.onFill}
        trackColor={{ false: colors.fieldBorder, true: colors.action }}
        value={value}
        {...PLATFORM_PROPS}
      />
    </Pressable>
  );
}
