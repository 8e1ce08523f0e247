import type { LucideIcon } from "lucide-react-native";
import { Switch, View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/ThemeProvider";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, for a large target and one screen reader stop. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View style={styles.field}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={description}
        feedback="highlight"
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <View style={styles.texts}>
          <Text color="secondary">{label}</Text>
          {description !== undefined && (
            <Text variant="secondary" color="muted">
              {description}
            </Text>
          )}
        </View>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.borderStrong, true: tones.success.solid }}
            thumbColor={colors.onPrimary}
          />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { borderBottomWidth: 1, borderBottomColor: colors.fill },
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" },
}));
