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
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Text } from "../../ui/Text";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useItemEditor } from "../items/useItemEditor";
import { renderLinkPreview, TextWithLinks } from "../links/TextWithLinks";
import {
  getChangedFields,
  getEndError,
  parseEvent,
  serializeEvent,
  type EventValues,
  type Schedule,
} from "./eventValues";
import { ScheduleFields } from "./ScheduleFields";

interface EventEditorProps {
  sessionId: string;
  /** Undefined for a new event. */
  event: CalendarEvent | undefined;
  newEventValues: EventValues;
}

/** ScheduleFields already displays the error, so an invalid `schedule` only adds a haptic. */
function validateSchedule(schedule: Schedule): boolean {
  const isValid = getEndError(schedule) === undefined;
  if (!isValid) playHaptic("error");
  return isValid;
}

export function EventEditor({ sessionId, event, newEventValues }: EventEditorProps) {
  const client = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const { itemId, form, values, hasChanges, isSaving, saveAndClose, closeEditor } = useItemEditor({
    item: event,
    newItemValues: newEventValues,
    toValues: parseEvent,
    getChanges: getChangedFields,
    create: (id, newValues) => createEvent(client, sessionId, { id, ...serializeEvent(newValues) }),
    update: (id, changes) => updateEvent(client, id, changes),
    shouldSave: validateSchedule,
    errorFieldNames: ["title", "notes", "startAt", "endAt"],
  });
  const { errors } = form.formState;

  function changeSchedule({ startAt, endAt, allDay }: Schedule) {
    form.setValue("startAt", startAt, { shouldDirty: true });
    form.setValue("endAt", endAt, { shouldDirty: true });
    form.setValue("allDay", allDay, { shouldDirty: true });
    form.clearErrors(["startAt", "endAt"]);
  }

  async function deleteAndClose() {
    await deleteEvent(client, itemId);
    closeEditor();
  }

  return (
    <FormScreen
      title={event ? "Event" : "New event"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void saveAndClose() : undefined}
      isSaving={isSaving}
      isSaveDisabled={isOffline || (event !== undefined && !hasChanges)}
      banner={<OfflineBanner />}
      actions={
        event && (
          <ItemMenuButton
            kind="event"
            item={event}
            deleteWarning="It's removed from everyone's calendar, with its notes. This can't be undone."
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
        schedule={values}
        onChange={changeSchedule}
        startError={errors.startAt?.message}
        endError={getEndError(values) ?? errors.endAt?.message}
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
