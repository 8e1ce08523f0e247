import { View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useOpenLink } from "../../links/useOpenLink";

export function JoinButton({ title, url }: { title: string; url: string }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Touchable
      role="button"
      aria-label={`Join ${title}`}
      onPress={() => openLink(url)}
      style={styles.button}
    >
      <View style={styles.pill}>
        <Text
          variant="secondary"
          weight="semibold"
          color="accent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Join
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, tones }) => ({
  button: { paddingRight: spacing.gutter },
  pill: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.full,
    backgroundColor: tones.accent.background,
  },
}));
