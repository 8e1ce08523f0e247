import { useWindowDimensions } from "react-native";

import { COMPACT_FONT_SCALE } from "../theme/tokens";

/** Whether the font scale is so large that texts which share a line should stack or wrap. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
