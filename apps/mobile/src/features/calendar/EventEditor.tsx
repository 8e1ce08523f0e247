import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { isRepeating } from "../../client/occurrences";
import { spacing } from "../../theme/tokens";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { EditorBanner } from "../items/editing/EditorBanner";
import { isSameValue } from "../items/editing/editState";
import { EventOptionFields } from "./EventOptionFields";
import type { Schedule } from "./eventValues";
import { ScheduleFields } from "./ScheduleFields";
import { moveSchedule } from "./seriesEdits";
import { useEventEditor, type EventEditorOptions } from "./useEventEditor";

interface EventEditorProps extends Omit<EventEditorOptions, "isDeleted"> {
  /** Set once the event is deleted. It replaces the editor unless there are unsaved changes. */
  deletedScreen?: ReactElement;
}

export function EventEditor({ deletedScreen, ...options }: EventEditorProps) {
  const { sessionId, event } = options;
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const { editor, saveAndClose } = useEventEditor({
    ...options,
    isDeleted: deletedScreen !== undefined,
  });
  const { form, values, hasChanges, isSaving } = editor;

  function setSchedule(schedule: Schedule) {
    // A stored rule moves on saving, and only if more than this occurrence changes.
    const hasStoredRule =
      event && isRepeating(event) && isSameValue(values.recurrence, event.recurrence);
    editor.setValues(hasStoredRule ? { schedule } : moveSchedule(values, schedule));
  }

  if (deletedScreen && !hasChanges && !isSaving) return deletedScreen;
  return (
    <FormScreen
      title={event ? "Edit event" : "New event"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      isSaveDisabled={isOffline || (event !== undefined && !hasChanges)}
      banner={<EditorBanner sessionId={sessionId} editor={editor} canEdit={canEdit} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Event title"
        variant="title"
        requiredMessage="Give the event a title."
        maxLength={LIMITS.eventTitle}
        autoFocus={!event && !options.isCopy}
        readOnly={!isEditable}
        style={styles.title}
      />
      <ScheduleFields schedule={values.schedule} onChange={setSchedule} isDisabled={!isEditable} />
      <EventOptionFields
        sessionId={sessionId}
        values={values}
        recurrenceError={form.formState.errors.recurrence?.message}
        onChange={editor.setValues}
        isDisabled={!isEditable}
      />
      <View style={styles.texts}>
        <FormTextField
          control={form.control}
          name="location"
          label="Location"
          placeholder="An address, a room or a call link"
          maxLength={LIMITS.eventLocation}
          readOnly={!isEditable}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Agenda, or what to bring"
          multiline
          maxLength={LIMITS.eventNotes}
          readOnly={!isEditable}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  texts: { gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
});
