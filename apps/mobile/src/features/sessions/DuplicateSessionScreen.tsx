import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import Calendar from "lucide-react-native/icons/calendar";
import Users from "lucide-react-native/icons/users";
import { useRef } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import type { Session } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { getPermissions, usePeople, useSession } from "../../client/hooks/useSession";
import { duplicateSession } from "../../client/mutations/sessions";
import { getDayKey } from "../../lib/calendarDate";
import { spacing } from "../../theme/tokens";
import { DateTimeField } from "../../ui/DateTimeField";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showFormError } from "../../ui/overlays/showError";
import { SwitchRow } from "../../ui/SwitchRow";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";
import { isSameValue } from "../items/editing/editState";
import { DuplicationSummary } from "./DuplicationSummary";
import { getCopyName } from "./sessionForm";

interface DuplicationValues {
  name: string;
  startDate: Date;
  includePeople: boolean;
  keepOwnAssignments: boolean;
}

function DuplicationForm({ session }: { session: Session }) {
  const client = useClient();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isOwner } = getPermissions(session);
  const owner = usePeople(session.id).data?.find(({ id }) => id === session.ownerId);
  const isFull = session.type === "full";
  // An unassigned copy of the only user's task would be missing from My Tasks.
  const isAlone = isFull && session.peopleCount === 1;
  const canBringPeople = isOwner && !owner?.isOutside && !isAlone;
  const form = useForm<DuplicationValues>({
    defaultValues: {
      name: getCopyName(session.name),
      startDate: new Date(),
      includePeople: false,
      keepOwnAssignments: true,
    },
  });
  const { control, formState } = form;
  const { allowLeaving } = useUnsavedChangesGuard(Boolean(formState.dirtyFields.name));
  const attemptRef = useRef<{ id: string; fields: object }>(null);

  async function createCopy(values: DuplicationValues) {
    const fields = {
      name: values.name.trim(),
      startDate: getDayKey(values.startDate),
      includePeople: values.includePeople && canBringPeople,
      keepOwnAssignments: values.keepOwnAssignments && isAlone,
    };
    // A retry repeats the id only for the same fields, because the server would ignore new ones.
    if (!attemptRef.current || !isSameValue(attemptRef.current.fields, fields)) {
      attemptRef.current = { id: randomUUID(), fields };
    }
    try {
      const { id } = attemptRef.current;
      await duplicateSession(client, session.id, { id, ...fields });
      allowLeaving();
      // The chat of a copy is nearly empty.
      const view = session.taskCount > 0 ? "tasks" : "chat";
      // If the user left during the request, this would replace the screen that is focused now.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace("Session", { sessionId: id, view }));
      }
    } catch (error) {
      showFormError(error, form, ["name", "startDate"]);
    }
  }

  return (
    <FormScreen
      title="Duplicate session"
      subtitle={session.name}
      saveLabel="Create"
      onSave={() => void form.handleSubmit(createCopy)()}
      isSaving={formState.isSubmitting}
      isSaveDisabled={isOffline}
      banner={<OfflineBanner detail="Reconnect to duplicate." />}
      isPadded={false}
    >
      <View style={styles.name}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          requiredMessage="Give the copy a name."
          maxLength={LIMITS.sessionName}
          readOnly={formState.isSubmitting}
          selectTextOnFocus
          returnKeyType="done"
        />
      </View>
      {isFull && (
        <Controller
          control={control}
          name="startDate"
          render={({ field, fieldState }) => (
            <DateTimeField
              icon={Calendar}
              label="Start date"
              mode="date"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {isAlone && (
        <Controller
          control={control}
          name="keepOwnAssignments"
          render={({ field }) => (
            <SwitchRow
              icon={Users}
              label="Keep my tasks assigned"
              description="They show in My Tasks and remind you."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {canBringPeople && (
        <Controller
          control={control}
          name="includePeople"
          render={({ field }) => (
            <SwitchRow
              icon={Users}
              label="Bring people"
              description={`Members keep their ${isFull ? "access, tasks and events" : "access"}. People outside the account stay behind.`}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <DuplicationSummary isFull={isFull} canBringPeople={canBringPeople} />
    </FormScreen>
  );
}

/** Copies a session with its dates moved to a new start, and opens the copy. */
export function DuplicateSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const session = useSession(route.params.sessionId);
  return session ? <DuplicationForm session={session} /> : null;
}

const styles = StyleSheet.create({ name: { padding: spacing.gutter } });
