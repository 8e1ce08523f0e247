import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { CalendarEvent } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { playHaptic } from "../../platform/haptics";
import { spacing } from "../../theme/tokens";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showFormError } from "../../ui/overlays/showError";
import { Text } from "../../ui/Text";
import { ItemMenuButton } from "../items/ItemMenuButton";
import { useEditorExit } from "../items/useEditorExit";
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
  /** The fields that the user has not changed follow these values. */
  savedValues: EventValues;
}

export function EventEditor({ sessionId, event, savedValues }: EventEditorProps) {
  const { api, content } = useClient();
  const { canEdit } = usePermissions(sessionId);
  const sessionName = useSessionValue(sessionId, (session) => session?.name);
  const isOffline = useIsOffline();
  const isEditable = canEdit && !isOffline;
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const form = useForm({
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { errors, isSubmitting } = form.formState;
  const values = form.watch();
  const hasChanges = Object.keys(getChangedFields(savedValues, values)).length > 0;
  const closeEditor = useEditorExit(hasChanges);

  function changeSchedule({ startAt, endAt, allDay }: Schedule) {
    form.setValue("startAt", startAt, { shouldDirty: true });
    form.setValue("endAt", endAt, { shouldDirty: true });
    form.setValue("allDay", allDay, { shouldDirty: true });
    form.clearErrors(["startAt", "endAt"]);
  }

  async function writeEvent(): Promise<CalendarEvent> {
    const saved =
      event ??
      (await api.post("/sessions/{sessionId}/events", {
        path: { sessionId },
        body: { id: eventId, ...serializeEvent(values) },
      }));
    // A repeated create returns the first attempt's event, which lacks the edits made since.
    const body = getChangedFields(parseEvent(saved), values);
    if (Object.keys(body).length === 0) return saved;
    return api.patch("/events/{eventId}", { path: { eventId }, body });
  }

  async function saveEvent() {
    if (getEndError(values)) return playHaptic("error");
    try {
      content.mergeItem("event", await writeEvent());
      closeEditor();
    } catch (error) {
      showFormError(error, form, ["title", "notes", "startAt", "endAt"]);
    }
  }

  async function deleteEvent() {
    const deletion = await api.delete("/events/{eventId}", { path: { eventId } });
    closeEditor();
    content.removeItem(deletion);
  }

  return (
    <FormScreen
      title={event ? "Event" : "New event"}
      subtitle={sessionName}
      isPadded={false}
      onSave={canEdit ? () => void form.handleSubmit(saveEvent)() : undefined}
      isSaving={isSubmitting}
      isSaveDisabled={isOffline || (event !== undefined && !hasChanges)}
      banner={<OfflineBanner />}
      actions={
        event && (
          <ItemMenuButton
            kind="event"
            item={event}
            deleteWarning="It's removed from everyone's calendar, with its notes. This can't be undone."
            onDelete={isEditable ? deleteEvent : undefined}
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
            placeholder="Agenda, place or a link to the call"
            multiline
            maxLength={LIMITS.eventNotes}
          />
        ) : (
          <>
            <Text variant="secondary" weight="semibold" color="secondary">
              Notes
            </Text>
            <Text selectable align="content" color={values.notes ? "text" : "muted"}>
              {values.notes || "None"}
            </Text>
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
