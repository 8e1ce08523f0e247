import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import type { Schemas } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { Icon } from "../../../ui/Icon";
import { SelectChip } from "../../../ui/SelectChip";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";

/** More options than this open a picker. */
const MAX_BUTTON_COUNT = 4;

interface QuestionCardProps {
  question: Schemas["ImportQuestion"];
  isDisabled: boolean;
  onAnswer: (value: string) => void;
}

/** Highlighted until it is answered. The answer can be changed. */
export function QuestionCard({ question, isDisabled, onAnswer }: QuestionCardProps) {
  const styles = useStyles();
  const { text, options, answer } = question;
  const isOpen = answer === null;

  function renderOption({ value, label }: Schemas["ImportOption"]) {
    const isSelected = value === answer;
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => !isSelected && onAnswer(value)}
        style={[styles.option, isSelected && styles.selectedOption, isDisabled && styles.disabled]}
      >
        {isSelected && <Icon icon={Check} size={16} color="accent" />}
        <Text weight="semibold" color={isSelected ? "accent" : "text"} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.card, isOpen && styles.openCard]}>
      <Text weight="semibold" style={isOpen && styles.openText}>
        {text}
      </Text>
      {options.length > MAX_BUTTON_COUNT ? (
        <View style={styles.options}>
          <SelectChip
            label="Choose"
            options={options}
            value={answer}
            isDisabled={isDisabled}
            onChange={onAnswer}
          />
        </View>
      ) : (
        <View role="radiogroup" aria-label={text} style={styles.options}>
          {options.map(renderOption)}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, spacing }) => ({
  card: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  openCard: { backgroundColor: tones.warning.background },
  openText: { color: tones.warning.text },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: "45%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.5 },
}));
