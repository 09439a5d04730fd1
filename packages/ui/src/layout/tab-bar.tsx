import { memo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "../controls/touchable";
import { Icon, type IconSource } from "../display/icon";
import { Text } from "../display/text";
import { CONTENT_MAX_WIDTH } from "../theme/metrics";
import { Row } from "./stacks";

const TAB_STYLE = {
  alignItems: "center",
  flex: 1,
  gap: 2,
  height: 56,
  justifyContent: "center",
  maxWidth: CONTENT_MAX_WIDTH / 4,
} as const;

interface Tab {
  label: string;
  icon: IconSource;
  isSelected: boolean;
}

const TabContent = memo(function TabContent({ label, icon, isSelected }: Tab) {
  const color = isSelected ? "accent" : "textMuted";
  return (
    <>
      <Icon color={color} size={22} source={icon} />
      {/* As in the system's tab bars, the label does not grow with the text size. */}
      <Text color={color} fontFamily="strong" fontSize={11} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </>
  );
});

export function TabBar({ tabs }: { tabs: readonly (Tab & { onPress: () => void })[] }) {
  const insets = useSafeAreaInsets();
  return (
    <Row
      backgroundColor="surface"
      borderTopColor="border"
      borderTopWidth={1}
      justifyContent="center"
      paddingBottom={insets.bottom}
      role="tablist"
    >
      {tabs.map(({ onPress, ...tab }) => (
        <Touchable
          aria-label={tab.label}
          aria-selected={tab.isSelected}
          key={tab.label}
          onPress={onPress}
          role="tab"
          style={TAB_STYLE}
        >
          <TabContent {...tab} />
        </Touchable>
      ))}
    </Row>
  );
}
