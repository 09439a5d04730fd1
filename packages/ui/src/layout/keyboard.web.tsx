import { ScrollView } from "react-native";

import { SCROLL_CONTENT_STYLE } from "../theme/metrics";
import type { FormLayoutProps } from "./keyboard";

// The page's viewport meta tag makes the browser resize the layout for its keyboard.
export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

function revealFocusedField(): void {
  if (document.activeElement instanceof HTMLInputElement) {
    document.activeElement.scrollIntoView({ block: "nearest" });
  }
}

export function FormLayout({ children, footer, scrollRef, onScroll }: FormLayoutProps) {
  return (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        onFocus={revealFocusedField}
        onLayout={revealFocusedField}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
