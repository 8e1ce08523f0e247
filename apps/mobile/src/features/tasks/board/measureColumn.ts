import type { FlashListRef } from "@shopify/flash-list";

import type { Task } from "../../../api/types";
import { COLUMN_BOTTOM_PADDING, listSlots, type DragSource } from "./dragGeometry";
import type { ColumnGeometry } from "./dragState";

export type ColumnList = FlashListRef<Task>;

/**
 * The layouts of the cells within one viewport's height of the viewport at `scrollOffset`. The
 * list's own visible indices follow its scroll events, which lag behind auto-scroll.
 */
export function measureCells(list: ColumnList, scrollOffset: number) {
  const tasks = list.props.data ?? [];
  const { height: viewportHeight } = list.getWindowSize();
  const top = scrollOffset - viewportHeight;
  const bottom = scrollOffset + 2 * viewportHeight;

  let firstIndex = Math.max(list.computeVisibleIndices().startIndex, 0);
  while (firstIndex > 0 && (list.getLayout(firstIndex)?.y ?? 0) > top) firstIndex -= 1;
  const cells = [];
  for (const [offset, task] of tasks.slice(firstIndex).entries()) {
    const layout = list.getLayout(firstIndex + offset);
    if (!layout || layout.y > bottom) break;
    cells.push({ task, y: layout.y, height: layout.height });
  }
  return cells;
}

/** `source` is null unless the dragged card is in this column. */
export function measureColumn(
  list: ColumnList,
  scrollOffset: number,
  source: DragSource | null,
): ColumnGeometry {
  const cells = measureCells(list, scrollOffset);
  const endsColumn = cells.at(-1)?.task === list.props.data?.at(-1);
  const contentHeight = list.getChildContainerDimensions().height + COLUMN_BOTTOM_PADDING;
  return {
    slots: listSlots(cells, endsColumn, source),
    maxScrollOffset: Math.max(contentHeight - list.getWindowSize().height, 0),
  };
}
