// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This module wraps it.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
  type RefObject,
} from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's default scrolls with the first visible row. That hides a row that is added above it,
 * or leaves that row out of the viewable items, and follows a row that moves.
 */
const KEEP_SCROLL_OFFSET = { disabled: true };

type LayoutSource = Pick<FlashListRef<unknown>, "getLayout">;

const ListRefContext = createContext<RefObject<LayoutSource | null>>({ current: null });

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listRef = useContext(ListRefContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listRef.current?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/**
 * A FlashList that drops the layout event of a removed row. Layout events are asynchronous, and for
 * an `index` beyond `data` FlashList throws "index out of bounds, not enough layouts"
 * (Shopify/flash-list#2291). By default it keeps its scroll offset when `data` changes.
 */
export function RecyclerList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const listRef = useRef<FlashListRef<Item>>(null!);
  useImperativeHandle(ref, () => listRef.current, []);
  return (
    <ListRefContext value={listRef}>
      <FlashList
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        {...props}
        ref={listRef}
        CellRendererComponent={Cell}
      />
    </ListRefContext>
  );
}
