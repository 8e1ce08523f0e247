import { randomUUID } from "expo-crypto";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { useClient, useIsOffline, useMe } from "../../client/hooks/useClient";
import { createAccessRequest } from "../../client/mutations/sharing";
import { spacing } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { IconTile } from "../../ui/IconTile";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showFormError } from "../../ui/overlays/showError";
import { RadioCards } from "../../ui/RadioCards";
import { Text } from "../../ui/Text";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";
import { LEVELS, listHigherLevels, type GrantLevel, type Level } from "../people/levels";
import { toLevelOptions } from "./levelOptions";

interface RequestValues {
  level: GrantLevel;
  note: string;
}

interface RequestAccessFormProps {
  sessionId: string;
  /** Undefined for a user without access. */
  currentLevel: Level | undefined;
}

export function RequestAccessForm({ sessionId, currentLevel }: RequestAccessFormProps) {
  const client = useClient();
  const { email } = useMe();
  const isOffline = useIsOffline();
  const [id] = useState(randomUUID);
  const levels = listHigherLevels(currentLevel);
  const form = useForm<RequestValues>({ defaultValues: { level: levels[0], note: "" } });
  useUnsavedChangesGuard(Boolean(form.formState.dirtyFields.note));

  async function sendRequest({ level, note }: RequestValues) {
    try {
      await createAccessRequest(client, sessionId, { id, level, note: note.trim() });
    } catch (error) {
      showFormError(error, form, ["level", "note"]);
    }
  }

  return (
    <FormScreen title="Request access" banner={<OfflineBanner detail="Reconnect to ask." />}>
      <View style={styles.introduction}>
        <IconTile icon={LockKeyhole} tone="accent" size={56} />
        <Text role="heading" variant="title" align="center">
          {currentLevel ? `You have ${LEVELS[currentLevel].label} access` : "You need access"}
        </Text>
        <Text color="muted" align="center" style={styles.explanation}>
          {currentLevel
            ? `Ask the session's owner for more. They'll see your address:\n${email}`
            : `Ask this session's owner to let you in. They'll see your name and your address:\n${email}`}
        </Text>
      </View>
      <Controller
        control={form.control}
        name="level"
        render={({ field, fieldState }) => (
          <RadioCards
            label="Access you need"
            options={toLevelOptions(levels)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Say why you need it (optional)"
        maxLength={LIMITS.accessRequestNote}
        multiline
      />
      <Button
        label="Request access"
        isLoading={form.formState.isSubmitting}
        isDisabled={isOffline}
        onPress={() => void form.handleSubmit(sendRequest)()}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: spacing.sm },
  explanation: { alignSelf: "stretch" },
});
