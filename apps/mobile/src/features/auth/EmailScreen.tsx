import { useState } from "react";
import { useForm } from "react-hook-form";

import { getErrorMessage, hasStatus } from "../../api/errors";
import { LIMITS } from "../../api/generated/limits";
import { requestSignInCode } from "../../client/mutations/auth";
import { formatServerUrl } from "../../lib/serverUrl";
import { Button } from "../../ui/Button";
import { FormTextField } from "../../ui/FormTextField";
import { showFormError } from "../../ui/overlays/showError";
import type { AppLink } from "../links/appLink";
import { usePendingLinkStore } from "../links/pendingLinkStore";
import type { SignInScreenProps } from "./signInRoutes";
import { SignInStep } from "./SignInStep";

function getMessage(invitation: AppLink["invitation"]): string {
  if (!invitation) return "We'll send you a code. If you're new here, it creates your account.";
  const address =
    "invitationId" in invitation ? "the address that got the invitation" : "your work address";
  return `You're invited. Enter ${address}, and we'll send you a code.`;
}

export function EmailScreen({ navigation, route }: SignInScreenProps<"Email">) {
  const { serverUrl } = route.params;
  const form = useForm({ defaultValues: { email: "" } });
  const [notice, setNotice] = useState<string>();
  const invitation = usePendingLinkStore((state) => state.link?.invitation);

  const requestCode = form.handleSubmit(async (values) => {
    const email = values.email.trim();
    setNotice(undefined);
    try {
      await requestSignInCode(serverUrl, email);
      navigation.navigate("Code", { serverUrl, email });
    } catch (error) {
      const message = getErrorMessage(error);
      // Over a limit, the mailbox has a valid code.
      if (hasStatus(error, 429)) navigation.navigate("Code", { serverUrl, email, notice: message });
      else if (hasStatus(error, 422)) showFormError(error, form, ["email"]);
      else setNotice(message);
    }
  });

  return (
    <SignInStep title="What's your email?" message={getMessage(invitation)} notice={notice}>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@company.com"
        hint={`Signing in to ${formatServerUrl(serverUrl)}`}
        requiredMessage="Enter your email address."
        maxLength={LIMITS.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => {
          if (!form.formState.isSubmitting) void requestCode();
        }}
      />
      <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={requestCode} />
    </SignInStep>
  );
}
