import { Icon, type IconSource } from "../display/icon";
import { Text } from "../display/text";
import { Column, Row } from "../layout/stacks";
import { CONTROL_HEIGHT } from "../theme/metrics";
import { Touchable } from "./touchable";

interface MenuItemProps {
  label: string;
  description?: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
}

export function MenuItem({ label, description, icon, onPress, isDestructive }: MenuItemProps) {
  return (
    <Touchable onPress={onPress}>
      <Row gap={14} minHeight={CONTROL_HEIGHT} paddingVertical={6}>
        <Icon color={isDestructive ? "negative" : "textMuted"} source={icon} />
        <Column flex={1}>
          <Text color={isDestructive ? "negative" : "text"} variant="strong">
            {label}
          </Text>
          {description && (
            <Text color="textMuted" variant="caption">
              {description}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
