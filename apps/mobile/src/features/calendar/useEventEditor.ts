import { CommonActions, StackActions } from "@react-navigation/native";
import { useRef } from "react";

import type { CalendarEvent } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import {
  createEvent,
  updateEvent,
  type EventChanges,
  type EventScope,
} from "../../client/mutations/events";
import { isRepeating } from "../../client/occurrences";
import { playHaptic } from "../../platform/haptics";
import { isSameValue } from "../items/editing/editState";
import { useItemEditor } from "../items/useItemEditor";
import { toFieldConflict } from "./eventConflicts";
import {
  getChanges,
  getEndError,
  parseEvent,
  serializeEvent,
  type EventValues,
} from "./eventValues";
import { pickScope } from "./pickScope";
import { getKeptOccurrenceDate, getSeriesChanges } from "./seriesEdits";

export interface EventEditorOptions {
  sessionId: string;
  /** Undefined for a new event. */
  event: CalendarEvent | undefined;
  newEventValues: EventValues;
  /** Whether the new event duplicates the one whose screen is below the editor. */
  isCopy: boolean;
  isDeleted: boolean;
  /** Whether only this occurrence was moved or deleted, and its series still exists. */
  isOccurrenceMissing: boolean;
}

interface SavedTarget {
  eventId: string;
  occurrenceDate?: string;
}

/** `useItemEditor` for an event. Saving a repeating one first asks which occurrences change. */
export function useEventEditor(options: EventEditorOptions) {
  const { sessionId, event, isCopy, isOccurrenceMissing } = options;
  const client = useClient();
  const scopeRef = useRef<EventScope>(undefined);
  const savedTargetRef = useRef<SavedTarget>(undefined);

  async function confirmSave({ schedule, recurrence }: EventValues): Promise<boolean> {
    if (getEndError(schedule) !== undefined) {
      // ScheduleFields already displays the error.
      playHaptic("error");
      return false;
    }
    scopeRef.current = undefined;
    if (!event || !isRepeating(event) || options.isDeleted) return true;
    const isRuleChanged = !isSameValue(recurrence, event.recurrence);
    scopeRef.current = await pickScope(client, {
      title: "Save changes for",
      event,
      excludedScope: isRuleChanged ? "this" : undefined,
    });
    return scopeRef.current !== undefined;
  }

  async function saveNewEvent(id: string, values: EventValues): Promise<CalendarEvent> {
    const savedEvent = await createEvent(client, sessionId, { id, ...serializeEvent(values) });
    if (isCopy) savedTargetRef.current = { eventId: id };
    return savedEvent;
  }

  async function saveChanges(eventId: string, edits: EventChanges): Promise<CalendarEvent> {
    // Without `event`, these edits follow a create request whose first response was lost.
    if (!event) return updateEvent(client, { sessionId, id: eventId }, edits);
    const scope = scopeRef.current;
    const changes = scope && scope !== "this" ? getSeriesChanges(event, edits) : edits;
    const savedEvent = await updateEvent(client, event, changes, scope);
    savedTargetRef.current = {
      eventId: savedEvent.id,
      occurrenceDate: savedEvent.recurrence ? getKeptOccurrenceDate(event, changes) : undefined,
    };
    return savedEvent;
  }

  /** The screen below shows what was saved, which can have another id or date than it had. */
  function getCloseAction() {
    const target = savedTargetRef.current;
    return target ? StackActions.popTo("Event", { sessionId, ...target }) : CommonActions.goBack();
  }

  const editor = useItemEditor({
    noun: "event",
    item: event,
    isDeleted: options.isDeleted,
    isRestorable: !isOccurrenceMissing,
    newItemValues: options.newEventValues,
    toValues: parseEvent,
    getChanges,
    toFieldConflict,
    listTexts: ({ title, location, notes }) => [title, location, notes],
    create: saveNewEvent,
    copyValues: (values) =>
      isOccurrenceMissing || event?.seriesId ? { ...values, recurrence: null } : values,
    update: saveChanges,
    shouldSave: confirmSave,
    errorFieldNames: ["title", "location", "notes", "recurrence"],
  });

  function saveAndClose(): Promise<void> {
    // No input validates `recurrence`, so an earlier server error on it would block the form.
    editor.form.clearErrors("recurrence");
    return editor.saveAndClose(getCloseAction);
  }

  return { editor, saveAndClose };
}
