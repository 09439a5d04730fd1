import { type ReactElement, useMemo } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

/** A drag counts as a touch if it covers this distance horizontally first, and scrolls otherwise. */
const DRAG_THRESHOLD = 8;

export interface TouchAreaProps {
  /** Receives the horizontal position of each tap, hold and drag. */
  onTouch: (x: number) => void;
  children: ReactElement;
}

export function TouchArea({ onTouch, children }: TouchAreaProps) {
  const gesture = useMemo(() => {
    const reportTouch = ({ x }: { x: number }) => onTouch(x);
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(reportTouch)
      .onUpdate(reportTouch);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(reportTouch);
    const hold = Gesture.LongPress().runOnJS(true).onStart(reportTouch);
    return Gesture.Simultaneous(drag, tap, hold);
  }, [onTouch]);

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
