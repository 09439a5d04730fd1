import { Icon, type IconSource } from "../display/icon";
import { Text } from "../display/text";
import { Row } from "../layout/stacks";
import { useAnnouncement } from "./use-announcement";

export function Banner({ icon, message }: { icon: IconSource; message: string }) {
  useAnnouncement(message);
  return (
    <Row
      backgroundColor="warningTint"
      gap={8}
      justifyContent="center"
      paddingHorizontal={16}
      paddingVertical={5}
      role="status"
    >
      <Icon color="warning" size={15} source={icon} />
      <Text color="warning" flexShrink={1} variant="label">
        {message}
      </Text>
    </Row>
  );
}
