import { type ReactNode, type RefObject, useState } from "react";
import { type ScrollView, type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCROLL_CONTENT_STYLE } from "../theme/metrics";

export { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";

/** Leaves room for an error message between the focused field and the footer. */
const FOCUSED_FIELD_MARGIN = 48;

export interface FormLayoutProps {
  children: ReactNode;
  footer: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  onScroll?: ScrollViewProps["onScroll"];
}

/** A scrolling form whose focused field and footer stay above the keyboard. */
export function FormLayout({ children, footer, scrollRef, onScroll }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={(scrollView) => {
          if (scrollRef) scrollRef.current = scrollView;
        }}
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}
