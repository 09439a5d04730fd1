import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE } from "../theme/metrics";
import { Column } from "./stacks";

/** The bar at the bottom of a screen that holds its main action. */
export function FooterBar({ children, testID }: { children: ReactNode; testID?: string }) {
  const insets = useSafeAreaInsets();
  return (
    <Column
      backgroundColor="surface"
      borderTopColor="border"
      borderTopWidth={1}
      paddingBottom={insets.bottom}
      testID={testID}
    >
      <Column {...COLUMN_STYLE} paddingVertical={10}>
        {children}
      </Column>
    </Column>
  );
}
