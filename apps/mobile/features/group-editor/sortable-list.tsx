import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import { playHaptic } from "../../platform/haptics";
import { SortableRow } from "./sortable-row";
import type { EdgeScroller } from "./use-edge-scroller";

/** Used until a row has been measured. */
const ESTIMATED_ROW_HEIGHT = 56;

interface SortableListProps {
  ids: readonly string[];
  edgeScroller: EdgeScroller;
  getHandleLabel: (index: number) => string;
  renderRow: (id: string, index: number, dragHandle: ReactNode) => ReactNode;
  onPressHandle: (id: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/**
 * Rows are positioned by transform, not by their order in the tree. Committing a new order therefore
 * moves nothing on screen, and the drop cannot flicker.
 */
export function SortableList({
  ids,
  edgeScroller,
  getHandleLabel,
  renderRow,
  onPressHandle,
  onMove,
}: SortableListProps) {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ id: string; targetIndex: number } | null>(null);
  const getHeight = (id: string) => heights[id] ?? ESTIMATED_ROW_HEIGHT;
  const sumHeights = (rowIds: readonly string[]) =>
    rowIds.reduce((sum, id) => sum + getHeight(id), 0);

  const visibleOrder = ids.filter((id) => id !== drag?.id);
  if (drag) visibleOrder.splice(drag.targetIndex, 0, drag.id);

  /** Counts the other rows whose midpoint the dragged row has passed. */
  function getTargetIndex(draggedId: string, top: number): number {
    const otherIds = ids.filter((id) => id !== draggedId);
    return otherIds.filter(
      (id, index) => sumHeights(otherIds.slice(0, index)) + getHeight(id) / 2 < top,
    ).length;
  }

  function startDrag(id: string, index: number) {
    Keyboard.dismiss();
    playHaptic("impact");
    setDrag({ id, targetIndex: index });
  }

  function updateDrag(id: string, top: number) {
    const targetIndex = getTargetIndex(id, top);
    if (!drag || targetIndex === drag.targetIndex) return;
    playHaptic("selection");
    // The drag may have ended since this render.
    setDrag((currentDrag) => currentDrag && { id, targetIndex });
  }

  function endDrag(id: string, index: number, top: number) {
    onMove(index, getTargetIndex(id, top));
    setDrag(null);
  }

  return (
    <View style={{ height: sumHeights(ids) }}>
      {ids.map((id, index) => (
        <SortableRow
          edgeScroller={edgeScroller}
          handleLabel={getHandleLabel(index)}
          isDragged={id === drag?.id}
          key={id}
          maxTop={sumHeights(ids) - getHeight(id)}
          onDragEnd={(top) => endDrag(id, index, top)}
          onDragFrame={(top) => updateDrag(id, top)}
          onDragStart={() => startDrag(id, index)}
          onMeasure={(height) => setHeights((previous) => ({ ...previous, [id]: height }))}
          onPressHandle={() => onPressHandle(id)}
          renderContent={(dragHandle) => renderRow(id, index, dragHandle)}
          top={sumHeights(visibleOrder.slice(0, visibleOrder.indexOf(id)))}
        />
      ))}
    </View>
  );
}
