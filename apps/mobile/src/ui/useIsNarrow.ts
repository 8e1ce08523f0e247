import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 385;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
