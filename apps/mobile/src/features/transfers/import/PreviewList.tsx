import { useState } from "react";
import { StyleSheet } from "react-native";

import type { ImportCorrections, TaskImport } from "../../../client/mutations/imports";
import { formatNumber } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { RecyclerList } from "../../../ui/RecyclerList";
import { SectionHeader } from "../../../ui/SectionHeader";
import { Text } from "../../../ui/Text";
import { ImportReport } from "./ImportReport";
import { ColumnRow, PersonRow, StatusRow } from "./MappingRow";
import { PreviewHeader } from "./PreviewHeader";
import { buildPreviewRows, type GroupName, type PreviewRow } from "./previewRows";

function describePeople({ sessionId, people }: TaskImport): string {
  const isNewSession = sessionId === null;
  const hasUnmatchedPerson = people.some(({ userId }) => userId === null);
  const joinTarget = isNewSession ? "your account" : "this session";
  return [
    isNewSession && "Everyone chosen here can edit the new session.",
    hasUnmatchedPerson && `Missing someone? Have them join ${joinTarget} before you import.`,
  ]
    .filter(Boolean)
    .join(" ");
}

function GroupHeading({ preview, group }: { preview: TaskImport; group: GroupName }) {
  const statusTitle = preview.format === "trello" ? "Lists" : "Statuses";
  const titles = { columns: "Columns", statuses: statusTitle, people: "People" };
  const note = group === "people" ? describePeople(preview) : "";
  return (
    <>
      <SectionHeader title={titles[group]} />
      {note !== "" && (
        <Text variant="secondary" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
}

interface PreviewListProps {
  preview: TaskImport;
  /** Shows only the matching columns, statuses and people. */
  query: string;
  onCorrect: (corrections: ImportCorrections) => Promise<void>;
  onChangeFile: () => void;
}

export function PreviewList({ preview, query, onCorrect, onChangeFile }: PreviewListProps) {
  const [expandedGroups, setExpandedGroups] = useState<GroupName[]>([]);
  const isFiltered = query.trim() !== "";
  const rowProps = { preview, onCorrect };

  function renderRow(row: PreviewRow) {
    switch (row.type) {
      case "heading":
        return <GroupHeading preview={preview} group={row.group} />;
      case "column":
        return <ColumnRow {...rowProps} column={row.column} />;
      case "status":
        return <StatusRow {...rowProps} status={row.status} />;
      case "person":
        return <PersonRow {...rowProps} person={row.person} />;
      case "expander":
        return (
          <Button
            variant="plain"
            size="small"
            label={`Show all ${formatNumber(row.count)}`}
            accessibilityLabel={`Show all ${formatNumber(row.count)} ${row.group}`}
            onPress={() => setExpandedGroups([...expandedGroups, row.group])}
            style={styles.expander}
          />
        );
    }
  }

  return (
    <RecyclerList
      // A filtered list starts at its top.
      key={String(isFiltered)}
      data={buildPreviewRows(preview, { expandedGroups, query })}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        isFiltered ? null : <PreviewHeader {...rowProps} onChangeFile={onChangeFile} />
      }
      ListEmptyComponent={
        isFiltered ? (
          <Text color="muted" align="center" style={styles.empty}>
            {`Nothing matches “${query.trim()}”.`}
          </Text>
        ) : null
      }
      ListFooterComponent={
        isFiltered ? null : <ImportReport title="Skipped or changed" entries={preview.report} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  note: { paddingHorizontal: spacing.gutter },
  expander: { alignSelf: "flex-start", paddingHorizontal: spacing.gutter },
  empty: { padding: spacing.xxl },
});
