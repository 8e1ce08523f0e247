import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { matchesQuery } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Dot } from "../Dot";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { SearchField } from "../SearchField";
import { Text } from "../Text";
import { SheetBody } from "./SheetBody";
import { SheetTitle } from "./SheetTitle";
import { useSheetBottomPadding } from "./useSheetBottomPadding";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Draws a dot of this color before the label. */
  color?: string;
  /** Drawn before the label, such as an Avatar. */
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionListProps<Value> {
  title: string;
  titleAction?: ReactNode;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  role: "radio" | "checkbox";
  /** Needs a full-height sheet: the list is virtualized under a search field. */
  isSearchable: boolean;
  emptyMessage?: string;
  onPress: (value: Value) => void;
}

export function OptionList<Value>({
  title,
  titleAction,
  options,
  selectedValues,
  role,
  isSearchable,
  emptyMessage = "Nothing to choose from yet.",
  onPress,
}: OptionListProps<Value>) {
  const [query, setQuery] = useState("");
  const paddingBottom = useSheetBottomPadding();

  function renderOption(option: Option<Value>) {
    const isSelected = selectedValues.includes(option.value);
    return (
      <ListRow
        key={String(option.value)}
        role={role}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.color ? <Dot color={option.color} size={12} /> : option.leading}
        trailing={
          role === "checkbox" ? (
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              size={22}
              color={isSelected ? "accent" : "muted"}
            />
          ) : (
            isSelected && <Icon icon={Check} color="accent" />
          )
        }
        isDisabled={option.isDisabled}
        onPress={() => onPress(option.value)}
      />
    );
  }

  const emptyText = (
    <Text color="muted" align="center" style={styles.empty}>
      {options.length === 0 ? emptyMessage : `Nothing matches “${query.trim()}”.`}
    </Text>
  );

  if (!isSearchable) {
    return (
      <SheetBody title={title} action={titleAction}>
        {options.length === 0 ? emptyText : options.map(renderOption)}
      </SheetBody>
    );
  }

  return (
    <>
      <SheetTitle title={title} action={titleAction} />
      <SearchField value={query} onChangeText={setQuery} style={styles.search} />
      <BottomSheetFlatList<Option<Value>>
        data={options.filter(({ label, description = "" }) =>
          matchesQuery(`${label} ${description}`, query),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={emptyText}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
  empty: { padding: spacing.xxl },
});
