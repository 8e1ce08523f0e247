import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../theme/createStyles";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Draws a stripe of this color along the leading edge. */
  stripeColor?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripeColor, style, ...touchableProps }: CardProps) {
  const styles = useStyles();
  const hasStripe = stripeColor !== undefined;
  const cardStyle = [styles.card, hasStripe && styles.stripedCard, style];
  const content = (
    <>
      {hasStripe && <View style={[styles.stripe, { backgroundColor: stripeColor }]} />}
      {children}
    </>
  );

  return touchableProps.onPress || touchableProps.onLongPress ? (
    <Touchable {...touchableProps} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  stripedCard: { paddingLeft: spacing.lg },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
}));
