import ArrowRight from "lucide-react-native/icons/arrow-right";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../../api/types";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import type { ImportCorrections, TaskImport } from "../../../client/mutations/imports";
import { pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { FilterChip } from "../../../ui/FilterChip";
import { Icon } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { pickOption } from "../../../ui/overlays/pickOption";
import { showError } from "../../../ui/overlays/showError";
import { toPersonOptions } from "../../people/personOptions";
import { loadCandidates } from "./loadCandidates";
import { FIELD_OPTIONS, listStatusOptions, NOBODY_OPTION } from "./mappingOptions";

interface MappingRowProps {
  name: string;
  detail: string;
  /** The label of what `name` becomes. */
  target: string | undefined;
  /** Opens the picker and saves its result. */
  onPick: () => Promise<void>;
}

function MappingRow({ name, detail, target, onPick }: MappingRowProps) {
  const isOffline = useIsOffline();
  return (
    <ListRow
      title={name}
      subtitle={detail}
      hasDivider
      trailingControl={
        <>
          <Icon icon={ArrowRight} size={14} color="muted" />
          <View style={styles.chip}>
            <FilterChip
              label={name}
              value={target}
              isDisabled={isOffline}
              onPress={() => void onPick().catch(showError)}
            />
          </View>
        </>
      }
    />
  );
}

interface RowProps {
  preview: TaskImport;
  onCorrect: (corrections: ImportCorrections) => Promise<void>;
}

export function ColumnRow({ column, onCorrect }: RowProps & { column: Schemas["ImportColumn"] }) {
  const { index, name, examples, field: selected } = column;

  async function pickField() {
    const field = await pickOption({ title: name, options: FIELD_OPTIONS, selected });
    if (field !== undefined && field !== selected) await onCorrect({ columns: [{ index, field }] });
  }

  return (
    <MappingRow
      name={name}
      detail={examples.join(" · ").replaceAll("\n", " ") || "Empty"}
      target={FIELD_OPTIONS.find(({ value }) => value === selected)?.label}
      onPick={pickField}
    />
  );
}

export function StatusRow(props: RowProps & { status: Schemas["ImportStatus"] }) {
  const { value, taskCount, status: selected } = props.status;
  const options = listStatusOptions(props.preview.format);

  async function pickStatus() {
    const status = await pickOption({ title: value, options, selected });
    if (status === undefined || status === selected) return;
    await props.onCorrect({ statuses: [{ value, status }] });
  }

  return (
    <MappingRow
      name={value}
      detail={pluralize(taskCount, "task")}
      target={options.find((option) => option.value === selected)?.label}
      onPick={pickStatus}
    />
  );
}

export function PersonRow(props: RowProps & { person: Schemas["ImportPerson"] }) {
  const { name, taskCount, userId: selected } = props.person;
  const client = useClient();
  const user = useUser(selected);
  const tasks = pluralize(taskCount, "task");

  async function pickUser() {
    const candidates = await loadCandidates(client, props.preview);
    const options = [NOBODY_OPTION, ...toPersonOptions(candidates, client.userId)];
    const userId = await pickOption<string | null>({ title: name, options, selected });
    if (userId === undefined || userId === selected) return;
    await props.onCorrect({ people: [{ name, userId }] });
  }

  return (
    <MappingRow
      name={name}
      detail={selected ? tasks : `${tasks} · name kept in the description`}
      target={selected ? (user?.displayName ?? "…") : NOBODY_OPTION.label}
      onPick={pickUser}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 160, marginLeft: spacing.sm, marginRight: spacing.xs },
});
