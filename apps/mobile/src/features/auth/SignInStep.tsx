import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { createStyles } from "../../theme/createStyles";
import { Banner } from "../../ui/Banner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Text } from "../../ui/Text";

/** The distance from the caret to the keyboard, which keeps the submit button visible. */
const KEYBOARD_OFFSET = 120;

interface SignInStepProps {
  title: string;
  message: string;
  /** Why the last request failed, when no field is the cause. */
  notice?: string;
  onBack?: () => void;
  children: ReactNode;
}

export function SignInStep({ title, message, notice, onBack, children }: SignInStepProps) {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenHeader hasDivider={false} onBack={onBack} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        {notice !== undefined && <Banner message={notice} isInline />}
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xl, padding: spacing.xxl, paddingTop: spacing.md },
  heading: { gap: spacing.sm },
}));
