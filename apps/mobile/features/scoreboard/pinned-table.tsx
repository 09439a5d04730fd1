import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { Animated, useAnimatedValue, View } from "react-native";

import { createRequiredContext } from "../../lib/required-context";
import type { PinnedTableProps, PinnedViewProps } from "./pinned-table-props";

const [ScrollXContext, useScrollX] = createRequiredContext<Animated.Value>("ScrollXContext");

/** Stays at the table's left edge. The native driver moves it on the UI thread, so it cannot lag. */
export function PinnedView({ style, children }: PinnedViewProps) {
  const scrollX = useScrollX();
  return (
    <Animated.View style={[style, { transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

/** Header, rows and footer share one horizontal scroll view. Only the rows scroll vertically. */
export function PinnedTable({ layout, header, footer, rows, renderRow }: PinnedTableProps) {
  const scrollX = useAnimatedValue(0);
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );
  return (
    <ScrollXContext value={scrollX}>
      <Animated.ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, width: layout.minWidth }}
        horizontal
        onScroll={handleScroll}
        overScrollMode="never"
        scrollEventThrottle={1}
        // iOS scrolls to the top on a status bar tap only if exactly one scroll view asks for it.
        scrollsToTop={false}
        // PinnedView needs the offset to start at the left edge, also on a right-to-left device.
        style={{ direction: "ltr" }}
      >
        <View style={{ flex: 1 }}>
          {header}
          <FlashList
            data={rows}
            keyExtractor={(row) => row.game.id}
            // A new game must push the rows down instead of appearing above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={renderRow}
          />
          {footer}
        </View>
      </Animated.ScrollView>
    </ScrollXContext>
  );
}
