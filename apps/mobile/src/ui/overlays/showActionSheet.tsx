import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { ListRow } from "../ListRow";
import { Text } from "../Text";
import { presentOverlay } from "./overlayStore";
import { SheetBody } from "./SheetBody";

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => unknown;
}

interface ActionSheetOptions {
  title?: string;
  subtitle?: string;
  /** The accessible name of a sheet without a `title`. */
  label?: string;
  /** Drawn above the actions. `closeAndRun(callback)` closes the sheet, then runs `callback`. */
  header?: (closeAndRun: (callback?: () => unknown) => void) => ReactNode;
  /** Falsy entries are skipped, so that `canEdit && {...}` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

export function showActionSheet(options: ActionSheetOptions): void {
  const { title, subtitle, label, header, actions } = options;
  void presentOverlay<() => unknown>({ label: title ?? label ?? "Actions" }, (close) => (
    <SheetBody title={title}>
      {subtitle !== undefined && (
        <Text variant="secondary" color="muted" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
      {header?.(close)}
      {actions.map(
        (action, index) =>
          action && (
            <ListRow
              key={index}
              title={action.label}
              subtitle={action.description}
              accessibilityLabel={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              isDisabled={action.isDisabled}
              onPress={() => close(action.onPress)}
            />
          ),
      )}
    </SheetBody>
  )).then((callback) => callback?.());
}

const styles = StyleSheet.create({
  subtitle: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
