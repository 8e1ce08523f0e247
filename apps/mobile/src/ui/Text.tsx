import { createContext, useContext } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { isRightToLeft } from "../lib/text";
import { useTheme } from "../theme/ThemeProvider";
import type { ColorRole } from "../theme/themes";
import { fontWeights, typography } from "../theme/tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  weight?: keyof typeof fontWeights;
  /** "content" aligns a paragraph of user text by its own script: Arabic to the right. */
  align?: "left" | "center" | "right" | "content";
}

const IsNestedContext = createContext(false);

/** Themed text. Inside another Text, it inherits whatever it does not set. */
export function Text({ variant, color, weight, align, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const isPlainString = typeof children === "string";
  const isRightToLeftParagraph = align === "content" && isPlainString && isRightToLeft(children);

  return (
    <NativeText
      {...props}
      style={[
        !isNested && [typography.body, styles.root, { color: colors.text }],
        variant && typography[variant],
        color && { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        align && align !== "content" && { textAlign: align },
        isRightToLeftParagraph && styles.rightToLeft,
        style,
      ]}
    >
      {isPlainString ? children : <IsNestedContext value>{children}</IsNestedContext>}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  root: { textAlign: "left" },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
});
