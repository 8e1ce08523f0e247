import type { ReactNode } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { moveItem } from "../lib/moveItem";
import { ReorderableRow, type DragState } from "./ReorderableRow";

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item's drag handle: "Reorder <label>". */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Must update `items` synchronously, because the list stores no order. */
  onReorder: (items: Item[], move: { fromIndex: number; toIndex: number }) => void;
  /** Hides the handles. */
  isDisabled?: boolean;
}

/** For short lists: it neither virtualizes nor scrolls. Rows may differ in height. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  isDisabled = false,
}: ReorderableListProps<Item>) {
  const drag = useSharedValue<DragState | null>(null);
  const heights = useSharedValue<Record<string, number>>({});
  const keys = items.map(getKey);

  return (
    <View>
      {items.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          rowKey={getKey(item)}
          keys={keys}
          label={getLabel(item)}
          drag={drag}
          heights={heights}
          hasHandle={!isDisabled && items.length > 1}
          onMove={(toIndex) =>
            onReorder(moveItem(items, index, toIndex), { fromIndex: index, toIndex })
          }
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </View>
  );
}
