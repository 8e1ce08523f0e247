import { StyleSheet, View } from "react-native";
import { EmojiKeyboard } from "rn-emoji-keyboard";

import { useTheme } from "../../../theme/ThemeProvider";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetTitle } from "../../../ui/overlays/SheetTitle";
import { useSheetBottomPadding } from "../../../ui/overlays/useSheetBottomPadding";

const TITLE = "Add a reaction";

function EmojiSheet({ onPick }: { onPick: (emoji: string) => void }) {
  const { colors } = useTheme();
  const paddingBottom = useSheetBottomPadding();
  return (
    <View style={[styles.sheet, { paddingBottom }]}>
      <SheetTitle title={TITLE} />
      <EmojiKeyboard
        enableSearchBar
        disableSafeArea
        categoryPosition="bottom"
        onEmojiSelected={({ emoji }) => onPick(emoji)}
        styles={{ container: styles.keyboard }}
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
});
