import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";

/** The header pads the top inset. Content scrolls under the bottom one: see `useBottomInset`. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
