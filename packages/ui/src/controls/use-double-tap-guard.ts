import { useId, useRef } from "react";
import { type GestureResponderEvent, Platform } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

type Touch = Pick<GestureResponderEvent["nativeEvent"], "pageX" | "pageY" | "timestamp">;

/** Remembers the last touch and the last pressed control of the whole app. */
function createTapHistory() {
  let lastTouch: Touch = { pageX: 0, pageY: 0, timestamp: -Infinity };
  let lastControlId: string | null = null;
  return {
    /** Returns whether the touch is the second of a double tap. */
    recordTouch({ pageX, pageY, timestamp }: Touch): boolean {
      const isSecondTap =
        timestamp - lastTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < DOUBLE_TAP_DISTANCE;
      lastTouch = { pageX, pageY, timestamp: isSecondTap ? -Infinity : timestamp };
      return isSecondTap;
    },
    /** Returns whether the previous press was on the same control. */
    recordPress(controlId: string): boolean {
      const isSameControl = controlId === lastControlId;
      lastControlId = controlId;
      return isSameControl;
    },
  };
}

const tapHistory = createTapHistory();

/**
 * Drops the second tap of a double tap when the first has put another control under the finger,
 * such as a dialog's confirm button. Repeated taps on one control all count.
 */
export function useDoubleTapGuard(onPress: () => void) {
  const controlId = useId();
  const isSecondTouchRef = useRef(false);
  return {
    onPressIn: ({ nativeEvent }: GestureResponderEvent) => {
      isSecondTouchRef.current = tapHistory.recordTouch(nativeEvent);
    },
    onPress: (event: GestureResponderEvent) => {
      // A browser counts the clicks itself.
      const isSecondTap =
        Platform.OS === "web" ? "detail" in event && event.detail === 2 : isSecondTouchRef.current;
      if (tapHistory.recordPress(controlId) || !isSecondTap) onPress();
    },
  };
}
