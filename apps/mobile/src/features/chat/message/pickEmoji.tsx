import { StyleSheet, useWindowDimensions, View } from "react-native";
import { EmojiKeyboard } from "rn-emoji-keyboard";

import { useTheme } from "../../../theme/ThemeProvider";
import { fontWeights, MIN_TOUCH_SIZE, radius, spacing, typography } from "../../../theme/tokens";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetTitle } from "../../../ui/overlays/SheetTitle";
import { useSheetBottomPadding } from "../../../ui/overlays/useSheetBottomPadding";

const TITLE = "Add a reaction";
/** The width of the library's ten category buttons. In a narrower window they scroll. */
const CATEGORY_BAR_WIDTH = 367;

function EmojiSheet({ onPick }: { onPick: (emoji: string) => void }) {
  const { colors } = useTheme();
  const paddingBottom = useSheetBottomPadding();
  const isNarrow = useWindowDimensions().width < CATEGORY_BAR_WIDTH;
  return (
    <View style={[styles.sheet, { paddingBottom }]}>
      <SheetTitle title={TITLE} />
      <EmojiKeyboard
        enableSearchBar
        disableSafeArea
        categoryPosition="bottom"
        onEmojiSelected={({ emoji }) => onPick(emoji)}
        styles={{
          container: styles.keyboard,
          header: styles.header,
          searchBar: { container: styles.searchBar, text: styles.searchText },
          category: { container: isNarrow ? styles.scrollingCategories : {} },
        }}
        theme={{
          container: colors.surface,
          header: colors.muted,
          skinTonesContainer: colors.fill,
          category: {
            icon: colors.muted,
            iconActive: colors.accent,
            container: colors.surface,
            containerActive: colors.selected,
          },
          search: {
            background: colors.fill,
            text: colors.text,
            placeholder: colors.muted,
            icon: colors.muted,
          },
        }}
      />
    </View>
  );
}

/** Resolves to the chosen emoji, or to undefined if the sheet was dismissed. */
export function pickEmoji(): Promise<string | undefined> {
  const options = { label: TITLE, isFullHeight: true, isDraggedByHandleOnly: true };
  return presentOverlay<string>(options, (close) => <EmojiSheet onPick={close} />);
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  keyboard: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
  header: { fontWeight: fontWeights.semibold },
  searchBar: { marginTop: spacing.xs, marginRight: 0, borderWidth: 0, borderRadius: radius.button },
  searchText: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontSize: typography.row.fontSize },
  scrollingCategories: { alignItems: "stretch" },
});
