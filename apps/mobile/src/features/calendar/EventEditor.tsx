import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { CalendarEvent } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { createEvent, deleteEvent, updateEvent } from "../../client/mutations/events";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { Text } from "../../ui/Text";
import { EditorBanner } from "../items/editing/EditorBanner";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useItemEditor } from "../items/useItemEditor";
import { renderLinkPreview, TextWithLinks } from "../links/TextWithLinks";
import { toFieldConflict } from "./eventConflicts";
import {
  getChanges,
  getEndError,
  parseEvent,
  serializeEvent,
  type EventValues,
} from "./eventValues";
import { ScheduleFields } from "./ScheduleFields";

interface EventEditorProps {
  sessionId: string;
  /** Undefined for a new event. */
  event: CalendarEvent | undefined;
  newEventValues: EventValues;
  /** Set once the event is deleted. It replaces the editor unless there are unsaved changes. */
  deletedScreen?: ReactElement;
}

/** ScheduleFields already displays the error, so an invalid `schedule` only adds a haptic. */
function validateSchedule({ schedule }: EventValues): boolean {
  const isValid = getEndError(schedule) === undefined;
  if (!isValid) playHaptic("error");
  return isValid;
}

export function EventEditor({ sessionId, event, newEventValues, deletedScreen }: EventEditorProps) {
  const client = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const editor = useItemEditor({
    noun: "event",
    item: event,
    isDeleted: deletedScreen !== undefined,
    newItemValues: newEventValues,
    toValues: parseEvent,
    getChanges,
    toFieldConflict,
    listTexts: ({ title, notes }) => [title, notes],
    create: (id, newValues) => createEvent(client, sessionId, { id, ...serializeEvent(newValues) }),
    update: (id, changes) => updateEvent(client, id, changes),
    shouldSave: validateSchedule,
    errorFieldNames: ["title", "notes"],
  });
  const { itemId, form, values, hasChanges, isSaving, saveAndClose, closeEditor } = editor;

  async function deleteAndClose() {
    await deleteEvent(client, itemId);
    closeEditor();
  }

  if (deletedScreen && !hasChanges) return deletedScreen;
  return (
    <FormScreen
      title={event ? "Event" : "New event"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      isSaveDisabled={isOffline || (event !== undefined && !hasChanges)}
      banner={<EditorBanner sessionId={sessionId} editor={editor} canEdit={canEdit} />}
      actions={
        event &&
        !deletedScreen && (
          <ItemMenuButton
            kind="event"
            item={event}
            onDelete={isEditable ? deleteAndClose : undefined}
          />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Event title"
        variant="title"
        requiredMessage="Give the event a title."
        maxLength={LIMITS.eventTitle}
        autoFocus={!event}
        readOnly={!isEditable}
        style={styles.title}
      />
      <ScheduleFields
        schedule={values.schedule}
        onChange={(schedule) => editor.setValues({ schedule })}
        isDisabled={!isEditable}
      />
      <View style={styles.notes}>
        {isEditable ? (
          <FormTextField
            control={form.control}
            name="notes"
            label="Notes"
            renderPreview={renderLinkPreview}
            placeholder="Agenda, place or a link to the call"
            multiline
            maxLength={LIMITS.eventNotes}
          />
        ) : (
          <>
            <Text variant="secondary" weight="semibold" color="secondary">
              Notes
            </Text>
            <TextWithLinks
              selectable
              text={values.notes || "None"}
              color={values.notes ? "text" : "muted"}
            />
          </>
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  notes: { gap: 6, paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
});
