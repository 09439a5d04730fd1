import type { KeyboardEvent } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useDoubleTapGuard } from "./use-double-tap-guard";

const PRESSED_STYLE = { opacity: 0.6 };

// react-native-web handles the space bar for buttons only, not for tabs, radios or checkboxes.
const SPACE_KEY_PROPS = Platform.select({
  web: {
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
      if (event.key !== " " || event.currentTarget.role === "button") return;
      event.preventDefault();
      event.currentTarget.click();
    },
  },
});

interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "onPressIn"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element: it has the button role and dims while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...SPACE_KEY_PROPS}
      {...pressHandlers}
      {...props}
    />
  );
}
