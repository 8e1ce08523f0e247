import { createContext, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { COMPACT_FONT_SCALE, spacing } from "../theme/tokens";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";
import type { ViewportHandlers } from "./useScrollViewport";

/** Space between the caret and the keyboard, enough for the field's error. */
const KEYBOARD_OFFSET = 72;

/**
 * False from the focus of a FormScreen's field until the focus of its footer. The scroll view keeps
 * the caret only KEYBOARD_OFFSET above the keyboard, so a taller footer would cover it.
 */
export const IsFooterAboveKeyboardContext = createContext(true);

interface FormScreenProps {
  /** Omit when the content starts with its own title. */
  title?: string;
  subtitle?: string;
  /** Omit for a read-only screen. */
  onSave?: () => void;
  saveLabel?: string;
  isSaving?: boolean;
  isSaveDisabled?: boolean;
  /** Header controls before Save. */
  actions?: ReactNode;
  /** Fixed under the header. */
  banner?: ReactNode;
  /** Fixed under the scrolling content. It applies its own keyboard inset, with KeyboardSpacer. */
  footer?: ReactNode;
  /** Set to false for full-width rows such as FieldRow. */
  isPadded?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  viewportHandlers?: ViewportHandlers;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  onSave,
  saveLabel = "Save",
  isSaving,
  isSaveDisabled,
  actions,
  banner,
  footer,
  isPadded = true,
  scrollViewRef,
  viewportHandlers,
  children,
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  const [isFooterFocused, setIsFooterFocused] = useState(false);
  const [isFooterAboveKeyboard, setIsFooterAboveKeyboard] = useState(true);

  function handleFooterFocus() {
    setIsFooterFocused(true);
    setIsFooterAboveKeyboard(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        hasDivider={title !== undefined}
        actions={
          <>
            {actions}
            {onSave && (
              <Button
                variant="plain"
                size="small"
                label={saveLabel}
                isLoading={isSaving}
                isDisabled={isSaveDisabled}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                onPress={onSave}
              />
            )}
          </>
        }
      />
      {banner}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        {...viewportHandlers}
        // Above a raised footer, a keyboard inset would make `scrollToEnd` show blank space on iOS.
        enabled={!isFooterFocused}
        bottomOffset={KEYBOARD_OFFSET}
        onFocus={() => setIsFooterAboveKeyboard(false)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          isPadded && styles.padded,
          { paddingBottom: bottomInset + spacing.xxl },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <View onFocus={handleFooterFocus} onBlur={() => setIsFooterFocused(false)}>
        <IsFooterAboveKeyboardContext value={isFooterAboveKeyboard}>
          {footer}
        </IsFooterAboveKeyboardContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { gap: spacing.xl, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
