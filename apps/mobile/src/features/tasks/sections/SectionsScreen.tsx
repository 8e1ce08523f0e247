import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { ScrollView, StyleSheet } from "react-native";

import type { Section } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { useItems } from "../../../client/hooks/useContent";
import { useIsEditable, useSessionValue } from "../../../client/hooks/useSession";
import { moveSection } from "../../../client/mutations/sections";
import { pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { IconButton } from "../../../ui/IconButton";
import { ListRow } from "../../../ui/ListRow";
import { LoadState } from "../../../ui/LoadState";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { showError } from "../../../ui/overlays/showError";
import { ReorderableList } from "../../../ui/ReorderableList";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { useSections } from "../useTaskContent";
import { useSectionActions } from "./useSectionActions";

interface SectionMove {
  section: Section;
  toIndex: number;
  reorderedSections: Section[];
}

export function SectionsScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const client = useClient();
  const canEdit = useIsEditable(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const { sections: savedSections, query } = useSections(sessionId);
  const tasks = Object.values(useItems(sessionId, "task"));
  const { promptNewSection, promptRenameSection, confirmDeleteSection } =
    useSectionActions(sessionId);
  const move = useMutation({
    mutationFn: ({ section, toIndex }: SectionMove) => moveSection(client, section, toIndex),
    onError: showError,
    scope: { id: `sections-${sessionId}` },
  });
  const sections = move.isPending ? move.variables.reorderedSections : savedSections;
  const addAction = { label: "New section", icon: Plus, onPress: () => void promptNewSection() };

  function reorderSections(reorderedSections: Section[], { toIndex }: { toIndex: number }) {
    const section = reorderedSections[toIndex];
    if (section) move.mutate({ section, toIndex, reorderedSections });
  }

  function renderSection(section: Section) {
    const taskCount = tasks.filter(({ sectionId }) => sectionId === section.id).length;
    return (
      <ListRow
        title={section.name}
        subtitle={pluralize(taskCount, "task")}
        icon={Layers}
        accessibilityLabel={canEdit ? `Rename ${section.name}` : undefined}
        onPress={canEdit ? () => void promptRenameSection(section) : undefined}
        trailingControl={
          canEdit && (
            <IconButton
              icon={Trash}
              label={`Delete ${section.name}`}
              size={18}
              color="muted"
              onPress={() => void confirmDeleteSection(section)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Sections" subtitle={sessionName} />
      <OfflineBanner />
      {sections.length === 0 && !query.isSuccess && <LoadState query={query} />}
      {sections.length === 0 && query.isSuccess && (
        <EmptyState
          icon={Layers}
          title="No sections yet"
          message="Group tasks by topic, then filter the board by section."
          action={canEdit ? addAction : undefined}
        />
      )}
      {sections.length > 0 && (
        <>
          <ScrollView style={styles.list} contentContainerStyle={styles.content}>
            <ReorderableList
              items={sections}
              getKey={({ id }) => id}
              getLabel={({ name }) => name}
              renderItem={renderSection}
              onReorder={reorderSections}
              isDisabled={!canEdit}
            />
          </ScrollView>
          {canEdit && (
            <ScreenFooter>
              <Button variant="secondary" {...addAction} />
            </ScreenFooter>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
