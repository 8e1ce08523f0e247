import { useNavigation } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { LIMITS } from "../../api/generated/limits";
import { useIsOffline } from "../../client/hooks/useClient";
import { pluralize, truncateText } from "../../lib/text";
import { playHaptic } from "../../platform/haptics";
import { Button } from "../../ui/Button";
import { FormScreen } from "../../ui/FormScreen";
import { FormTextField } from "../../ui/FormTextField";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showToast } from "../../ui/overlays/showToast";
import { Text } from "../../ui/Text";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard";
import { parseAddresses } from "./parseAddresses";
import { sendInvitations } from "./sendInvitations";

const MAX_QUOTED_LENGTH = 40;

function validateAddresses(text: string): string | undefined {
  const { emails, invalidEntries } = parseAddresses(text);
  if (invalidEntries[0] !== undefined) {
    return `“${truncateText(invalidEntries[0], MAX_QUOTED_LENGTH)}” isn't an email address.`;
  }
  if (emails.length === 0) return "Enter an email address.";
  if (emails.length > LIMITS.dailySentInvitations) {
    return `You can invite ${LIMITS.dailySentInvitations} people a day. Share the link with the others.`;
  }
  return undefined;
}

function describeResult(sentEmails: string[], skippedEmails: string[]): string {
  const describePeople = (emails: string[]) =>
    emails.length === 1 ? emails.join() : `${emails.length} people`;
  const verb = skippedEmails.length === 1 ? "has" : "have";
  return [
    sentEmails.length > 0 && `Invited ${describePeople(sentEmails)}.`,
    skippedEmails.length > 0 && `${describePeople(skippedEmails)} already ${verb} access.`,
  ]
    .filter(Boolean)
    .join(" ");
}

interface InviteFormProps {
  /** The name of the account or session. */
  targetName: string | undefined;
  invite: (email: string) => Promise<void>;
  /** Shown above the addresses. */
  notice?: ReactNode;
  /** The fields between the addresses and the button. */
  children: ReactNode;
}

/** The addresses that could not be invited stay in the field, with the reason. */
export function InviteForm({ targetName, invite, notice, children }: InviteFormProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { addresses: "" } });
  const text = useWatch({ control: form.control, name: "addresses" });
  const { allowLeaving } = useUnsavedChangesGuard(text.trim() !== "");
  const { isSubmitting } = form.formState;
  const emailCount = parseAddresses(text).emails.length;

  const submitForm = form.handleSubmit(async ({ addresses }) => {
    const result = await sendInvitations(parseAddresses(addresses).emails, invite);
    const message = describeResult(result.sentEmails, result.skippedEmails);
    if (message) showToast({ message });
    if (result.unsentEmails.length > 0) {
      playHaptic("error");
      if (message) form.setValue("addresses", result.unsentEmails.join("\n"));
      form.setError("addresses", { message: result.errorMessages.join("\n") });
      return;
    }
    playHaptic("success");
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title="Invite by email"
      subtitle={targetName}
      // The keyboard can cover the button below the fields.
      onSave={submitForm}
      saveLabel="Send"
      isSaveDisabled={isOffline || isSubmitting}
      banner={<OfflineBanner detail="Connect to send invitations." />}
    >
      {notice}
      <FormTextField
        control={form.control}
        name="addresses"
        label="Email addresses"
        placeholder="name@company.com"
        hint="Separate several with commas or new lines."
        validate={validateAddresses}
        readOnly={isSubmitting}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputStyle={styles.input}
      />
      {children}
      <Button
        icon={Send}
        label={emailCount > 1 ? `Send ${pluralize(emailCount, "invitation")}` : "Send invitation"}
        isLoading={isSubmitting}
        isDisabled={isOffline}
        onPress={submitForm}
      />
      <Text variant="secondary" color="muted" align="center">
        The email shows your address and a link that lasts {LIMITS.invitationDays} days. Nothing is
        shared until they accept.
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 88, maxHeight: 200 } });
