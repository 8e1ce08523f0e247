import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { hasStatus } from "../../api/errors";
import { useIsOffline } from "../../client/hooks/useClient";
import { createStyles } from "../../theme/createStyles";
import { Button } from "../../ui/Button";
import { Dot } from "../../ui/Dot";
import { FieldError } from "../../ui/FieldError";
import { Icon } from "../../ui/Icon";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { showLabelEditor } from "./showLabelEditor";
import { useLabels } from "./useLabels";

function Chip({
  name,
  leading,
  isSelected,
}: {
  name: string;
  leading: ReactNode;
  isSelected?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      {leading}
      <Text
        variant="secondary"
        weight="medium"
        color={isSelected ? "accent" : "secondary"}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {isSelected && <Icon icon={Check} size={14} color="accent" />}
    </View>
  );
}

interface LabelPickerProps {
  accountId: string;
  value: string[];
  onChange: (labelIds: string[]) => void;
  error?: string;
}

export function LabelPicker({ accountId, value, onChange, error }: LabelPickerProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const labels = useLabels(accountId);
  // An owner who inherited the session may not be a member of its account.
  if (hasStatus(labels.error, 404)) return null;

  function toggleLabel(labelId: string) {
    onChange(value.includes(labelId) ? value.filter((id) => id !== labelId) : [...value, labelId]);
  }

  async function createLabel() {
    const labelId = await showLabelEditor(accountId);
    if (labelId) toggleLabel(labelId);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="secondary" weight="semibold" color="secondary">
          Labels
        </Text>
        {Boolean(labels.data?.length) && (
          <Button
            variant="plain"
            size="small"
            label="Manage"
            accessibilityLabel="Manage labels"
            style={styles.manage}
            onPress={() => navigation.navigate("Labels", { accountId })}
          />
        )}
      </View>
      <View style={styles.chips}>
        {labels.isPending && <Skeleton width={96} height={32} radius={16} />}
        {labels.isLoadingError && (
          <Button
            variant="plain"
            size="small"
            label="Couldn't load labels. Retry"
            onPress={() => void labels.refetch()}
          />
        )}
        {labels.data?.map(({ id, name, color }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={value.includes(id)}
            onPress={() => toggleLabel(id)}
            style={styles.target}
          >
            <Chip name={name} leading={<Dot color={color} />} isSelected={value.includes(id)} />
          </Touchable>
        ))}
        {!isOffline && (
          <Touchable role="button" onPress={() => void createLabel()}>
            <Chip name="New label" leading={<Icon icon={Plus} size={14} color="secondary" />} />
          </Touchable>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  manage: { marginVertical: -spacing.md, marginRight: -spacing.md },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  target: { maxWidth: "100%" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.selected },
  name: { flexShrink: 1 },
}));
