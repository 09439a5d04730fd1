import type { ReactNode } from "react";

import { Text } from "../display/text";
import { Column } from "./stacks";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap={8}>
      <Text aria-level={2} role="heading" variant="rowTitle">
        {title}
      </Text>
      {children}
    </Column>
  );
}
