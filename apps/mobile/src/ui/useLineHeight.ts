import { useWindowDimensions } from "react-native";

import { typography } from "../theme/tokens";

/** The height of one line of `variant` at the phone's text size, to center an icon on that line. */
export function useLineHeight(variant: keyof typeof typography): number {
  return typography[variant].lineHeight * useWindowDimensions().fontScale;
}
