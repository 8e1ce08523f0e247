import type { LucideIcon } from "lucide-react-native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RadioCardsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; description: string; icon: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** A radio group whose options each have a description. */
export function RadioCards<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: RadioCardsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="secondary" weight="semibold" color="secondary">
        {label}
      </Text>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon icon={option.icon} size={22} color={color} />
            <View style={styles.texts}>
              <Text variant="row" weight="semibold">
                {option.label}
              </Text>
              <Text variant="secondary" color={isSelected ? "secondary" : "muted"}>
                {option.description}
              </Text>
            </View>
            <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={color} />
          </Touchable>
        );
      })}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  group: { gap: spacing.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.selected },
  texts: { flex: 1 },
}));
