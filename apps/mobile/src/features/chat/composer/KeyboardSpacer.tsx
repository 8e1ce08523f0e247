import { use } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { IsFooterAboveKeyboardContext } from "../../../ui/FormScreen";
import { useBottomInset } from "../../../ui/useBottomInset";

/**
 * The last child of a screen's column: as tall as the keyboard or, without one, the bottom inset.
 * It needs no offset for the header, tabs or banners, and is independent of the input's height.
 */
export function KeyboardSpacer() {
  const bottomInset = useBottomInset();
  const isAboveKeyboard = use(IsFooterAboveKeyboardContext);
  // The library reports the height as a negative translation.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(isAboveKeyboard ? -height.value : 0, bottomInset),
  }));
  return <Animated.View testID="keyboard-spacer" style={style} />;
}
