import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import type { PinnedTableProps, PinnedViewProps } from "./pinned-table-props";

/** The screen's header, the tab bar and the pinned rows take at least this much of the window. */
const RESERVED_HEIGHT = 220;
const RENDERED_VIEWPORT_COUNT = 5;
/** Keeps a row that gets the keyboard focus clear of the pinned rows. */
const SCROLL_PADDING_STYLE = { scrollPaddingBlock: "80px" };

const styles = StyleSheet.create({
  list: { overflowX: "auto", overscrollBehavior: "none", ...SCROLL_PADDING_STYLE },
  left: { position: "sticky", left: 0 },
  top: { position: "sticky", top: 0, zIndex: 1 },
  bottom: { position: "sticky", bottom: 0, marginTop: "auto", zIndex: 1 },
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
      style={styles.list}
      windowSize={RENDERED_VIEWPORT_COUNT}
    />
  );
}
