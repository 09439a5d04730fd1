import { FlatList, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import type { PinnedTableProps, PinnedViewProps } from "./pinned-table-props";

/** The screen's header, the tab bar and the pinned rows take at least this much of the window. */
const RESERVED_HEIGHT = 220;
const RENDERED_VIEWPORT_COUNT = 5;

// react-native-web passes these CSS values through, but React Native's types do not list them.
const STICKY_STYLE = { position: "sticky" } as unknown as ViewStyle;
const SCROLL_BOTH_AXES_STYLE = { overflowX: "auto", overscrollBehavior: "none" } as ViewStyle;

const styles = StyleSheet.create({
  left: { ...STICKY_STYLE, left: 0 },
  top: { ...STICKY_STYLE, top: 0, zIndex: 1 },
  bottom: { ...STICKY_STYLE, bottom: 0, marginTop: "auto", zIndex: 1 },
});

export function PinnedView({ style, children }: PinnedViewProps) {
  return <View style={[style, styles.left]}>{children}</View>;
}

/** One element scrolls on both axes, because a sticky position follows only the nearest scroller. */
export function PinnedTable({ layout, header, footer, rows, renderRow }: PinnedTableProps) {
  const { height } = useWindowDimensions();
  const { minWidth, rowHeight } = layout;
  return (
    <FlatList
      contentContainerStyle={{ flexGrow: 1, minWidth }}
      data={rows}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.max(1, Math.ceil((height - RESERVED_HEIGHT) / rowHeight))}
      keyExtractor={(row) => row.game.id}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.bottom}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.top}
      renderItem={renderRow}
      style={SCROLL_BOTH_AXES_STYLE}
      windowSize={RENDERED_VIEWPORT_COUNT}
    />
  );
}
