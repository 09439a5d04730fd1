import { CARD_RADIUS, Icon, MIN_TOUCH_SIZE, Touchable, useColors } from "@potright/ui";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { EdgeScroller } from "./use-edge-scroller";

const DRAG_ACTIVATION_DISTANCE = 4;
const MOVE_ANIMATION = { duration: 160 };

interface SortableRowProps {
  /** The row's resting offset within the list. */
  top: number;
  maxTop: number;
  isDragged: boolean;
  handleLabel: string;
  edgeScroller: EdgeScroller;
  renderContent: (dragHandle: ReactNode) => ReactNode;
  onMeasure: (height: number) => void;
  onPressHandle: () => void;
  onDragStart: () => void;
  onDragFrame: (top: number) => void;
  onDragEnd: (top: number) => void;
}

export function SortableRow({
  top,
  maxTop,
  isDragged,
  handleLabel,
  edgeScroller,
  renderContent,
  onMeasure,
  onPressHandle,
  onDragStart,
  onDragFrame,
  onDragEnd,
}: SortableRowProps) {
  const colors = useColors();
  const { scrollY, scrollNearEdge } = edgeScroller;
  /** A browser sends a click to the handle at the end of a drag. */
  const wasDragged = useSharedValue(false);
  const pointerY = useSharedValue(0);
  /** The row's offset minus the pointer's position in the scrolled content, at touch down. */
  const grabOffset = useSharedValue(0);
  const draggedTop = useDerivedValue(() =>
    clamp(grabOffset.get() + pointerY.get() + scrollY.get(), 0, maxTop),
  );

  const panGesture = Gesture.Pan()
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => {
      wasDragged.set(false);
      grabOffset.set(top - event.absoluteY - scrollY.get());
    })
    .onStart((event) => {
      pointerY.set(event.absoluteY);
      wasDragged.set(true);
      scheduleOnRN(onDragStart);
    })
    .onUpdate((event) => pointerY.set(event.absoluteY))
    .onEnd(() => scheduleOnRN(onDragEnd, draggedTop.get()));

  // A finger that rests at an edge sends no events, so scrolling needs its own frame loop.
  const handleFrame = useEffectEvent(() => {
    scrollNearEdge(pointerY.get());
    onDragFrame(draggedTop.get());
  });
  useEffect(() => {
    if (!isDragged) return undefined;
    let frameId = requestAnimationFrame(function runFrame() {
      frameId = requestAnimationFrame(runFrame);
      handleFrame();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragged]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: isDragged ? draggedTop.get() : withTiming(top, MOVE_ANIMATION) },
      { scale: withTiming(isDragged ? 1.03 : 1, MOVE_ANIMATION) },
    ],
  }));

  const dragHandle = (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <Touchable
          aria-label={handleLabel}
          onPress={() => {
            if (!wasDragged.get()) onPressHandle();
            wasDragged.set(false);
          }}
          style={{
            alignItems: "center",
            height: MIN_TOUCH_SIZE,
            justifyContent: "center",
            width: MIN_TOUCH_SIZE,
          }}
        >
          <Icon color="textMuted" size={22} source={GripVertical} />
        </Touchable>
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      onLayout={(event) => onMeasure(event.nativeEvent.layout.height)}
      style={[
        { borderRadius: CARD_RADIUS, left: 0, position: "absolute", right: 0 },
        isDragged && {
          backgroundColor: colors.surfaceRaised,
          boxShadow: "0 6px 18px rgba(0, 0, 0, 0.25)",
          zIndex: 1,
        },
        positionStyle,
      ]}
    >
      {renderContent(dragHandle)}
    </Animated.View>
  );
}
