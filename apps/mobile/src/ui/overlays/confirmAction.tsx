import { View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Button } from "../Button";
import { Text } from "../Text";
import { presentOverlay } from "./overlayStore";
import { SheetBody } from "./SheetBody";

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves after the sheet has closed. Dismissing it counts as cancelling. */
export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
}: ConfirmOptions): Promise<boolean> {
  const isConfirmed = await presentOverlay<boolean>({ label: title }, (close) => (
    <SheetBody title={title} isPadded>
      <Text color="secondary">{message}</Text>
      <View style={{ gap: spacing.sm }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={() => close(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
      </View>
    </SheetBody>
  ));
  return isConfirmed ?? false;
}
