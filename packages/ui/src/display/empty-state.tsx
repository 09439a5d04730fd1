import type { ReactNode } from "react";

import { Column } from "../layout/stacks";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
  return (
    <Column
      alignItems="center"
      flexGrow={1}
      gap={8}
      justifyContent="center"
      paddingHorizontal={16}
      paddingVertical={32}
    >
      <Column backgroundColor="surfaceMuted" borderRadius={24} marginBottom={12} padding={22}>
        <Icon color="textMuted" size={40} source={icon} />
      </Column>
      <Text aria-level={2} role="heading" textAlign="center" variant="heading">
        {title}
      </Text>
      <Text color="textMuted" marginBottom={12} maxWidth={320} textAlign="center" width="100%">
        {description}
      </Text>
      {action}
    </Column>
  );
}
