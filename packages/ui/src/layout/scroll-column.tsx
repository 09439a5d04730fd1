import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCROLL_CONTENT_STYLE } from "../theme/metrics";

/** The scrolling, centred body of a screen without text fields. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const paddingBottom = SCROLL_CONTENT_STYLE.paddingBottom + useSafeAreaInsets().bottom;
  return (
    <ScrollView contentContainerStyle={[SCROLL_CONTENT_STYLE, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}
