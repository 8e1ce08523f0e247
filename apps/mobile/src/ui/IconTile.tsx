import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { Tone } from "../theme/themes";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Glyph, tone = "neutral", size = 40 }: IconTileProps) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: background },
      ]}
    >
      <Glyph size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
