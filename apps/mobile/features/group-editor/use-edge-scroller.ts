import { type RefObject, useMemo, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

const EDGE_SIZE = 64;
const MAX_SCROLL_PER_FRAME = 12;

export interface EdgeScroller {
  scrollY: SharedValue<number>;
  /** Scrolls one frame's distance if `pointerY`, in window coordinates, is near an edge. */
  scrollNearEdge: (pointerY: number) => void;
  scrollViewProps: {
    scrollRef: RefObject<ScrollView | null>;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  };
}

export function useEdgeScroller(): EdgeScroller {
  const scrollRef = useRef<ScrollView>(null);
  const scrollY = useSharedValue(0);
  return useMemo(
    () => ({
      scrollY,
      scrollNearEdge: (pointerY) =>
        scrollRef.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
          const topOverlap = Math.max(top + EDGE_SIZE - pointerY, 0);
          const bottomOverlap = Math.max(pointerY - (top + height - EDGE_SIZE), 0);
          const speed = Math.max(-1, Math.min((bottomOverlap - topOverlap) / EDGE_SIZE, 1));
          if (speed !== 0)
            scrollRef.current?.scrollTo({
              y: Math.max(scrollY.get() + speed * MAX_SCROLL_PER_FRAME, 0),
              animated: false,
            });
        }),
      scrollViewProps: {
        scrollRef,
        onScroll: (event) => scrollY.set(event.nativeEvent.contentOffset.y),
      },
    }),
    [scrollY],
  );
}
