import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme/tokens";

/** Padding by the keyboard's height makes a sheet grow above it, whichever input has focus. */
export function useSheetBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(bottom, keyboardHeight) + spacing.md;
}
