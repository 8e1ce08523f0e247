import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { copyToClipboard } from "../../../ui/copyToClipboard";
import { Text } from "../../../ui/Text";
import { VersionCard } from "./VersionCard";

interface UnsavedTextAction {
  label: string;
  /** Runs after the sheet has closed. */
  onPress: () => Promise<void>;
}

interface UnsavedTextOptions {
  /** Why the text cannot be saved. */
  title: string;
  text: string;
  /** Other ways to keep the text. The first button is the primary one. */
  actions?: UnsavedTextAction[];
}

/** Shows text that can no longer be saved to its item, and offers to copy it. */
export async function showUnsavedText({ title, text, actions = [] }: UnsavedTextOptions) {
  const buttons = [...actions, { label: "Copy my text", onPress: () => copyToClipboard(text) }];
  const options = { label: title, isDraggedByHandleOnly: true };
  const action = await presentOverlay<UnsavedTextAction>(options, (close) => (
    <SheetBody title={title} isPadded>
      <Text color="muted" style={styles.message}>
        Your changes aren’t saved.
      </Text>
      <VersionCard heading="Yours" text={text} />
      <View style={styles.buttons}>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            label={button.label}
            variant={index === 0 ? "primary" : "secondary"}
            onPress={() => close(button)}
          />
        ))}
      </View>
    </SheetBody>
  ));
  await action?.onPress();
}

const styles = StyleSheet.create({
  // Offsets the padding between the sheet's title and its body.
  message: { marginTop: -spacing.sm },
  buttons: { gap: spacing.sm },
});
