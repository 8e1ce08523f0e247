/**
 * The geometry of a drag, in coordinates of the area that holds the columns.
 * The worklet compiler does not hoist: a worklet must be declared below those that it calls.
 */
import type { Task } from "../../../api/types";
import { TASK_STATUSES } from "../taskLabels";

export const BOARD_GUTTER = 16;
export const COLUMN_GAP = 10;
export const COLUMN_HEADER_HEIGHT = 44;
/** The padding beside and below a card. A cell is a card with this padding. */
export const CARD_GAP = 8;
/** The padding under the last card, which it shifts into when a drop gap is inserted above it. */
export const COLUMN_BOTTOM_PADDING = 96;

const COLUMN_COUNT = TASK_STATUSES.length;
const HORIZONTAL_EDGE_WIDTH = 44;
const VERTICAL_EDGE_HEIGHT = 72;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

export interface Point {
  x: number;
  y: number;
}

export interface BoardSize {
  width: number;
  height: number;
  columnWidth: number;
}

export interface CellLayout {
  task: Pick<Task, "id" | "boardOrder">;
  y: number;
  height: number;
}

/** A position between cards. `top` is in the column's content, without the dragged card. */
export interface Slot {
  top: number;
  /** The card below the slot; null at the end of the column. */
  next: { id: string; boardOrder: number } | null;
}

export interface DragSource {
  taskId: string;
  columnIndex: number;
  boardOrder: number;
  cellHeight: number;
  /** From the cell's top left corner to the pointer. */
  grabOffset: Point;
}

export interface DropTarget {
  columnIndex: number;
  /** Null for a drop on the status bar. */
  slot: Slot | null;
}

export function getColumnWidth(boardWidth: number): number {
  return Math.min(Math.round(boardWidth * 0.76), 340);
}

export function clampColumnIndex(index: number): number {
  "worklet";
  return Math.min(Math.max(index, 0), COLUMN_COUNT - 1);
}

export function getColumnLeft(columnIndex: number, size: BoardSize, scrollX: number): number {
  "worklet";
  return BOARD_GUTTER + columnIndex * (size.columnWidth + COLUMN_GAP) - scrollX;
}

export function findColumnIndex(x: number, size: BoardSize, scrollX: number): number {
  "worklet";
  const contentX = x + scrollX - BOARD_GUTTER + COLUMN_GAP / 2;
  return clampColumnIndex(Math.floor(contentX / (size.columnWidth + COLUMN_GAP)));
}

/** The slots around consecutive `cells`. `endsColumn` adds the slot after the last of them. */
export function listSlots(
  cells: CellLayout[],
  endsColumn: boolean,
  source: Pick<DragSource, "taskId" | "boardOrder" | "cellHeight"> | null,
): Slot[] {
  const getShift = (boardOrder: number) =>
    source && boardOrder > source.boardOrder ? source.cellHeight : 0;
  const slots: Slot[] = cells
    .filter(({ task }) => task.id !== source?.taskId)
    .map(({ task: { id, boardOrder }, y }) => ({
      top: y - getShift(boardOrder),
      next: { id, boardOrder },
    }));
  if (!endsColumn) return slots;
  const lastCell = cells.at(-1);
  const endTop = lastCell ? lastCell.y + lastCell.height - getShift(Infinity) : 0;
  return [...slots, { top: endTop, next: null }];
}

export function findNearestSlot(slots: Slot[], cellTop: number): Slot | null {
  "worklet";
  let nearest: Slot | null = null;
  for (const slot of slots) {
    if (!nearest || Math.abs(slot.top - cellTop) < Math.abs(nearest.top - cellTop)) nearest = slot;
  }
  return nearest;
}

/** The status bar is directly below the columns, and its buttons have equal widths. */
export function findStatusBarIndex(pointer: Point, size: BoardSize): number | null {
  "worklet";
  if (pointer.y <= size.height) return null;
  return clampColumnIndex(Math.floor((pointer.x / size.width) * COLUMN_COUNT));
}

/** A card's vertical offset, which collapses the dragged card's cell and inserts the drop gap. */
export function getCardShift(
  columnIndex: number,
  boardOrder: number,
  source: DragSource,
  target: DropTarget | null,
): number {
  "worklet";
  if (!target) return 0;
  const next = target.columnIndex === columnIndex ? target.slot?.next : null;
  const isBelowGap = next ? boardOrder >= next.boardOrder : false;
  const isBelowSource = source.columnIndex === columnIndex && boardOrder > source.boardOrder;
  return (Number(isBelowGap) - Number(isBelowSource)) * source.cellHeight;
}

/** -1 at the left edge, 1 at the right edge, and otherwise 0. */
export function getEdgeDirection(x: number, size: BoardSize): number {
  "worklet";
  return Number(x > size.width - HORIZONTAL_EDGE_WIDTH) - Number(x < HORIZONTAL_EDGE_WIDTH);
}

/** In points per millisecond: negative near the top, and faster closer to an edge. */
export function getVerticalScrollSpeed(y: number, size: BoardSize): number {
  "worklet";
  const topDepth = Math.max(COLUMN_HEADER_HEIGHT + VERTICAL_EDGE_HEIGHT / 2 - y, 0);
  const bottomDepth = Math.max(y - size.height + VERTICAL_EDGE_HEIGHT, 0);
  return Math.max((bottomDepth - topDepth) / VERTICAL_EDGE_HEIGHT, -1) * MAX_SCROLL_POINTS_PER_MS;
}
