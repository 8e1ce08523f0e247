import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "../platform/haptics";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { MIN_TOUCH_SIZE } from "../theme/tokens";
import { findDropIndex } from "./findDropIndex";
import { Icon } from "./Icon";
import { showActionSheet } from "./overlays/showActionSheet";

export interface DragState {
  key: string;
  fromIndex: number;
  toIndex: number;
  offset: number;
}

interface ReorderableRowProps {
  rowKey: string;
  keys: string[];
  label: string;
  drag: SharedValue<DragState | null>;
  heights: SharedValue<Record<string, number>>;
  hasHandle: boolean;
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

export function ReorderableRow({
  rowKey,
  keys,
  label,
  drag,
  heights,
  hasHandle,
  onMove,
  children,
}: ReorderableRowProps) {
  const styles = useStyles();
  const liftedColor = useTheme().colors.fill;
  const index = keys.indexOf(rowKey);
  const moves = [
    { name: "moveUp", label: "Move up", icon: ArrowUp, toIndex: index - 1 },
    { name: "moveDown", label: "Move down", icon: ArrowDown, toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < keys.length);
  const accessibilityActions = [
    { name: "activate" },
    ...moves.map((move) => ({ name: move.name, label: move.label })),
  ];

  function showMoveMenu() {
    showActionSheet({
      title: label,
      actions: moves.map((move) => ({ ...move, onPress: () => onMove(move.toIndex) })),
    });
  }

  function handleAccessibilityAction(actionName: string) {
    const move = moves.find(({ name }) => name === actionName);
    if (move) onMove(move.toIndex);
    else showMoveMenu();
  }

  function finishDrag(toIndex: number) {
    playHaptic("impact");
    if (toIndex !== index) onMove(toIndex);
    drag.set(null);
  }

  function recordHeight({ nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    heights.modify((current) => {
      "worklet";
      return { ...current, [rowKey]: height };
    });
  }

  const panGesture = Gesture.Pan()
    .activeOffsetY([-4, 4])
    .onStart(() => scheduleOnRN(playHaptic, "impact"))
    .onUpdate(({ translationY }) => {
      const rowHeights = keys.map((key) => heights.get()[key] ?? 0);
      const toIndex = findDropIndex(rowHeights, index, translationY);
      drag.set({ key: rowKey, fromIndex: index, toIndex, offset: translationY });
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? (drag.get()?.toIndex ?? index) : index);
    });
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(showMoveMenu);

  const dragStyle = useAnimatedStyle(() => {
    const state = drag.get();
    const isDragged = state?.key === rowKey;
    let translateY = 0;
    if (state && isDragged) {
      translateY = state.offset;
    } else if (state) {
      const isShiftedUp = index > state.fromIndex && index <= state.toIndex;
      const isShiftedDown = index < state.fromIndex && index >= state.toIndex;
      const direction = Number(isShiftedDown) - Number(isShiftedUp);
      translateY = withTiming(direction * (heights.get()[state.key] ?? 0), { duration: 150 });
    }
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? liftedColor : "transparent",
      transform: [{ translateY }],
    };
  });

  return (
    <Animated.View onLayout={recordHeight} style={[styles.row, dragStyle]}>
      <View style={styles.content}>{children}</View>
      {hasHandle && (
        <GestureDetector gesture={Gesture.Exclusive(panGesture, tapGesture)}>
          <View
            accessible
            role="button"
            aria-label={`Reorder ${label}`}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              handleAccessibilityAction(nativeEvent.actionName)
            }
            style={styles.handle}
          >
            <Icon icon={GripVertical} color="muted" />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  row: { flexDirection: "row", alignItems: "center", borderRadius: radius.input },
  content: { flex: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
