import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A full-width strip for a lasting condition: offline, archived, read-only. */
export function Banner({ message, tone = "warning", icon: Glyph, action, style }: BannerProps) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      {Glyph && <Glyph size={16} color={text} aria-hidden />}
      <Text
        role="status"
        aria-live="polite"
        variant="secondary"
        weight="semibold"
        style={[styles.message, action && styles.beforeAction, { color: text }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable role="button" onPress={() => action.onPress()}>
          <Text
            variant="secondary"
            weight="bold"
            align="right"
            style={[styles.action, { color: text }]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  message: { flexShrink: 1, paddingVertical: 7 },
  beforeAction: { flexGrow: 1 },
  action: { textDecorationLine: "underline" },
});
