import type { FlashListRef } from "@shopify/flash-list";

import type { Task } from "../../../api/types";
import { COLUMN_BOTTOM_PADDING, listSlots, type DragSource } from "./dragGeometry";
import type { ColumnGeometry } from "./dragState";

export type ColumnList = FlashListRef<Task>;

/** The number of cells measured outside the viewport, so that slots exist during auto-scroll. */
const OVERSCAN_COUNT = 10;

/** The layouts of the cells in and near the viewport. */
export function measureCells(list: ColumnList) {
  const tasks = list.props.data ?? [];
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstIndex = Math.max(startIndex - OVERSCAN_COUNT, 0);
  return tasks.slice(firstIndex, endIndex + OVERSCAN_COUNT).flatMap((task, offset) => {
    const layout = list.getLayout(firstIndex + offset);
    return layout ? [{ task, y: layout.y, height: layout.height }] : [];
  });
}

/** `source` is null unless the dragged card is in this column. */
export function measureColumn(list: ColumnList, source: DragSource | null): ColumnGeometry {
  const cells = measureCells(list);
  const endsColumn = cells.at(-1)?.task === list.props.data?.at(-1);
  const contentHeight = list.getChildContainerDimensions().height + COLUMN_BOTTOM_PADDING;
  return {
    slots: listSlots(cells, endsColumn, source),
    maxScrollOffset: Math.max(contentHeight - list.getWindowSize().height, 0),
  };
}
