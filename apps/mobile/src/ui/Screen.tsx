import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";

interface ScreenProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The header pads the top inset. Content scrolls under the bottom one: see `useBottomInset`. */
export function Screen({ children, style }: ScreenProps) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
